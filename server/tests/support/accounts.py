from uuid import uuid4

import pytest

from purnama.auth.access_tokens import create_access_token
from purnama.auth.models import User
from purnama.facilities.models import Facility


@pytest.fixture
def create_user(session_factory):
    """Create a user. A midwife or admin gets a new facility unless `facility_id` is given."""

    async def insert_user(role="midwife", facility_id=None, **overrides):
        async with session_factory.begin() as db:
            if facility_id is None and role != "obstetrician":
                facility = Facility(name="PMB Melati", type="pmb", time_zone="Asia/Jakarta")
                db.add(facility)
                await db.flush()
                facility_id = facility.id
            columns = {"name": "Ayu Lestari", "email": f"{uuid4().hex}@example.com", **overrides}
            user = User(role=role, facility_id=facility_id, **columns)
            db.add(user)
        return user

    return insert_user


@pytest.fixture
def build_headers(settings):
    return lambda user: {"Authorization": f"Bearer {create_access_token(user, settings)}"}
