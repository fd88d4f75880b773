"""Record lookups. Each is scoped to a facility, directly or through a record of that facility."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.errors import NotFoundError
from purnama.records.context import WriteContext
from purnama.records.models import Record, RecordAlias
from purnama.records.schemas import RecordType

# populate_existing refreshes a record that was loaded before the facility lock was acquired.
SELECT_RECORDS = select(Record).execution_options(populate_existing=True)

# These statements are built once, because every operation of an upload runs them.
SELECT_ALIAS_TARGET = select(RecordAlias.target_id).where(
    RecordAlias.facility_id == bindparam("facility_id"), RecordAlias.id == bindparam("record_id")
)
RESOLVED_ID = func.coalesce(
    SELECT_ALIAS_TARGET.scalar_subquery(), bindparam("record_id", type_=Uuid)
)
SELECT_RECORD_BY_ID_OR_ALIAS = SELECT_RECORDS.where(
    Record.facility_id == bindparam("facility_id"), Record.id == RESOLVED_ID
)
SELECT_ALLOCATED_IDS = union_all(
    select(Record.id).where(Record.id == any_(bindparam("record_ids"))),
    select(RecordAlias.id).where(
        RecordAlias.facility_id == bindparam("facility_id"),
        RecordAlias.id == any_(bindparam("record_ids")),
    ),
)
SELECT_RECORDS_OF_TYPE = SELECT_RECORDS.where(
    Record.record_type == bindparam("record_type")
).order_by(Record.created_at, Record.id)
SELECT_PATIENT_RECORDS = SELECT_RECORDS_OF_TYPE.where(Record.patient_id == bindparam("parent_id"))
SELECT_PREGNANCY_RECORDS = SELECT_RECORDS_OF_TYPE.where(
    Record.pregnancy_id == bindparam("parent_id")
)


async def find_unallocated_ids(context: WriteContext, record_ids: set[UUID]) -> set[UUID]:
    """Return those that are neither an alias in the facility nor a record in any facility."""
    parameters = {"facility_id": context.facility_id, "record_ids": list(record_ids)}
    return record_ids.difference(await context.db.scalars(SELECT_ALLOCATED_IDS, parameters))


async def is_id_allocated(context: WriteContext, record_id: UUID) -> bool:
    if record_id in context.cache.unallocated_ids:
        # The caller may now allocate it, so the cached answer is used only once.
        context.cache.unallocated_ids.remove(record_id)
        return False
    return not await find_unallocated_ids(context, {record_id})


async def find_record(
    db: AsyncSession, facility_id: UUID | None, record_type: RecordType, record_id: UUID
) -> Record | None:
    """Return the facility's record whose id or alias is `record_id`."""
    parameters = {"facility_id": facility_id, "record_id": record_id}
    record = await db.scalar(SELECT_RECORD_BY_ID_OR_ALIAS, parameters)
    return record if record and record.record_type == record_type else None


async def find_cached_record(
    context: WriteContext, record_type: RecordType, record_id: UUID
) -> Record | None:
    """Like `find_record`, but read each record once per write transaction."""
    record = context.cache.records_by_id.get(record_id) or await find_record(
        context.db, context.facility_id, record_type, record_id
    )
    if record is None or record.record_type != record_type:
        return None
    context.cache.records_by_id[record_id] = record
    return record


async def get_record(
    db: AsyncSession, facility_id: UUID | None, record_type: RecordType, record_id: UUID
) -> Record:
    """Like `find_record`, but raise `NotFoundError`. Store the result's `id`, not `record_id`."""
    record = await find_record(db, facility_id, record_type, record_id)
    if record is None:
        raise NotFoundError(record_type)
    return record


async def list_related_records(
    db: AsyncSession, parent: Record, record_type: RecordType
) -> Sequence[Record]:
    """Return the records of `parent`, a patient or a pregnancy, oldest first."""
    query = SELECT_PATIENT_RECORDS if parent.record_type == "patient" else SELECT_PREGNANCY_RECORDS
    return (await db.scalars(query, {"parent_id": parent.id, "record_type": record_type})).all()
