from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.sockets import open_socket

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 1}, "text"])
async def test_handshake_without_a_valid_token_is_refused(server_url, auth):
    with pytest.raises(SocketConnectionError):
        async with open_socket(server_url, auth):
            pass


async def test_handshake_with_an_expired_token_is_refused(midwife, connect_socket, time_machine):
    time_machine.shift(timedelta(minutes=16))

    with pytest.raises(SocketConnectionError):
        await connect_socket(midwife)


async def test_own_origin_behind_a_tls_proxy_is_accepted(midwife, connect_socket, server_url):
    socket = await connect_socket(midwife, origin=server_url.replace("http:", "https:"))

    assert socket.client.connected


async def test_allowed_origin_is_accepted(midwife, connect_socket, settings, monkeypatch):
    monkeypatch.setattr(settings, "allowed_origins", [PREVIEW_ORIGIN])

    socket = await connect_socket(midwife, origin=PREVIEW_ORIGIN)

    assert socket.client.connected


async def test_unlisted_origin_is_refused(midwife, connect_socket):
    with pytest.raises(SocketConnectionError):
        await connect_socket(midwife, origin=PREVIEW_ORIGIN)
