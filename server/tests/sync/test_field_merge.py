import pytest

from tests.support.records import (
    SAVED_AT,
    build_anc,
    build_inc,
    build_observation,
    build_patient,
    build_update,
    create_id,
    get_observation_path,
    list_errors,
)


def list_conflicts(result):
    return [(conflict["field"], conflict["value"]) for conflict in result["conflicts"]]


@pytest.fixture
async def session(phone, pregnancy):
    fields = {"bpSys": 120, "bpDia": 80, "dangerSigns": ["bleeding", "high_fever"]}
    return await phone.create_record("session", build_anc(pregnancy["id"], **fields))


@pytest.fixture
async def labour(phone, pregnancy):
    content = build_inc(pregnancy["id"], observations=[build_observation(dilationCm=4)])
    return await phone.create_record("session", content)


async def test_different_fields_merge(phone, second_phone, patient):
    await phone.update_record(patient, {"bloodType": "A"})

    merged = await second_phone.update_record(patient, {"heightCm": 150})

    assert (merged["bloodType"], merged["heightCm"]) == ("A", 150)


async def test_conflict_names_the_author_and_time_of_that_field(phone, second_phone, patient):
    saved_at = "2027-01-08T01:00:00.000Z"
    update = build_update(patient, {"bloodType": "A"}) | {"createdAt": saved_at}
    await second_phone.upload_operation(update)
    await phone.update_record(patient, {"heightCm": 150})

    result = await phone.send_update(patient, {"bloodType": "B"})

    author_id = str(second_phone.user.id)
    assert result["conflicts"] == [
        {"field": "bloodType", "value": "A", "updatedBy": author_id, "updatedAt": saved_at}
    ]


async def test_conflict_applies_no_part_of_the_operation(phone, patient):
    stored = await phone.update_record(patient, {"bloodType": "A"})

    await phone.send_update(patient, {"bloodType": "B", "heightCm": 150})

    assert await phone.download_records("patient") == [stored]


async def test_same_value_from_two_phones_takes_no_second_revision(phone, second_phone, patient):
    stored = await phone.update_record(patient, {"phone": "+6281234567890"})

    assert await second_phone.update_record(patient, {"phone": "0812 3456 7890"}) == stored


async def test_previous_phone_number_is_compared_in_e164(phone):
    patient = await phone.create_record("patient", build_patient(phone="081234567890"))

    result = await phone.send_update(patient | {"phone": "081234567890"}, {"phone": None})

    assert "phone" not in result["record"]


@pytest.mark.parametrize(
    ("field", "previous", "value"),
    [
        ("date", "2026-12-04T09:00:00+07:00", "2026-12-05T02:00:00.000Z"),
        ("fields.weightKg", 60, 61),
        ("fields.dangerSigns", ["high_fever", "bleeding"], []),
        ("voided", None, True),
    ],
)
async def test_previous_value_is_compared_after_normalization(
    phone, session, field, previous, value
):
    update = build_update(session, {field: value}, "Koreksi")
    update["payload"]["changes"][0]["previous"] = previous

    assert (await phone.upload_operation(update))["status"] == "applied"


@pytest.mark.parametrize("systolic", [120, 130])
async def test_systolic_and_diastolic_conflict_together(phone, session, systolic):
    await phone.update_record(session, {"fields.bpSys": 130, "fields.bpDia": 80})

    result = await phone.send_update(session, {"fields.bpSys": systolic, "fields.bpDia": 90})

    assert list_conflicts(result) == [("fields.bpSys", 130), ("fields.bpDia", 80)]


async def test_diastolic_change_makes_its_author_that_of_both(phone, second_phone, session):
    await second_phone.update_record(session, {"fields.bpSys": 120, "fields.bpDia": 85})

    result = await phone.send_update(session, {"fields.bpSys": 130, "fields.bpDia": 80})

    assert {conflict["updatedBy"] for conflict in result["conflicts"]} == {
        str(second_phone.user.id)
    }


async def test_observations_of_two_phones_merge_in_time_order(phone, second_phone, labour):
    later = build_observation("2027-01-02T15:00:00.000Z")
    earlier = build_observation("2027-01-02T14:00:00.000Z")
    await phone.send_update(labour, {get_observation_path(later): later}, reason=None)

    result = await second_phone.send_update(labour, {get_observation_path(earlier): earlier}, None)

    assert result["record"]["fields"]["observations"][1:] == [earlier, later]


async def test_edit_of_a_removed_observation_conflicts(phone, labour):
    [observation] = labour["fields"]["observations"]
    path = get_observation_path(observation)
    await phone.update_record(labour, {path: None})

    result = await phone.send_update(labour, {path: observation | {"dilationCm": 5}})

    assert list_conflicts(result) == [(path, None)]


async def test_observation_with_another_id_than_its_path_is_rejected(phone, labour):
    path = get_observation_path(build_observation())

    result = await phone.send_update(labour, {path: build_observation()})

    assert list_errors(result) == [(f"{path}.id", "immutable")]


async def test_rules_run_on_the_merged_result(phone, second_phone, session):
    await phone.update_record(session, {"fields.fhrBpm": 140})

    result = await second_phone.send_update(session, {"fields.isFhrNotHeard": True})

    assert list_errors(result) == [("fields.fhrBpm", "fhr_contradiction")]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("type", "PNC", "immutable"),
        ("pregnancyId", "5f0c7a52-6d0e-4a57-9d0b-0c8f6f1c2a10", "immutable"),
        ("createdBy", "5f0c7a52-6d0e-4a57-9d0b-0c8f6f1c2a10", "extra_forbidden"),
        ("amendments", [], "extra_forbidden"),
        ("fields.lochia", "rubra", "extra_forbidden"),
        ("date", None, "required"),
    ],
)
async def test_change_outside_the_editable_content_is_rejected(phone, session, field, value, code):
    assert list_errors(await phone.send_update(session, {field: value})) == [(field, code)]


async def test_update_of_an_unknown_record_is_rejected(phone, patient):
    result = await phone.send_update(patient | {"id": create_id()}, {"bloodType": "A"})

    assert list_errors(result) == [("recordId", "not_found")]


async def test_amendment_keeps_its_author_time_reason_and_values(second_phone, session):
    update = build_update(session, {"fields.weightKg": 61}, "Salah ketik")

    result = await second_phone.upload_operation(update)

    assert result["record"]["amendments"] == [
        {
            "id": update["id"],
            "authorId": str(second_phone.user.id),
            "amendedAt": SAVED_AT,
            "reason": "Salah ketik",
            "changes": [{"field": "fields.weightKg", "previous": 60, "value": 61}],
        }
    ]


@pytest.mark.parametrize("reason", [None, " "])
async def test_anc_update_without_a_reason_is_rejected(phone, session, reason):
    result = await phone.send_update(session, {"fields.hbGdl": 12}, reason)

    assert list_errors(result) == [("reason", "reason_required")]


async def test_labour_correction_without_a_reason_is_rejected(phone, labour):
    result = await phone.send_update(labour, {"voided": True}, reason=None)

    assert list_errors(result) == [("reason", "reason_required")]
