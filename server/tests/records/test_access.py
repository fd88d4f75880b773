from purnama.patients.ownership import transfer_patients
from tests.support.records import build_patient, build_visit, list_errors


async def send_owner_update(caller, patient, owner):
    body = {"ownerId": str(owner.user.id)}
    return await caller.send_request("PUT", f"/patients/{patient['id']}/owner", body)


async def test_download_holds_no_record_of_another_facility(other_midwife, patient):
    assert (await other_midwife.download_page())["records"] == []


async def test_search_finds_no_patient_of_another_facility(other_midwife, patient):
    response = await other_midwife.send_request("POST", "/patients/search", {})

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


async def test_new_owner_must_be_a_midwife_of_the_facility(admin, other_midwife, patient):
    for owner in (admin, other_midwife):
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
