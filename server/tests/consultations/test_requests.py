import asyncio

from tests.support.auth_flows import get_error
from tests.support.ctg import (
    create_consultation,
    fetch_json,
    list_ids,
    send_consultation_request,
    send_link,
    upload_ctg,
    upload_linked_ctg,
)
from tests.support.records import create_id


async def test_request_for_an_unlinked_trace_returns_409(midwife, pregnancy):
    ctg = await upload_ctg(midwife)

    response = await send_consultation_request(midwife, ctg, pregnancyId=pregnancy["id"])

    assert get_error(response) == (409, "ctg_not_linked")


async def test_request_for_a_linked_trace_is_open(consultation):
    assert (consultation["status"], consultation["obstetrician"]) == ("open", None)


async def test_trace_with_warnings_can_be_sent(midwife, pregnancy):
    consultation = await create_consultation(midwife, pregnancy, fhr=[140, None])

    assert consultation["ctg"]["warnings"] == ["short_trace", "signal_loss"]


async def test_request_marks_the_trace_as_sent(midwife, consultation):
    [ctg] = await fetch_json(midwife, "/ctg")

    assert (ctg["status"], ctg["consultationId"]) == ("sent", consultation["id"])


async def test_link_of_a_sent_trace_is_locked(midwife, consultation, other_pregnancy):
    response = await send_link(midwife, consultation["ctgId"], other_pregnancy["id"])

    assert get_error(response) == (409, "ctg_already_sent")


async def test_request_after_a_colleague_changed_the_link_returns_409(
    midwife, second_phone, pregnancy, other_pregnancy
):
    ctg = await upload_linked_ctg(midwife, pregnancy)
    await send_link(second_phone, ctg["id"], other_pregnancy["id"])

    assert get_error(await send_consultation_request(midwife, ctg)) == (409, "ctg_link_changed")


async def test_simultaneous_retries_return_one_consultation(midwife, pregnancy):
    ctg = await upload_linked_ctg(midwife, pregnancy)
    request_id = create_id()

    first, second = await asyncio.gather(
        send_consultation_request(midwife, ctg, id=request_id),
        send_consultation_request(midwife, ctg, id=request_id),
    )

    assert first.json() == second.json()
    assert await list_ids(midwife, "/consultations") == [request_id]


async def test_one_of_two_requests_for_a_trace_succeeds(midwife, second_phone, pregnancy):
    ctg = await upload_linked_ctg(midwife, pregnancy)

    responses = await asyncio.gather(
        send_consultation_request(midwife, ctg), send_consultation_request(second_phone, ctg)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_id_of_another_consultation_returns_409(midwife, pregnancy, consultation):
    ctg = await upload_linked_ctg(midwife, pregnancy)

    response = await send_consultation_request(midwife, ctg, id=consultation["id"])

    assert get_error(response) == (409, "id_conflict")


async def test_list_filters_by_pregnancy(midwife, pregnancy, consultation, other_pregnancy):
    await create_consultation(midwife, other_pregnancy)

    ids = await list_ids(midwife, "/consultations", pregnancyId=pregnancy["id"])

    assert ids == [consultation["id"]]


async def test_list_filters_by_status(midwife, pregnancy, answered_consultation):
    open_consultation = await create_consultation(midwife, pregnancy)

    ids = await list_ids(midwife, "/consultations", status=["open", "claimed"])

    assert ids == [open_consultation["id"]]
