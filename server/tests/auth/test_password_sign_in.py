import asyncio

import pytest

from tests.support.accounts import create_email
from tests.support.auth_flows import get_error


async def test_email_is_matched_without_case_or_surrounding_spaces(auth, manager):
    assert (await auth.sign_in(f" {manager.email.upper()} ")).status_code == 200


@pytest.mark.parametrize("password", ["with\x00nul character", "🌕" * 128])
async def test_password_that_plain_bcrypt_refuses_signs_in(auth, password):
    email = create_email()
    await auth.register_account(email=email, password=password)

    assert (await auth.sign_in(email, password)).status_code == 200


async def test_password_differing_after_72_bytes_is_incorrect(auth):
    email = create_email()
    await auth.register_account(email=email, password="x" * 72 + "a")

    assert get_error(await auth.sign_in(email, "x" * 72 + "b")) == (401, "invalid_credentials")


async def test_parallel_failures_stop_at_the_account_limit(auth, manager):
    responses = await asyncio.gather(*(auth.sign_in(manager.email, "wrong") for _ in range(11)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(10, 429), (15, 200)])
async def test_account_limit_lasts_15_minutes(
    auth, manager, advance_clock, elapsed_minutes, expected_status
):
    for _ in range(10):
        await auth.sign_in(manager.email, "wrong")
    advance_clock(minutes=elapsed_minutes)

    assert (await auth.sign_in(manager.email)).status_code == expected_status


async def test_failures_are_limited_per_address(auth, manager, settings, monkeypatch):
    monkeypatch.setattr(settings, "failed_attempts_per_address", 1)
    await auth.sign_in(create_email())

    assert get_error(await auth.sign_in(manager.email)) == (429, "too_many_attempts")


async def test_successful_sign_ins_are_not_limited(auth, manager, settings, monkeypatch):
    monkeypatch.setattr(settings, "failed_attempts_per_address", 1)
    await auth.sign_in(manager.email)

    assert (await auth.sign_in(manager.email)).status_code == 200
