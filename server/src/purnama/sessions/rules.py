"""The rules between a session and the rest of its pregnancy."""

from collections.abc import Iterator
from dataclasses import replace
from functools import partial

from purnama.errors import FieldError
from purnama.pregnancies.queries import build_timeline
from purnama.pregnancies.rules import (
    find_date_before_start,
    find_pnc_before_end,
    find_sessions_after_end,
)
from purnama.pregnancies.timeline import Timeline
from purnama.records.context import WriteContext
from purnama.records.errors import DuplicateRecordError, build_violation
from purnama.records.queries import list_related_records
from purnama.records.validation import Candidate, enforce_rules, find_future_dates
from purnama.sessions.finding_rules import find_finding_violations, find_observation_violations
from purnama.sessions.schemas import IncSessionContent, SessionContent


async def check_session(context: WriteContext, candidate: Candidate[SessionContent]) -> None:
    pregnancy = candidate.get_parent()
    records = await list_related_records(context.db, pregnancy, "session")
    other_records = [record for record in records if record is not candidate.stored]
    timeline = build_timeline(pregnancy, other_records, context.time_zone)
    if is_exclusive_labour(candidate.content):
        for record, session in zip(other_records, timeline.all_sessions, strict=True):
            if is_exclusive_labour(session):
                raise DuplicateRecordError("type", "INC exists in this pregnancy", record.id)
    enforce_rules(candidate, partial(find_session_violations, context, timeline))


def is_exclusive_labour(session: SessionContent) -> bool:
    """An admission that ended without a delivery allows another; any other labour does not."""
    if session.type != "INC" or session.voided:
        return False
    return session.fields.disposition is None or session.fields.delivered_at is not None


def find_session_violations(
    context: WriteContext, timeline: Timeline, session: SessionContent
) -> Iterator[FieldError]:
    """`timeline` holds every session of the pregnancy except `session`."""
    if session.type == "INC":
        result = replace(timeline, all_sessions=[*timeline.all_sessions, session])
        yield from find_pnc_before_end(result, "voided" if session.voided else "fields.deliveredAt")
    if session.voided:
        return

    yield from find_future_dates(context, {"date": session.date})
    yield from find_date_before_start(timeline, "date", session.date)
    if session.type != "PNC":
        if timeline.is_before(timeline.end, session.date):
            yield build_violation("date", "after_delivery", "must not follow the pregnancy's end")
    elif timeline.end is None:
        yield build_violation("date", "delivery_required", "must follow a delivery or an outcome")
    elif timeline.is_before(session.date, timeline.end):
        yield build_violation("date", "before_delivery", "must not precede the pregnancy's end")

    if session.type == "INC":
        yield from find_observation_violations(context, session)
        yield from find_delivery_violations(context, timeline, session)
    else:
        yield from find_finding_violations("fields", session.fields)


def find_delivery_violations(
    context: WriteContext, timeline: Timeline, labour: IncSessionContent
) -> Iterator[FieldError]:
    delivery_field, placenta_field = "fields.deliveredAt", "fields.placentaDeliveredAt"
    delivered_at, placenta_at = labour.fields.delivered_at, labour.fields.placenta_delivered_at
    yield from find_future_dates(
        context, {delivery_field: delivered_at, placenta_field: placenta_at}
    )
    yield from find_sessions_after_end(timeline, delivery_field, delivered_at)
    if timeline.is_before(delivered_at, labour.date):
        yield build_violation(delivery_field, "before_admission", "must not precede date")
    end = delivered_at or timeline.end
    if timeline.is_before(placenta_at, end):
        yield build_violation(placenta_field, "before_delivery", "must not precede the delivery")
    if end is None and (placenta_at or labour.fields.newborns):
        requirement = "is required with placentaDeliveredAt or newborns"
        yield build_violation(delivery_field, "delivery_required", requirement)
