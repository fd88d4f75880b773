"""Changes which facility a user belongs to."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.auth.revocation import reject_revoked_user, revoke_tokens
from purnama.facilities.models import Facility, FormerMembership


async def lock_membership(db: AsyncSession, user: User) -> Facility:
    """Lock the user's facility, and fail if her access ended while she waited for the lock."""
    facility = await db.get_one(Facility, user.facility_id, with_for_update={"key_share": True})
    await reject_revoked_user(db, user)
    return facility


async def assign_membership(
    db: AsyncSession, user: User, facility_id: UUID | None, role: str, *, can_manage_facility: bool
) -> None:
    if user.facility_id and user.facility_id != facility_id:
        db.add(
            FormerMembership(
                facility_id=user.facility_id, user_id=user.id, name=user.name, role=user.role
            )
        )
    user.facility_id = facility_id
    user.role = role
    user.can_manage_facility = can_manage_facility
    user.is_active = True
    db.add(user)
    await db.flush()
    await db.execute(delete(FormerMembership).filter_by(facility_id=facility_id, user_id=user.id))


def deactivate_user(db: AsyncSession, user: User) -> None:
    user.is_active = False
    revoke_tokens(db, user)
