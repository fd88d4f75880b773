"""Upgrades one revision at a time, and runs `tests/data/migrations/<revision>.sql` after each."""

from io import StringIO
from pathlib import Path

import psycopg
import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import select

from purnama.app import create_app
from purnama.database import Base
from purnama.migrations.runner import build_alembic_config, migrate_database
from tests.support.auth_flows import build_bearer_headers
from tests.support.database import create_temporary_database

DATA_DIRECTORY = Path(__file__).parents[1] / "data" / "migrations"


@pytest.fixture(scope="module")
def upgraded_url():
    with create_temporary_database() as url, psycopg.connect(url, autocommit=True) as connection:
        scripts = ScriptDirectory.from_config(build_alembic_config(url))
        for script in reversed(list(scripts.walk_revisions())):
            migrate_database(url, script.revision)
            connection.execute((DATA_DIRECTORY / f"{script.revision}.sql").read_bytes())
        yield url


@pytest.fixture(scope="module")
async def app(settings, upgraded_url):
    app = create_app(settings.model_copy(update={"database_url": upgraded_url}))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def headers(auth):
    """Of the sign-in that was stored at the first revision."""
    response = await auth.refresh_tokens({"refreshToken": "stored-token"})
    return build_bearer_headers(response.json())


def test_models_agree_with_the_migrations(upgraded_url):
    config = build_alembic_config(upgraded_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


async def test_every_table_has_rows_after_the_upgrade(session_factory):
    async with session_factory() as db:
        empty_tables = [
            name
            for name, table in Base.metadata.tables.items()
            if (await db.execute(select(table))).first() is None
        ]

    assert empty_tables == []


async def test_stored_records_download_after_the_upgrade(client, headers):
    patient, pregnancy = (await client.get("/sync", headers=headers)).json()["records"]

    assert (patient["name"], pregnancy["lmp"]) == ("Siti Aminah", "2026-03-25")


async def test_stored_consultation_is_listed_after_the_upgrade(client, headers):
    [consultation] = (await client.get("/consultations", headers=headers)).json()

    assert (consultation["patientName"], consultation["ctg"]["baselineBpm"]) == ("Siti Aminah", 140)
