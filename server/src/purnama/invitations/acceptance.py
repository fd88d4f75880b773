"""Accepts an invitation: at registration, at a removed member's sign-in, or while signed in."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.attempts import Attempt, AuthContext
from purnama.auth.destinations import find_user
from purnama.auth.hashing import hash_token
from purnama.auth.models import User
from purnama.auth.revocation import revoke_tokens
from purnama.auth.schemas import SignInResponse
from purnama.auth.sign_ins import AccessRemovedError, start_sign_in
from purnama.ctg.ownership import move_unlinked_ctgs
from purnama.errors import ConflictError, InvalidFieldError
from purnama.facilities.membership import assign_membership, lock_membership
from purnama.facilities.models import Facility
from purnama.invitations.models import Invitation


class InvalidInvitationError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__(
            "invitationCode",
            "invalid_invitation",
            "invitation is unknown, expired, revoked or bound to another destination",
        )


async def find_invitation(db: AsyncSession, *conditions: ColumnElement[bool]) -> Invitation | None:
    query = select(Invitation).where(Invitation.expires_at > datetime.now(UTC), *conditions)
    return (await db.scalars(query.with_for_update())).first()


async def authenticate_invitation(context: AuthContext, destination: str, code: str) -> Invitation:
    attempt = Attempt(context, "invitation", destination)
    await attempt.check_limits()
    invitation = await find_invitation(
        context.db, Invitation.destination == destination, Invitation.code_hash == hash_token(code)
    )
    if invitation is None:
        await attempt.raise_failure(InvalidInvitationError())
    return invitation


async def accept_invitation(db: AsyncSession, user: User, invitation: Invitation) -> None:
    facility_id, role = invitation.facility_id, invitation.role
    await assign_membership(db, user, facility_id, role, can_manage_facility=role == "admin")
    if role == "midwife" and user.practice_type is None:
        user.practice_type = (await db.get_one(Facility, facility_id)).type
    await db.delete(invitation)
    record_audit_event(db, "invitation.accept", user, invitation.id)


async def ensure_active_user(db: AsyncSession, destination: str) -> User:
    """Return the user of an authenticated `destination`, reinstated if she was invited back."""
    user = await find_user(db, destination)
    assert user is not None
    if not user.is_active:
        invitation = await find_invitation(
            db, Invitation.destination == destination, Invitation.facility_id == user.facility_id
        )
        if invitation is None:
            raise AccessRemovedError
        await accept_invitation(db, user, invitation)
    return user


async def switch_facility(context: AuthContext, midwife: User, code: str) -> SignInResponse:
    """Move a midwife out of her empty facility. Her other devices must sign in again."""
    db = context.db
    facility = await lock_membership(db, midwife)
    invitation = await authenticate_invitation(context, midwife.destination, code)
    # Deleted before the check, so that nobody can join the facility after it was found empty.
    await db.execute(delete(Invitation).where(Invitation.facility_id == facility.id))
    is_colleague = (User.facility_id == facility.id) & User.is_active & (User.id != midwife.id)
    if facility.last_revision > 0 or await db.scalar(select(exists().where(is_colleague))):
        raise ConflictError("facility_not_empty", "the current facility has records or members")
    if invitation.facility_id:
        await move_unlinked_ctgs(db, midwife, invitation.facility_id)
    await accept_invitation(db, midwife, invitation)
    revoke_tokens(db, midwife)
    return await start_sign_in(db, midwife, context.settings)
