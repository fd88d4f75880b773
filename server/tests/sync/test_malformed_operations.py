import pytest

from tests.support.mutations import MALFORMED_VALUES, list_mutations
from tests.support.records import (
    build_anc,
    build_create,
    build_inc,
    build_manual_risk,
    build_observation,
    build_outcome,
    build_patient,
    build_update,
    build_visit,
    create_id,
    get_observation_path,
    list_errors,
)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"id": "1"}, "id"),
        ({"type": "patient.delete"}, "type"),
        ({"type": "ctgConclusion.create"}, "type"),
        ({"recordId": None}, "recordId"),
        ({"payload": []}, "payload"),
        ({"createdAt": "0001-01-01T00:00:00+07:00"}, "createdAt"),
    ],
)
async def test_malformed_operation_is_rejected_alone(phone, overrides, field):
    malformed = build_create("patient", build_patient()) | overrides

    results = await phone.upload_batch(malformed, build_create("patient", build_patient()))

    assert (results[0]["errors"][0]["field"], results[1]["status"]) == (field, "applied")


@pytest.mark.parametrize(
    ("text", "code"), [("a\x00b", "invalid_character"), ("a\ud83d", "string_unicode")]
)
async def test_text_that_cannot_be_stored_is_rejected_with_its_field(phone, text, code):
    result = await phone.send_create("patient", build_patient(address=text))

    assert list_errors(result) == [("address", code)]


async def test_emoji_and_markup_are_stored_as_typed(phone):
    address = "RT 01 🌙 <b>'; --"

    patient = await phone.create_record("patient", build_patient(address=address))

    assert patient["address"] == address


@pytest.mark.parametrize("value", MALFORMED_VALUES, ids=range(len(MALFORMED_VALUES)))
async def test_malformed_value_at_any_path_gives_a_result(phone, pregnancy, value):
    observation = build_observation()
    labour = await phone.create_record("session", build_inc(pregnancy["id"]))
    visit = await phone.create_record("visit", build_visit(pregnancy["id"]))
    operations = [
        build_create("patient", build_patient(phone="081234567890")),
        build_create("session", build_anc(pregnancy["id"], dangerSigns=["bleeding"])),
        build_create("session", build_inc(pregnancy["id"], observations=[observation])),
        build_create("manualRisk", build_manual_risk(pregnancy["id"])),
        build_update(labour, {get_observation_path(observation): observation}, "Koreksi"),
        build_update(pregnancy, {"outcome": build_outcome()}),
        build_update(visit, {"sessionId": labour["id"]}),
    ]
    mutations = [
        operation | {"id": create_id(), "payload": payload}
        for operation in operations
        for payload in list_mutations(operation["payload"], value)
    ]

    for mutation in [*mutations, *list_mutations(operations[0], value)]:
        assert len(await phone.upload_batch(mutation)) == 1
