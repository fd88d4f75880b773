from functools import partial
from itertools import count
from uuid import uuid4

import pytest

from purnama.auth.access_tokens import create_access_token
from purnama.auth.hashing import hash_secret
from purnama.auth.models import User
from purnama.facilities.models import Facility

PASSWORD = "bulan purnama"
PHONE_SEQUENCE = count(6281200000001)


def create_email():
    return f"{uuid4().hex}@example.com"


def create_phone():
    return f"+{next(PHONE_SEQUENCE)}"


async def insert_user(session_factory, role="midwife", facility_id=None, **overrides):
    """A midwife or admin gets a new facility unless `facility_id` is given."""
    async with session_factory.begin() as db:
        if facility_id is None and role != "obstetrician":
            facility = Facility(name="PMB Melati", type="pmb", time_zone="Asia/Jakarta")
            db.add(facility)
            await db.flush()
            facility_id = facility.id
        columns = {"name": "Ayu Lestari", "email": create_email(), **overrides}
        columns.setdefault("can_manage_facility", role == "admin")
        user = User(role=role, facility_id=facility_id, **columns)
        db.add(user)
    return user


def build_user_headers(settings, user):
    return {"Authorization": f"Bearer {create_access_token(user, settings)}"}


@pytest.fixture
def create_user(session_factory):
    return partial(insert_user, session_factory)


@pytest.fixture
def build_headers(settings):
    return partial(build_user_headers, settings)


@pytest.fixture
async def manager(create_user, settings):
    """A midwife who manages her facility and signs in with `PASSWORD`."""
    password_hash = hash_secret(PASSWORD, settings)
    return await create_user(can_manage_facility=True, password_hash=password_hash)


@pytest.fixture
async def member(create_user, manager):
    """A midwife in the facility of `manager`, with the same password."""
    return await create_user(
        facility_id=manager.facility_id, name="Ratna", password_hash=manager.password_hash
    )
