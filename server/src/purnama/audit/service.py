from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.models import AuditEvent
from purnama.auth.models import User


def record_audit_event(
    db: AsyncSession, action: str, user: User | None, resource_id: UUID | None = None
) -> None:
    """Append an event such as `patient.create` to the caller's transaction. It holds ids only."""
    db.add(
        AuditEvent(
            action=action,
            user_id=user.id if user else None,
            facility_id=user.facility_id if user else None,
            resource_id=resource_id,
        )
    )
