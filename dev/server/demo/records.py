"""Stores the demo patients through the server's own services."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from dateutil.relativedelta import relativedelta

from dev.server.demo.patients import DemoPatient
from dev.server.demo.sessions import Content, generate_sessions
from purnama.records.context import WriteContext
from purnama.records.models import Record
from purnama.records.schemas import RecordType
from purnama.records.service import create_record

HUSBAND_NAMES = ("Agus Setiawan", "Dedi Mulyana", "Yohanes", "Asep Saepudin", "Rizki Pratama")
HAMLET_NAMES = ("Cibodas", "Babakan", "Sukasari", "Pasirwangi")


def generate_identity(rng: Random, patient: DemoPatient, today: date) -> Content:
    dob = today - relativedelta(years=patient.age_years, days=rng.randrange(60, 300))
    return {
        "name": patient.name,
        # No province has the code 99, so the NIK belongs to nobody.
        "nik": f"990512{dob.day + 40}{dob:%m%y}{rng.randrange(10_000):04}",
        "dob": dob,
        "phone": f"08000000{rng.randrange(10_000):04}",
        "address": f"Kp. {rng.choice(HAMLET_NAMES)} RT 0{rng.randrange(1, 7)}, Desa Sukamaju",
        "husbandName": rng.choice(HUSBAND_NAMES),
        "heightCm": patient.height_cm,
        "bloodType": rng.choice(["A", "B", "AB", "O", "O"]),
    }


def generate_pregnancy(rng: Random, patient: DemoPatient, today: date) -> Content:
    gravida, para, abortus = patient.gravida_para_abortus
    last_birth_date = today - relativedelta(months=patient.months_since_last_birth)
    return {
        "gravida": gravida,
        "para": para,
        "abortus": abortus,
        "lmp": today - timedelta(patient.days_since_lmp) if patient.days_since_lmp else None,
        "lastBirthDate": last_birth_date if para else None,
        "prePregnancyWeightKg": rng.randrange(48, 58),
        "hasPreviousCaesarean": patient.has_previous_caesarean,
    }


async def seed_patient(context: WriteContext, patient: DemoPatient) -> Record:
    """Return her pregnancy."""
    rng = Random(patient.name)
    now = context.now.astimezone(context.time_zone).replace(second=0, microsecond=0)
    pregnancy_content = generate_pregnancy(rng, patient, now.date())
    sessions = generate_sessions(rng, patient, pregnancy_content["prePregnancyWeightKg"], now)
    registered_at = sessions[0]["date"] if sessions else now

    async def save_record(
        record_type: RecordType, content: Content, saved_at: datetime = registered_at
    ) -> Record:
        return await create_record(
            replace(context, saved_at=saved_at), record_type, uuid4(), content
        )

    identity = await save_record("patient", generate_identity(rng, patient, now.date()))
    pregnancy_content |= {"patientId": identity.id, "registeredOn": registered_at.date()}
    pregnancy = await save_record("pregnancy", pregnancy_content)
    parent = {"pregnancyId": pregnancy.id}

    for session in sessions:
        await save_record("session", parent | session, session["date"])
    for code in patient.manual_risk_codes:
        await save_record(
            "manualRisk", parent | {"code": code, "active": True, "detectedAt": registered_at}
        )
    if patient.next_visit:
        day_offset, hour = patient.next_visit
        due_at = now.replace(hour=0, minute=0) + timedelta(days=day_offset, hours=hour)
        kind = "ANC" if patient.postnatal_day is None else "PNC"
        await save_record("visit", parent | {"dueAt": due_at, "kind": kind})
    if patient.referral_reason:
        referred_at = sessions[-1]["date"] + timedelta(minutes=30)
        referral = {
            "referredAt": referred_at,
            "destination": "RSUD Kabupaten",
            "reason": patient.referral_reason,
            "treatment": "Infus RL 20 tetes/menit",
        }
        await save_record("referral", parent | referral, referred_at)
    return pregnancy
