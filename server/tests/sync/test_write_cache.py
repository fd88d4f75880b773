from tests.support.records import (
    build_anc,
    build_create,
    build_merge,
    build_patient,
    build_update,
    build_visit,
    create_id,
)


async def test_record_created_twice_in_one_batch_is_stored_once(phone):
    record_id = create_id()
    creates = [build_create("patient", build_patient(), record_id) for _ in range(2)]

    first, second = await phone.upload_batch(*creates)

    assert second["record"] == first["record"]


async def test_create_after_a_merge_in_one_batch_resolves_the_alias(phone, patient):
    alias_id = create_id()
    create = build_create("patient", build_patient(), alias_id)

    results = await phone.upload_batch(build_merge(alias_id, patient), create)

    assert results[1]["record"]["id"] == patient["id"]


async def test_cached_patient_is_not_accepted_as_a_pregnancy(phone):
    patient = build_create("patient", build_patient())
    session = build_create("session", build_anc(patient["recordId"]))

    results = await phone.upload_batch(patient, session)

    assert results[1]["status"] == "rejected"


async def test_rejected_operation_uses_no_revision(phone, patient):
    await phone.send_create("patient", build_patient(nik="1"))

    updated = await phone.update_record(patient, {"name": "Siti Aisyah"})

    assert updated["revision"] == patient["revision"] + 1


async def test_batch_with_more_writes_than_operations_downloads_them_all(phone, patient, pregnancy):
    visit = await phone.create_record("visit", build_visit(pregnancy["id"]))
    cursor = (await phone.download_page())["cursor"]

    await phone.upload_batch(build_update(patient, {"archived": True}))

    records = (await phone.download_page(cursor))["records"]
    assert [record["id"] for record in records] == [patient["id"], visit["id"]]
