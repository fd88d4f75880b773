"""The obstetrician's conclusion, and the closing of the thread."""

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.models import Consultation
from purnama.consultations.notifications import emit_consultation_event, notify_midwife
from purnama.consultations.read_marks import advance_sequence
from purnama.consultations.schemas import ConsultationAnswer
from purnama.consultations.status import require_status, set_status
from purnama.records.ctg_conclusions import save_ctg_conclusion
from purnama.records.schemas import CtgConclusionContent


async def save_conclusion_record(
    db: AsyncSession, author: User, consultation: Consultation
) -> None:
    obstetrician = await db.get_one(User, consultation.obstetrician_id)
    content = CtgConclusionContent(
        pregnancy_id=consultation.pregnancy_id,
        consultation_id=consultation.id,
        ctg_id=consultation.ctg_id,
        recorded_at=consultation.ctg.started_at,
        conclusion=consultation.conclusion,
        advice=consultation.advice,
        obstetrician_name=obstetrician.name,
        answered_at=consultation.answered_at,
        is_withdrawn=consultation.status == "withdrawn",
    )
    await save_ctg_conclusion(db, author, consultation.facility_id, content)


async def answer_consultation(
    db: AsyncSession, obstetrician: User, consultation: Consultation, answer: ConsultationAnswer
) -> None:
    if (consultation.conclusion, consultation.advice) == (answer.conclusion, answer.advice):
        return
    require_status(consultation, "claimed")
    consultation.conclusion = answer.conclusion
    consultation.advice = answer.advice
    set_status(consultation, "answered")
    await save_conclusion_record(db, obstetrician, consultation)
    await advance_sequence(db, obstetrician, consultation)
    record_audit_event(db, "consultation.answer", obstetrician, consultation.id)
    await emit_consultation_event(db, "consult:answered", consultation)
    await notify_midwife(db, consultation)


async def close_consultation(
    db: AsyncSession, actor: User | None, consultation: Consultation
) -> None:
    if consultation.status == "closed":
        return
    require_status(consultation, "answered")
    set_status(consultation, "closed")
    record_audit_event(db, "consultation.close", actor, consultation.id)
    await emit_consultation_event(db, "consult:closed", consultation)
