from tests.support.ctg import (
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


async def test_obstetrician_has_no_access_before_a_claim(obstetrician, consultation):
    assert await get_access_statuses(obstetrician, consultation) == [404] * 3


async def test_obstetrician_has_no_access_after_a_release(obstetrician, claimed_consultation):
    await send_action(obstetrician, claimed_consultation, "release")

    assert await get_access_statuses(obstetrician, claimed_consultation) == [404] * 3


async def test_lists_of_other_users_are_empty(
    other_midwife, other_obstetrician, claimed_consultation
):
    assert await list_ids(other_midwife, "/ctg") == []
    assert await list_ids(other_midwife, "/consultations") == []
    assert await list_ids(other_obstetrician, "/consultations") == []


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
