"""The production commands on Redis: two API processes and a Celery worker."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from contextlib import AsyncExitStack, ExitStack, contextmanager
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from httpx import AsyncClient
from redis import Redis

from purnama.consultations.notifications import CONSULTATION_WAITING
from tests.support.ctg import create_consultation, send_action
from tests.support.records import build_patient, build_pregnancy
from tests.support.sockets import build_socket_auth, open_socket
from tests.support.sync_client import SyncClient

HOST = "127.0.0.1"
PURNAMA_COMMAND = Path(sys.executable).with_name("purnama")
TIMEOUT_SEC = 120


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


async def wait_until(get_value):
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            if value := get_value():
                return value
            await asyncio.sleep(0.1)


@contextmanager
def run_process(*command, **options):
    arguments = [str(argument) for argument in command]
    with subprocess.Popen(arguments, process_group=0, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@pytest.fixture(scope="module")
async def redis_url(unused_tcp_port_factory, tmp_path_factory):
    port = unused_tcp_port_factory()
    data_directory = tmp_path_factory.mktemp("redis")
    with run_process("redis-server", "--bind", HOST, "--port", port, cwd=data_directory):
        await wait_until(lambda: is_listening(port))
        yield f"redis://{HOST}:{port}"


@pytest.fixture(scope="module")
def smtp_server(unused_tcp_port_factory, tmp_path_factory):
    handler = Mailbox(tmp_path_factory.mktemp("smtp") / "maildir")
    controller = Controller(handler, hostname=HOST, port=unused_tcp_port_factory())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def environment(settings, redis_url, smtp_server):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "REDIS_URL": redis_url,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "purnama@example.com",
        # Required settings. Every user here has an e-mail address, so no SMS is sent.
        "SMS_GATEWAY_URL": f"http://{HOST}:{smtp_server.port}",
        "SMS_GATEWAY_TOKEN": "unused",
    }


@pytest.fixture
def worker(environment):
    with run_process(PURNAMA_COMMAND, "worker", env=environment) as process:
        yield process


@pytest.fixture(scope="module")
async def api_urls(environment, unused_tcp_port_factory):
    ports = [unused_tcp_port_factory(), unused_tcp_port_factory()]
    with ExitStack() as stack:
        for port in ports:
            stack.enter_context(
                run_process(PURNAMA_COMMAND, "serve", "--port", port, env=environment)
            )
        await wait_until(lambda: all(map(is_listening, ports)))
        yield [f"http://{HOST}:{port}" for port in ports]


@pytest.fixture
async def client(api_urls):
    async with AsyncClient(base_url=api_urls[0], timeout=TIMEOUT_SEC) as client:
        yield client


@pytest.fixture
def create_sync_client(client, create_user, build_headers):
    """Leaves the clock running, because the other processes check the tokens."""

    async def build_client(**user_columns):
        user = await create_user(**user_columns)
        return SyncClient(client, user, build_headers(user))

    return build_client


async def request_past_consultation(midwife):
    """The dates precede any real clock."""
    patient = await midwife.create_record("patient", build_patient())
    content = build_pregnancy(patient["id"], registeredOn="2024-08-01", lmp="2024-03-25")
    pregnancy = await midwife.create_record("pregnancy", content)
    return await create_consultation(midwife, pregnancy, startedAt="2024-12-20T02:00:00Z")


@pytest.fixture
async def connect_socket(api_urls, redis_url):
    """Connect to the API process that `client` does not call."""
    async with AsyncExitStack() as stack:

        async def open_subscribed_socket(api):
            connection = open_socket(api_urls[1], build_socket_auth(api))
            socket_client = await stack.enter_async_context(connection)
            # A process subscribes in the background when its first socket connects.
            with Redis.from_url(redis_url) as redis:
                await wait_until(lambda: redis.pubsub_channels("socketio"))
            return socket_client

        yield open_subscribed_socket


@pytest.fixture
async def delivered_subjects(worker, midwife, obstetrician, smtp_server):
    def list_subjects():
        mails = smtp_server.handler.mailbox
        return [mail["Subject"] for mail in mails if mail["To"] == obstetrician.user.email]

    await request_past_consultation(midwife)
    return await wait_until(list_subjects)


async def test_event_reaches_a_socket_of_the_other_process(midwife, obstetrician, connect_socket):
    socket_client = await connect_socket(obstetrician)

    consultation = await request_past_consultation(midwife)

    expected = ("consult:new", {"consultationId": consultation["id"]})
    assert await socket_client.receive_event() == expected


async def test_removal_closes_a_socket_of_the_other_process(midwife, admin, connect_socket):
    socket_client = await connect_socket(midwife)

    await admin.send_request("DELETE", f"/facility/members/{midwife.user.id}")

    assert await socket_client.receive_event() == ("disconnect", "server disconnect")


async def test_deactivation_command_reaches_the_sockets(
    midwife, obstetrician, connect_socket, environment
):
    consultation = await request_past_consultation(midwife)
    await send_action(obstetrician, consultation, "claim")
    socket_clients = [await connect_socket(api) for api in (obstetrician, midwife)]

    command = [PURNAMA_COMMAND, "deactivate-obstetrician", obstetrician.user.email]
    await asyncio.to_thread(subprocess.run, command, env=environment, check=True)

    events = [await socket_client.receive_event() for socket_client in socket_clients]
    assert [name for name, _ in events] == ["disconnect", "consult:new"]


async def test_worker_delivers_the_notice(delivered_subjects):
    assert delivered_subjects == [CONSULTATION_WAITING["id"].subject]


async def test_killed_worker_leaves_no_process_in_its_group(worker, delivered_subjects):
    worker.kill()
    worker.wait()

    with pytest.raises(ProcessLookupError):
        os.killpg(worker.pid, signal.SIGKILL)
