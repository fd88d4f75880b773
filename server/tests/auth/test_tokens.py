import pytest
from pydantic import SecretStr

from purnama.auth.access_tokens import create_access_token
from tests.support.auth_flows import build_bearer_headers, get_error


async def test_access_token_returns_the_account(client, sign_in):
    response = await client.get("/me", headers=build_bearer_headers(sign_in))

    assert response.json() == sign_in["account"]


async def test_access_token_expires_after_15_minutes(client, sign_in, advance_clock):
    advance_clock(minutes=15)

    response = await client.get("/me", headers=build_bearer_headers(sign_in))

    assert get_error(response) == (401, "invalid_token")


async def test_access_token_signed_with_another_key_is_refused(client, manager, settings):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    sign_in = {"accessToken": create_access_token(manager, other_settings)}

    response = await client.get("/me", headers=build_bearer_headers(sign_in))

    assert get_error(response) == (401, "invalid_token")


async def test_refresh_returns_a_valid_access_token(client, auth, sign_in, advance_clock):
    advance_clock(days=89)

    refreshed = (await auth.refresh_tokens(sign_in)).json()

    assert (await client.get("/me", headers=build_bearer_headers(refreshed))).status_code == 200


async def test_refresh_token_expires_after_90_days(auth, sign_in, advance_clock):
    advance_clock(days=90)

    assert get_error(await auth.refresh_tokens(sign_in)) == (401, "invalid_token")


@pytest.mark.parametrize("received_index", [0, 2])
async def test_any_response_of_a_retried_refresh_keeps_the_sign_in(auth, sign_in, received_index):
    responses = [await auth.refresh_tokens(sign_in) for _ in range(3)]

    assert (await auth.refresh_tokens(responses[received_index].json())).status_code == 200


async def test_refresh_token_is_refused_once_its_successor_was_used(auth, sign_in):
    await auth.refresh_tokens((await auth.refresh_tokens(sign_in)).json())

    assert get_error(await auth.refresh_tokens(sign_in)) == (401, "invalid_token")


async def test_using_one_successor_revokes_the_others(auth, sign_in):
    first, second = [(await auth.refresh_tokens(sign_in)).json() for _ in range(2)]
    await auth.refresh_tokens(first)

    assert get_error(await auth.refresh_tokens(second)) == (401, "invalid_token")


async def test_logout_revokes_the_refresh_token(client, auth, sign_in):
    await client.post("/auth/logout", json={"refreshToken": sign_in["refreshToken"]})

    assert get_error(await auth.refresh_tokens(sign_in)) == (401, "invalid_token")


async def test_logout_keeps_the_other_devices_signed_in(client, auth, manager, sign_in):
    other_sign_in = (await auth.sign_in(manager.email)).json()

    await client.post("/auth/logout", json={"refreshToken": sign_in["refreshToken"]})

    assert (await auth.refresh_tokens(other_sign_in)).status_code == 200


async def test_logout_with_an_unknown_token_succeeds(client):
    assert (await client.post("/auth/logout", json={"refreshToken": "x"})).status_code == 204
