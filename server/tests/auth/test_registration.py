import pytest

from tests.support.accounts import create_email, create_phone
from tests.support.auth_flows import get_error, get_field_codes


async def test_verified_email_registration_can_sign_in(auth):
    email = create_email()
    await auth.register_account(email=email)

    response = await auth.sign_in(email)

    assert response.json()["account"]["user"]["name"] == "Dewi Sartika"


async def test_unverified_registration_cannot_sign_in(auth):
    email = create_email()
    await auth.start_registration(email=email)

    assert get_error(await auth.sign_in(email)) == (401, "invalid_credentials")


async def test_phone_registration_creates_a_managing_midwife_without_a_password(auth):
    user = (await auth.register_account(phone=create_phone())).json()["account"]["user"]

    assert (user["role"], user["canManageFacility"], user["hasPassword"]) == (
        "midwife",
        True,
        False,
    )


async def test_registration_creates_a_facility_in_the_given_time_zone(auth):
    response = await auth.register_account(phone=create_phone(), timeZone="Asia/Jayapura")

    facility = response.json()["account"]["facility"]
    assert (facility["name"], facility["timeZone"]) == ("PMB Dewi", "Asia/Jayapura")


async def test_an_existing_facility_name_does_not_join_that_facility(auth, manager):
    response = await auth.register_account(email=create_email(), facilityName="PMB Melati")

    assert response.json()["account"]["facility"]["id"] != str(manager.facility_id)


async def test_str_number_is_stored_without_separators(auth):
    response = await auth.register_account(phone=create_phone(), strNumber=" ab 14.02-5/2 ")

    assert response.json()["account"]["user"]["strNumber"] == "AB140252"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("role", "obstetrician", "extra_forbidden"),
        ("facilityId", "420964d5-30fd-4ac3-a4e9-be56c111429e", "extra_forbidden"),
        ("strNumber", "12-34-56", "invalid_str_number"),
        ("strNumber", "1" * 26, "invalid_str_number"),
        ("strNumber", None, "required"),
        ("practiceType", None, "required"),
        ("facilityName", None, "required"),
        ("password", None, "required"),
        ("password", "1234567", "too_short"),
        ("password", "x" * 129, "too_long"),
        ("name", "Dewi\x00", "invalid_character"),
        ("timeZone", "Asia/Bandung", "invalid_time_zone"),
        ("email", "dewi@example", "value_error"),
    ],
)
async def test_invalid_registration_field_is_named(auth, field, value, expected_code):
    response = await auth.start_registration(**{"email": create_email(), field: value})

    assert get_field_codes(response) == {field: expected_code}


async def test_registration_with_both_email_and_phone_is_rejected(auth):
    response = await auth.start_registration(email=create_email(), phone=create_phone())

    assert get_field_codes(response) == {"": "one_destination"}


async def test_registering_an_existing_account_sends_a_notice(auth, inbox, manager):
    await auth.start_registration(email=manager.email)

    [text] = await inbox.read_texts(manager.email)
    assert text.startswith("Anda sudah memiliki akun Purnama")


async def test_code_of_another_registration_request_is_incorrect(auth, inbox, advance_clock):
    email = create_email()
    own_request = await auth.start_registration(email=email)
    advance_clock(seconds=61)
    await auth.start_registration(email=email, password="another password")

    response = await auth.verify_code(own_request, await inbox.read_code(email))

    assert get_error(response) == (400, "code_incorrect")


async def test_earlier_registration_cannot_overwrite_the_account(auth, inbox, advance_clock):
    email = create_email()
    earlier_request = await auth.start_registration(email=email)
    earlier_code = await inbox.read_code(email)
    advance_clock(seconds=61)
    await auth.register_account(email=email)

    response = await auth.verify_code(earlier_request, earlier_code)

    assert get_error(response) == (409, "account_exists")
