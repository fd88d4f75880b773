import asyncio

from tests.support.auth_flows import get_error
from tests.support.ctg import (
    fetch_consultation,
    fetch_json,
    list_audit_actions,
    send_action,
    send_message,
)
from tests.support.records import create_id, list_errors


async def get_unread_count(api):
    [consultation] = await fetch_json(api, "/consultations")
    return consultation["unreadCount"]


async def mark_read(api, consultation, sequence_number):
    response = await send_action(api, consultation, "read", {"sequenceNumber": sequence_number})
    response.raise_for_status()


async def test_messages_are_in_sending_order(midwife, obstetrician, claimed_consultation):
    await send_message(obstetrician, claimed_consultation, "Ketuban?")

    response = await send_message(midwife, claimed_consultation, "Utuh.")

    assert [
        (message["sender"]["name"], message["text"]) for message in response.json()["messages"]
    ] == [("dr. Maya", "Ketuban?"), ("Ayu Lestari", "Utuh.")]


async def test_simultaneous_retries_store_one_message(midwife, consultation):
    message_id = create_id()

    await asyncio.gather(
        send_message(midwife, consultation, message_id=message_id),
        send_message(midwife, consultation, message_id=message_id),
    )

    assert len((await fetch_consultation(midwife, consultation))["messages"]) == 1


async def test_stored_id_with_other_text_returns_409(midwife, consultation):
    message_id = create_id()
    await send_message(midwife, consultation, "Pembukaan 4", message_id)

    response = await send_message(midwife, consultation, "Pembukaan 6", message_id)

    assert get_error(response) == (409, "id_conflict")


async def test_blank_message_returns_a_field_error(midwife, consultation):
    response = await send_message(midwife, consultation, " \n")

    assert list_errors(response.json()) == [("text", "too_short")]


async def test_answered_thread_accepts_a_message(midwife, answered_consultation):
    assert (await send_message(midwife, answered_consultation)).status_code == 201


async def test_message_to_a_closed_thread_returns_409(midwife, obstetrician, answered_consultation):
    await send_action(obstetrician, answered_consultation, "close")

    response = await send_message(midwife, answered_consultation)

    assert get_error(response) == (409, "consultation_closed")


async def test_message_is_unread_for_the_recipient_only(
    midwife, obstetrician, claimed_consultation
):
    await send_message(obstetrician, claimed_consultation)

    assert (await get_unread_count(midwife), await get_unread_count(obstetrician)) == (1, 0)


async def test_read_mark_clears_the_answer_for_one_user(
    midwife, second_phone, answered_consultation
):
    await mark_read(midwife, answered_consultation, answered_consultation["sequenceNumber"])

    assert (await get_unread_count(midwife), await get_unread_count(second_phone)) == (0, 1)


async def test_message_after_the_displayed_thread_stays_unread(
    midwife, obstetrician, answered_consultation
):
    await send_message(obstetrician, answered_consultation)

    await mark_read(midwife, answered_consultation, answered_consultation["sequenceNumber"])

    assert await get_unread_count(midwife) == 1


async def test_delayed_read_mark_does_not_move_back(midwife, answered_consultation):
    await mark_read(midwife, answered_consultation, 1)

    await mark_read(midwife, answered_consultation, 0)

    assert await get_unread_count(midwife) == 0


async def test_read_mark_does_not_cover_future_messages(
    midwife, obstetrician, claimed_consultation
):
    await mark_read(midwife, claimed_consultation, 10**30)

    await send_message(obstetrician, claimed_consultation)

    assert await get_unread_count(midwife) == 1


async def test_message_is_audited(session_factory, second_phone, consultation):
    await send_message(second_phone, consultation)

    actions = await list_audit_actions(session_factory, second_phone, consultation["id"])
    assert actions == ["consultation.message"]
