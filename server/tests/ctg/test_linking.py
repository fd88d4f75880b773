import pytest

from tests.support.ctg import list_ids, send_link, upload_ctg, upload_linked_ctg
from tests.support.records import build_merge, build_outcome, create_id, list_errors


async def test_link_names_the_patient(phone, patient, pregnancy):
    ctg = await upload_linked_ctg(phone, pregnancy)

    assert ctg["status"] == "linked"
    assert (ctg["patientId"], ctg["patientName"]) == (patient["id"], patient["name"])


async def test_null_removes_the_link(phone, pregnancy):
    unlinked_ctg = await upload_ctg(phone)
    await send_link(phone, unlinked_ctg["id"], pregnancy["id"])

    response = await send_link(phone, unlinked_ctg["id"], None)

    assert response.json() == unlinked_ctg


async def test_link_by_a_merged_id_stores_the_target(phone, pregnancy):
    alias_id = create_id()
    await phone.upload_operation(build_merge(alias_id, pregnancy))

    ctg = await upload_linked_ctg(phone, {"id": alias_id})

    assert ctg["pregnancyId"] == pregnancy["id"]


@pytest.mark.parametrize(
    ("started_at", "code"),
    [("2026-03-01T02:00:00Z", "before_pregnancy"), ("2027-01-04T02:00:00Z", "after_delivery")],
)
async def test_trace_outside_the_pregnancy_cannot_be_linked(phone, pregnancy, started_at, code):
    await phone.update_record(pregnancy, {"outcome": build_outcome("2027-01-03")})
    ctg = await upload_ctg(phone, startedAt=started_at)

    response = await send_link(phone, ctg["id"], pregnancy["id"])

    assert list_errors(response.json()) == [("pregnancyId", code)]


async def test_link_to_a_pregnancy_of_another_facility_returns_404(create_sync_client, pregnancy):
    other_midwife = await create_sync_client()
    ctg = await upload_ctg(other_midwife)

    response = await send_link(other_midwife, ctg["id"], pregnancy["id"])

    assert response.status_code == 404


async def test_list_filters_by_pregnancy(phone, pregnancy):
    await upload_ctg(phone, deviceSerial="CTG-0002")
    linked_ctg = await upload_linked_ctg(phone, pregnancy)

    assert await list_ids(phone, "/ctg", pregnancyId=pregnancy["id"]) == [linked_ctg["id"]]


async def test_colleague_sees_only_linked_traces(phone, second_phone, pregnancy):
    await upload_ctg(phone, deviceSerial="CTG-0002")
    linked_ctg = await upload_linked_ctg(phone, pregnancy)

    assert await list_ids(second_phone, "/ctg") == [linked_ctg["id"]]


async def test_midwife_of_another_facility_cannot_unlink(phone, pregnancy, create_sync_client):
    ctg = await upload_linked_ctg(phone, pregnancy)

    response = await send_link(await create_sync_client(), ctg["id"], None)

    assert response.status_code == 404
