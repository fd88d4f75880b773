"""The Celery worker: message delivery and periodic maintenance."""

from datetime import UTC, datetime, timedelta
from threading import Thread
from uuid import UUID

import structlog
from celery import Celery
from celery.beat import Scheduler, Service
from sqlalchemy import delete, inspect, select, text
from sqlalchemy.orm import Session, sessionmaker

from purnama.auth.models import RateLimitEvent, RefreshToken, Verification
from purnama.database import create_sync_engine
from purnama.invitations.models import Invitation
from purnama.messaging.broker import DELIVERY_TASK_NAME, create_celery_app
from purnama.messaging.delivery import DeliveryService
from purnama.messaging.gateways import Gateways
from purnama.messaging.models import OutboxMessage
from purnama.settings import Settings

REPUBLISH_INTERVAL = timedelta(minutes=2)
PURGE_INTERVAL = timedelta(minutes=15)

logger = structlog.get_logger(__name__)


class DeliveryError(Exception):
    """Replaces the cause, whose text Celery would log and which may quote the message."""


def delete_expired_rows(db: Session) -> None:
    for model in (Invitation, OutboxMessage, RateLimitEvent, RefreshToken, Verification):
        db.execute(delete(model).where(model.expires_at <= datetime.now(UTC)))
    # The PostgreSQL broker keeps consumed messages. The table is absent with Redis.
    if inspect(db.connection()).has_table("kombu_message"):
        db.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def create_worker_app(settings: Settings, gateways: Gateways) -> Celery:
    celery = create_celery_app(settings)
    session_factory = sessionmaker(create_sync_engine(settings.database_url))
    delivery_service = DeliveryService(session_factory, settings, gateways)

    @celery.task(
        name=DELIVERY_TASK_NAME,
        shared=False,
        autoretry_for=(DeliveryError,),
        retry_backoff=True,
        max_retries=5,
    )
    def deliver_message(message_id: str) -> None:
        try:
            delivery_service.deliver_message(UUID(message_id))
        except Exception:
            logger.exception("message_delivery_failed", message_id=message_id)
            raise DeliveryError(message_id) from None

    @celery.task(name="purnama.republish_outbox", shared=False)
    def republish_outbox() -> None:
        """Recover the messages left by a broker outage, a gateway outage or a killed worker."""
        with session_factory() as db:
            for message_id in db.scalars(select(OutboxMessage.id)):
                deliver_message.delay(str(message_id))

    @celery.task(name="purnama.purge_expired_rows", shared=False)
    def purge_expired_rows() -> None:
        with session_factory.begin() as db:
            delete_expired_rows(db)

    celery.conf.update(
        beat_schedule={
            "republish": {"task": republish_outbox.name, "schedule": REPUBLISH_INTERVAL},
            "purge": {"task": purge_expired_rows.name, "schedule": PURGE_INTERVAL},
        },
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    return celery


def run_worker(settings: Settings, gateways: Gateways) -> None:
    celery = create_worker_app(settings, gateways)
    # A daemon thread ends with the worker. The process that `--beat` forks survives a kill.
    # Both tasks are idempotent, so the schedule needs no state file and no single instance.
    Thread(target=Service(celery, scheduler_cls=Scheduler).start, daemon=True).start()
    celery.worker_main(["--quiet", "worker", "--pool=threads", "--concurrency=4"])
