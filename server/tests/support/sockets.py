import asyncio
from contextlib import asynccontextmanager

import socketio

EVENT_TIMEOUT_SEC = 30


class SocketClient:
    """A real Socket.IO client that queues each `(name, payload)` that it receives."""

    def __init__(self):
        self.events = asyncio.Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", self.queue_event)
        self.client.on("disconnect", lambda reason: self.queue_event("disconnect", reason))

    def queue_event(self, name, payload=None):
        self.events.put_nowait((name, payload))

    async def receive_event(self):
        return await asyncio.wait_for(self.events.get(), EVENT_TIMEOUT_SEC)


@asynccontextmanager
async def open_socket(url, auth, origin=None):
    """By default the origin is the API's own, as in React Native."""
    socket = SocketClient()
    try:
        await socket.client.connect(
            url,
            headers={"Origin": origin or url},
            auth=auth,
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SEC,
        )
        yield socket
    finally:
        await socket.client.disconnect()


def build_socket_auth(api):
    return {"token": api.headers["Authorization"].removeprefix("Bearer ")}
