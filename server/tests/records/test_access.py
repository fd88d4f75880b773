import pytest

from purnama.patients.ownership import transfer_patients
from tests.support.records import build_anc, build_patient, build_visit, list_errors

CLINICAL_PATHS = [
    "/patients/{patientId}",
    "/patients/{patientId}/pregnancies",
    "/pregnancies/{pregnancyId}",
    "/pregnancies/{pregnancyId}/sessions",
    "/pregnancies/{pregnancyId}/risks",
    "/pregnancies/{pregnancyId}/manual-risks",
    "/pregnancies/{pregnancyId}/visits",
    "/pregnancies/{pregnancyId}/referrals",
    "/sessions/{id}",
]


@pytest.fixture
async def foreign_phone(create_sync_client):
    return await create_sync_client()


@pytest.fixture
async def admin(create_sync_client, phone):
    facility_id = phone.user.facility_id
    return await create_sync_client(role="admin", facility_id=facility_id, can_manage_facility=True)


async def send_owner_update(caller, patient, owner):
    body = {"ownerId": str(owner.user.id)}
    return await caller.send_request("PUT", f"/patients/{patient['id']}/owner", body)


@pytest.mark.parametrize("path", CLINICAL_PATHS)
async def test_only_a_midwife_of_the_facility_reads_clinical_data(
    phone, admin, foreign_phone, pregnancy, path
):
    url = path.format(**await phone.create_record("session", build_anc(pregnancy["id"])))

    responses = [await caller.send_request("GET", url) for caller in (phone, admin, foreign_phone)]

    assert [response.status_code for response in responses] == [200, 403, 404]


@pytest.mark.parametrize("role", ["admin", "obstetrician"])
@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_only_a_midwife_syncs(create_sync_client, role, method):
    caller = await create_sync_client(role=role)

    response = await caller.send_request(method, "/sync", {"formatVersion": 1, "operations": []})

    assert response.status_code == 403


async def test_download_holds_no_record_of_another_facility(foreign_phone, patient):
    assert (await foreign_phone.download_page())["records"] == []


async def test_update_in_another_facility_is_not_found(foreign_phone, patient):
    result = await foreign_phone.send_update(patient, {"name": "Dewi"})

    assert list_errors(result) == [("recordId", "not_found")]


async def test_create_with_an_id_of_another_facility_is_not_found(foreign_phone, patient):
    result = await foreign_phone.send_create("patient", build_patient(), patient["id"])

    assert list_errors(result) == [("recordId", "not_found")]


async def test_create_under_a_parent_of_another_facility_is_not_found(foreign_phone, pregnancy):
    result = await foreign_phone.send_create("session", build_anc(pregnancy["id"]))

    assert list_errors(result) == [("pregnancyId", "not_found")]


async def test_search_finds_no_patient_of_another_facility(foreign_phone, patient):
    response = await foreign_phone.send_request("POST", "/patients/search", {})

    assert response.json()["patients"] == []


async def test_admin_lists_patients_without_clinical_data(phone, admin):
    patient = await phone.create_record("patient", build_patient(heightCm=150, bloodType="A"))

    response = await admin.send_request("POST", "/patients/search", {})

    identity = {key: patient[key] for key in ("id", "name", "nik", "dob", "archived", "ownerId")}
    assert response.json()["patients"] == [identity | {"ownerName": phone.user.name}]


async def test_new_owner_receives_the_patient_and_her_planned_visits(
    phone, second_phone, admin, patient, pregnancy
):
    await phone.create_record("visit", build_visit(pregnancy["id"]))

    response = await send_owner_update(admin, patient, second_phone)

    [visit] = await phone.download_records("visit")
    assert response.json()["ownerId"] == visit["ownerId"] == str(second_phone.user.id)


@pytest.mark.parametrize(("is_manager", "expected"), [(True, 200), (False, 403)])
async def test_midwife_changes_an_owner_only_as_a_manager(
    create_sync_client, phone, patient, is_manager, expected
):
    facility_id = phone.user.facility_id
    caller = await create_sync_client(facility_id=facility_id, can_manage_facility=is_manager)

    assert (await send_owner_update(caller, patient, caller)).status_code == expected


async def test_new_owner_must_be_a_midwife_of_the_facility(admin, foreign_phone, patient):
    for owner in (admin, foreign_phone):
        response = await send_owner_update(admin, patient, owner)

        assert list_errors(response.json()) == [("ownerId", "not_found")]


async def test_transfer_syncs_the_patients_and_planned_visits(
    phone, second_phone, admin, patient, pregnancy, session_factory
):
    planned = await phone.create_record("visit", build_visit(pregnancy["id"]))
    await phone.create_record("visit", build_visit(pregnancy["id"], status="cancelled"))
    cursor = (await phone.download_page())["cursor"]

    async with session_factory.begin() as db:
        await transfer_patients(db, admin.user, phone.user.id, second_phone.user.id)

    page = await phone.download_page(cursor)
    owner_ids = {record["id"]: record["ownerId"] for record in page["records"]}
    assert owner_ids == dict.fromkeys([patient["id"], planned["id"]], str(second_phone.user.id))
