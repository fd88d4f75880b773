import pytest

from tests.support.records import (
    DELIVERED_AT,
    SAVED_AT,
    build_anc,
    build_inc,
    build_outcome,
    build_pregnancy,
    build_visit,
    list_errors,
)

CLOSURE = {"closedOn": "2027-01-08", "closureReason": "maternal_death"}


@pytest.fixture
async def visit(phone, pregnancy):
    return await phone.create_record("visit", build_visit(pregnancy["id"]))


@pytest.fixture
async def pnc_visit(second_phone, pregnancy):
    return await second_phone.create_record("visit", build_visit(pregnancy["id"], kind="PNC"))


async def complete_visit(phone, visit):
    session = await phone.create_record("session", build_anc(visit["pregnancyId"]))
    return await phone.send_update(visit, {"status": "done", "sessionId": session["id"]})


async def download_statuses(phone):
    return {visit["kind"]: visit["status"] for visit in await phone.download_records("visit")}


@pytest.mark.parametrize(
    ("due_at", "expected"),
    [("2027-01-08T03:00:01Z", "planned"), ("2027-01-08T03:00:00Z", "missed")],
)
async def test_planned_visit_reads_as_missed_after_24_hours(phone, pregnancy, due_at, expected):
    visit = await phone.create_record("visit", build_visit(pregnancy["id"], dueAt=due_at))

    response = await phone.send_request("GET", f"/visits/{visit['id']}")

    assert response.json()["status"] == expected


async def test_done_visit_without_a_session_is_rejected(phone, visit):
    result = await phone.send_update(visit, {"status": "done"})

    assert list_errors(result) == [("sessionId", "session_required")]


async def test_done_visit_with_a_session_of_another_pregnancy_is_rejected(phone, patient, visit):
    other = await phone.create_record("pregnancy", build_pregnancy(patient["id"], **CLOSURE))

    result = await complete_visit(phone, visit | {"pregnancyId": other["id"]})

    assert list_errors(result) == [("sessionId", "session_required")]


async def test_done_visit_cannot_be_deleted(phone, second_phone, visit):
    await complete_visit(phone, visit)

    result = await second_phone.send_update(visit, {"deletedAt": SAVED_AT})

    assert list_errors(result) == [("deletedAt", "not_planned")]


async def test_visit_cancelled_by_a_midwife_cannot_be_deleted(phone, visit):
    cancelled = await phone.update_record(visit, {"status": "cancelled"})

    result = await phone.send_update(cancelled, {"deletedAt": SAVED_AT})

    assert list_errors(result) == [("deletedAt", "not_planned")]


async def test_deleted_visit_leaves_the_list_and_syncs_as_deleted_at(phone, pregnancy, visit):
    await phone.send_request("DELETE", f"/visits/{visit['id']}")

    response = await phone.send_request("GET", f"/pregnancies/{pregnancy['id']}/visits")
    [record] = await phone.download_records("visit")
    assert (response.json(), record["deletedAt"]) == ([], "2027-01-09T03:00:00.000Z")


async def test_second_deletion_keeps_the_first(phone, second_phone, visit):
    deleted = await phone.update_record(visit, {"deletedAt": SAVED_AT})

    assert await second_phone.update_record(visit, {"deletedAt": DELIVERED_AT}) == deleted


async def test_second_completion_keeps_the_first(phone, second_phone, visit):
    first = await complete_visit(phone, visit)

    second = await complete_visit(second_phone, visit)

    assert (second["status"], second["record"]) == ("applied", first["record"])


async def test_completion_restores_a_concurrently_deleted_visit(phone, second_phone, visit):
    await phone.update_record(visit, {"deletedAt": SAVED_AT})

    record = (await complete_visit(second_phone, visit))["record"]

    assert (record["status"], record.get("deletedAt")) == ("done", None)


async def test_move_restores_a_concurrently_deleted_visit(phone, second_phone, visit):
    await phone.update_record(visit, {"deletedAt": SAVED_AT})

    assert "deletedAt" not in await second_phone.update_record(visit, {"dueAt": SAVED_AT})


async def test_completion_conflicts_with_a_cancellation_by_a_midwife(phone, second_phone, visit):
    await phone.update_record(visit, {"status": "cancelled"})

    assert (await complete_visit(second_phone, visit))["status"] == "conflict"


async def test_completion_replaces_a_cancellation_by_the_server(phone, pregnancy, visit):
    await phone.update_record(pregnancy, {"outcome": build_outcome()})

    assert (await complete_visit(phone, visit))["record"]["status"] == "done"


async def test_delivery_cancels_only_anc_visits(phone, pregnancy, visit, pnc_visit):
    await phone.create_record("session", build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT))

    assert await download_statuses(phone) == {"ANC": "cancelled", "PNC": "planned"}


async def test_closure_cancels_every_planned_visit(phone, pregnancy, visit, pnc_visit):
    await phone.update_record(pregnancy, CLOSURE)

    assert await download_statuses(phone) == {"ANC": "cancelled", "PNC": "cancelled"}


async def test_archiving_cancels_planned_visits_only(phone, patient, visit, pnc_visit):
    await complete_visit(phone, visit)

    await phone.update_record(patient, {"archived": True})

    assert await download_statuses(phone) == {"ANC": "done", "PNC": "cancelled"}


async def test_cancellation_by_the_phone_applies_after_the_server_one(phone, pregnancy, visit):
    await phone.update_record(pregnancy, CLOSURE)

    assert list_errors(await phone.send_update(visit, {"status": "cancelled"})) == []


async def test_anc_visit_that_arrives_after_the_outcome_is_cancelled(phone, pregnancy):
    await phone.update_record(pregnancy, {"outcome": build_outcome()})

    visit = await phone.create_record("visit", build_visit(pregnancy["id"]))

    assert visit["status"] == "cancelled"


async def test_earlier_pregnancy_cancels_no_visit_of_the_next(phone, patient, pregnancy):
    await phone.create_record("session", build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT))
    await phone.update_record(pregnancy, CLOSURE)
    next_pregnancy = await phone.create_record("pregnancy", build_pregnancy(patient["id"]))

    visit = await phone.create_record("visit", build_visit(next_pregnancy["id"]))

    assert visit["status"] == "planned"
