"""Queues an SMS or e-mail in the caller's transaction."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import structlog
from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.database import CELERY_KEY, run_after_commit
from purnama.messaging.broker import DELIVERY_TASK_NAME
from purnama.messaging.models import OutboxMessage
from purnama.messaging.templates import MessageTemplate

MESSAGE_LIFETIME = timedelta(hours=6)

logger = structlog.get_logger(__name__)


def queue_notice(db: AsyncSession, user: User, template: MessageTemplate) -> None:
    """Send `template` in the user's language to her phone or e-mail once `db` commits."""
    if user.is_active:
        queue_message(db, user.destination, template, user.language)


def queue_message(
    db: AsyncSession,
    destination: str,
    template: MessageTemplate,
    language: str,
    *,
    verification_id: UUID | None = None,
    invitation_id: UUID | None = None,
) -> None:
    message = OutboxMessage(
        id=uuid4(),
        destination=destination,
        subject=template[language].subject,
        text=template[language].text,
        verification_id=verification_id,
        invitation_id=invitation_id,
        expires_at=datetime.now(UTC) + MESSAGE_LIFETIME,
    )
    db.add(message)
    run_after_commit(db, lambda: publish_message(db.info[CELERY_KEY], message.id))


async def publish_message(celery: Celery, message_id: UUID) -> None:
    try:
        await asyncio.to_thread(celery.send_task, DELIVERY_TASK_NAME, [str(message_id)])
    except Exception:
        # The request has committed and must succeed. The worker republishes the outbox.
        logger.exception("message_publish_failed", message_id=str(message_id))
