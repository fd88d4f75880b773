"""The Celery worker on the PostgreSQL broker."""

import asyncio

import pytest
from celery.contrib.testing.worker import start_worker
from sqlalchemy import text

from purnama.app import create_app
from purnama.messaging.gateways import Gateways
from purnama.startup import upgrade_database
from purnama.worker import create_worker_app
from tests.support.accounts import create_phone
from tests.support.database import create_temporary_database

pytestmark = pytest.mark.usefixtures("restore_logging")


@pytest.fixture
def settings(settings):
    """A database per test, because the worker consumes every queued task."""
    with create_temporary_database() as database_url:
        own_settings = settings.model_copy(update={"database_url": database_url})
        upgrade_database(own_settings)
        yield own_settings


@pytest.fixture
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def worker_app(settings, inbox):
    return create_worker_app(settings, Gateways(inbox.gateway, inbox.gateway))


@pytest.fixture
async def queued_phone(auth):
    phone = create_phone()
    await auth.start_registration(phone=phone)
    return phone


@pytest.fixture
def run_until_delivered(worker_app, inbox):
    async def run_worker(destination):
        with start_worker(worker_app, perform_ping_check=False, shutdown_timeout=60):
            async with asyncio.timeout(60):
                while inbox.list_pending_ids(destination):  # noqa: ASYNC110
                    await asyncio.sleep(0.2)
        return inbox.gateway.texts_by_destination[destination]

    return run_worker


@pytest.fixture
def execute_sql(session_factory):
    async def execute_statement(statement):
        async with session_factory.begin() as db:
            return await db.execute(text(statement))

    return execute_statement


async def test_failed_delivery_is_retried(inbox, queued_phone, run_until_delivered):
    inbox.gateway.errors = [ConnectionError()]

    [message_text] = await run_until_delivered(queued_phone)

    assert message_text.startswith("Kode Purnama Anda")


async def test_lost_task_is_republished(worker_app, queued_phone, execute_sql, run_until_delivered):
    await execute_sql("DELETE FROM kombu_message")

    worker_app.tasks["purnama.republish_outbox"]()

    assert len(await run_until_delivered(queued_phone)) == 1


async def test_gateway_error_text_is_not_logged(worker_app, inbox, queued_phone, log_entries):
    inbox.gateway.errors = [ConnectionError(f"cannot reach {queued_phone}")] * 6
    [message_id] = inbox.list_pending_ids(queued_phone)

    await asyncio.to_thread(worker_app.tasks["purnama.deliver_message"].apply, [str(message_id)])

    assert "ConnectionError" in str(log_entries)
    assert queued_phone not in str(log_entries)


async def test_purge_deletes_only_expired_rows(
    auth, worker_app, queued_phone, advance_clock, execute_sql
):
    advance_clock(minutes=10)
    recent_phone = create_phone()
    await auth.start_registration(phone=recent_phone)

    worker_app.tasks["purnama.purge_expired_rows"]()

    assert (await execute_sql("SELECT destination FROM verifications")).all() == [(recent_phone,)]


async def test_purge_deletes_only_consumed_tasks(auth, worker_app, queued_phone, execute_sql):
    await execute_sql("UPDATE kombu_message SET visible = false")
    await auth.start_registration(phone=create_phone())

    worker_app.tasks["purnama.purge_expired_rows"]()

    assert (await execute_sql("SELECT visible FROM kombu_message")).all() == [(True,)]
