"""Keeps the traces that only their uploader sees reachable when she leaves a facility."""

from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from purnama.auth.models import User
from purnama.ctg.models import CtgSession


async def share_uploaded_ctgs(db: AsyncSession, midwife: User) -> None:
    statement = update(CtgSession).filter_by(facility_id=midwife.facility_id, midwife_id=midwife.id)
    await db.execute(statement.values(is_shared_with_facility=True))


async def move_unlinked_ctgs(db: AsyncSession, midwife: User, to_facility_id: UUID) -> None:
    """Skip each recording that `to_facility_id` has from an earlier membership."""
    stored = aliased(CtgSession)
    stored_keys = select(stored.started_at, stored.device_serial).filter_by(
        facility_id=to_facility_id, midwife_id=midwife.id
    )
    await db.execute(
        update(CtgSession)
        .filter_by(facility_id=midwife.facility_id, midwife_id=midwife.id, pregnancy_id=None)
        .where(tuple_(CtgSession.started_at, CtgSession.device_serial).not_in(stored_keys))
        .values(facility_id=to_facility_id)
    )
