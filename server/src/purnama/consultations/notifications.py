"""Who learns of a change, by socket event and by SMS or e-mail. Neither holds patient data."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.consultations.models import Consultation
from purnama.messaging.outbox import queue_notice
from purnama.messaging.templates import MessageText
from purnama.realtime.events import EventName, emit_after_commit

CONSULTATION_WAITING = {
    "id": MessageText(
        "Konsultasi CTG menunggu di Purnama",
        "Ada konsultasi CTG yang menunggu jawaban. Buka aplikasi Purnama untuk meninjaunya.",
    ),
    "en": MessageText(
        "A CTG consultation is waiting in Purnama",
        "A CTG consultation is waiting for an answer. Open the Purnama app to review it.",
    ),
}
CONSULTATION_ANSWERED = {
    "id": MessageText(
        "Konsultasi CTG Anda sudah dijawab",
        "Dokter SpOG sudah menjawab konsultasi CTG Anda. Buka aplikasi Purnama untuk membacanya.",
    ),
    "en": MessageText(
        "Your CTG consultation has been answered",
        "The obstetrician has answered your CTG consultation. Open the Purnama app to read it.",
    ),
}


async def emit_consultation_event(
    db: AsyncSession, event: EventName, consultation: Consultation, *, changes_queue: bool = False
) -> None:
    """Emit to the facility's midwives and the claimant. `changes_queue` adds all obstetricians."""
    midwives = (User.role == "midwife") & (User.facility_id == consultation.facility_id)
    obstetricians = User.role == "obstetrician"
    if not changes_queue:
        obstetricians &= User.id == consultation.obstetrician_id
    payload = {"consultationId": str(consultation.id)}
    await emit_after_commit(db, event, payload, midwives | obstetricians)


async def notify_obstetricians(db: AsyncSession, excluded_id: UUID | None = None) -> None:
    for user in await db.scalars(select(User).filter_by(role="obstetrician")):
        if user.id != excluded_id:
            queue_notice(db, user, CONSULTATION_WAITING)


async def notify_midwife(db: AsyncSession, consultation: Consultation) -> None:
    """Notify the midwife who asked or, once she has left the facility, the patient's owner."""
    for user_id in (consultation.midwife_id, consultation.patient.owner_id):
        user = await db.get_one(User, user_id)
        if user.is_active and user.facility_id == consultation.facility_id:
            queue_notice(db, user, CONSULTATION_ANSWERED)
            return
