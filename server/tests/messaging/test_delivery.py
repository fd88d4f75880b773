from unittest.mock import Mock

import pytest
from sqlalchemy import text

from purnama.database import CELERY_KEY, begin_transaction
from purnama.messaging.gateways import RecipientRejectedError
from purnama.messaging.outbox import queue_notice
from purnama.messaging.templates import MessageText
from tests.support.accounts import create_phone

NOTICE = {"id": MessageText("Kabar", "Ada jawaban"), "en": MessageText("News", "New answer")}


@pytest.fixture
def commit_notice(session_factory):
    async def send_in_transaction(user):
        async with begin_transaction(session_factory) as db:
            queue_notice(db, user, NOTICE)

    return send_in_transaction


async def test_notice_is_sent_in_the_language_of_the_user(create_user, commit_notice, inbox):
    user = await create_user(language="en")

    await commit_notice(user)

    assert await inbox.read_texts(user.email) == ["New answer"]


async def test_notice_is_not_sent_to_an_inactive_user(create_user, commit_notice, inbox):
    user = await create_user(is_active=False)

    await commit_notice(user)

    assert await inbox.read_texts(user.email) == []


async def test_notice_of_a_failed_transaction_is_not_sent(session_factory, manager, inbox):
    with pytest.raises(RuntimeError):
        async with begin_transaction(session_factory) as db:
            queue_notice(db, manager, NOTICE)
            raise RuntimeError

    assert await inbox.read_texts(manager.email) == []


async def test_repeated_task_does_not_send_again(manager, commit_notice, inbox):
    await commit_notice(manager)
    [message_id] = inbox.list_pending_ids(manager.email)
    await inbox.read_texts(manager.email)

    inbox.service.deliver_message(message_id)

    assert await inbox.read_texts(manager.email) == ["Ada jawaban"]


async def test_message_to_a_rejected_recipient_is_discarded(manager, commit_notice, inbox):
    inbox.gateway.errors = [RecipientRejectedError()]
    await commit_notice(manager)

    await inbox.read_texts(manager.email)

    assert inbox.list_pending_ids(manager.email) == []


async def test_expired_code_is_not_sent(auth, inbox, advance_clock):
    phone = create_phone()
    await auth.start_registration(phone=phone)

    advance_clock(minutes=10)

    assert await inbox.read_texts(phone) == []


async def test_registration_succeeds_during_a_broker_outage(auth, session_factory, monkeypatch):
    celery = session_factory.kw["info"][CELERY_KEY]
    monkeypatch.setattr(celery, "send_task", Mock(side_effect=ConnectionError))

    assert (await auth.register_account(phone=create_phone())).status_code == 200


@pytest.mark.parametrize("table_name", ["verifications", "outbox_messages", "kombu_message"])
async def test_code_is_not_stored_in_plain_text(auth, inbox, session_factory, table_name):
    phone = create_phone()
    await auth.start_registration(phone=phone)
    code = await inbox.read_code(phone)

    async with session_factory() as db:
        query = text(f"SELECT count(*) FROM {table_name} t WHERE CAST(t AS text) ~ :pattern")
        assert await db.scalar(query, {"pattern": rf"[^.\w]{code}\M"}) == 0
