import pytest

from tests.support.records import (
    DELIVERED_AT,
    build_anc,
    build_inc,
    build_outcome,
    build_pnc,
    list_errors,
)


@pytest.mark.parametrize(
    ("date", "expected"),
    [
        ("2026-03-24T23:59:00+07:00", [("date", "before_pregnancy")]),
        ("2026-03-25T00:00:00+07:00", []),
        ("2027-01-09T03:10:00Z", []),
        ("2027-01-09T03:10:01Z", [("date", "future_date")]),
    ],
)
async def test_date_must_be_between_the_start_and_the_clock_skew(phone, pregnancy, date, expected):
    result = await phone.send_create("session", build_anc(pregnancy["id"], date))

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"bpSys": 81, "bpDia": 80}, []),
        ({"bpSys": 80, "bpDia": 80}, [("fields.bpSys", "bp_order")]),
        ({"bpSys": 80}, []),
        ({"bpDia": 80}, [("fields.bpSys", "systolic_required")]),
        ({"fhrBpm": 140, "isFhrNotHeard": False}, []),
        ({"fhrBpm": 140, "isFhrNotHeard": True}, [("fields.fhrBpm", "fhr_contradiction")]),
    ],
)
async def test_findings_must_agree_with_each_other(phone, pregnancy, fields, expected):
    result = await phone.send_create("session", build_anc(pregnancy["id"], **fields))

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, [("fields", "finding_required")]),
        ({"isSeenByDoctor": False}, [("fields", "finding_required")]),
        ({"oedema": False}, []),
        ({"ironTabletCount": 0}, []),
        ({"dangerSigns": []}, []),
    ],
)
async def test_anc_needs_one_finding(phone, pregnancy, fields, expected):
    result = await phone.send_create("session", build_anc(pregnancy["id"]) | {"fields": fields})

    assert list_errors(result) == expected


async def test_pnc_without_a_delivery_or_outcome_is_rejected(phone, pregnancy):
    result = await phone.send_create("session", build_pnc(pregnancy["id"]))

    assert list_errors(result) == [("date", "delivery_required")]


@pytest.mark.parametrize(
    ("build_content", "date", "expected"),
    [
        (build_anc, DELIVERED_AT, []),
        (build_anc, "2027-01-02T19:01:00Z", [("date", "after_delivery")]),
        (build_pnc, DELIVERED_AT, []),
        (build_pnc, "2027-01-02T18:59:00Z", [("date", "before_delivery")]),
    ],
)
async def test_delivery_separates_anc_from_pnc(phone, pregnancy, build_content, date, expected):
    await phone.create_record("session", build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT))

    result = await phone.send_create("session", build_content(pregnancy["id"], date))

    assert list_errors(result) == expected


@pytest.mark.parametrize(
    ("build_content", "date", "expected"),
    [
        (build_anc, "2027-01-03T23:59:00+07:00", []),
        (build_anc, "2027-01-04T00:00:00+07:00", [("date", "after_delivery")]),
        (build_inc, "2027-01-03T23:59:00+07:00", []),
        (build_inc, "2027-01-04T00:00:00+07:00", [("date", "after_delivery")]),
        (build_pnc, "2027-01-03T00:00:00+07:00", []),
        (build_pnc, "2027-01-02T23:59:00+07:00", [("date", "before_delivery")]),
    ],
)
async def test_outcome_is_compared_by_local_date(phone, pregnancy, build_content, date, expected):
    await phone.update_record(pregnancy, {"outcome": build_outcome("2027-01-03")})

    result = await phone.send_create("session", build_content(pregnancy["id"], date))

    assert list_errors(result) == expected


async def test_session_before_a_redated_start_can_still_be_amended(phone, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"]))
    await phone.update_record(pregnancy, {"lmp": "2026-12-10"})

    assert list_errors(await phone.send_update(session, {"fields.weightKg": 61})) == []
