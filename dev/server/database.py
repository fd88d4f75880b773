"""Creates and drops development and test databases."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///purnama_dev")


def build_maintenance_url(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return url.render_as_string(hide_password=False)


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database
    with psycopg.connect(build_maintenance_url(database_url), autocommit=True) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    with psycopg.connect(build_maintenance_url(database_url), autocommit=True) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
