from itertools import count

import pytest
from httpx import ASGITransport, AsyncClient

from purnama.app import create_app
from purnama.settings import Settings

ADDRESS_SEQUENCE = count(1)


def create_client(app):
    """Each client has its own IP address, so tests do not share the per-address limits."""
    transport = ASGITransport(app, client=(f"2001:db8::{next(ADDRESS_SEQUENCE):x}", 0))
    return AsyncClient(transport=transport, base_url="http://localhost")


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        database_url=database_url, secret_key="test-secret-" * 4, redis_url=None, bcrypt_rounds=4
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client
