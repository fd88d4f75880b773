import pytest
from sqlalchemy import select

from purnama.consultations.notifications import CONSULTATION_ANSWERED, CONSULTATION_WAITING
from purnama.messaging.models import OutboxMessage
from tests.support.ctg import ANSWER, create_consultation, send_action


@pytest.fixture
def list_notices(session_factory):
    async def read_outbox(api):
        query = select(OutboxMessage.text).filter_by(destination=api.user.destination)
        async with session_factory() as db:
            return list(await db.scalars(query))

    return read_outbox


async def test_request_notifies_each_obstetrician_in_her_language(
    midwife, pregnancy, obstetrician, create_sync_client, list_notices
):
    english_obstetrician = await create_sync_client(role="obstetrician", language="en")

    await create_consultation(midwife, pregnancy)

    assert await list_notices(obstetrician) == [CONSULTATION_WAITING["id"].text]
    assert await list_notices(english_obstetrician) == [CONSULTATION_WAITING["en"].text]


async def test_release_notifies_the_other_obstetricians(
    obstetrician, claimed_consultation, create_sync_client, list_notices
):
    new_obstetrician = await create_sync_client(role="obstetrician")

    await send_action(obstetrician, claimed_consultation, "release")

    assert await list_notices(new_obstetrician) == [CONSULTATION_WAITING["id"].text]


async def test_answer_notifies_the_midwife_once_despite_a_retry(
    midwife, obstetrician, answered_consultation, list_notices
):
    await send_action(obstetrician, answered_consultation, "answer", ANSWER)

    assert await list_notices(midwife) == [CONSULTATION_ANSWERED["id"].text]


async def test_answer_notifies_the_successor_of_a_removed_midwife(
    midwife, second_phone, admin, obstetrician, claimed_consultation, list_notices
):
    path = f"/facility/members/{midwife.user.id}"
    await admin.send_request("DELETE", path, successorId=str(second_phone.user.id))

    await send_action(obstetrician, claimed_consultation, "answer", ANSWER)

    assert await list_notices(second_phone) == [CONSULTATION_ANSWERED["id"].text]
