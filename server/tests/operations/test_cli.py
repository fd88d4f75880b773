import asyncio
import csv

import pytest
from typer.testing import CliRunner

from purnama import cli
from tests.support.accounts import create_email
from tests.support.auth_flows import get_error, get_field_codes
from tests.support.database import build_database_url, create_temporary_database


@pytest.fixture
def run_cli(database_url, restore_logging):
    async def invoke_command(*arguments, **variables):
        env = {"DATABASE_URL": database_url, "SECRET_KEY": "x" * 32, "REDIS_URL": None} | variables
        return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=env)

    return invoke_command


@pytest.fixture
async def invited_email(run_cli):
    email = create_email()
    await run_cli("invite-obstetrician", email.upper())
    return email


@pytest.fixture
async def obstetrician_sign_in(auth, inbox, invited_email):
    code = await inbox.read_code(invited_email)
    return (await auth.register_account(email=invited_email, invitationCode=code)).json()


def get_failure_line(result):
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    return line


async def test_invited_obstetrician_registers_without_a_facility(obstetrician_sign_in):
    user = obstetrician_sign_in["account"]["user"]

    assert (user["role"], user["facilityId"]) == ("obstetrician", None)


async def test_deactivated_obstetrician_cannot_refresh(
    run_cli, auth, invited_email, obstetrician_sign_in
):
    await run_cli("deactivate-obstetrician", invited_email)

    assert get_error(await auth.refresh_tokens(obstetrician_sign_in)) == (401, "access_removed")


async def test_obstetrician_invited_back_signs_in(
    run_cli, auth, invited_email, obstetrician_sign_in
):
    await run_cli("deactivate-obstetrician", invited_email)

    await run_cli("invite-obstetrician", invited_email)

    assert (await auth.sign_in(invited_email)).status_code == 200


async def test_deactivation_revokes_a_pending_invitation(run_cli, auth, inbox, invited_email):
    code = await inbox.read_code(invited_email)
    await run_cli("deactivate-obstetrician", invited_email)

    response = await auth.start_registration(email=invited_email, invitationCode=code)

    assert get_field_codes(response) == {"invitationCode": "invalid_invitation"}


async def test_deactivating_a_midwife_fails(run_cli, manager):
    result = await run_cli("deactivate-obstetrician", manager.email)

    assert get_failure_line(result) == "Error: obstetrician not found"


async def test_invalid_destination_is_a_usage_error(run_cli):
    assert (await run_cli("invite-obstetrician", "dr. Maya")).exit_code == 2


async def test_audit_log_lists_failed_and_successful_sign_ins(run_cli, auth, manager):
    await auth.sign_in(manager.email, "wrong")
    await auth.sign_in(manager.email)

    result = await run_cli("audit-log", "--user-id", str(manager.id))

    actions = [row["action"] for row in csv.DictReader(result.stdout.splitlines())]
    assert actions == ["auth.password_failed", "auth.sign_in"]


async def test_reset_sync_epoch_invalidates_cursors(run_cli, client, build_headers, manager):
    headers = build_headers(manager)
    cursor = (await client.get("/sync", headers=headers)).json()["cursor"]

    await run_cli("reset-sync-epoch")

    assert (await client.get("/sync", params={"cursor": cursor}, headers=headers)).json()["isReset"]


@pytest.mark.parametrize(
    ("command", "variable", "value"),
    [
        ("serve", "SECRET_KEY", None),
        ("serve", "SECRET_KEY", "too short"),
        ("serve", "DATABASE_URL", None),
        ("serve", "DATABASE_URL", build_database_url("purnama_missing_database")),
        ("serve --workers 2", "REDIS_URL", None),
        ("migrate", "DATABASE_URL", "not a url"),
        ("worker", "SMS_GATEWAY_TOKEN", None),
    ],
)
async def test_invalid_environment_gives_one_line_with_the_variable(
    run_cli, command, variable, value
):
    result = await run_cli(*command.split(), **{variable: value})

    assert variable in get_failure_line(result)


async def test_serve_refuses_an_unmigrated_database(run_cli):
    with create_temporary_database() as database_url:
        result = await run_cli("serve", DATABASE_URL=database_url)

    assert "purnama migrate" in get_failure_line(result)
