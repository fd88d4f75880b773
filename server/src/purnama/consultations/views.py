"""Builds the responses that hold patient data, and audits those that go to an obstetrician."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.models import Consultation, Message
from purnama.consultations.read_marks import count_unread
from purnama.consultations.schemas import ConsultationDetail, ConsultationListItem


def build_item(consultation: Consultation, unread_count: int) -> ConsultationListItem:
    item = ConsultationListItem.model_validate(consultation)
    item.unread_count = unread_count
    if consultation.status == "withdrawn":
        # The answer was given on another woman's summary.
        item.conclusion = item.advice = None
    return item


async def build_list(
    db: AsyncSession, user: User, consultations: Sequence[Consultation]
) -> list[ConsultationListItem]:
    if user.role == "obstetrician":
        record_audit_event(db, "consultation.list", user)
    counts = await count_unread(db, user, consultations)
    return [build_item(consultation, counts[consultation.id]) for consultation in consultations]


async def build_detail(
    db: AsyncSession, user: User, consultation: Consultation
) -> ConsultationDetail:
    if user.role == "obstetrician":
        record_audit_event(db, "consultation.read", user, consultation.id)
    counts = await count_unread(db, user, [consultation])
    messages = await db.scalars(
        select(Message).filter_by(consultation_id=consultation.id).order_by(Message.sequence_number)
    )
    return ConsultationDetail(
        **dict(build_item(consultation, counts[consultation.id])),
        summary=None if consultation.status == "withdrawn" else consultation.summary,
        messages=messages.all(),
    )
