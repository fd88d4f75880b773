from unittest.mock import Mock

import pytest
from fastapi import FastAPI, Request
from fastapi.middleware import Middleware

from purnama.app import create_app
from purnama.middleware.body_limit import MEGABYTE, BodyLimitMiddleware
from tests.support.application import create_client
from tests.support.auth_flows import get_error
from tests.support.database import build_database_url


@pytest.fixture
async def client_without_database(settings, log_entries):
    database_url = build_database_url("purnama_missing_database")
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def failed_response(client, build_headers, manager, monkeypatch, log_entries):
    error = ValueError(f"cannot load {manager.name}")
    monkeypatch.setattr("purnama.accounts.router.build_account", Mock(side_effect=error))
    return await client.get("/me", headers=build_headers(manager))


async def test_body_over_1_mb_returns_413_with_the_limit(client):
    response = await client.post("/auth/login", content=b" " * (MEGABYTE + 1))

    assert (response.status_code, response.json()["message"]) == (413, "request body exceeds 1 MB")


async def test_chunked_body_over_1_mb_returns_413(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MEGABYTE // 2)

    response = await client.post("/auth/login", content=generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


async def test_body_of_exactly_1_mb_is_read(client):
    content = b'{"refreshToken": "x"}'.ljust(MEGABYTE)
    headers = {"Content-Type": "application/json"}

    assert (await client.post("/auth/logout", content=content, headers=headers)).status_code == 204


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_ctg_body_limit_is_5_mb(extra_bytes, expected_status):
    app = FastAPI(middleware=[Middleware(BodyLimitMiddleware)])

    @app.post("/ctg")
    async def read_body(request: Request):
        await request.body()

    async with create_client(app) as client:
        response = await client.post("/ctg", content=bytes(5 * MEGABYTE + extra_bytes))

    assert response.status_code == expected_status


async def test_ready_returns_503_without_the_database(client_without_database):
    assert get_error(await client_without_database.get("/ready")) == (503, "service_unavailable")


async def test_refresh_returns_503_without_the_database(client_without_database):
    response = await client_without_database.post("/auth/refresh", json={"refreshToken": "x"})

    assert get_error(response) == (503, "service_unavailable")


async def test_unhandled_exception_returns_the_error_body(failed_response):
    assert get_error(failed_response) == (500, "internal_error")


async def test_exception_is_logged_without_its_text(failed_response, log_entries, manager):
    assert log_entries[0]["exception"].endswith("builtins.ValueError")
    assert manager.name not in str(log_entries)


async def test_log_lines_carry_the_request_id_of_the_response(failed_response, log_entries):
    request_ids = {entry["request_id"] for entry in log_entries}

    assert request_ids == {failed_response.headers["X-Request-ID"]}


async def test_request_is_logged_by_its_route_template(client, log_entries):
    await client.delete("/invitations/Siti?name=Siti")

    assert log_entries[-1]["route"] == "/invitations/{invitation_id}"
    assert "Siti" not in str(log_entries)


async def test_no_origin_is_allowed_by_default(client):
    response = await client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_response_forbids_caching(phone):
    assert (await phone.send_request("GET", "/sync")).headers["Cache-Control"] == "no-store"
