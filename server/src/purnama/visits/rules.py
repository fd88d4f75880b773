from purnama.records.context import WriteContext
from purnama.records.errors import RuleViolationError
from purnama.records.queries import find_cached_record
from purnama.records.validation import Candidate
from purnama.visits.schemas import VisitContent
from purnama.visits.status import is_cancelled_by_server


async def check_visit(context: WriteContext, candidate: Candidate[VisitContent]) -> None:
    visit = candidate.content
    if visit.deleted_at and not can_be_deleted(candidate):
        raise RuleViolationError("deletedAt", "not_planned", "requires the status planned")
    if (visit.status == "done" or visit.session_id) and not await has_session(context, candidate):
        requirement = "must identify a session of the visit's pregnancy"
        raise RuleViolationError("sessionId", "session_required", requirement)


def can_be_deleted(candidate: Candidate[VisitContent]) -> bool:
    stored = candidate.stored
    if stored and candidate.content.status == "cancelled":
        # The phone saw a planned visit; it was concurrently deleted, or cancelled by the server.
        return "deletedAt" in stored.content or is_cancelled_by_server(stored)
    return candidate.content.status == "planned"


async def has_session(context: WriteContext, candidate: Candidate[VisitContent]) -> bool:
    session_id = candidate.content.session_id
    if session_id is None:
        return False
    session = await find_cached_record(context, "session", session_id)
    return session is not None and session.pregnancy_id == candidate.get_parent().id
