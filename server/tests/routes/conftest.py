import pytest
import time_machine
from fastapi import Request

from purnama.database import open_transaction
from tests.routes.scenario import create_scenario
from tests.support.application import create_client
from tests.support.records import NOW


async def open_uncommitted_transaction(request: Request):
    """The session commits only a savepoint, so the database checks each write and keeps none."""
    session_factory = request.app.state.session_factory
    async with session_factory.kw["bind"].connect() as connection:
        await connection.begin()
        db = session_factory(bind=connection, join_transaction_mode="create_savepoint")
        async with db, db.begin():
            yield db


@pytest.fixture(scope="module")
async def scenario(app):
    """Every later request is rolled back, so each one meets the same data and rate limits."""
    with time_machine.travel(NOW, tick=False), pytest.MonkeyPatch.context() as patch:
        async with create_client(app) as client:
            scenario = await create_scenario(app, client)
            patch.setitem(app.dependency_overrides, open_transaction, open_uncommitted_transaction)
            yield scenario
