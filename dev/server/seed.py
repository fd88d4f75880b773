"""The test logins and demo data of the development database."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import create_facility, create_user
from dev.server.demo.consultations import seed_consultations
from dev.server.demo.patients import DEMO_PATIENTS
from dev.server.demo.records import seed_patient
from purnama.auth.destinations import find_user
from purnama.auth.models import User
from purnama.records.context import begin_write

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


async def seed_demo_data(
    db: AsyncSession, midwife: User, colleague: User, obstetrician: User
) -> None:
    pregnancy_by_name = {}
    for patient in DEMO_PATIENTS:
        owner = colleague if patient.is_owned_by_colleague else midwife
        context = await begin_write(db, owner, owner.facility_id)
        pregnancy_by_name[patient.name] = await seed_patient(context, patient)
    await seed_consultations(db, midwife, obstetrician, pregnancy_by_name)


async def seed_database(db: AsyncSession) -> None:
    """Does nothing if the database is already seeded."""
    if await find_user(db, MIDWIFE["email"]):
        return
    facility = await create_facility(db)
    await create_user(db, facility, **ADMIN)
    await seed_demo_data(
        db,
        midwife=await create_user(db, facility, **MIDWIFE),
        colleague=await create_user(db, facility, **COLLEAGUE),
        obstetrician=await create_user(db, None, **OBSTETRICIAN),
    )
