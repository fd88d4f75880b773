import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn

from purnama.realtime.client_manager import CLIENT_MANAGER_KEY, NAMESPACE
from tests.support.sockets import build_socket_auth, open_socket


@pytest.fixture(scope="module")
async def server_url(app):
    """Serve the application of the other fixtures on a loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as stack:
        yield lambda api, origin=None: stack.enter_async_context(
            open_socket(server_url, build_socket_auth(api), origin)
        )


@pytest.fixture
def drain_events(session_factory):
    """Return all that a socket was sent. Delivery is ordered, so a sentinel proves absence."""

    async def receive_until_sentinel(socket_client):
        manager = session_factory.kw["info"][CLIENT_MANAGER_KEY]
        await manager.emit("sentinel", None, NAMESPACE, to=socket_client.client.get_sid())
        events = []
        while (event := await socket_client.receive_event())[0] != "sentinel":
            events.append(event)
        return events

    return receive_until_sentinel
