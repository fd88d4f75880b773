"""A midwife puts the ids of another facility's records in each position of a sync operation."""

import pytest

from purnama.records.definitions import DEFINITIONS
from tests.support import records
from tests.support.records import build_create, build_merge, build_update, create_id

CONTENT_BUILDERS = {
    "patient": lambda parent_id: records.build_patient(),
    "pregnancy": records.build_pregnancy,
    "session": records.build_anc,
    "manualRisk": records.build_manual_risk,
    "visit": records.build_visit,
    "referral": records.build_referral,
}
CHILD_TYPES = [record_type for record_type in DEFINITIONS if record_type != "patient"]


@pytest.fixture(scope="module")
async def foreign_records(scenario):
    page = await scenario.callers["manager"].download_page()
    return {record["recordType"]: record for record in page["records"]}


@pytest.fixture
def list_upload_errors(scenario):
    async def upload_as_other_midwife(*operations):
        results = await scenario.callers["other_midwife"].upload_batch(*operations)
        return [error for result in results for error in records.list_errors(result)]

    return upload_as_other_midwife


@pytest.mark.parametrize("record_type", DEFINITIONS)
async def test_update_is_not_found(foreign_records, list_upload_errors, record_type):
    operation = build_update(foreign_records[record_type], {}, "Ralat")

    assert await list_upload_errors(operation) == [("recordId", "not_found")]


@pytest.mark.parametrize("record_type", DEFINITIONS)
async def test_create_with_the_id_is_not_found(foreign_records, list_upload_errors, record_type):
    content = CONTENT_BUILDERS[record_type](create_id())
    operation = build_create(record_type, content, foreign_records[record_type]["id"])

    assert await list_upload_errors(operation) == [("recordId", "not_found")]


@pytest.mark.parametrize("record_type", CHILD_TYPES)
async def test_parent_is_not_found(foreign_records, list_upload_errors, record_type):
    parent_field = DEFINITIONS[record_type].parent_field
    content = CONTENT_BUILDERS[record_type](foreign_records[record_type][parent_field])

    errors = await list_upload_errors(build_create(record_type, content))

    assert errors == [(parent_field, "not_found")]


@pytest.mark.parametrize("record_type", DEFINITIONS)
async def test_merge_target_is_not_found(foreign_records, list_upload_errors, record_type):
    operation = build_merge(create_id(), foreign_records[record_type])

    assert await list_upload_errors(operation) == [("targetId", "not_found")]


async def test_id_cannot_become_an_alias_of_her_own_record(foreign_records, list_upload_errors):
    patient = build_create("patient", records.build_patient())
    target = {"recordType": "patient", "id": patient["recordId"]}
    merge = build_merge(foreign_records["patient"]["id"], target)

    assert await list_upload_errors(patient, merge) == [("recordId", "immutable")]


async def test_session_cannot_complete_her_own_visit(foreign_records, list_upload_errors):
    patient = build_create("patient", records.build_patient())
    pregnancy = build_create("pregnancy", records.build_pregnancy(patient["recordId"]))
    session_id = foreign_records["session"]["id"]
    content = records.build_visit(pregnancy["recordId"], status="done", sessionId=session_id)

    errors = await list_upload_errors(patient, pregnancy, build_create("visit", content))

    assert errors == [("sessionId", "session_required")]


@pytest.mark.parametrize("field", ["ownerId", "facilityId"])
async def test_payload_cannot_set_the_scope(scenario, list_upload_errors, field):
    content = records.build_patient(**{field: scenario.ids["manager_id"]})

    errors = await list_upload_errors(build_create("patient", content))

    assert errors == [(field, "extra_forbidden")]


async def test_nik_of_the_other_facility_is_no_duplicate(foreign_records, list_upload_errors):
    content = records.build_patient(nik=foreign_records["patient"]["nik"])

    assert await list_upload_errors(build_create("patient", content)) == []
