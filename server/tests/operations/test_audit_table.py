import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_audit_table_is_append_only(session_factory, statement):
    async with session_factory() as db:
        with pytest.raises(DBAPIError, match="append-only"):
            await db.execute(text(statement))
