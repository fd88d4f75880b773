from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.models import Consultation, Message
from purnama.consultations.notifications import emit_consultation_event
from purnama.consultations.read_marks import advance_sequence
from purnama.consultations.schemas import MessageRequest
from purnama.consultations.status import CLAIM_IDLE_TIMEOUT, require_status
from purnama.errors import ConflictError


async def send_message(
    db: AsyncSession, sender: User, consultation: Consultation, request: MessageRequest
) -> None:
    if existing := await db.get(Message, request.id):
        stored_values = (existing.consultation_id, existing.sender_id, existing.text)
        if stored_values != (consultation.id, sender.id, request.text):
            raise ConflictError("id_conflict", f"id={request.id} belongs to another message")
        return
    require_status(consultation, "open", "claimed", "answered")

    now = datetime.now(UTC)
    consultation.updated_at = now
    if consultation.status == "claimed" and sender.id == consultation.obstetrician_id:
        consultation.claim_expires_at = now + CLAIM_IDLE_TIMEOUT
    await advance_sequence(db, sender, consultation)
    db.add(
        Message(
            id=request.id,
            consultation_id=consultation.id,
            sequence_number=consultation.sequence_number,
            sender=sender,
            sender_role=sender.role,
            text=request.text,
            sent_at=now,
        )
    )
    record_audit_event(db, "consultation.message", sender, consultation.id)
    await emit_consultation_event(db, "message:new", consultation)
