import asyncio

import pytest

from purnama.auth.models import User
from purnama.facilities.removal import remove_facility_member
from purnama.invitations.service import send_invitation
from tests.support.accounts import create_email
from tests.support.auth_flows import get_error, get_field_codes
from tests.support.ctg import list_ids, upload_ctg
from tests.support.locks import wait_until_blocked_or_done
from tests.support.records import build_patient


@pytest.fixture
def remove_member(client, build_headers, manager):
    async def delete_member(user, successor=manager, actor=manager):
        return await client.delete(
            f"/facility/members/{user.id}",
            params={"successorId": str(successor.id)} if successor else {},
            headers=build_headers(actor),
        )

    return delete_member


@pytest.fixture
def list_owner_ids(client, build_headers):
    async def download_owner_ids(midwife):
        response = await client.get("/sync", headers=build_headers(midwife))
        return [record["ownerId"] for record in response.json()["records"]]

    return download_owner_ids


@pytest.fixture
async def removed_sign_in(auth, member, remove_member):
    """The sign-in that `member` had when she was removed."""
    sign_in = (await auth.sign_in(member.email)).json()
    await remove_member(member)
    return sign_in


async def test_removal_ends_api_access_at_once(client, build_headers, member, removed_sign_in):
    assert (await client.get("/me", headers=build_headers(member))).status_code == 401


async def test_refresh_after_removal_reports_access_removed(auth, removed_sign_in):
    assert get_error(await auth.refresh_tokens(removed_sign_in)) == (401, "access_removed")


async def test_sign_in_after_removal_reports_access_removed(auth, member, removed_sign_in):
    assert get_error(await auth.sign_in(member.email)) == (401, "access_removed")


async def test_removed_member_is_listed_without_contact_details(member, remove_member):
    row = (await remove_member(member)).json()[-1]

    assert (row["name"], row["isActive"], row["email"]) == ("Ratna", False, None)


async def test_successor_owns_the_patients(
    manager, member, add_patient, remove_member, list_owner_ids
):
    await add_patient(member)

    await remove_member(member)

    assert await list_owner_ids(manager) == [str(manager.id)]


async def test_patients_of_the_last_midwife_can_be_transferred_later(
    create_user, manager, add_patient, remove_member, list_owner_ids
):
    admin = await create_user("admin", manager.facility_id)
    await add_patient(manager)
    (await remove_member(manager, successor=None, actor=admin)).raise_for_status()
    successor = await create_user(facility_id=manager.facility_id)

    await remove_member(manager, successor=successor, actor=admin)

    assert await list_owner_ids(successor) == [str(successor.id)]


async def test_removing_a_midwife_needs_a_successor(member, remove_member):
    assert get_field_codes(await remove_member(member, None)) == {"successorId": "required"}


async def test_successor_of_another_facility_is_refused(member, remove_member, create_user):
    response = await remove_member(member, await create_user())

    assert get_field_codes(response) == {"successorId": "not_found"}


async def test_member_of_another_facility_is_not_found(remove_member, create_user):
    assert get_error(await remove_member(await create_user())) == (404, "not_found")


async def test_manager_cannot_remove_herself(manager, member, remove_member):
    assert get_error(await remove_member(manager, member)) == (409, "cannot_remove_self")


async def test_two_managers_removing_each_other_leaves_one(manager, create_user, remove_member):
    admin = await create_user("admin", manager.facility_id)

    responses = await asyncio.gather(
        remove_member(admin, successor=None), remove_member(manager, successor=None, actor=admin)
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_removal_revokes_the_invitations_that_the_member_sent(
    client, build_headers, manager, create_user, invite_member, remove_member
):
    admin = await create_user("admin", manager.facility_id)
    (await invite_member(inviter=admin, email=create_email())).raise_for_status()

    await remove_member(admin)

    assert (await client.get("/invitations", headers=build_headers(manager))).json() == []


async def test_member_invited_back_signs_in_with_her_id(
    auth, member, removed_sign_in, invite_member
):
    await invite_member(email=member.email)

    response = await auth.sign_in(member.email)

    assert response.json()["account"]["user"]["id"] == str(member.id)


async def test_old_tokens_stay_revoked_after_her_return(
    auth, member, removed_sign_in, invite_member
):
    await invite_member(email=member.email)
    await auth.sign_in(member.email)

    assert get_error(await auth.refresh_tokens(removed_sign_in)) == (401, "invalid_token")


async def test_sign_in_does_not_accept_an_invitation_from_another_facility(
    auth, member, removed_sign_in, invite_member, create_user
):
    await invite_member(inviter=await create_user("admin"), email=member.email)

    assert get_error(await auth.sign_in(member.email)) == (401, "access_removed")


async def test_removed_member_who_registers_again_gets_a_new_facility(
    auth, member, removed_sign_in
):
    response = await auth.register_account(email=member.email)

    assert response.json()["account"]["facility"]["id"] != str(member.facility_id)


async def test_former_member_stays_listed_after_she_moves(
    client, build_headers, auth, manager, member, removed_sign_in
):
    await auth.register_account(email=member.email)

    row = (await client.get("/facility/members", headers=build_headers(manager))).json()[-1]

    assert (row["id"], row["name"], row["isActive"]) == (str(member.id), "Ratna", False)


async def test_invitation_that_predates_the_removal_does_not_reinstate_her(
    auth, session_factory, member, remove_member
):
    async with session_factory.begin() as db:
        await send_invitation(db, member.facility_id, "midwife", member.email, "id")

    await remove_member(member)

    assert get_error(await auth.sign_in(member.email)) == (401, "access_removed")


async def test_unlinked_trace_of_a_removed_member_is_shared_with_the_facility(
    phone, second_phone, admin, remove_member
):
    ctg = await upload_ctg(phone)

    await remove_member(phone.user, successor=second_phone.user, actor=admin.user)

    assert await list_ids(second_phone, "/ctg") == [ctg["id"]]


async def test_write_that_waited_for_the_removal_is_refused(
    session_factory, phone, second_phone, admin
):
    async with session_factory.begin() as db:
        actor = await db.get_one(User, admin.user.id)
        await remove_facility_member(db, actor, phone.user.id, second_phone.user.id)
        write = asyncio.create_task(phone.send_request("POST", "/patients", build_patient()))
        await wait_until_blocked_or_done(session_factory, write)

    assert get_error(await write) == (401, "invalid_token")
