"""The midwife's actions: request a consultation, and withdraw one made for the wrong patient."""

from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.answers import save_conclusion_record
from purnama.consultations.models import Consultation
from purnama.consultations.notifications import emit_consultation_event, notify_obstetricians
from purnama.consultations.schemas import ConsultationRequest
from purnama.consultations.status import set_status
from purnama.consultations.summary import build_midwife_contact, build_summary
from purnama.ctg.linking import require_unsent, unlink_ctg
from purnama.ctg.queries import lock_ctg
from purnama.errors import ConflictError
from purnama.records.queries import get_record


async def request_consultation(
    db: AsyncSession, midwife: User, request: ConsultationRequest
) -> Consultation:
    ctg = await lock_ctg(db, midwife, request.ctg_id)
    existing = await db.get(Consultation, request.id)
    if existing and existing.id == ctg.consultation_id and existing.question == request.question:
        return existing
    require_unsent(ctg)
    if existing:
        raise ConflictError("id_conflict", f"id={request.id} belongs to another consultation")
    if ctg.pregnancy_id is None:
        raise ConflictError("ctg_not_linked", "the trace is not linked to a pregnancy")
    pregnancy = await get_record(db, midwife.facility_id, "pregnancy", request.pregnancy_id)
    if pregnancy.id != ctg.pregnancy_id:
        raise ConflictError("ctg_link_changed", "the trace is linked to another pregnancy")

    contact = await build_midwife_contact(db, midwife, request.callback_phone)
    summary = await build_summary(db, pregnancy, ctg.started_at, contact)
    now = datetime.now(UTC)
    consultation = Consultation(
        id=request.id,
        facility_id=ctg.facility_id,
        ctg=ctg,
        patient=ctg.patient,
        pregnancy_id=pregnancy.id,
        midwife=midwife,
        obstetrician=None,
        status="open",
        question=request.question,
        summary=summary.model_dump(mode="json"),
        created_at=now,
        updated_at=now,
    )
    db.add(consultation)
    ctg.consultation_id = consultation.id
    record_audit_event(db, "consultation.request", midwife, consultation.id)
    await emit_consultation_event(db, "consult:new", consultation, changes_queue=True)
    await notify_obstetricians(db)
    return consultation


async def withdraw_consultation(
    db: AsyncSession, midwife: User, consultation: Consultation
) -> None:
    if consultation.status == "withdrawn":
        return
    ctg = await lock_ctg(db, midwife, consultation.ctg_id)
    ctg.consultation_id = None
    await unlink_ctg(db, midwife, ctg)
    set_status(consultation, "withdrawn")
    is_answered = consultation.answered_at is not None
    if is_answered:
        await save_conclusion_record(db, midwife, consultation)
    record_audit_event(db, "consultation.withdraw", midwife, consultation.id)
    await emit_consultation_event(db, "consult:closed", consultation, changes_queue=not is_answered)
