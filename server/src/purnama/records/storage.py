"""Writes validated content. Each write takes the next revision and appends an audit event."""

from typing import Any
from uuid import UUID

from sqlalchemy import text

from purnama.audit.service import record_audit_event
from purnama.records.changes import list_changed_fields
from purnama.records.context import WriteContext
from purnama.records.models import Record
from purnama.records.schemas import RecordType
from purnama.schemas import format_instant

ALLOCATE_REVISIONS = text(
    "UPDATE facilities SET last_revision = last_revision + :count WHERE id = :id"
    " RETURNING last_revision"
)


async def reserve_revisions(context: WriteContext, count: int) -> None:
    """Advance the counter, in at most one statement, until `count` revisions are reserved."""
    revisions = context.cache.reserved_revisions
    missing_count = count - len(revisions)
    if missing_count > 0:
        parameters = {"id": context.facility_id, "count": missing_count}
        last_revision = await context.db.scalar(ALLOCATE_REVISIONS, parameters)
        revisions.extend(range(last_revision - missing_count + 1, last_revision + 1))


async def release_reserved_revisions(context: WriteContext) -> None:
    """Return the unused revisions, so that a refused or replayed batch leaves the counter as is."""
    if revisions := context.cache.reserved_revisions:
        parameters = {"id": context.facility_id, "count": -len(revisions)}
        await context.db.execute(ALLOCATE_REVISIONS, parameters)
        revisions.clear()


async def assign_revisions(context: WriteContext, records: list[Record], action: str) -> None:
    await reserve_revisions(context, len(records))
    for record in records:
        record.revision = context.cache.reserved_revisions.popleft()
        record.updated_by = context.author.id
        record.updated_at = context.saved_at
        record_audit_event(context.db, f"{record.record_type}.{action}", context.author, record.id)


async def insert_record(
    context: WriteContext,
    record_type: RecordType,
    record_id: UUID,
    parent: Record | None,
    content: dict[str, Any],
) -> Record:
    record = Record(
        id=record_id,
        facility_id=context.facility_id,
        record_type=record_type,
        patient_id=parent.patient_id if parent else record_id,
        pregnancy_id=parent.id if parent and parent.record_type == "pregnancy" else None,
        owner_id=context.author.id if record_type in ("patient", "visit") else None,
        content=content,
        amendments=[] if record_type == "session" else None,
        created_by=context.author.id,
        created_at=context.saved_at,
    )
    await assign_revisions(context, [record], "create")
    context.db.add(record)
    await context.db.flush()
    context.cache.records_by_id[record_id] = record
    return record


async def replace_content(
    context: WriteContext, record: Record, content: dict[str, Any], *, is_automatic: bool = False
) -> None:
    """`is_automatic` marks a change that the server derived from the author's operation."""
    await assign_revisions(context, [record], "update")
    field_update = {
        "updatedBy": str(context.author.id),
        "updatedAt": format_instant(context.saved_at),
        "isAutomatic": is_automatic,
    }
    changed_fields = list_changed_fields(record.content, content)
    record.field_updates = record.field_updates | dict.fromkeys(changed_fields, field_update)
    record.content = content
