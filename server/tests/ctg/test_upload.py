import asyncio
import threading

import pytest

from purnama.ctg import intake
from purnama.ctg.analysis import analyze_trace
from tests.support.auth_flows import get_error
from tests.support.ctg import (
    build_samples,
    encode_samples,
    fetch_json,
    list_ids,
    send_upload,
    upload_ctg,
)
from tests.support.records import list_errors

CONTENT = encode_samples(build_samples([150] * 60))


async def test_uploaded_trace_is_listed_as_unlinked(phone):
    await upload_ctg(phone, deviceSerial="CTG-0042")

    [ctg] = await fetch_json(phone, "/ctg")

    assert (ctg["deviceSerial"], ctg["status"], ctg["durationSec"]) == ("CTG-0042", "unlinked", 600)


async def test_list_is_ordered_by_latest_start(phone):
    later = await upload_ctg(phone, startedAt="2027-01-09T09:00:00+07:00")
    earlier = await upload_ctg(phone, startedAt="2027-01-09T09:00:00+08:00")

    assert await list_ids(phone, "/ctg") == [later["id"], earlier["id"]]


async def test_detail_holds_one_value_per_second(phone):
    ctg = await upload_ctg(phone, [140, None, 140])

    detail = await fetch_json(phone, f"/ctg/{ctg['id']}")

    assert detail["fhr"] == [140, None, 140]
    assert detail["toco"] == [10, 10, 10]
    assert detail["baselineSeriesBpm"] == [140, 140, 140]


async def test_detail_holds_the_decelerations(phone):
    ctg = await upload_ctg(phone, [140] * 300 + [120] * 60 + [140] * 300)

    detail = await fetch_json(phone, f"/ctg/{ctg['id']}")

    assert detail["decelerations"] == [
        {"startSec": 299, "endSec": 361, "amplitudeBpm": 20, "isProlonged": False}
    ]


@pytest.mark.parametrize(
    ("recorded_sec", "missing_sec", "expected"),
    [
        (480, 120, []),
        (599, 0, ["short_trace"]),
        (479, 121, ["signal_loss"]),
        (60, 60, ["short_trace", "signal_loss"]),
        (0, 600, ["no_fhr"]),
    ],
)
async def test_warnings_start_beyond_each_limit(phone, recorded_sec, missing_sec, expected):
    ctg = await upload_ctg(phone, [140] * recorded_sec + [None] * missing_sec)

    assert ctg["warnings"] == expected


async def test_trace_without_fhr_is_stored_without_figures(phone):
    ctg = await upload_ctg(phone, [0] * 600)

    figures = ("baselineBpm", "variabilityBpm", "decelerationCount", "accelerationCount")
    assert [ctg[name] for name in figures] == [None] * 4


async def test_retried_upload_returns_the_stored_session(phone):
    assert await upload_ctg(phone) == await upload_ctg(phone)


async def test_simultaneous_retries_store_one_session(phone):
    first, second = await asyncio.gather(upload_ctg(phone), upload_ctg(phone))

    assert await list_ids(phone, "/ctg") == [first["id"]] == [second["id"]]


async def test_same_serial_and_start_with_other_samples_returns_409(phone):
    await upload_ctg(phone)

    assert get_error(await send_upload(phone, CONTENT)) == (409, "ctg_samples_differ")


async def test_same_serial_and_start_in_another_facility_is_a_new_session(
    phone, create_sync_client
):
    ctg = await upload_ctg(phone)

    assert (await upload_ctg(await create_sync_client()))["id"] != ctg["id"]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("deviceSerial", " ", "too_short"),
        ("startedAt", "2027-01-09T09:00:00", "timezone_aware"),
        ("startedAt", "2027-01-09T03:11:00Z", "future_date"),
    ],
)
async def test_invalid_form_field_returns_422(phone, field, value, code):
    response = await send_upload(phone, CONTENT, **{field: value})

    assert (response.status_code, list_errors(response.json())) == (422, [(field, code)])


async def test_empty_file_returns_422(phone):
    response = await send_upload(phone, b"")

    assert (response.status_code, list_errors(response.json())) == (422, [("file", "empty_file")])


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(4_900_000, 201), (5_300_000, 413)])
async def test_upload_is_limited_to_5_mb(phone, size_bytes, expected_status):
    response = await send_upload(phone, CONTENT.ljust(size_bytes))

    assert response.status_code == expected_status


@pytest.mark.parametrize("role", ["admin", "obstetrician"])
async def test_upload_by_another_role_returns_403(create_sync_client, role):
    response = await send_upload(await create_sync_client(role=role), CONTENT)

    assert response.status_code == 403


async def test_analysis_runs_outside_the_event_loop_thread(phone, monkeypatch):
    thread_ids = []

    def record_thread(fhr, toco):
        thread_ids.append(threading.get_ident())
        return analyze_trace(fhr, toco)

    monkeypatch.setattr(intake, "analyze_trace", record_thread)

    await upload_ctg(phone)

    assert thread_ids[0] != threading.get_ident()
