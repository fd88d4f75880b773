"""Responses are the same for a destination with an account and one without."""

import pytest

from tests.support.accounts import PASSWORD, create_email, create_phone
from tests.support.auth_flows import PROFILE

CREATE_DESTINATION = {"email": create_email, "phone": create_phone}


def summarize_response(response):
    return response.status_code, response.json() | {"verificationId": None}


async def test_failed_login_does_not_reveal_the_account(auth, manager):
    known = await auth.sign_in(manager.email, "wrong")
    unknown = await auth.sign_in(create_email(), "wrong")

    assert summarize_response(known) == summarize_response(unknown)


@pytest.mark.parametrize(
    ("path", "field", "body", "verify_options"),
    [
        ("/auth/register", "phone", PROFILE, {}),
        ("/auth/code", "phone", {}, {}),
        (
            "/auth/password-reset",
            "email",
            {},
            {"path": "/auth/password-reset/confirm", "newPassword": PASSWORD},
        ),
    ],
)
async def test_code_flow_does_not_reveal_the_account(
    client, auth, inbox, create_user, path, field, body, verify_options
):
    async def run_flow(destination):
        code_response = await client.post(path, json=body | {field: destination})
        resent = await client.post(path, json=body | {field: destination})
        await inbox.read_texts(destination)
        attempts = [await auth.verify_code(code_response, "0", **verify_options) for _ in range(6)]
        return [summarize_response(response) for response in (code_response, resent, *attempts)]

    known, unknown = CREATE_DESTINATION[field](), CREATE_DESTINATION[field]()
    await create_user(**{"email": None, field: known})

    assert await run_flow(known) == await run_flow(unknown)


async def test_phone_without_an_account_receives_a_notice(auth, inbox):
    phone = create_phone()
    await auth.request_code(phone)

    [text] = await inbox.read_texts(phone)
    assert "belum memiliki akun" in text
