from collections.abc import Iterator
from datetime import date
from functools import partial

from purnama.errors import FieldError
from purnama.pregnancies.schemas import PregnancyContent
from purnama.pregnancies.timeline import PREGNANCY_DURATION, Timeline
from purnama.records.context import WriteContext
from purnama.records.errors import DuplicateRecordError, build_violation
from purnama.records.queries import list_related_records
from purnama.records.validation import Candidate, enforce_rules, find_future_dates, get_latest_date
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
    yield from find_end_before_anc(timeline, "outcome.date", timeline.end)
    yield from find_pnc_before_end(timeline, "outcome.date")


def find_date_before_start(
    timeline: Timeline, field: str, value: date | None
) -> Iterator[FieldError]:
    if timeline.is_before(value, timeline.start_date):
        yield build_violation(field, "before_pregnancy", "must not precede EDD - 280 days")


def find_end_before_anc(timeline: Timeline, field: str, end: date | None) -> Iterator[FieldError]:
    anc_dates = (session.date for session in timeline.sessions if session.type == "ANC")
    if timeline.is_before(end, max(anc_dates, default=None)):
        yield build_violation(field, "before_last_anc", "must not precede an ANC session")


def find_pnc_before_end(timeline: Timeline, field: str) -> Iterator[FieldError]:
    pnc_dates = [session.date for session in timeline.sessions if session.type == "PNC"]
    if pnc_dates and (timeline.end is None or timeline.is_before(min(pnc_dates), timeline.end)):
        requirement = "must keep the end of the pregnancy before every PNC session"
        yield build_violation(field, "pnc_exists", requirement)
