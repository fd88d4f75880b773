"""Start-up of a command. A failed check exits with one line that names the variable at fault."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.database import (
    begin_transaction,
    create_database_engine,
    create_session_factory,
    create_sync_engine,
)
from purnama.messaging.broker import create_broker_tables, create_celery_app
from purnama.migrations.runner import build_alembic_config, migrate_database
from purnama.realtime.client_manager import attach_client_manager
from purnama.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit(f"Invalid environment. {'; '.join(problems)}")


def check_database_url(database_url: str) -> None:
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host/database")


def check_database_connection(database_url: str) -> None:
    check_database_url(database_url)
    try:
        create_sync_engine(database_url).connect().close()
    except DBAPIError as error:
        sys.exit(f"Cannot connect to DATABASE_URL: {str(error.orig).splitlines()[0]}")


def check_database_schema(database_url: str) -> None:
    check_database_connection(database_url)
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    with create_sync_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != scripts.get_current_head():
        sys.exit('DATABASE_URL does not have this version\'s schema; run "purnama migrate"')


def upgrade_database(settings: DatabaseSettings) -> None:
    check_database_connection(settings.database_url)
    migrate_database(settings.database_url)
    if not settings.redis_url:
        create_broker_tables(settings)


@asynccontextmanager
async def open_command_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Give a command the same transaction that a request has."""
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine, create_celery_app(settings))
    attach_client_manager(session_factory, settings.redis_url)
    try:
        async with begin_transaction(session_factory) as db:
            yield db
    finally:
        await engine.dispose()
