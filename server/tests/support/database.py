import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url

from purnama.migrations.runner import migrate_database

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///purnama_dev"))


def build_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    database_name = f"purnama_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def database_url():
    """One migrated database per test process. Tests are isolated by facility."""
    with create_temporary_database() as url:
        migrate_database(url)
        yield url
