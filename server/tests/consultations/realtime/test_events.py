from contextlib import suppress

import pytest
from sqlalchemy import update

from purnama.auth.models import User
from purnama.database import begin_transaction
from purnama.realtime.events import emit_after_commit
from tests.support.ctg import ANSWER, create_consultation, send_action, send_message

ALL_EVENTS = ["consult:new", "consult:claimed", "message:new", "consult:answered", "consult:closed"]


def build_events(consultation, *names):
    return [(name, {"consultationId": consultation["id"]}) for name in names]


@pytest.fixture
def complete_consultation(midwife, obstetrician, pregnancy):
    async def run_steps():
        consultation = await create_consultation(midwife, pregnancy)
        await send_action(obstetrician, consultation, "claim")
        await send_message(obstetrician, consultation)
        await send_action(obstetrician, consultation, "answer", ANSWER)
        return (await send_action(obstetrician, consultation, "close")).raise_for_status().json()

    return run_steps


async def test_participants_receive_all_five_events_with_the_id_only(
    midwife, second_phone, obstetrician, connect_socket, complete_consultation, drain_events
):
    sockets = [await connect_socket(api) for api in (midwife, second_phone, obstetrician)]

    expected = build_events(await complete_consultation(), *ALL_EVENTS)

    assert [await drain_events(socket) for socket in sockets] == [expected] * 3


async def test_another_obstetrician_receives_only_the_queue_events(
    other_obstetrician, connect_socket, complete_consultation, drain_events
):
    socket = await connect_socket(other_obstetrician)

    expected = build_events(await complete_consultation(), "consult:new", "consult:claimed")

    assert await drain_events(socket) == expected


async def test_obstetrician_receives_no_message_of_an_unclaimed_thread(
    midwife, obstetrician, consultation, connect_socket, drain_events
):
    socket = await connect_socket(obstetrician)

    await send_message(midwife, consultation)

    assert await drain_events(socket) == []


async def test_midwife_of_another_facility_receives_nothing(
    other_midwife, connect_socket, complete_consultation, drain_events
):
    socket = await connect_socket(other_midwife)

    await complete_consultation()

    assert await drain_events(socket) == []


async def test_admin_of_the_facility_receives_nothing(
    midwife, create_sync_client, connect_socket, complete_consultation, drain_events
):
    admin = await create_sync_client(role="admin", facility_id=midwife.user.facility_id)
    socket = await connect_socket(admin)

    await complete_consultation()

    assert await drain_events(socket) == []


async def test_obstetrician_receives_no_message_after_her_release(
    midwife, obstetrician, claimed_consultation, connect_socket, drain_events
):
    socket = await connect_socket(obstetrician)

    await send_action(obstetrician, claimed_consultation, "release")
    await send_message(midwife, claimed_consultation)

    assert await drain_events(socket) == build_events(claimed_consultation, "consult:new")


async def test_withdrawal_from_the_queue_is_announced_to_obstetricians(
    midwife, obstetrician, consultation, connect_socket, drain_events
):
    socket = await connect_socket(obstetrician)

    await send_action(midwife, consultation, "withdraw")

    assert await drain_events(socket) == build_events(consultation, "consult:closed")


async def test_rolled_back_transaction_emits_nothing(
    midwife, session_factory, connect_socket, drain_events
):
    socket = await connect_socket(midwife)

    with suppress(InterruptedError):
        async with begin_transaction(session_factory) as db:
            await emit_after_commit(db, "consult:new", {}, User.id == midwife.user.id)
            raise InterruptedError

    assert await drain_events(socket) == []


async def test_event_without_recipients_is_not_broadcast(
    midwife, session_factory, connect_socket, drain_events
):
    socket = await connect_socket(midwife)

    async with begin_transaction(session_factory) as db:
        await emit_after_commit(db, "consult:new", {}, User.id.is_(None))

    assert await drain_events(socket) == []


async def test_removed_member_is_disconnected(midwife, admin, connect_socket):
    socket = await connect_socket(midwife)

    response = await admin.send_request("DELETE", f"/facility/members/{midwife.user.id}")

    assert response.is_success
    assert await socket.receive_event() == ("disconnect", "server disconnect")


@pytest.mark.parametrize("columns", [{"is_active": False}, {"token_version": 1}])
async def test_user_revoked_by_another_process_receives_nothing(
    midwife, second_phone, consultation, session_factory, connect_socket, drain_events, columns
):
    socket = await connect_socket(second_phone)
    async with session_factory.begin() as db:
        await db.execute(update(User).filter_by(id=second_phone.user.id).values(columns))

    await send_message(midwife, consultation)

    assert await drain_events(socket) == []
