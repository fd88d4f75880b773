"""CTG lookups, scoped to the caller."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer_group

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.models import Consultation
from purnama.ctg.models import SERIES_GROUP, CtgSession
from purnama.ctg.schemas import CtgFilter
from purnama.errors import NotFoundError


def select_visible_ctgs(user: User) -> Select[CtgSession]:
    if user.role == "obstetrician":
        claimed_ids = select(Consultation.id).filter_by(obstetrician_id=user.id)
        return select(CtgSession).where(CtgSession.consultation_id.in_(claimed_ids))
    return select(CtgSession).where(
        CtgSession.facility_id == user.facility_id,
        CtgSession.is_shared_with_facility | (CtgSession.midwife_id == user.id),
    )


async def list_ctgs(db: AsyncSession, user: User, filters: CtgFilter) -> Sequence[CtgSession]:
    query = select_visible_ctgs(user).order_by(CtgSession.started_at.desc(), CtgSession.id)
    if filters.pregnancy_id:
        query = query.filter_by(pregnancy_id=filters.pregnancy_id)
    return (await db.scalars(query.limit(filters.limit).offset(filters.offset))).all()


async def fetch_ctg(db: AsyncSession, query: Select[CtgSession], ctg_id: UUID) -> CtgSession:
    ctg = await db.scalar(query.filter_by(id=ctg_id))
    if ctg is None:
        raise NotFoundError("ctg")
    return ctg


async def read_ctg(db: AsyncSession, user: User, ctg_id: UUID) -> CtgSession:
    """Return the session with its series. An obstetrician's read is audited."""
    query = select_visible_ctgs(user).options(undefer_group(SERIES_GROUP))
    ctg = await fetch_ctg(db, query, ctg_id)
    if user.role == "obstetrician":
        record_audit_event(db, "ctg.read", user, ctg.id)
    return ctg


async def lock_ctg(db: AsyncSession, user: User, ctg_id: UUID) -> CtgSession:
    query = select_visible_ctgs(user).with_for_update(key_share=True)
    return await fetch_ctg(db, query, ctg_id)
