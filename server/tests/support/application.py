import pytest
from httpx import ASGITransport, AsyncClient

from purnama.app import create_app
from purnama.settings import Settings


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, secret_key="test-secret-" * 4, redis_url=None)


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
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client
