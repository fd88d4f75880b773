"""Which obstetrician has a consultation: claim, takeover and release."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.consultations.answers import close_consultation
from purnama.consultations.models import Consultation
from purnama.consultations.notifications import emit_consultation_event, notify_obstetricians
from purnama.consultations.queries import select_visible_consultations
from purnama.consultations.status import require_status, set_status
from purnama.errors import NotFoundError


async def claim_consultation(
    db: AsyncSession, obstetrician: User, consultation_id: UUID
) -> Consultation:
    # The second of two simultaneous claims waits for this row lock, then reads the first claim.
    consultation = await db.get(Consultation, consultation_id, with_for_update={"key_share": True})
    if consultation is None:
        raise NotFoundError("consultation")
    expires_at = consultation.claim_expires_at
    is_takeover = expires_at is not None and expires_at <= datetime.now(UTC)
    if not is_takeover:
        if consultation.obstetrician_id == obstetrician.id:
            return consultation
        require_status(consultation, "open")

    consultation.obstetrician = obstetrician
    set_status(consultation, "claimed")
    action = "consultation.take_over" if is_takeover else "consultation.claim"
    record_audit_event(db, action, obstetrician, consultation.id)
    await emit_consultation_event(db, "consult:claimed", consultation, changes_queue=True)
    return consultation


async def release_consultation(
    db: AsyncSession, actor: User | None, consultation: Consultation
) -> None:
    require_status(consultation, "claimed")
    claimant_id = consultation.obstetrician_id
    consultation.obstetrician = None
    set_status(consultation, "open")
    record_audit_event(db, "consultation.release", actor, consultation.id)
    await emit_consultation_event(db, "consult:new", consultation, changes_queue=True)
    await notify_obstetricians(db, excluded_id=claimant_id)


async def end_claims(db: AsyncSession, obstetrician: User) -> None:
    """Release her unanswered consultations and close the answered ones, as the operator."""
    query = select_visible_consultations(obstetrician).where(
        Consultation.status.in_(["claimed", "answered"])
    )
    for consultation in await db.scalars(query.with_for_update(key_share=True)):
        if consultation.status == "claimed":
            await release_consultation(db, None, consultation)
        else:
            await close_consultation(db, None, consultation)
