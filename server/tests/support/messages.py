import asyncio
import re
from collections import defaultdict

import pytest
from sqlalchemy import select
from sqlalchemy.orm import sessionmaker

from purnama.database import create_sync_engine
from purnama.messaging.delivery import DeliveryService
from purnama.messaging.gateways import Gateways
from purnama.messaging.models import OutboxMessage


class RecordingGateway:
    """An SMS and mail gateway that first raises each of `errors`, then records the texts."""

    def __init__(self):
        self.errors = []
        self.texts_by_destination = defaultdict(list)

    async def send_sms(self, phone, text):
        if self.errors:
            raise self.errors.pop()
        self.texts_by_destination[phone].append(text)

    async def send_mail(self, email, subject, text):
        await self.send_sms(email, text)


class Inbox:
    """Delivers outbox messages on demand through the worker's service."""

    def __init__(self, settings):
        self.gateway = RecordingGateway()
        self.session_factory = sessionmaker(create_sync_engine(settings.database_url))
        gateways = Gateways(self.gateway, self.gateway)
        self.service = DeliveryService(self.session_factory, settings, gateways)

    def list_pending_ids(self, destination):
        with self.session_factory() as db:
            query = select(OutboxMessage.id).filter_by(destination=destination)
            return db.scalars(query.order_by(OutboxMessage.expires_at)).all()

    async def read_texts(self, destination):
        for message_id in self.list_pending_ids(destination):
            await asyncio.to_thread(self.service.deliver_message, message_id)
        return self.gateway.texts_by_destination[destination]

    async def read_code(self, destination):
        """Return the verification or invitation code of the latest message."""
        texts = await self.read_texts(destination)
        return re.search(r"\b(\d{6}|[A-Z2-9]{8})\b", texts[-1])[0]


@pytest.fixture
def inbox(settings):
    return Inbox(settings)
