import asyncio

import pytest

from tests.support.records import (
    SAVED_AT,
    build_anc,
    build_create,
    build_merge,
    build_patient,
    build_pregnancy,
    build_update,
    build_visit,
    create_id,
    list_errors,
)


def list_statuses(results):
    return [result["status"] for result in results]


async def test_create_returns_the_content_with_its_metadata(phone):
    operation = build_create("patient", build_patient(address=None, archived=None))

    result = await phone.upload_operation(operation)

    record_id, user_id = operation["recordId"], str(phone.user.id)
    assert result["record"] == {
        **build_patient(nik=operation["payload"]["nik"], archived=False),
        **{"recordType": "patient", "id": record_id, "patientId": record_id, "revision": 1},
        **{"ownerId": user_id, "createdBy": user_id, "updatedBy": user_id},
        **{"createdAt": SAVED_AT, "updatedAt": SAVED_AT},
    }


async def test_created_at_is_capped_at_the_server_time(phone):
    operation = build_create("patient", build_patient()) | {"createdAt": "2030-01-01T00:00:00Z"}

    result = await phone.upload_operation(operation)

    assert result["record"]["createdAt"] == "2027-01-09T03:00:00.000Z"


async def test_three_retries_give_one_session_with_one_amendment(phone, pregnancy):
    create = build_create("session", build_anc(pregnancy["id"]))
    session = {"recordType": "session", "id": create["recordId"]}
    update = build_update(session, {"fields.hbGdl": 12}, "Hasil lab")

    responses = [await phone.upload_batch(create, update) for _ in range(4)]

    [stored] = await phone.download_records("session")
    assert [amendment["id"] for amendment in stored["amendments"]] == [update["id"]]
    assert [result["record"] for result in responses[-1]] == [stored, stored]


async def test_concurrent_retries_apply_once(phone, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"]))
    update = build_update(session, {"fields.hbGdl": 12}, "Hasil lab")

    results = await asyncio.gather(*(phone.upload_operation(update) for _ in range(3)))

    assert [len(result["record"]["amendments"]) for result in results] == [1, 1, 1]


async def test_replayed_update_does_not_undo_a_later_one(phone, patient):
    first_update = build_update(patient, {"bloodType": "A"})
    result = await phone.upload_operation(first_update)
    await phone.update_record(result["record"], {"bloodType": None})

    replay = await phone.upload_operation(first_update)

    assert "bloodType" not in replay["record"]


async def test_create_repeated_under_another_operation_id_changes_nothing(phone, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"]))

    result = await phone.send_create("session", build_anc(pregnancy["id"]), session["id"])

    assert result["record"] == session


async def test_phone_number_edited_during_the_create_is_kept(phone):
    create = build_create("patient", build_patient())
    patient = (await phone.upload_operation(create))["record"]

    results = await phone.upload_batch(create, build_update(patient, {"phone": "0812-3456-7890"}))

    assert results[1]["record"]["phone"] == "+6281234567890"


async def test_invalid_session_does_not_hold_back_its_siblings(phone, pregnancy):
    contents = [build_anc(pregnancy["id"], hbGdl=value) for value in (12, 25, 11)]

    results = await phone.upload_batch(*(build_create("session", item) for item in contents))

    sessions = await phone.download_records("session")
    assert list_errors(results[1]) == [("fields.hbGdl", "out_of_range")]
    assert [session["fields"]["hbGdl"] for session in sessions] == [12, 11]


async def test_rejected_create_blocks_its_descendants_only(phone):
    patient = build_create("patient", build_patient(nik="1"))
    pregnancy = build_create("pregnancy", build_pregnancy(patient["recordId"]))
    session = build_create("session", build_anc(pregnancy["recordId"]))
    other_patient = build_create("patient", build_patient())

    results = await phone.upload_batch(patient, pregnancy, session, other_patient)

    assert list_statuses(results) == ["rejected", "blocked", "blocked", "applied"]


async def test_rejection_under_an_alias_blocks_the_target_descendants(phone, patient, pregnancy):
    alias = patient | {"id": create_id()}

    results = await phone.upload_batch(
        build_merge(alias["id"], patient),
        build_update(alias, {"heightCm": 1}),
        build_create("session", build_anc(pregnancy["id"])),
    )

    assert list_statuses(results) == ["applied", "rejected", "blocked"]


async def test_rejected_session_blocks_the_completion_of_its_visit(phone, pregnancy):
    visit = await phone.create_record("visit", build_visit(pregnancy["id"]))
    session = build_create("session", build_anc(pregnancy["id"], hbGdl=25))
    completion = build_update(visit, {"status": "done", "sessionId": session["recordId"]})

    assert list_statuses(await phone.upload_batch(session, completion)) == ["rejected", "blocked"]


async def test_450_operations_in_three_batches_are_all_stored(phone):
    operations = [build_create("patient", build_patient()) for _ in range(450)]

    for index in range(0, 450, 200):
        await phone.upload_batch(*operations[index : index + 200])

    assert len(await phone.download_records("patient")) == 450


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"formatVersion": 1, "operations": [{}] * 201}, "operations"),
        ({"formatVersion": 2, "operations": []}, "formatVersion"),
    ],
)
async def test_invalid_batch_returns_422(phone, body, field):
    response = await phone.send_request("POST", "/sync", body)

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, field)
