"""Creates verified accounts without the registration flow."""

from functools import cache

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.environment import build_dev_settings
from purnama.auth.hashing import hash_secret
from purnama.auth.models import User
from purnama.facilities.models import Facility

PASSWORD = "purnama-dev"


@cache
def get_password_hash() -> str:
    return hash_secret(PASSWORD, build_dev_settings(bcrypt_rounds=4))


async def create_facility(db: AsyncSession, time_zone: str = "Asia/Jakarta") -> Facility:
    facility = Facility(
        name="Puskesmas Sukamaju", type="puskesmas", district="Garut", time_zone=time_zone
    )
    db.add(facility)
    await db.flush()
    return facility


async def create_user(db: AsyncSession, facility: Facility | None, **columns: object) -> User:
    user = User(facility_id=facility.id if facility else None, **columns)
    if user.email:
        user.password_hash = get_password_hash()
    if user.role == "midwife":
        user.practice_type = facility.type
        user.str_number = user.str_number or "AB00001234567890"
    db.add(user)
    await db.flush()
    return user
