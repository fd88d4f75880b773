"""The Celery application that the API publishes to and the worker consumes from."""

from celery import Celery

from purnama.database import ENGINE_OPTIONS, build_driver_url
from purnama.settings import DatabaseSettings

DELIVERY_TASK_NAME = "purnama.deliver_message"


def create_celery_app(settings: DatabaseSettings) -> Celery:
    celery = Celery("purnama", set_as_current=False)
    celery.conf.update(task_ignore_result=True, worker_enable_remote_control=False)
    if settings.redis_url:
        celery.conf.update(broker_url=settings.redis_url)
    else:
        driver_url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
        celery.conf.update(
            broker_url=f"sqla+{driver_url}",
            broker_transport_options={**ENGINE_OPTIONS, "pool_size": 1},
        )
    return celery


def create_broker_tables(settings: DatabaseSettings) -> None:
    """Kombu creates them on first use, which is a race when several processes start together."""
    celery = create_celery_app(settings)
    with celery.connection_for_write() as connection:
        connection.SimpleQueue(celery.conf.task_default_queue).close()
        # Kombu leaves the declaration's transaction open.
        connection.default_channel.session.close()  # type: ignore[attr-defined]
