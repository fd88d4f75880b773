"""Cancels the planned visits that a delivery, a closure or archiving made obsolete.

The acting phone cancels the visits that it knows. This covers those of other phones, whether they
reach the server before or after the event.
"""

from purnama.records.context import WriteContext
from purnama.records.models import Record
from purnama.records.queries import SELECT_RECORDS
from purnama.records.storage import replace_content
from purnama.visits.status import is_planned_visit


def ends_all_care(record: Record) -> bool:
    return bool(record.content.get("archived") or record.content.get("closedOn"))


def ends_antenatal_care(record: Record) -> bool:
    content = record.content
    is_delivery = "deliveredAt" in content.get("fields", {}) and not content["voided"]
    return is_delivery or "outcome" in content


def is_obsoleted_by(visit: Record, record: Record) -> bool:
    scope_id = record.pregnancy_id or record.id
    if scope_id not in (visit.patient_id, visit.pregnancy_id):
        return False
    return ends_all_care(record) or (visit.content["kind"] == "ANC" and ends_antenatal_care(record))


async def cancel_obsolete_visits(context: WriteContext, written: Record) -> None:
    if not (is_planned_visit(written) or ends_all_care(written) or ends_antenatal_care(written)):
        return
    query = SELECT_RECORDS.where(Record.patient_id == written.patient_id)
    records = (await context.db.scalars(query)).all()
    for visit in filter(is_planned_visit, records):
        if any(is_obsoleted_by(visit, record) for record in records):
            content = visit.content | {"status": "cancelled"}
            await replace_content(context, visit, content, is_automatic=True)
