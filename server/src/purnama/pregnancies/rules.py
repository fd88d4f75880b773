from collections.abc import Iterator
from datetime import date
from functools import partial

from purnama.errors import FieldError, InvalidFieldsError
from purnama.pregnancies.schemas import PregnancyContent, PregnancyOutcome
from purnama.pregnancies.timeline import PREGNANCY_DURATION, Timeline
from purnama.records.context import WriteContext
from purnama.records.errors import DuplicateRecordError, build_violation
from purnama.records.queries import list_related_records
from purnama.records.validation import (
    Candidate,
    enforce_rules,
    find_future_dates,
    get_latest_date,
    read_value,
)
from purnama.sessions.schemas import SessionContent, parse_session


async def check_pregnancy(context: WriteContext, candidate: Candidate[PregnancyContent]) -> None:
    stored = candidate.stored
    if candidate.content.closed_on is None:
        for other in await list_related_records(context.db, candidate.get_parent(), "pregnancy"):
            if other is not stored and "closedOn" not in other.content:
                raise DuplicateRecordError("patientId", "already has an open pregnancy", other.id)
    records = await list_related_records(context.db, stored, "session") if stored else []
    sessions = [parse_session(record.content) for record in records]
    enforce_rules(candidate, partial(find_pregnancy_violations, context, sessions))
    # A colleague's session or outcome can sync after the closure, and it must not be refused.
    if stored is None or stored.content.get("closedOn") != read_value(
        candidate.content, "closedOn"
    ):
        timeline = Timeline(candidate.content, sessions, context.time_zone)
        if violations := list(find_closure_violations(timeline)):
            raise InvalidFieldsError(*violations)


def find_pregnancy_violations(
    context: WriteContext, sessions: list[SessionContent], pregnancy: PregnancyContent
) -> Iterator[FieldError]:
    timeline = Timeline(pregnancy, sessions, context.time_zone)
    outcome_date = pregnancy.outcome.date if pregnancy.outcome else None
    dates_by_field = {
        "registeredOn": pregnancy.registered_on,
        "lmp": pregnancy.lmp,
        "lastBirthDate": pregnancy.last_birth_date,
        "outcome.date": outcome_date,
        "closedOn": pregnancy.closed_on,
    }
    yield from find_future_dates(context, dates_by_field)
    if timeline.is_before(get_latest_date(context) + PREGNANCY_DURATION, pregnancy.edd_override):
        yield build_violation("eddOverride", "edd_out_of_range", "must be at most 280 days ahead")
    last_birth_date, start_date = pregnancy.last_birth_date, timeline.start_date
    if last_birth_date and start_date and last_birth_date >= start_date:
        yield build_violation("lastBirthDate", "birth_after_lmp", "must precede this pregnancy")
    yield from find_date_before_start(timeline, "outcome.date", outcome_date)
    yield from find_sessions_after_end(timeline, "outcome.date", timeline.end)
    yield from find_pnc_before_end(timeline, "outcome.date")
    if pregnancy.outcome and lacks_live_newborn(pregnancy.outcome):
        requirement = "must not be live_birth when all newborns are stillborn"
        yield build_violation("outcome.type", "live_newborn_required", requirement)


def lacks_live_newborn(outcome: PregnancyOutcome) -> bool:
    statuses = {newborn.status for newborn in outcome.newborns or []}
    return outcome.type == "live_birth" and statuses == {"stillborn"}


def find_closure_violations(timeline: Timeline) -> Iterator[FieldError]:
    closed_on = timeline.pregnancy.closed_on
    yield from find_date_before_start(timeline, "closedOn", closed_on)
    care_dates = [timeline.end, *(session.date for session in timeline.sessions)]
    if any(timeline.is_before(closed_on, care_date) for care_date in care_dates):
        requirement = "must not precede a session or the pregnancy's end"
        yield build_violation("closedOn", "before_last_care", requirement)


def find_date_before_start(
    timeline: Timeline, field: str, value: date | None
) -> Iterator[FieldError]:
    if timeline.is_before(value, timeline.start_date):
        yield build_violation(field, "before_pregnancy", "must not precede EDD - 280 days")


def find_sessions_after_end(
    timeline: Timeline, field: str, end: date | None
) -> Iterator[FieldError]:
    later_types = {
        session.type for session in timeline.sessions if timeline.is_before(end, session.date)
    }
    if "ANC" in later_types:
        yield build_violation(field, "before_last_anc", "must not precede an ANC session")
    if "INC" in later_types:
        yield build_violation(field, "before_admission", "must not precede an INC session")


def find_pnc_before_end(timeline: Timeline, field: str) -> Iterator[FieldError]:
    pnc_dates = [session.date for session in timeline.sessions if session.type == "PNC"]
    if pnc_dates and (timeline.end is None or timeline.is_before(min(pnc_dates), timeline.end)):
        requirement = "must keep the end of the pregnancy before every PNC session"
        yield build_violation(field, "pnc_exists", requirement)
