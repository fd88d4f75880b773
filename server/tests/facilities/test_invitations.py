import pytest

from tests.support.accounts import create_email, create_phone
from tests.support.auth_flows import build_bearer_headers, get_error, get_field_codes
from tests.support.ctg import list_ids, upload_ctg

INVALID_INVITATION = {"invitationCode": "invalid_invitation"}


@pytest.fixture
def phone():
    return create_phone()


@pytest.fixture
async def invitation(invite_member, phone):
    return (await invite_member(phone=phone)).json()


@pytest.fixture
async def code(invitation, inbox, phone):
    return await inbox.read_code(phone)


@pytest.fixture
def switch_facility(client, build_headers, invite_member, inbox):
    async def invite_and_accept(midwife):
        await invite_member(email=midwife.email)
        body = {"invitationCode": await inbox.read_code(midwife.email)}
        return await client.post("/invitations/accept", json=body, headers=build_headers(midwife))

    return invite_and_accept


async def test_invitation_names_the_facility(inbox, phone, invitation):
    [text] = await inbox.read_texts(phone)

    assert "PMB Melati" in text


async def test_invited_midwife_joins_without_management(auth, manager, phone, code):
    response = await auth.register_account(
        phone=phone, invitationCode=code, facilityName=None, practiceType=None
    )

    user = response.json()["account"]["user"]
    assert (user["facilityId"], user["canManageFacility"]) == (str(manager.facility_id), False)


async def test_invited_admin_manages_the_facility(auth, invite_member, inbox, phone):
    await invite_member("admin", phone=phone)
    code = await inbox.read_code(phone)

    response = await auth.register_account(phone=phone, invitationCode=code, strNumber=None)

    user = response.json()["account"]["user"]
    assert (user["role"], user["canManageFacility"]) == ("admin", True)


async def test_code_in_lower_case_with_a_separator_is_accepted(auth, phone, code):
    typed_code = f"{code[:4]}-{code[4:]} ".lower()

    assert (await auth.register_account(phone=phone, invitationCode=typed_code)).status_code == 200


async def test_registration_without_the_code_does_not_join(auth, manager, phone, code):
    response = await auth.register_account(phone=phone)

    assert response.json()["account"]["facility"]["id"] != str(manager.facility_id)


async def test_code_is_bound_to_its_destination(auth, code):
    response = await auth.start_registration(phone=create_phone(), invitationCode=code)

    assert get_field_codes(response) == INVALID_INVITATION


async def test_code_is_single_use(auth, phone, code):
    await auth.register_account(phone=phone, invitationCode=code)

    response = await auth.start_registration(phone=phone, invitationCode=code)

    assert get_field_codes(response) == INVALID_INVITATION


async def test_code_expires_after_7_days(auth, phone, code, advance_clock):
    advance_clock(days=7)

    response = await auth.start_registration(phone=phone, invitationCode=code)

    assert get_field_codes(response) == INVALID_INVITATION


async def test_invitation_revoked_during_registration_is_refused(
    client, build_headers, auth, inbox, manager, phone, invitation, code
):
    code_response = await auth.start_registration(phone=phone, invitationCode=code)
    await client.delete(f"/invitations/{invitation['id']}", headers=build_headers(manager))

    response = await auth.verify_code(code_response, await inbox.read_code(phone))

    assert get_field_codes(response) == INVALID_INVITATION


async def test_second_invitation_replaces_the_first(
    client, build_headers, manager, invite_member, phone, invitation
):
    second_invitation = (await invite_member("admin", phone=phone)).json()

    response = await client.get("/invitations", headers=build_headers(manager))

    assert response.json() == [second_invitation]


async def test_another_facility_cannot_revoke(client, build_headers, create_user, invitation):
    headers = build_headers(await create_user("admin"))

    response = await client.delete(f"/invitations/{invitation['id']}", headers=headers)

    assert get_error(response) == (404, "not_found")


async def test_inviting_needs_a_manager(invite_member, member):
    response = await invite_member(inviter=member, email=create_email())

    assert get_error(response) == (403, "forbidden")


async def test_facility_cannot_invite_an_obstetrician(invite_member, phone):
    response = await invite_member("obstetrician", phone=phone)

    assert get_field_codes(response) == {"role": "literal_error"}


async def test_inviting_an_active_member_is_a_conflict(invite_member, member):
    assert get_error(await invite_member(email=member.email)) == (409, "already_member")


async def test_sixth_invitation_to_a_destination_in_a_day_is_refused(invite_member, phone):
    results = [get_error(await invite_member(phone=phone)) for _ in range(6)]

    assert results == [(201, None)] * 5 + [(429, "too_many_invitations")]


async def test_midwife_with_an_empty_facility_can_switch(switch_facility, create_user, manager):
    response = await switch_facility(await create_user(can_manage_facility=True))

    user = response.json()["account"]["user"]
    assert (user["facilityId"], user["canManageFacility"]) == (str(manager.facility_id), False)


async def test_midwife_with_a_colleague_cannot_switch(switch_facility, create_user):
    midwife = await create_user()
    await create_user(facility_id=midwife.facility_id)

    assert get_error(await switch_facility(midwife)) == (409, "facility_not_empty")


async def test_midwife_with_a_patient_cannot_switch(switch_facility, create_user, add_patient):
    midwife = await create_user()
    await add_patient(midwife)

    assert get_error(await switch_facility(midwife)) == (409, "facility_not_empty")


async def test_unlinked_trace_moves_with_the_midwife(switch_facility, other_midwife):
    ctg = await upload_ctg(other_midwife)

    response = await switch_facility(other_midwife.user)

    other_midwife.headers |= build_bearer_headers(response.json())
    assert await list_ids(other_midwife, "/ctg") == [ctg["id"]]
