from datetime import timedelta

import pytest
from sqlalchemy import update

from purnama.auth.models import User
from tests.support.ctg import ANSWER, create_consultation, send_action
from tests.support.records import build_patient, build_pregnancy


@pytest.fixture
def midwife(phone):
    return phone


@pytest.fixture
async def obstetrician(create_sync_client):
    return await create_sync_client(role="obstetrician", name="dr. Maya")


@pytest.fixture
async def other_obstetrician(create_sync_client):
    return await create_sync_client(role="obstetrician", name="dr. Hendra")


@pytest.fixture
async def other_pregnancy(midwife):
    patient = await midwife.create_record("patient", build_patient(name="Dewi"))
    return await midwife.create_record("pregnancy", build_pregnancy(patient["id"]))


@pytest.fixture
async def consultation(midwife, pregnancy):
    return await create_consultation(midwife, pregnancy)


@pytest.fixture
async def claimed_consultation(obstetrician, consultation):
    return (await send_action(obstetrician, consultation, "claim")).raise_for_status().json()


@pytest.fixture
async def answered_consultation(obstetrician, claimed_consultation):
    response = await send_action(obstetrician, claimed_consultation, "answer", ANSWER)
    return response.raise_for_status().json()


@pytest.fixture
def advance_clock(time_machine, build_headers, midwife, obstetrician, other_obstetrician):
    """Move the clock and renew the access tokens, which would otherwise expire."""

    def shift_time(**duration):
        time_machine.shift(timedelta(**duration))
        for api in (midwife, obstetrician, other_obstetrician):
            api.headers |= build_headers(api.user)

    return shift_time


@pytest.fixture(autouse=True)
async def deactivate_earlier_obstetricians(session_factory):
    """Obstetricians belong to no facility, so those of earlier tests would get every notice."""
    async with session_factory.begin() as db:
        await db.execute(update(User).filter_by(role="obstetrician").values(is_active=False))
