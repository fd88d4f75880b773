import pytest

from tests.support.auth_flows import get_error
from tests.support.ctg import (
    ANSWER,
    fetch_consultation,
    fetch_json,
    list_audit_actions,
    list_ids,
    send_action,
    send_consultation_request,
    send_link,
)


@pytest.fixture
async def withdrawn_consultation(midwife, answered_consultation):
    return (await send_action(midwife, answered_consultation, "withdraw")).raise_for_status().json()


@pytest.fixture
async def corrected_consultation(midwife, withdrawn_consultation, other_pregnancy):
    link = await send_link(midwife, withdrawn_consultation["ctgId"], other_pregnancy["id"])
    return (await send_consultation_request(midwife, link.json())).raise_for_status().json()


async def test_withdrawal_marks_the_conclusion_record(midwife, withdrawn_consultation):
    [record] = await midwife.download_records("ctgConclusion")

    assert record["isWithdrawn"]


async def test_withdrawal_hides_the_summary_and_the_answer(obstetrician, withdrawn_consultation):
    detail = await fetch_consultation(obstetrician, withdrawn_consultation)

    assert [detail[key] for key in ("summary", "conclusion", "advice")] == [None] * 3


async def test_withdrawal_is_audited(session_factory, midwife, withdrawn_consultation):
    actions = await list_audit_actions(session_factory, midwife, withdrawn_consultation["id"])

    assert actions == ["consultation.request", "consultation.withdraw"]


async def test_withdrawn_trace_can_be_sent_for_another_patient(corrected_consultation):
    assert corrected_consultation["patientName"] == "Dewi"


async def test_former_claimant_cannot_read_the_relinked_trace(obstetrician, corrected_consultation):
    response = await obstetrician.send_request("GET", f"/ctg/{corrected_consultation['ctgId']}")

    assert response.status_code == 404


async def test_retried_withdrawal_keeps_the_corrected_link(
    midwife, withdrawn_consultation, corrected_consultation
):
    await send_action(midwife, withdrawn_consultation, "withdraw")

    [ctg] = await fetch_json(midwife, "/ctg")

    assert ctg["consultationId"] == corrected_consultation["id"]


async def test_colleague_who_withdraws_can_link_again(second_phone, consultation, other_pregnancy):
    await send_action(second_phone, consultation, "withdraw")

    response = await send_link(second_phone, consultation["ctgId"], other_pregnancy["id"])

    assert response.status_code == 200


async def test_withdrawn_consultation_leaves_the_queue(midwife, obstetrician, consultation):
    await send_action(midwife, consultation, "withdraw")

    assert consultation["id"] not in await list_ids(obstetrician, "/consultations/queue")


async def test_answer_after_a_withdrawal_returns_409(midwife, obstetrician, claimed_consultation):
    await send_action(midwife, claimed_consultation, "withdraw")

    response = await send_action(obstetrician, claimed_consultation, "answer", ANSWER)

    assert get_error(response) == (409, "consultation_withdrawn")
