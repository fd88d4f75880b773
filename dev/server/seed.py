"""The test logins and demo data of the development database."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import create_facility, create_user
from purnama.auth.destinations import find_user

MIDWIFE = {
    "role": "midwife",
    "name": "Ayu Lestari",
    "email": "ayu@example.com",
    "can_manage_facility": True,
}
COLLEAGUE = {
    "role": "midwife",
    "name": "Ratna Wulandari",
    "email": "ratna@example.com",
    "str_number": "AB00002345678901",
}
ADMIN = {
    "role": "admin",
    "name": "Budi Santoso",
    "email": "admin@example.com",
    "can_manage_facility": True,
}
OBSTETRICIAN = {
    "role": "obstetrician",
    "name": "dr. Maya Kusuma, Sp.OG",
    "email": "dokter@example.com",
}
TEST_LOGINS = [MIDWIFE, COLLEAGUE, ADMIN, OBSTETRICIAN]


async def seed_database(db: AsyncSession) -> None:
    """Does nothing if the database is already seeded."""
    if await find_user(db, MIDWIFE["email"]):
        return
    facility = await create_facility(db)
    await create_user(db, facility, **MIDWIFE)
    await create_user(db, facility, **COLLEAGUE)
    await create_user(db, facility, **ADMIN)
    await create_user(db, None, **OBSTETRICIAN)
