"""Creates, lists and revokes invitations."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.destinations import find_user
from purnama.auth.models import User
from purnama.auth.rate_limits import RateLimit, consume_rate_limits
from purnama.errors import ConflictError, NotFoundError
from purnama.facilities.membership import lock_membership
from purnama.invitations.models import Invitation
from purnama.invitations.schemas import InvitationRequest
from purnama.messaging.outbox import queue_message
from purnama.messaging.templates import FACILITY_INVITATION, OBSTETRICIAN_INVITATION

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_WINDOW = timedelta(days=1)
MAX_INVITATIONS_PER_FACILITY = 100
MAX_INVITATIONS_PER_DESTINATION = 5


async def invite_member(db: AsyncSession, manager: User, request: InvitationRequest) -> Invitation:
    facility = await lock_membership(db, manager)
    destination = request.destination
    user = await find_user(db, destination)
    if user and user.is_active and user.facility_id == facility.id:
        raise ConflictError("already_member", "the destination belongs to an active member")
    error_code = "too_many_invitations"
    await consume_rate_limits(
        db,
        RateLimit(error_code, str(facility.id), MAX_INVITATIONS_PER_FACILITY, INVITATION_WINDOW),
        RateLimit(error_code, destination, MAX_INVITATIONS_PER_DESTINATION, INVITATION_WINDOW),
    )
    invitation = await send_invitation(db, facility.id, request.role, destination, manager.language)
    invitation.created_by = manager.id
    record_audit_event(db, "invitation.create", manager, invitation.id)
    return invitation


async def send_invitation(
    db: AsyncSession, facility_id: UUID | None, role: str, destination: str, language: str
) -> Invitation:
    """Replaces the facility's earlier invitation to `destination`."""
    await db.execute(delete(Invitation).filter_by(facility_id=facility_id, destination=destination))
    invitation = Invitation(
        id=uuid4(),
        facility_id=facility_id,
        role=role,
        destination=destination,
        expires_at=datetime.now(UTC) + INVITATION_LIFETIME,
    )
    db.add(invitation)
    template = FACILITY_INVITATION if facility_id else OBSTETRICIAN_INVITATION
    queue_message(db, destination, template, language, invitation_id=invitation.id)
    return invitation


async def list_pending_invitations(db: AsyncSession, manager: User) -> Sequence[Invitation]:
    invitations = await db.scalars(
        select(Invitation)
        .where(Invitation.facility_id == manager.facility_id)
        .where(Invitation.expires_at > datetime.now(UTC))
        .order_by(Invitation.expires_at.desc())
    )
    return invitations.all()


async def revoke_invitation(db: AsyncSession, manager: User, invitation_id: UUID) -> None:
    statement = delete(Invitation).filter_by(id=invitation_id, facility_id=manager.facility_id)
    if await db.scalar(statement.returning(Invitation.id)) is None:
        raise NotFoundError("invitation")
    record_audit_event(db, "invitation.revoke", manager, invitation_id)
