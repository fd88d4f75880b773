"""Consultation lookups, scoped to the caller."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.consultations.models import Consultation
from purnama.consultations.schemas import ConsultationFilter
from purnama.errors import NotFoundError


def select_visible_consultations(user: User) -> Select[Consultation]:
    if user.role == "obstetrician":
        return select(Consultation).filter_by(obstetrician_id=user.id)
    return select(Consultation).filter_by(facility_id=user.facility_id)


async def get_consultation(
    db: AsyncSession, user: User, consultation_id: UUID, *, for_update: bool = False
) -> Consultation:
    query = select_visible_consultations(user).filter_by(id=consultation_id)
    consultation = await db.scalar(query.with_for_update(key_share=True) if for_update else query)
    if consultation is None:
        raise NotFoundError("consultation")
    return consultation


async def list_consultations(
    db: AsyncSession, user: User, filters: ConsultationFilter
) -> Sequence[Consultation]:
    query = select_visible_consultations(user)
    if filters.pregnancy_id:
        query = query.filter_by(pregnancy_id=filters.pregnancy_id)
    if filters.status:
        query = query.where(Consultation.status.in_(filters.status))
    query = query.order_by(Consultation.updated_at.desc(), Consultation.id)
    return (await db.scalars(query.limit(filters.limit).offset(filters.offset))).all()


async def list_queue(db: AsyncSession, obstetrician: User) -> Sequence[Consultation]:
    """Return the consultations that `obstetrician` can claim or take over, oldest first."""
    can_take_over = (
        (Consultation.status == "claimed")
        & (Consultation.claim_expires_at <= datetime.now(UTC))
        & (Consultation.obstetrician_id != obstetrician.id)
    )
    query = select(Consultation).where((Consultation.status == "open") | can_take_over)
    return (await db.scalars(query.order_by(Consultation.created_at, Consultation.id))).all()
