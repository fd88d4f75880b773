"""Alembic's entry point."""

import os

from alembic import context

import purnama.routers  # noqa: F401 (registers every model on Base.metadata)
from purnama.database import Base, create_sync_engine


def is_application_object(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates."""
    return not (name or "").startswith("kombu_")


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_sync_engine(database_url).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
