"""Moves patients and planned visits to another midwife. The caller authorizes `actor`."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.records.context import WriteContext, begin_write
from purnama.records.errors import UnknownReferenceError
from purnama.records.models import Record
from purnama.records.queries import SELECT_RECORDS, get_record, list_related_records
from purnama.records.storage import assign_revisions
from purnama.visits.status import is_planned_visit


async def transfer_patients(
    db: AsyncSession, actor: User, from_user_id: UUID, to_user_id: UUID
) -> None:
    """Move every patient and planned visit of `from_user_id`."""
    context = await begin_write(db, actor, actor.facility_id)
    query = SELECT_RECORDS.where(
        Record.facility_id == context.facility_id, Record.owner_id == from_user_id
    )
    records = (await db.scalars(query)).all()
    patients = [record for record in records if record.record_type == "patient"]
    await assign_owner(context, [*patients, *filter(is_planned_visit, records)], to_user_id)


async def transfer_patient(
    db: AsyncSession, actor: User, patient_id: UUID, to_user_id: UUID
) -> Record:
    """Move one patient, with the visits that her previous owner had planned for her."""
    context = await begin_write(db, actor, actor.facility_id)
    patient = await get_record(db, context.facility_id, "patient", patient_id)
    visits = [
        visit
        for visit in await list_related_records(db, patient, "visit")
        if is_planned_visit(visit) and visit.owner_id == patient.owner_id
    ]
    await assign_owner(context, [patient, *visits], to_user_id)
    return patient


async def assign_owner(context: WriteContext, records: list[Record], owner_id: UUID) -> None:
    owner = await context.db.get(User, owner_id)
    if not (
        owner
        and owner.is_active
        and owner.role == "midwife"
        and owner.facility_id == context.facility_id
    ):
        raise UnknownReferenceError("ownerId", "midwife")
    await assign_revisions(context, records, "transfer")
    for record in records:
        record.owner_id = owner_id
