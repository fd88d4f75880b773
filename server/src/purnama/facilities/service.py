from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.facilities.membership import lock_membership
from purnama.facilities.models import Facility, FormerMembership
from purnama.facilities.schemas import FacilityDetails, Member


async def list_members(db: AsyncSession, facility_id: UUID | None) -> list[Member]:
    """Return the active members, then the former ones, each sorted by name."""
    is_member = User.facility_id == facility_id
    active_users = await db.scalars(select(User).where(is_member, User.is_active))
    removed_users = select(User.id, User.name, User.role).where(is_member, ~User.is_active)
    moved_users = select(
        FormerMembership.user_id, FormerMembership.name, FormerMembership.role
    ).where(FormerMembership.facility_id == facility_id)
    former_users = await db.execute(removed_users.union_all(moved_users))
    members = [Member.model_validate(user) for user in (*active_users, *former_users)]
    return sorted(members, key=lambda member: (not member.is_active, member.name.casefold()))


async def save_facility_details(
    db: AsyncSession, manager: User, details: FacilityDetails
) -> Facility:
    facility = await lock_membership(db, manager)
    for field_name, value in details:
        setattr(facility, field_name, value)
    record_audit_event(db, "facility.update", manager, facility.id)
    return facility
