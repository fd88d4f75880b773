from sqlalchemy.ext.asyncio import AsyncSession

from purnama.accounts.schemas import Account, ProfileUpdate
from purnama.audit.service import record_audit_event
from purnama.auth.models import User
from purnama.facilities.models import Facility
from purnama.facilities.service import list_members


async def build_account(db: AsyncSession, user: User) -> Account:
    facility = await db.get_one(Facility, user.facility_id) if user.facility_id else None
    members = await list_members(db, facility.id) if facility else []
    return Account.model_validate({"user": user, "facility": facility, "members": members})


def save_profile(db: AsyncSession, user: User, update: ProfileUpdate) -> None:
    for field_name, value in update:
        if value is not None:
            setattr(user, field_name, value)
    record_audit_event(db, "user.update", user, user.id)
