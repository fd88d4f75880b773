import pytest

from purnama.accounts.obstetricians import deactivate_obstetrician
from purnama.database import begin_transaction
from tests.support.ctg import ANSWER, fetch_consultation, list_ids


@pytest.fixture
def deactivate_claimant(session_factory, obstetrician):
    async def commit_deactivation():
        async with begin_transaction(session_factory) as db:
            await deactivate_obstetrician(db, obstetrician.user.email)

    return commit_deactivation


async def test_deactivation_returns_her_claim_to_the_queue(
    other_obstetrician, claimed_consultation, deactivate_claimant
):
    await deactivate_claimant()

    assert claimed_consultation["id"] in await list_ids(other_obstetrician, "/consultations/queue")


async def test_deactivation_closes_her_answered_consultation(
    midwife, answered_consultation, deactivate_claimant
):
    await deactivate_claimant()

    detail = await fetch_consultation(midwife, answered_consultation)
    assert (detail["status"], detail["advice"]) == ("closed", ANSWER["advice"])
