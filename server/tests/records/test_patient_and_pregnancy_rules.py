from datetime import UTC, datetime

import pytest

from tests.support.records import (
    build_anc,
    build_manual_risk,
    build_outcome,
    build_patient,
    build_pnc,
    build_pregnancy,
    build_referral,
    list_errors,
)

CLOSURE = {"closedOn": "2027-01-08", "closureReason": "completed"}


@pytest.mark.parametrize(
    ("dob", "expected"),
    [
        ("2027-01-10", [("dob", "future_date")]),
        ("2017-01-10", [("dob", "age_out_of_range")]),
        ("2017-01-09", []),
        ("1966-01-10", []),
        ("1966-01-09", [("dob", "age_out_of_range")]),
    ],
)
async def test_age_must_be_from_10_to_60(phone, dob, expected):
    assert list_errors(await phone.send_create("patient", build_patient(dob=dob))) == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [({"bloodType": "A"}, []), ({"dob": "1965-01-01"}, [("dob", "age_out_of_range")])],
)
async def test_age_61_is_refused_only_when_dob_is_edited(
    phone, time_machine, build_headers, values, expected
):
    patient = await phone.create_record("patient", build_patient(dob="1966-01-10"))
    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))
    phone.headers |= build_headers(phone.user)

    assert list_errors(await phone.send_update(patient, values)) == expected


@pytest.mark.parametrize("is_archived", [False, True])
async def test_only_the_owner_archives_or_restores(phone, second_phone, is_archived):
    patient = await phone.create_record("patient", build_patient(archived=is_archived))

    result = await second_phone.send_update(patient, {"archived": not is_archived})

    assert list_errors(result) == [("archived", "owner_only")]


async def test_archiving_and_restoring_keeps_the_sessions(phone, patient, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"]))

    archived = await phone.update_record(patient, {"archived": True})
    await phone.update_record(archived, {"archived": False})

    assert await phone.download_records("session") == [session]


@pytest.mark.parametrize(
    ("field", "valid_date", "invalid_date", "code"),
    [
        ("lmp", "2027-01-09", "2027-01-10", "future_date"),
        ("registeredOn", "2027-01-09", "2027-01-10", "future_date"),
        ("closedOn", "2027-01-09", "2027-01-10", "future_date"),
        ("eddOverride", "2027-10-16", "2027-10-17", "edd_out_of_range"),
        ("lastBirthDate", "2026-03-24", "2026-03-25", "birth_after_lmp"),
    ],
)
async def test_pregnancy_date_is_refused_one_day_past_its_limit(
    phone, pregnancy, field, valid_date, invalid_date, code
):
    assert list_errors(await phone.send_update(pregnancy, {field: invalid_date})) == [(field, code)]
    assert list_errors(await phone.send_update(pregnancy, {field: valid_date})) == []


@pytest.mark.parametrize(
    ("date", "expected"),
    [
        ("2026-03-24", [("outcome.date", "before_pregnancy")]),
        ("2026-03-25", []),
        ("2027-01-09", []),
        ("2027-01-10", [("outcome.date", "future_date")]),
    ],
)
async def test_outcome_must_be_between_the_start_and_today(phone, pregnancy, date, expected):
    result = await phone.send_update(pregnancy, {"outcome": build_outcome(date)})

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("date", "expected"),
    [("2026-12-03", [("outcome.date", "before_last_anc")]), ("2026-12-04", [])],
)
async def test_outcome_must_not_precede_an_anc_session(phone, pregnancy, date, expected):
    await phone.create_record("session", build_anc(pregnancy["id"]))

    result = await phone.send_update(pregnancy, {"outcome": build_outcome(date)})

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [
        (build_outcome("2027-01-07"), []),
        (build_outcome("2027-01-08"), [("outcome.date", "pnc_exists")]),
        (None, [("outcome.date", "pnc_exists")]),
    ],
)
async def test_outcome_must_stay_before_a_pnc_session(phone, pregnancy, outcome, expected):
    ended = await phone.update_record(pregnancy, {"outcome": build_outcome()})
    await phone.create_record("session", build_pnc(pregnancy["id"]))

    assert list_errors(await phone.send_update(ended, {"outcome": outcome})) == expected


async def test_second_open_pregnancy_is_a_duplicate(phone, patient, pregnancy):
    result = await phone.send_create("pregnancy", build_pregnancy(patient["id"]))

    assert list_errors(result) == [("patientId", "duplicate")]
    assert result["existingId"] == pregnancy["id"]


async def test_reopening_while_another_pregnancy_is_open_is_a_duplicate(phone, patient, pregnancy):
    closed = await phone.update_record(pregnancy, CLOSURE)
    open_pregnancy = await phone.create_record("pregnancy", build_pregnancy(patient["id"]))

    result = await phone.send_update(closed, dict.fromkeys(CLOSURE))

    assert result["existingId"] == open_pregnancy["id"]


async def test_only_pregnancy_can_be_reopened(phone, pregnancy):
    closed = await phone.update_record(pregnancy, CLOSURE)

    assert "closedOn" not in await phone.update_record(closed, dict.fromkeys(CLOSURE))


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"code": "hiv"}, []),
        ({"code": "anaemia"}, [("code", "invalid")]),
        ({"code": "unknown"}, [("code", "invalid")]),
        ({"detectedAt": "2027-01-09T03:10:01Z"}, [("detectedAt", "future_date")]),
    ],
)
async def test_manual_risk_needs_a_manual_code_and_a_past_time(
    phone, pregnancy, overrides, expected
):
    result = await phone.send_create("manualRisk", build_manual_risk(pregnancy["id"], **overrides))

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"referredAt": "2027-01-09T03:10:00Z"}, []),
        ({"referredAt": "2027-01-09T03:10:01Z"}, [("referredAt", "future_date")]),
        ({"returnedAt": "2027-01-09T03:10:01Z"}, [("returnedAt", "future_date")]),
        ({"returnedAt": "2027-01-02T13:00:00Z"}, []),
        ({"returnedAt": "2027-01-02T12:59:00Z"}, [("returnedAt", "before_referral")]),
    ],
)
async def test_referral_times_must_be_ordered_and_past(phone, pregnancy, overrides, expected):
    result = await phone.send_create("referral", build_referral(pregnancy["id"], **overrides))

    assert list_errors(result) == expected
