"""The facts that the rules of the catalogue name. An unknown fact is absent."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from dateutil.relativedelta import relativedelta

from purnama.patients.schemas import PatientContent
from purnama.pregnancies.timeline import SEROTINUS_FROM_DAYS, Timeline
from purnama.risks.readings import Measurement, get_latest_measurements

PROTEINURIA_GRADES = {"negative": 0, "trace": 0, "+1": 1, "+2": 2, "+3": 3, "+4": 4}
PRESSURE_FIELDS = ("bpSys", "bpDia")
MATERNAL_FIELDS = ("hbGdl", "muacCm", "bloodLossMl")
FETAL_FIELDS = ("fhrBpm", "secondFetusFhrBpm")


@dataclass(frozen=True)
class Fact:
    value: float
    trigger_value: str
    detected_at: datetime


def build_fact(value: float, detected_at: datetime) -> Fact:
    return Fact(value, f"{value:g}", detected_at)


def collect_facts(patient: PatientContent, timeline: Timeline, now: datetime) -> dict[str, Fact]:
    facts = collect_profile_facts(patient, timeline, now) | collect_measured_facts(timeline)
    ga_days = timeline.get_ga_days(now)
    if timeline.start_date and ga_days is not None and not timeline.end:
        serotinus_date = timeline.start_date + timedelta(days=SEROTINUS_FROM_DAYS)
        facts["gaDays"] = build_fact(ga_days, timeline.get_day_start(serotinus_date))
    outcome = timeline.pregnancy.outcome
    if outcome and outcome.blood_loss_ml is not None:
        blood_loss = build_fact(outcome.blood_loss_ml, timeline.get_day_start(outcome.date))
        facts.setdefault("bloodLossMl", blood_loss)
    return facts


def get_age_years(patient: PatientContent, timeline: Timeline, now: datetime) -> int:
    return relativedelta(timeline.get_reference_date(now), patient.dob).years


def get_birth_interval_months(timeline: Timeline) -> int | None:
    pregnancy = timeline.pregnancy
    if pregnancy.last_birth_date is None:
        return None
    start_date = timeline.start_date or pregnancy.registered_on
    interval = relativedelta(start_date, pregnancy.last_birth_date)
    return interval.years * 12 + interval.months


def collect_profile_facts(
    patient: PatientContent, timeline: Timeline, now: datetime
) -> dict[str, Fact]:
    registered_at = timeline.get_day_start(timeline.pregnancy.registered_on)
    values = {
        "ageYears": get_age_years(patient, timeline, now),
        "heightCm": patient.height_cm,
        "para": timeline.pregnancy.para,
        "birthIntervalMonths": get_birth_interval_months(timeline),
    }
    facts = {
        name: build_fact(value, registered_at)
        for name, value in values.items()
        if value is not None
    }
    if timeline.pregnancy.has_previous_caesarean:
        facts["hasPreviousCaesarean"] = Fact(True, "true", registered_at)
    return facts


def collect_measured_facts(timeline: Timeline) -> dict[str, Fact]:
    facts = {}
    for field, measurement in get_latest_measurements(timeline).items():
        value, measured_at = measurement.value, measurement.reading.measured_at
        if field in PRESSURE_FIELDS:
            facts[field] = Fact(value, format_blood_pressure(measurement), measured_at)
        elif field == "proteinuria":
            facts["proteinuriaGrade"] = Fact(PROTEINURIA_GRADES[value], value, measured_at)
        elif field in MATERNAL_FIELDS or (field in FETAL_FIELDS and not timeline.end):
            facts[field] = build_fact(value, measured_at)

    pnc_sessions = [session for session in timeline.sessions if session.type == "PNC"]
    pnc_measurements = get_latest_measurements(replace(timeline, all_sessions=pnc_sessions))
    if temperature := pnc_measurements.get("temperatureC"):
        facts["pncTemperatureC"] = build_fact(temperature.value, temperature.reading.measured_at)
    return facts


def format_blood_pressure(measurement: Measurement) -> str:
    values = measurement.reading.values
    return "/".join(str(values[field]) for field in PRESSURE_FIELDS if field in values)
