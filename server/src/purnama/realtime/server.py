"""The Socket.IO server. Clients only listen; every write goes through the HTTP API."""

from typing import Any

import socketio
from fastapi import FastAPI

from purnama.auth.access_tokens import authenticate_token
from purnama.errors import UnauthorizedError
from purnama.realtime.client_manager import LocalClientManager, attach_client_manager
from purnama.realtime.events import get_event_room
from purnama.settings import Settings

# A client sends only its handshake and heartbeats.
MAX_PACKET_BYTES = 4096


def create_socket_server(settings: Settings, manager: LocalClientManager) -> socketio.AsyncServer:
    def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the API's own origin. A TLS proxy hides its scheme.
        host = environ.get("HTTP_HOST")
        return origin in (f"https://{host}", f"http://{host}", *settings.allowed_origins)

    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=MAX_PACKET_BYTES,
    )


def mount_socket_server(app: FastAPI, settings: Settings) -> None:
    session_factory = app.state.session_factory
    manager = attach_client_manager(session_factory, settings.redis_url)
    server = create_socket_server(settings, manager)

    async def authenticate_socket(socket_id: str, environ: object, auth: object = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            async with session_factory() as db:
                user = await authenticate_token(db, token, settings)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code) from error
        await server.enter_room(socket_id, str(user.id))
        await server.enter_room(socket_id, get_event_room(user))

    server.on("connect", authenticate_socket)
    app.mount("/socket.io", socketio.ASGIApp(server, socketio_path=None))
