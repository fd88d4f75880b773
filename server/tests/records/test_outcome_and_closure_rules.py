import pytest

from tests.support.records import build_anc, build_inc, build_outcome, list_errors


def build_closure(closed_on):
    return {"closedOn": closed_on, "closureReason": "lost_to_follow_up"}


@pytest.mark.parametrize(
    ("date", "expected"),
    [("2027-01-01", [("outcome.date", "before_admission")]), ("2027-01-02", [])],
)
async def test_outcome_must_not_precede_an_admission(phone, pregnancy, date, expected):
    await phone.create_record("session", build_inc(pregnancy["id"], disposition="referred"))

    result = await phone.send_update(pregnancy, {"outcome": build_outcome(date)})

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("statuses", "expected"),
    [(["stillborn"], [("outcome.type", "live_newborn_required")]), (["live", "stillborn"], [])],
)
async def test_live_birth_needs_a_live_newborn(phone, pregnancy, statuses, expected):
    outcome = build_outcome(newborns=[{"status": status} for status in statuses])

    assert list_errors(await phone.send_update(pregnancy, {"outcome": outcome})) == expected


@pytest.mark.parametrize(
    ("closed_on", "expected"),
    [("2026-03-24", [("closedOn", "before_pregnancy")]), ("2026-03-25", [])],
)
async def test_closure_must_not_precede_the_pregnancy(phone, pregnancy, closed_on, expected):
    assert list_errors(await phone.send_update(pregnancy, build_closure(closed_on))) == expected


@pytest.mark.parametrize(
    ("closed_on", "expected"),
    [("2026-12-03", [("closedOn", "before_last_care")]), ("2026-12-04", [])],
)
async def test_closure_must_not_precede_a_session(phone, pregnancy, closed_on, expected):
    await phone.create_record("session", build_anc(pregnancy["id"]))

    assert list_errors(await phone.send_update(pregnancy, build_closure(closed_on))) == expected


async def test_closure_must_not_precede_the_outcome(phone, pregnancy):
    ended = await phone.update_record(pregnancy, {"outcome": build_outcome("2027-01-03")})

    result = await phone.send_update(ended, build_closure("2027-01-02"))

    assert list_errors(result) == [("closedOn", "before_last_care")]


async def test_session_that_syncs_after_the_closure_is_stored(phone, second_phone, pregnancy):
    await phone.update_record(pregnancy, build_closure("2026-12-01"))

    result = await second_phone.send_create("session", build_anc(pregnancy["id"]))

    assert result["status"] == "applied"


async def test_outcome_that_syncs_after_the_closure_is_stored(phone, second_phone, pregnancy):
    await phone.update_record(pregnancy, build_closure("2026-12-01"))

    result = await second_phone.send_update(pregnancy, {"outcome": build_outcome()})

    assert result["status"] == "applied"
