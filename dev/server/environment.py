"""The settings and the database of the development entry and the test entry."""

from dev.server.database import DATABASE_URL, build_maintenance_url, create_database_if_absent
from purnama.settings import Settings
from purnama.startup import check_database_connection, check_database_url, upgrade_database

SECRET_KEY = "development-only-key-that-protects-nothing"


def build_dev_settings(**overrides: int) -> Settings:
    return Settings(database_url=DATABASE_URL, secret_key=SECRET_KEY, **overrides)


def prepare_database(settings: Settings) -> None:
    check_database_url(settings.database_url)
    check_database_connection(build_maintenance_url(settings.database_url))
    create_database_if_absent(settings.database_url)
    upgrade_database(settings)
