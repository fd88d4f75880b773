import pytest

from purnama.facilities.models import Facility
from tests.support.records import (
    build_anc,
    build_manual_risk,
    build_outcome,
    build_patient,
    build_pnc,
    build_pregnancy,
    build_referral,
    build_update,
    build_visit,
    list_errors,
)


async def send_patch(phone, path, record, values):
    body = build_update(record, values, "Koreksi")["payload"]
    return await phone.send_request("PATCH", f"{path}/{record['id']}", body)


async def search_patients(phone, **body):
    page = (await phone.send_request("POST", "/patients/search", body)).json()
    return [patient["name"] for patient in page["patients"]], page["nextOffset"]


@pytest.fixture
async def caseload(phone):
    await phone.create_record("patient", build_patient(name="Siti Aminah", nik="3273014101900002"))
    await phone.create_record("patient", build_patient(name="dewi"))
    await phone.create_record("patient", build_patient(name="Siti Rahma", archived=True))


@pytest.mark.parametrize(
    ("path", "build_content", "field", "value"),
    [
        ("/patients", lambda pregnancy_id: build_patient(), "name", "Dewi"),
        ("/sessions", build_anc, "notes", "Kontrol ulang"),
        ("/manual-risks", build_manual_risk, "active", False),
        ("/visits", build_visit, "reminder", False),
        ("/referrals", build_referral, "isRefused", True),
    ],
)
async def test_rest_writes_reach_the_download(phone, pregnancy, path, build_content, field, value):
    record = (await phone.send_request("POST", path, build_content(pregnancy["id"]))).json()

    await send_patch(phone, path, record, {field: value})

    latest = (await phone.download_page())["records"][-1]
    assert (latest["id"], latest[field]) == (record["id"], value)


async def test_invalid_content_returns_422_with_the_field(phone, pregnancy):
    response = await phone.send_request("POST", "/sessions", build_anc(pregnancy["id"], hbGdl=25))

    assert response.status_code == 422
    assert list_errors(response.json()) == [("fields.hbGdl", "out_of_range")]


@pytest.mark.parametrize("body", [None, [], "text", {"\ud83d": 1}])
async def test_malformed_body_returns_422(phone, body):
    assert (await phone.send_request("POST", "/patients", body)).status_code == 422


async def test_stale_update_returns_409(phone, pregnancy):
    await send_patch(phone, "/pregnancies", pregnancy, {"para": 2})

    response = await send_patch(phone, "/pregnancies", pregnancy, {"para": 3})

    assert (response.status_code, list_errors(response.json())) == (409, [("para", "conflict")])


@pytest.mark.parametrize("path", ["/patients", "/pregnancies", "/sessions", "/referrals"])
async def test_no_route_deletes_a_medical_record(phone, patient, path):
    assert (await phone.send_request("DELETE", f"{path}/{patient['id']}")).status_code == 405


async def test_edd_keeps_its_calendar_date_in_jayapura(phone, patient, session_factory):
    async with session_factory.begin() as db:
        (await db.get_one(Facility, phone.user.facility_id)).time_zone = "Asia/Jayapura"
    content = build_pregnancy(patient["id"], eddOverride="2027-02-25")

    response = await phone.send_request("POST", "/pregnancies", content)

    assert response.json()["edd"] == "2027-02-25"


@pytest.mark.parametrize(("lmp", "expected"), [("2027-01-03", 6), ("2027-01-09", 0), (None, None)])
async def test_gestational_age_is_known_from_day_zero(phone, pregnancy, lmp, expected):
    response = await send_patch(phone, "/pregnancies", pregnancy, {"lmp": lmp})

    assert response.json()["gaDays"] == expected


async def test_session_ga_days_uses_its_date_and_the_current_edd(phone, pregnancy):
    await phone.create_record("session", build_anc(pregnancy["id"], "2026-12-04T00:30:00+07:00"))
    await phone.update_record(pregnancy, {"lmp": "2026-03-21"})

    response = await phone.send_request("GET", f"/pregnancies/{pregnancy['id']}/sessions")

    assert [session["gaDays"] for session in response.json()] == [258]


async def test_pnc_session_has_no_ga_days(phone, pregnancy):
    await phone.update_record(pregnancy, {"outcome": build_outcome()})

    response = await phone.send_request("POST", "/sessions", build_pnc(pregnancy["id"]))

    assert response.json()["gaDays"] is None


async def test_session_is_read_with_its_history(phone, pregnancy):
    session = await phone.create_record("session", build_anc(pregnancy["id"]))
    amended = await phone.update_record(session, {"voided": True})

    response = await phone.send_request("GET", f"/sessions/{session['id']}")

    assert response.json()["amendments"] == amended["amendments"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("", ["dewi", "Siti Aminah"]),
        (" amin  SITI ", ["Siti Aminah"]),
        ("3273 0141", ["Siti Aminah"]),
        ("%", []),
    ],
)
async def test_search_matches_name_words_or_nik_digits(phone, caseload, query, expected):
    assert await search_patients(phone, query=query) == (expected, None)


async def test_search_lists_archived_patients_on_request(phone, caseload):
    assert await search_patients(phone, archived=True) == (["Siti Rahma"], None)


async def test_search_is_paged_in_name_order(phone, caseload):
    pages = [await search_patients(phone, limit=1, offset=offset) for offset in (0, 1)]

    assert pages == [(["dewi"], 1), (["Siti Aminah"], None)]
