"""The engine, the declarative base and the transaction of a request."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar

from celery import Celery
from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Engine, MetaData, NullPool, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

AFTER_COMMIT_KEY = "after_commit_callbacks"
CELERY_KEY = "celery"
POOL_SIZE = 15
ENGINE_OPTIONS: dict[str, Any] = {
    "pool_pre_ping": True,
    # Keeps patient data out of exception messages.
    "hide_parameters": True,
    "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
    }


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    url = build_driver_url(database_url)
    # An overflow connection is closed after use, so each burst of requests would reconnect.
    return create_async_engine(url, pool_size=POOL_SIZE, max_overflow=0, **ENGINE_OPTIONS)


def create_sync_engine(database_url: str) -> Engine:
    """For the worker and the migrations, which hold no connection while they are idle."""
    return create_engine(build_driver_url(database_url), poolclass=NullPool, **ENGINE_OPTIONS)


def create_session_factory(engine: AsyncEngine, celery: Celery) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, expire_on_commit=False, info={CELERY_KEY: celery})


def run_after_commit(db: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Defer `callback` until the request's transaction commits. A rollback discards it."""
    db.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def begin_transaction(
    session_factory: async_sessionmaker[AsyncSession],
) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as db:
        yield db
    for callback in db.info.get(AFTER_COMMIT_KEY, []):
        await callback()


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with begin_transaction(request.app.state.session_factory) as db:
        yield db


# The "function" scope commits before the response is sent, so a 2xx status means "stored".
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
