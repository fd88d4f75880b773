"""The settings and the database of the development entry and the test entry."""

from dev.server.database import DATABASE_URL, build_maintenance_url, create_database_if_absent
from purnama.messaging.broker import create_celery_app
from purnama.migrations.runner import migrate_database
from purnama.settings import Settings
from purnama.startup import check_database_connection

SECRET_KEY = "development-only-key-that-protects-nothing"


def build_dev_settings(**overrides: int) -> Settings:
    return Settings(database_url=DATABASE_URL, secret_key=SECRET_KEY, **overrides)


def prepare_database(settings: Settings) -> None:
    check_database_connection(build_maintenance_url(settings.database_url))
    create_database_if_absent(settings.database_url)
    migrate_database(settings.database_url)
    # The API and the worker start together and would otherwise race to create the broker's tables.
    celery = create_celery_app(settings)
    with celery.connection_for_write() as connection:
        connection.default_channel.queue_declare(celery.conf.task_default_queue)
