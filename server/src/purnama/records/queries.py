"""Record lookups. Each is scoped to a facility, directly or through a record of that facility."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.errors import NotFoundError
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
SELECT_IS_ID_ALLOCATED = select(
    exists().where(Record.id == bindparam("record_id")) | SELECT_ALIAS_TARGET.exists()
)


async def is_id_allocated(db: AsyncSession, facility_id: UUID, record_id: UUID) -> bool:
    """Return whether `record_id` is an alias in the facility or a record in any facility."""
    parameters = {"facility_id": facility_id, "record_id": record_id}
    return bool(await db.scalar(SELECT_IS_ID_ALLOCATED, parameters))


async def find_record(
    db: AsyncSession, facility_id: UUID | None, record_type: RecordType, record_id: UUID
) -> Record | None:
    """Return the facility's record whose id or alias is `record_id`."""
    parameters = {"facility_id": facility_id, "record_id": record_id}
    record = await db.scalar(SELECT_RECORD_BY_ID_OR_ALIAS, parameters)
    return record if record and record.record_type == record_type else None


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
    parent_column = Record.patient_id if parent.record_type == "patient" else Record.pregnancy_id
    query = SELECT_RECORDS.where(parent_column == parent.id, Record.record_type == record_type)
    return (await db.scalars(query.order_by(Record.created_at, Record.id))).all()
