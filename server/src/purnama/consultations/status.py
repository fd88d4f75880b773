from datetime import UTC, datetime, timedelta

from purnama.consultations.models import Consultation
from purnama.consultations.schemas import ConsultationStatus
from purnama.errors import ConflictError

CLAIM_IDLE_TIMEOUT = timedelta(minutes=30)


def require_status(consultation: Consultation, *statuses: ConsultationStatus) -> None:
    """Raise a conflict whose code names the actual status, such as `consultation_closed`."""
    if consultation.status not in statuses:
        message = f"status is {consultation.status}; expected {' or '.join(statuses)}"
        raise ConflictError(f"consultation_{consultation.status}", message)


def set_status(consultation: Consultation, status: ConsultationStatus) -> None:
    now = datetime.now(UTC)
    consultation.status = status
    consultation.updated_at = now
    consultation.claim_expires_at = now + CLAIM_IDLE_TIMEOUT if status == "claimed" else None
    if status == "answered":
        consultation.answered_at = now
    if status in ("closed", "withdrawn"):
        consultation.closed_at = now
