import pytest

from tests.support.ctg import (
    ANSWER,
    fetch_consultation,
    fetch_json,
    list_audit_actions,
    list_ids,
    send_action,
    send_message,
)


async def get_access_statuses(api, consultation):
    """Return the statuses of reading the trace, reading the thread and writing to the thread."""
    responses = [
        await api.send_request("GET", f"/ctg/{consultation['ctgId']}"),
        await api.send_request("GET", f"/consultations/{consultation['id']}"),
        await send_message(api, consultation),
    ]
    return [response.status_code for response in responses]


async def test_claimant_has_access(obstetrician, claimed_consultation):
    assert await get_access_statuses(obstetrician, claimed_consultation) == [200, 200, 201]


async def test_midwife_of_the_same_facility_has_access(second_phone, consultation):
    assert await get_access_statuses(second_phone, consultation) == [200, 200, 201]


async def test_obstetrician_has_no_access_before_a_claim(obstetrician, consultation):
    assert await get_access_statuses(obstetrician, consultation) == [404] * 3


async def test_obstetrician_has_no_access_after_a_release(obstetrician, claimed_consultation):
    await send_action(obstetrician, claimed_consultation, "release")

    assert await get_access_statuses(obstetrician, claimed_consultation) == [404] * 3


async def test_another_obstetrician_has_no_access(other_obstetrician, claimed_consultation):
    assert await get_access_statuses(other_obstetrician, claimed_consultation) == [404] * 3


async def test_midwife_of_another_facility_has_no_access(other_midwife, consultation):
    assert await get_access_statuses(other_midwife, consultation) == [404] * 3


async def test_admin_of_the_facility_has_no_access(create_sync_client, midwife, consultation):
    admin = await create_sync_client(role="admin", facility_id=midwife.user.facility_id)

    assert await get_access_statuses(admin, consultation) == [403] * 3


async def test_lists_of_other_users_are_empty(
    other_midwife, other_obstetrician, claimed_consultation
):
    assert await list_ids(other_midwife, "/ctg") == []
    assert await list_ids(other_midwife, "/consultations") == []
    assert await list_ids(other_obstetrician, "/consultations") == []


async def test_midwife_cannot_read_the_queue(midwife):
    assert (await midwife.send_request("GET", "/consultations/queue")).status_code == 403


@pytest.mark.parametrize("action", ["claim", "release", "answer", "close"])
async def test_midwife_cannot_act_as_the_obstetrician(midwife, claimed_consultation, action):
    assert (await send_action(midwife, claimed_consultation, action, ANSWER)).status_code == 403


async def test_obstetrician_cannot_withdraw(obstetrician, claimed_consultation):
    assert (await send_action(obstetrician, claimed_consultation, "withdraw")).status_code == 403


async def test_trace_read_by_the_obstetrician_is_audited(
    session_factory, obstetrician, claimed_consultation
):
    ctg = await fetch_json(obstetrician, f"/ctg/{claimed_consultation['ctgId']}")

    assert await list_audit_actions(session_factory, obstetrician, ctg["id"]) == ["ctg.read"]


async def test_each_summary_sent_to_the_obstetrician_is_audited(
    session_factory, obstetrician, claimed_consultation
):
    await fetch_consultation(obstetrician, claimed_consultation)

    actions = await list_audit_actions(session_factory, obstetrician, claimed_consultation["id"])

    assert actions == ["consultation.claim", "consultation.read", "consultation.read"]
