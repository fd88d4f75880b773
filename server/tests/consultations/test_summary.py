import json

import pytest

from tests.support.ctg import (
    create_consultation,
    fetch_consultation,
    send_action,
    send_consultation_request,
    upload_linked_ctg,
)
from tests.support.records import ADMITTED_AT, build_anc, build_inc, build_observation

FIRST_ANC_AT = "2026-11-04T02:00:00.000Z"
SECOND_ANC_AT = "2026-12-04T02:00:00.000Z"
RECENT_ADMISSION_AT = "2027-01-08T18:00:00.000Z"
OBSERVED_AT = "2027-01-02T17:00:00.000Z"


@pytest.fixture
def summarize_sessions(midwife, pregnancy):
    async def request_summary(*sessions):
        for session in sessions:
            await midwife.create_record("session", session)
        return (await create_consultation(midwife, pregnancy))["summary"]

    return request_summary


async def test_summary_holds_the_age_and_obstetric_history(consultation):
    summary = consultation["summary"]

    assert [summary[key] for key in ("ageYears", "gravida", "para", "abortus")] == [27, 2, 1, 0]


async def test_gestational_age_is_that_of_the_local_date_of_the_trace(midwife, pregnancy):
    consultation = await create_consultation(midwife, pregnancy, startedAt="2026-12-29T18:00:00Z")

    assert consultation["summary"]["gaDays"] == 280


async def test_summary_lists_the_active_factors(summarize_sessions, pregnancy):
    summary = await summarize_sessions(build_anc(pregnancy["id"], bpSys=150, bpDia=95))

    assert summary["isHighRisk"]
    assert [risk["triggerValue"] for risk in summary["risks"]] == ["150/95"]


async def test_finding_comes_from_the_latest_session_that_has_it(summarize_sessions, pregnancy):
    summary = await summarize_sessions(
        build_anc(pregnancy["id"], SECOND_ANC_AT, proteinuria="+2"),
        build_anc(pregnancy["id"], FIRST_ANC_AT, proteinuria="negative", hbGdl=9.5),
    )

    assert summary["findings"]["proteinuria"] == {"value": "+2", "measuredAt": SECOND_ANC_AT}
    assert summary["findings"]["hbGdl"] == {"value": 9.5, "measuredAt": FIRST_ANC_AT}


async def test_blood_pressure_never_mixes_two_readings(summarize_sessions, pregnancy):
    summary = await summarize_sessions(
        build_anc(pregnancy["id"], FIRST_ANC_AT, bpSys=120, bpDia=80),
        build_anc(pregnancy["id"], SECOND_ANC_AT, bpSys=85),
    )

    expected = {"bpSys": 85, "bpDia": None, "measuredAt": SECOND_ANC_AT}
    assert summary["findings"]["bloodPressure"] == expected


async def test_labour_holds_the_latest_dilation_and_liquor(summarize_sessions, pregnancy):
    observations = [
        build_observation(dilationCm=4, membranes="meconium"),
        build_observation(OBSERVED_AT, dilationCm=7),
    ]

    summary = await summarize_sessions(build_inc(pregnancy["id"], observations=observations))

    assert summary["labour"]["dilationCm"] == {"value": 7, "measuredAt": OBSERVED_AT}
    assert summary["labour"]["membranes"] == {"value": "meconium", "measuredAt": ADMITTED_AT}


async def test_admission_that_was_not_labour_gives_no_labour(summarize_sessions, pregnancy):
    summary = await summarize_sessions(build_inc(pregnancy["id"], disposition="not_in_labour"))

    assert summary["labour"] is None


async def test_woman_referred_hours_before_the_trace_is_in_labour(summarize_sessions, pregnancy):
    labour = build_inc(pregnancy["id"], RECENT_ADMISSION_AT, disposition="referred")

    assert (await summarize_sessions(labour))["labour"]["isReferred"]


async def test_referral_days_before_the_trace_gives_no_labour(summarize_sessions, pregnancy):
    summary = await summarize_sessions(build_inc(pregnancy["id"], disposition="referred"))

    assert summary["labour"] is None


async def test_later_admission_without_labour_ends_a_referred_labour(summarize_sessions, pregnancy):
    summary = await summarize_sessions(
        build_inc(pregnancy["id"], RECENT_ADMISSION_AT, disposition="referred"),
        build_inc(pregnancy["id"], "2027-01-09T01:00:00.000Z", disposition="not_in_labour"),
    )

    assert summary["labour"] is None


async def test_labour_checklist_does_not_clear_an_anc_danger_sign(summarize_sessions, pregnancy):
    summary = await summarize_sessions(
        build_anc(pregnancy["id"], dangerSigns=["severe_headache"]),
        build_inc(pregnancy["id"], observations=[build_observation(dangerSigns=["bleeding"])]),
    )

    assert summary["dangerSigns"] == ["bleeding", "severe_headache"]


async def test_danger_signs_that_were_never_assessed_are_null(consultation):
    assert consultation["summary"]["dangerSigns"] is None


async def test_summary_tells_how_to_reach_the_midwife(midwife, pregnancy):
    ctg = await upload_linked_ctg(midwife, pregnancy)

    response = await send_consultation_request(midwife, ctg, callbackPhone="0812-3456-7890")

    contact = response.json()["summary"]["midwife"]
    assert (contact["phone"], contact["email"]) == ("+6281234567890", midwife.user.email)


async def test_claimant_gets_no_nik_phone_or_address(midwife, obstetrician, patient, pregnancy):
    contact = {"phone": "+6281298765432", "address": "Jalan Mawar 7"}
    await midwife.update_record(patient, contact)
    consultation = await create_consultation(midwife, pregnancy)
    await send_action(obstetrician, consultation, "claim")

    text = json.dumps(await fetch_consultation(obstetrician, consultation))

    assert [value for value in (patient["nik"], *contact.values()) if value in text] == []


async def test_later_session_does_not_change_the_summary(midwife, pregnancy, consultation):
    await midwife.create_record("session", build_anc(pregnancy["id"], hbGdl=8))

    assert (await fetch_consultation(midwife, consultation))["summary"] == consultation["summary"]
