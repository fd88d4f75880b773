from io import StringIO

import pytest
from alembic import command
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from purnama.migrations.runner import build_alembic_config


def test_models_agree_with_the_migrations(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_audit_table_is_append_only(session_factory, statement):
    async with session_factory() as db:
        with pytest.raises(DBAPIError, match="append-only"):
            await db.execute(text(statement))
