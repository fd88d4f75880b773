import asyncio
import json

from tests.support.auth_flows import get_error
from tests.support.ctg import (
    ANSWER,
    create_consultation,
    fetch_consultation,
    fetch_json,
    list_ids,
    send_action,
    send_message,
)

QUEUE_PATH = "/consultations/queue"


async def test_queue_is_oldest_first(midwife, obstetrician, pregnancy, consultation, advance_clock):
    advance_clock(minutes=1)
    later_consultation = await create_consultation(midwife, pregnancy)

    ids = await list_ids(obstetrician, QUEUE_PATH)

    assert ids.index(consultation["id"]) < ids.index(later_consultation["id"])


async def test_queue_does_not_identify_the_patient(obstetrician, patient, consultation):
    text = json.dumps(await fetch_json(obstetrician, QUEUE_PATH))

    assert consultation["id"] in text
    assert "Siti" not in text
    assert patient["id"] not in text


async def test_midwife_sees_who_claimed(midwife, claimed_consultation):
    detail = await fetch_consultation(midwife, claimed_consultation)

    assert (detail["status"], detail["obstetrician"]["name"]) == ("claimed", "dr. Maya")


async def test_claimed_consultation_leaves_the_queue(other_obstetrician, claimed_consultation):
    assert claimed_consultation["id"] not in await list_ids(other_obstetrician, QUEUE_PATH)


async def test_exactly_one_of_simultaneous_claims_succeeds(create_sync_client, consultation):
    obstetricians = [await create_sync_client(role="obstetrician") for _ in range(4)]

    responses = await asyncio.gather(
        *(send_action(obstetrician, consultation, "claim") for obstetrician in obstetricians)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_retried_claim_changes_nothing(obstetrician, claimed_consultation):
    response = await send_action(obstetrician, claimed_consultation, "claim")

    assert response.json() == claimed_consultation


async def test_released_consultation_returns_to_the_queue(obstetrician, claimed_consultation):
    await send_action(obstetrician, claimed_consultation, "release")

    assert claimed_consultation["id"] in await list_ids(obstetrician, QUEUE_PATH)


async def test_answered_consultation_cannot_be_released(obstetrician, answered_consultation):
    response = await send_action(obstetrician, answered_consultation, "release")

    assert get_error(response) == (409, "consultation_answered")


async def test_takeover_before_30_idle_minutes_returns_409(
    other_obstetrician, claimed_consultation, advance_clock
):
    advance_clock(minutes=29, seconds=59)

    response = await send_action(other_obstetrician, claimed_consultation, "claim")

    assert get_error(response) == (409, "consultation_claimed")


async def test_claim_idle_for_30_minutes_is_in_the_queue(
    other_obstetrician, claimed_consultation, advance_clock
):
    advance_clock(minutes=30)

    assert claimed_consultation["id"] in await list_ids(other_obstetrician, QUEUE_PATH)


async def test_message_of_the_midwife_does_not_delay_a_takeover(
    midwife, other_obstetrician, claimed_consultation, advance_clock
):
    advance_clock(minutes=30)
    await send_message(midwife, claimed_consultation)

    response = await send_action(other_obstetrician, claimed_consultation, "claim")

    assert response.json()["obstetrician"]["name"] == "dr. Hendra"


async def test_message_of_the_claimant_delays_a_takeover(
    obstetrician, other_obstetrician, claimed_consultation, advance_clock
):
    advance_clock(minutes=20)
    await send_message(obstetrician, claimed_consultation)
    advance_clock(minutes=20)

    response = await send_action(other_obstetrician, claimed_consultation, "claim")

    assert response.status_code == 409


async def test_former_claimant_cannot_answer_after_a_takeover(
    obstetrician, other_obstetrician, claimed_consultation, advance_clock
):
    advance_clock(minutes=30)
    await send_action(other_obstetrician, claimed_consultation, "claim")

    response = await send_action(obstetrician, claimed_consultation, "answer", ANSWER)

    assert response.status_code == 404


async def test_answered_consultation_cannot_be_taken_over(
    other_obstetrician, answered_consultation, advance_clock
):
    advance_clock(hours=1)

    response = await send_action(other_obstetrician, answered_consultation, "claim")

    assert get_error(response) == (409, "consultation_answered")
