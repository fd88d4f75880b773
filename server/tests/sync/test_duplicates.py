from tests.support.records import (
    build_anc,
    build_create,
    build_inc,
    build_merge,
    build_observation,
    build_patient,
    build_pregnancy,
    build_visit,
    create_id,
    list_errors,
)


async def create_alias(phone, target):
    alias_id = create_id()
    await phone.upload_operation(build_merge(alias_id, target))
    return alias_id


async def test_known_nik_is_rejected_with_the_existing_id(second_phone, patient):
    result = await second_phone.send_create("patient", build_patient(nik=patient["nik"]))

    assert list_errors(result) == [("nik", "duplicate")]
    assert result["existingId"] == patient["id"]


async def test_nik_of_another_facility_is_accepted(create_sync_client, patient):
    other_phone = await create_sync_client()

    result = await other_phone.send_create("patient", build_patient(nik=patient["nik"]))

    assert result["status"] == "applied"


async def test_update_to_a_known_nik_is_rejected(phone, patient):
    other_patient = await phone.create_record("patient", build_patient())

    result = await phone.send_update(other_patient, {"nik": patient["nik"]})

    assert list_errors(result) == [("nik", "duplicate")]


async def test_merged_registrations_give_one_patient_with_both_sessions(
    phone, second_phone, patient, pregnancy
):
    await phone.create_record("session", build_anc(pregnancy["id"]))
    patient_alias, pregnancy_alias = create_id(), create_id()

    await second_phone.upload_batch(
        build_merge(patient_alias, patient),
        build_create("patient", build_patient(nik=patient["nik"]), patient_alias),
        build_merge(pregnancy_alias, pregnancy),
        build_create("pregnancy", build_pregnancy(patient_alias), pregnancy_alias),
        build_create("session", build_anc(pregnancy_alias)),
    )

    sessions = await phone.download_records("session")
    assert await phone.download_records("patient") == [patient]
    assert [session["pregnancyId"] for session in sessions] == [pregnancy["id"]] * 2


async def test_create_under_an_alias_fills_empty_fields(phone, patient):
    content = build_patient(nik=patient["nik"], heightCm=150)

    result = await phone.send_create("patient", content, await create_alias(phone, patient))

    assert (result["record"]["id"], result["record"]["heightCm"]) == (patient["id"], 150)


async def test_create_under_an_alias_conflicts_on_differing_fields(phone, patient):
    content = build_patient(nik=patient["nik"], name="Siti A.")

    result = await phone.send_create("patient", content, await create_alias(phone, patient))

    assert [conflict["field"] for conflict in result["conflicts"]] == ["name"]


async def test_update_under_an_alias_changes_the_target(phone, patient):
    alias = patient | {"id": await create_alias(phone, patient)}

    updated = await phone.update_record(alias, {"bloodType": "O"})

    assert (updated["id"], updated["bloodType"]) == (patient["id"], "O")


async def test_merged_labours_keep_the_observations_of_both(phone, pregnancy):
    first, second = build_observation(fhrBpm=140), build_observation("2027-01-02T14:00:00.000Z")
    labour = await phone.create_record("session", build_inc(pregnancy["id"], observations=[first]))
    content = build_inc(pregnancy["id"], observations=[second])

    result = await phone.send_create("session", content, await create_alias(phone, labour))

    assert result["record"]["fields"]["observations"] == [first, second]


async def test_visit_completed_with_a_session_alias_stores_the_target(phone, pregnancy):
    labour = await phone.create_record("session", build_inc(pregnancy["id"]))
    visit = await phone.create_record("visit", build_visit(pregnancy["id"]))
    alias_id = await create_alias(phone, labour)

    updated = await phone.update_record(visit, {"status": "done", "sessionId": alias_id})

    assert updated["sessionId"] == labour["id"]


async def test_repeated_merge_returns_the_target(phone, patient):
    alias_id = await create_alias(phone, patient)

    result = await phone.upload_operation(build_merge(alias_id, patient))

    assert result["record"] == patient


async def test_stored_record_cannot_become_an_alias(phone, patient):
    other_patient = await phone.create_record("patient", build_patient())

    result = await phone.upload_operation(build_merge(other_patient["id"], patient))

    assert list_errors(result) == [("recordId", "immutable")]


async def test_merge_into_another_facility_is_rejected(create_sync_client, patient):
    other_phone = await create_sync_client()

    result = await other_phone.upload_operation(build_merge(create_id(), patient))

    assert list_errors(result) == [("targetId", "not_found")]
