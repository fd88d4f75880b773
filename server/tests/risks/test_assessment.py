import json
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from purnama.patients.schemas import PatientContent
from purnama.pregnancies.schemas import PregnancyContent
from purnama.pregnancies.timeline import Timeline
from purnama.risks.assessment import Episode, assess_pregnancy
from purnama.risks.schemas import ManualRiskContent
from purnama.sessions.schemas import parse_session
from tests.support.records import (
    DELIVERED_AT,
    NOW,
    build_anc,
    build_inc,
    build_manual_risk,
    build_observation,
    build_outcome,
    build_patient,
    build_pnc,
    build_pregnancy,
    create_id,
)

CASES = json.loads((Path(__file__).parents[1] / "data" / "clinical-cases.json").read_text())
PARENT_ID = create_id()


def build_episode(patient=(), pregnancy=(), sessions=(), manual_risks=(), zone="Asia/Jakarta"):
    timeline = Timeline(
        PregnancyContent(**build_pregnancy(PARENT_ID, **dict(pregnancy))),
        [parse_session(session) for session in sessions],
        ZoneInfo(zone),
    )
    risks = [ManualRiskContent(**build_manual_risk(PARENT_ID, **risk)) for risk in manual_risks]
    return Episode(PatientContent(**build_patient(**dict(patient))), timeline, risks)


def convert_case_session(session):
    """Replace the readable ids of a case with UUIDs."""
    fields = dict(session["fields"])
    if "observations" in fields:
        fields["observations"] = [item | {"id": create_id()} for item in fields["observations"]]
    content = {key: session[key] for key in ("type", "date", "voided")}
    return content | {"pregnancyId": PARENT_ID, "fields": fields}


def get_triggers(**records):
    risks = assess_pregnancy(build_episode(**records), NOW).risks
    return {risk.code: risk.trigger_value for risk in risks}


def build_records(source, values):
    return {
        "patient": {"patient": values},
        "pregnancy": {"pregnancy": values},
        "outcome": {"pregnancy": {"outcome": build_outcome(**values)}},
        "ANC": {"sessions": [build_anc(PARENT_ID, **{"bpSys": 120} | values)]},
        "INC": {"sessions": [build_inc(PARENT_ID, deliveredAt=DELIVERED_AT, **values)]},
        "PNC": {"sessions": [build_pnc(PARENT_ID, **values)]},
    }[source]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_clinical_case_gives_its_expected_assessment(case):
    sessions = map(convert_case_session, case["sessions"])
    episode = build_episode(
        case["patient"], case["pregnancy"], sessions, case["manualRisks"], case["timeZone"]
    )

    assessment = assess_pregnancy(episode, datetime.fromisoformat(case["now"]))

    actual = assessment.model_dump(mode="json")
    actual["riskCodes"] = sorted(risk.code for risk in assessment.risks)
    # Only the app computes the KSPR score.
    expected = {key: value for key, value in case["expected"].items() if key != "ksprScore"}
    assert {key: actual[key] for key in expected} == expected


@pytest.mark.parametrize(
    ("code", "source", "field", "normal", "abnormal", "trigger"),
    [
        ("maternal_age", "patient", "dob", "2007-01-09", "2007-01-10", "19"),
        ("maternal_age", "patient", "dob", "1991-01-10", "1991-01-09", "36"),
        ("short_stature", "patient", "heightCm", 145, 144.9, "144.9"),
        ("grand_multiparity", "pregnancy", "para", 3, 4, "4"),
        ("short_birth_interval", "pregnancy", "lastBirthDate", "2024-03-25", "2024-03-26", "23"),
        ("previous_caesarean", "pregnancy", "hasPreviousCaesarean", False, True, "true"),
        ("serotinus", "pregnancy", "lmp", "2026-03-22", "2026-03-21", "294"),
        ("anaemia", "ANC", "hbGdl", 11, 10.9, "10.9"),
        ("chronic_energy_deficiency", "ANC", "muacCm", 23.5, 23.4, "23.4"),
        ("hypertension", "ANC", "bpSys", 139, 140, "140"),
        ("hypertension", "ANC", "bpDia", 89, 90, "120/90"),
        ("proteinuria", "ANC", "proteinuria", "+1", "+2", "+2"),
        ("abnormal_fetal_heart_rate", "ANC", "fhrBpm", 110, 109, "109"),
        ("abnormal_fetal_heart_rate", "ANC", "fhrBpm", 160, 161, "161"),
        ("abnormal_fetal_heart_rate", "ANC", "secondFetusFhrBpm", 110, 109, "109"),
        ("abnormal_fetal_heart_rate", "ANC", "secondFetusFhrBpm", 160, 161, "161"),
        ("postpartum_haemorrhage", "INC", "bloodLossMl", 499, 500, "500"),
        ("postpartum_haemorrhage", "outcome", "bloodLossMl", 499, 500, "500"),
        ("postnatal_fever", "PNC", "temperatureC", 37.9, 38, "38"),
    ],
)
def test_auto_factor_starts_at_its_threshold(code, source, field, normal, abnormal, trigger):
    assert get_triggers(**build_records(source, {field: normal})) == {}
    assert get_triggers(**build_records(source, {field: abnormal})) == {code: trigger}


def test_clinical_time_decides_the_latest_measurement():
    later = build_anc(PARENT_ID, "2026-12-20T02:00:00Z", hbGdl=12)

    assert get_triggers(sessions=[later, build_anc(PARENT_ID, hbGdl=9)]) == {}


def test_fever_before_the_birth_is_not_postnatal_fever():
    assert get_triggers(sessions=[build_anc(PARENT_ID, temperatureC=39)]) == {}


def test_blood_loss_observed_after_the_delivery_replaces_its_total():
    observation = build_observation("2027-01-02T20:00:00Z", bloodLossMl=600)
    fields = {"bloodLossMl": 200, "observations": [observation]}

    assert get_triggers(**build_records("INC", fields)) == {"postpartum_haemorrhage": "600"}


def test_amended_blood_loss_of_the_delivery_outranks_a_smaller_observed_total():
    observation = build_observation("2027-01-02T20:00:00Z", bloodLossMl=200)
    fields = {"bloodLossMl": 600, "observations": [observation]}

    assert get_triggers(**build_records("INC", fields)) == {"postpartum_haemorrhage": "600"}


def test_birth_interval_without_an_edd_ends_at_the_registration():
    pregnancy = {"lmp": None, "lastBirthDate": "2025-08-01"}

    assert get_triggers(pregnancy=pregnancy) == {"short_birth_interval": "12"}


def test_fetal_factors_end_with_the_pregnancy():
    triggers = get_triggers(
        pregnancy={"lmp": "2026-03-01", "outcome": build_outcome()},
        sessions=[build_anc(PARENT_ID, fhrBpm=170)],
        manual_risks=[{"code": "breech_presentation"}, {"code": "diabetes"}],
    )

    assert triggers == {"diabetes": None}


@pytest.mark.parametrize("risk", [{"active": False}, {"isDismissed": True}])
def test_cleared_or_dismissed_manual_factor_is_inactive(risk):
    assert get_triggers(manual_risks=[risk]) == {}


def test_manual_factor_set_on_two_phones_is_listed_once():
    assert len(assess_pregnancy(build_episode(manual_risks=[{}, {}]), NOW).risks) == 1


def test_closure_freezes_the_gestational_age():
    assessment = assess_pregnancy(build_episode(pregnancy={"closedOn": "2026-12-30"}), NOW)

    assert (assessment.status, assessment.ga_days) == ("closed", 280)
