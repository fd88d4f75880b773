import pytest

from purnama.auth.revocation import LISTENERS_KEY, add_revocation_listener
from tests.support.accounts import PASSWORD
from tests.support.auth_flows import build_bearer_headers, get_error, get_field_codes

NEW_PASSWORD = "bulan sabit"


@pytest.fixture
def reset_password(client, auth, inbox, manager):
    async def run_reset():
        code_response = await client.post("/auth/password-reset", json={"email": manager.email})
        code = await inbox.read_code(manager.email)
        path = "/auth/password-reset/confirm"
        return await auth.verify_code(code_response, code, path, newPassword=NEW_PASSWORD)

    return run_reset


@pytest.fixture
def change_password(client, build_headers, manager):
    async def post_change(current_password=PASSWORD):
        body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
        return await client.post("/me/password", json=body, headers=build_headers(manager))

    return post_change


@pytest.fixture(params=["reset_password", "change_password"])
def replace_password(request):
    return request.getfixturevalue(request.param)


async def test_new_password_signs_in(auth, manager, replace_password):
    await replace_password()

    assert (await auth.sign_in(manager.email, NEW_PASSWORD)).status_code == 200


async def test_old_password_is_refused(auth, manager, replace_password):
    await replace_password()

    assert get_error(await auth.sign_in(manager.email)) == (401, "invalid_credentials")


async def test_other_refresh_tokens_are_revoked(auth, sign_in, replace_password):
    await replace_password()

    assert get_error(await auth.refresh_tokens(sign_in)) == (401, "invalid_token")


async def test_other_access_tokens_are_revoked(client, sign_in, replace_password):
    await replace_password()

    assert (await client.get("/me", headers=build_bearer_headers(sign_in))).status_code == 401


async def test_caller_receives_a_valid_sign_in(auth, replace_password):
    response = await replace_password()

    assert (await auth.refresh_tokens(response.json())).status_code == 200


async def test_revocation_listener_receives_the_user_id(
    session_factory, manager, change_password, monkeypatch
):
    revoked_ids = []

    async def record_revocation(user_id):
        revoked_ids.append(user_id)

    monkeypatch.setitem(session_factory.kw["info"], LISTENERS_KEY, [])
    add_revocation_listener(session_factory, record_revocation)

    await change_password()

    assert revoked_ids == [manager.id]


async def test_change_with_an_incorrect_password_names_the_field(change_password):
    assert get_field_codes(await change_password("wrong")) == {"currentPassword": "wrong_password"}


async def test_reset_lifts_the_account_limit(auth, manager, reset_password):
    for _ in range(10):
        await auth.sign_in(manager.email, "wrong")

    await reset_password()

    assert (await auth.sign_in(manager.email, NEW_PASSWORD)).status_code == 200


async def test_reset_code_is_not_a_sign_in_code(client, auth, inbox, manager):
    code_response = await client.post("/auth/password-reset", json={"email": manager.email})

    response = await auth.verify_code(code_response, await inbox.read_code(manager.email))

    assert get_error(response) == (400, "code_expired")
