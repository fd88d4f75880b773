import asyncio

import pytest

from tests.support.accounts import create_phone
from tests.support.auth_flows import get_error

INCORRECT_CODE = "1234567"


@pytest.fixture
async def phone(create_user):
    return (await create_user(email=None, phone=create_phone(), language="en")).phone


@pytest.fixture
async def code_response(auth, phone):
    return await auth.request_code(phone)


@pytest.fixture
async def code(code_response, inbox, phone):
    return await inbox.read_code(phone)


async def test_correct_code_signs_in(auth, phone, code_response, code):
    response = await auth.verify_code(code_response, code)

    assert response.json()["account"]["user"]["phone"] == phone


@pytest.mark.parametrize("prefix", ["0", "62", "+62 ", "(+62) ", "+62 0", " 0"])
async def test_phone_in_any_usual_notation_reaches_the_account(auth, inbox, phone, prefix):
    code_response = await auth.request_code(f"{prefix}{phone[3:6]}-{phone[6:]}")

    assert (await auth.verify_code(code_response, await inbox.read_code(phone))).status_code == 200


async def test_code_with_spaces_is_accepted(auth, code_response, code):
    assert (await auth.verify_code(code_response, f" {code[:3]} {code[3:]}")).status_code == 200


async def test_code_is_sent_in_the_language_of_the_account(inbox, phone, code):
    [text] = await inbox.read_texts(phone)

    assert text.startswith(f"Your Purnama code is {code}.")


async def test_code_is_single_use(auth, code_response, code):
    responses = await asyncio.gather(*(auth.verify_code(code_response, code) for _ in range(2)))

    assert {get_error(response) for response in responses} == {(200, None), (400, "code_expired")}


async def test_code_expires_after_10_minutes(auth, code_response, code, advance_clock):
    advance_clock(minutes=10)

    assert get_error(await auth.verify_code(code_response, code)) == (400, "code_expired")


async def test_code_is_accepted_after_4_incorrect_attempts(auth, code_response, code):
    for _ in range(4):
        await auth.verify_code(code_response, INCORRECT_CODE)

    assert (await auth.verify_code(code_response, code)).status_code == 200


async def test_code_is_exhausted_after_5_parallel_incorrect_attempts(auth, code_response, code):
    await asyncio.gather(*(auth.verify_code(code_response, INCORRECT_CODE) for _ in range(5)))

    assert get_error(await auth.verify_code(code_response, code)) == (400, "code_exhausted")


async def test_parallel_requests_send_one_code(auth, phone):
    responses = await asyncio.gather(*(auth.request_code(phone) for _ in range(2)))

    assert {get_error(response) for response in responses} == {
        (202, None),
        (429, "resend_too_soon"),
    }


async def test_early_resend_states_the_remaining_seconds(auth, phone, time_machine):
    time_machine.move_to(1_800_000_000, tick=False)
    await auth.request_code(phone)
    time_machine.shift(45)

    assert (await auth.request_code(phone)).headers["Retry-After"] == "15"


async def test_sixth_code_in_an_hour_is_refused(auth, phone, advance_clock):
    results = []
    for _ in range(6):
        results.append(get_error(await auth.request_code(phone)))
        advance_clock(seconds=61)

    assert results == [(202, None)] * 5 + [(429, "too_many_codes")]


async def test_code_requests_are_limited_per_address(auth, settings, monkeypatch):
    monkeypatch.setattr(settings, "code_requests_per_address", 1)
    await auth.request_code(create_phone())

    assert get_error(await auth.request_code(create_phone())) == (429, "too_many_codes")
