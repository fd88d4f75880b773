"""Generates the sessions of a demo patient."""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from dev.server.demo.patients import DemoPatient

Content = dict[str, Any]

ROUTINE_ANC_WEEKS = (9, 16, 23, 29, 33, 37)
PNC_SCHEDULE = (
    (1, "KF1", "rubra"),
    (5, "KF2", "sanguinolenta"),
    (14, "KF3", "serosa"),
    (35, "KF4", "alba"),
)


def generate_blood_pressure(rng: Random) -> Content:
    return {"bpSys": rng.randrange(106, 126, 2), "bpDia": rng.randrange(68, 84, 2)}


def generate_anc_fields(rng: Random, week: float, initial_weight_kg: float) -> Content:
    fields = generate_blood_pressure(rng) | {
        "weightKg": round(initial_weight_kg + 0.8 + max(0, week - 12) * rng.uniform(0.4, 0.46), 1),
        "muacCm": round(initial_weight_kg / 2 + rng.choice([0, 0.5]), 1),
        "ironTabletCount": 30,
        "dangerSigns": [],
    }
    if week < 13:
        results = dict.fromkeys(("hivResult", "syphilisResult", "hbsagResult"), "non_reactive")
        fields |= results | {"isSeenByDoctor": True, "ttStatus": rng.choice(["T2", "T3", "T5"])}
    if week < 13 or 28 <= week < 33:
        fields |= {"hbGdl": round(rng.uniform(11.3, 12.9), 1), "proteinuria": "negative"}
    if week >= 16:
        fields |= {"fundalCm": round(week * 0.96), "fhrBpm": rng.randrange(132, 154, 2)}
    if week >= 28:
        fields |= {"presentation": "cephalic"}
    return fields


def generate_anc_sessions(
    rng: Random, patient: DemoPatient, initial_weight_kg: float, now: datetime
) -> list[Content]:
    if patient.days_since_lmp is None:
        return []
    lmp = now.replace(hour=9, minute=15) - timedelta(days=patient.days_since_lmp)
    last_day = patient.days_since_lmp - (patient.postnatal_day or 0) - patient.days_since_last_anc
    earlier_days = [week * 7 for week in ROUTINE_ANC_WEEKS if week * 7 <= last_day - 20]
    sessions: list[Content] = [
        {
            "type": "ANC",
            "date": lmp + timedelta(days=day),
            "fields": generate_anc_fields(rng, day / 7, initial_weight_kg),
        }
        for day in [*earlier_days, last_day]
    ]
    sessions[-1]["fields"] |= patient.latest_findings
    return sessions


def generate_labour(rng: Random, admitted_at: datetime, observation_count: int) -> Content:
    """Observations are 30 minutes apart, with a vaginal examination every 4 hours."""
    observations = []
    for index in range(observation_count):
        observation = {
            "id": uuid4(),
            "observedAt": admitted_at + timedelta(minutes=30 * index),
            "fhrBpm": rng.randrange(132, 150, 2),
            "contractionCount": 3 + index // 6,
            "contractionDurationSec": 30 + 2 * index,
        }
        if index % 8 == 0:
            examination = {
                "dilationCm": 4 + index // 2,
                "membranes": "clear" if index else "intact",
            }
            observation |= generate_blood_pressure(rng) | examination
        observations.append(observation)
    return {"type": "INC", "date": admitted_at, "fields": {"observations": observations}}


def generate_birth_and_pnc(rng: Random, postnatal_day: int, now: datetime) -> list[Content]:
    delivered_at = now.replace(hour=3, minute=40) - timedelta(days=postnatal_day)
    labour = generate_labour(rng, delivered_at - timedelta(hours=6), observation_count=12)
    newborn = {
        "status": "live",
        "sex": rng.choice(["female", "male"]),
        "weightG": rng.randrange(2800, 3600, 50),
        "apgar1": 8,
        "apgar5": 9,
    }
    labour["fields"] |= {
        "deliveredAt": delivered_at,
        "deliveryMode": "spontaneous",
        "placentaDeliveredAt": delivered_at + timedelta(minutes=10),
        "bloodLossMl": 200,
        "newborns": [newborn],
    }
    normal_findings = {
        "temperatureC": 36.7,
        "involution": "normal",
        "breastfeeding": "exclusive",
        "dangerSigns": [],
    }
    pnc_sessions = [
        {
            "type": "PNC",
            "date": delivered_at.replace(hour=10) + timedelta(days=day),
            "fields": generate_blood_pressure(rng)
            | normal_findings
            | {"pncVisit": pnc_visit, "lochia": lochia},
        }
        for day, pnc_visit, lochia in PNC_SCHEDULE
        if day < postnatal_day
    ]
    return [labour, *pnc_sessions]


def generate_sessions(
    rng: Random, patient: DemoPatient, initial_weight_kg: float, now: datetime
) -> list[Content]:
    sessions = generate_anc_sessions(rng, patient, initial_weight_kg, now)
    if patient.is_in_labour:
        sessions.append(generate_labour(rng, now - timedelta(minutes=250), observation_count=9))
    if patient.postnatal_day is not None:
        sessions += generate_birth_and_pnc(rng, patient.postnatal_day, now)
    return sessions
