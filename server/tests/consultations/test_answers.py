from tests.support.auth_flows import get_error
from tests.support.ctg import (
    ANSWER,
    STARTED_AT,
    fetch_consultation,
    list_ids,
    send_action,
)


async def test_midwife_sees_the_answer(midwife, answered_consultation):
    detail = await fetch_consultation(midwife, answered_consultation)

    assert detail.items() >= {"status": "answered", **ANSWER}.items()


async def test_answer_syncs_as_a_conclusion_record(midwife, pregnancy, answered_consultation):
    [record] = await midwife.download_records("ctgConclusion")

    expected = {
        "pregnancyId": pregnancy["id"],
        "recordedAt": STARTED_AT,
        "obstetricianName": "dr. Maya",
        **ANSWER,
    }
    assert record.items() >= expected.items()


async def test_retried_answer_changes_nothing(obstetrician, answered_consultation):
    response = await send_action(obstetrician, answered_consultation, "answer", ANSWER)

    assert response.json() == answered_consultation


async def test_different_second_answer_returns_409(obstetrician, answered_consultation):
    answer = ANSWER | {"conclusion": "reassuring"}

    response = await send_action(obstetrician, answered_consultation, "answer", answer)

    assert get_error(response) == (409, "consultation_answered")


async def test_answer_without_a_claim_returns_404(obstetrician, consultation):
    response = await send_action(obstetrician, consultation, "answer", ANSWER)

    assert response.status_code == 404


async def test_close_before_the_answer_returns_409(obstetrician, claimed_consultation):
    response = await send_action(obstetrician, claimed_consultation, "close")

    assert get_error(response) == (409, "consultation_claimed")


async def test_closed_consultation_is_in_her_history(obstetrician, answered_consultation):
    await send_action(obstetrician, answered_consultation, "close")

    ids = await list_ids(obstetrician, "/consultations", status="closed")

    assert ids == [answered_consultation["id"]]


async def test_retried_close_succeeds(obstetrician, answered_consultation):
    await send_action(obstetrician, answered_consultation, "close")

    response = await send_action(obstetrician, answered_consultation, "close")

    assert response.json()["status"] == "closed"
