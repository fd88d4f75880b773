from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import pytest
from httpx import AsyncClient

from tests.support.accounts import PASSWORD
from tests.support.messages import Inbox

PROFILE = {
    "name": "Dewi Sartika",
    "strNumber": "AB00001234567890",
    "practiceType": "pmb",
    "facilityName": "PMB Dewi",
}


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_codes(response):
    return {error["field"]: error["code"] for error in response.json()["errors"]}


def build_bearer_headers(sign_in):
    return {"Authorization": f"Bearer {sign_in['accessToken']}"}


@dataclass
class AuthFlows:
    """The requests of the app's sign-in screens."""

    client: AsyncClient
    inbox: Inbox

    async def start_registration(self, **fields):
        password = {"password": PASSWORD} if "email" in fields else {}
        return await self.client.post("/auth/register", json=PROFILE | password | fields)

    async def register_account(self, **fields):
        code_response = await self.start_registration(**fields)
        code = await self.inbox.read_code(fields.get("email") or fields["phone"])
        return await self.verify_code(code_response, code)

    async def request_code(self, phone):
        return await self.client.post("/auth/code", json={"phone": phone})

    async def verify_code(self, code_response, code, path="/auth/verify", **fields):
        body = {"verificationId": code_response.json()["verificationId"], "code": code}
        return await self.client.post(path, json=body | fields)

    async def sign_in(self, email, password=PASSWORD):
        return await self.client.post("/auth/login", json={"email": email, "password": password})

    async def refresh_tokens(self, sign_in):
        body = {"refreshToken": sign_in["refreshToken"]}
        return await self.client.post("/auth/refresh", json=body)


@pytest.fixture
def auth(client, inbox):
    return AuthFlows(client, inbox)


@pytest.fixture
async def sign_in(auth, manager):
    return (await auth.sign_in(manager.email)).json()


@pytest.fixture
def invite_member(client, build_headers, manager):
    async def post_invitation(role="midwife", inviter=manager, **destination):
        body = {"role": role} | destination
        return await client.post("/invitations", json=body, headers=build_headers(inviter))

    return post_invitation


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(datetime.now(UTC) + timedelta(**duration))
