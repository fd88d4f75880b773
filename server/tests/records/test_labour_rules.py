import pytest

from tests.support.records import (
    ADMITTED_AT,
    DELIVERED_AT,
    build_anc,
    build_inc,
    build_observation,
    build_pnc,
    get_observation_path,
    list_errors,
)

FUTURE_INSTANT = "2027-01-09T03:10:01Z"


@pytest.mark.parametrize(
    ("findings", "expected"),
    [
        ({"observedAt": ADMITTED_AT}, []),
        ({"observedAt": "2027-01-02T12:59:00Z"}, [(".observedAt", "before_admission")]),
        ({"observedAt": FUTURE_INSTANT}, [(".observedAt", "future_date")]),
        ({"dilationCm": 5}, []),
        ({"dilationCm": 4.5}, [(".dilationCm", "dilation_decreased")]),
        ({"dilationCm": 4, "observedAt": ADMITTED_AT}, []),
        ({"dilationCm": 11}, [(".dilationCm", "out_of_range")]),
        ({"bpSys": 80, "bpDia": 120}, [(".bpSys", "bp_order")]),
        ({"pulseBpm": None}, [("", "finding_required")]),
    ],
)
async def test_observation_errors_name_the_observation_by_id(phone, pregnancy, findings, expected):
    first = build_observation("2027-01-02T14:00:00Z", dilationCm=5)
    labour = await phone.create_record("session", build_inc(pregnancy["id"], observations=[first]))
    observation = build_observation("2027-01-02T15:00:00Z", **findings)
    path = get_observation_path(observation)

    result = await phone.send_update(labour, {path: observation}, reason=None)

    assert list_errors(result) == [(path + suffix, code) for suffix, code in expected]


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"deliveredAt": ADMITTED_AT}, None),
        ({"deliveredAt": "2027-01-02T12:59:00Z"}, "before_admission"),
        ({"deliveredAt": FUTURE_INSTANT}, "future_date"),
        ({"placentaDeliveredAt": DELIVERED_AT}, "delivery_required"),
        ({"newborns": [{"status": "live"}]}, "delivery_required"),
    ],
)
async def test_delivery_needs_a_time_between_admission_and_now(phone, pregnancy, fields, code):
    result = await phone.send_create("session", build_inc(pregnancy["id"], **fields))

    assert list_errors(result) == ([("fields.deliveredAt", code)] if code else [])


@pytest.mark.parametrize(
    ("instant", "code"),
    [
        (DELIVERED_AT, None),
        ("2027-01-02T18:59:00Z", "before_delivery"),
        (FUTURE_INSTANT, "future_date"),
    ],
)
async def test_placenta_must_be_between_the_delivery_and_now(phone, pregnancy, instant, code):
    content = build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT, placentaDeliveredAt=instant)

    result = await phone.send_create("session", content)

    assert list_errors(result) == ([("fields.placentaDeliveredAt", code)] if code else [])


@pytest.mark.parametrize(
    ("anc_date", "expected"),
    [(DELIVERED_AT, []), ("2027-01-02T19:01:00Z", [("fields.deliveredAt", "before_last_anc")])],
)
async def test_delivery_must_not_precede_an_anc_session(phone, pregnancy, anc_date, expected):
    await phone.create_record("session", build_anc(pregnancy["id"], anc_date))
    content = build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT)

    assert list_errors(await phone.send_create("session", content)) == expected


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("fields.deliveredAt", "2027-01-07T02:00:00Z", None),
        ("fields.deliveredAt", "2027-01-07T02:01:00Z", "pnc_exists"),
        ("fields.deliveredAt", None, "pnc_exists"),
        ("voided", True, "pnc_exists"),
    ],
)
async def test_delivery_must_stay_before_a_pnc_session(phone, pregnancy, field, value, code):
    content = build_inc(pregnancy["id"], deliveredAt=DELIVERED_AT)
    labour = await phone.create_record("session", content)
    await phone.create_record("session", build_pnc(pregnancy["id"]))

    result = await phone.send_update(labour, {field: value})

    assert list_errors(result) == ([(field, code)] if code else [])


@pytest.mark.parametrize(
    "fields",
    [{}, {"deliveredAt": DELIVERED_AT}, {"deliveredAt": DELIVERED_AT, "disposition": "referred"}],
)
async def test_labour_beside_an_open_or_delivered_one_is_a_duplicate(phone, pregnancy, fields):
    labour = await phone.create_record("session", build_inc(pregnancy["id"], **fields))

    result = await phone.send_create("session", build_inc(pregnancy["id"]))

    assert (list_errors(result), result["existingId"]) == ([("type", "duplicate")], labour["id"])


@pytest.mark.parametrize("disposition", ["referred", "not_in_labour"])
async def test_labour_may_follow_one_that_ended_undelivered(phone, pregnancy, disposition):
    await phone.create_record("session", build_inc(pregnancy["id"], disposition=disposition))

    assert list_errors(await phone.send_create("session", build_inc(pregnancy["id"]))) == []


async def test_restoring_a_voided_labour_beside_another_is_a_duplicate(phone, pregnancy):
    voided = await phone.create_record("session", build_inc(pregnancy["id"]) | {"voided": True})
    await phone.create_record("session", build_inc(pregnancy["id"]))

    result = await phone.send_update(voided, {"voided": False})

    assert list_errors(result) == [("type", "duplicate")]


async def test_repeated_observation_id_is_rejected(phone, pregnancy):
    content = build_inc(pregnancy["id"], observations=[build_observation()] * 2)

    result = await phone.send_create("session", content)

    assert list_errors(result) == [("fields.observations", "invalid")]


async def test_twins_are_two_newborns_of_one_delivery(phone, pregnancy):
    newborns = [{"status": "live", "weightG": 2400}, {"status": "stillborn", "weightG": 2100}]
    labour = await phone.create_record("session", build_inc(pregnancy["id"]))
    delivery = {"fields.deliveredAt": DELIVERED_AT, "fields.newborns": newborns}

    await phone.send_update(labour, delivery, reason=None)

    [session] = await phone.download_records("session")
    assert session["fields"] == {"deliveredAt": DELIVERED_AT, "newborns": newborns}
