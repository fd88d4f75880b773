"""The patient summary that goes with a consultation. It omits her NIK, phone and address."""

from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.auth.models import User
from purnama.consultations.summary_schemas import (
    BloodPressureFinding,
    ConsultationSummary,
    LabourState,
    LatestFindings,
    MidwifeContact,
)
from purnama.facilities.models import Facility
from purnama.pregnancies.timeline import Timeline
from purnama.records.models import Record
from purnama.risks.assessment import assess_pregnancy, load_episode
from purnama.risks.facts import get_age_years
from purnama.risks.readings import Measurement, get_latest_measurements
from purnama.sessions.schemas import IncSessionContent

# A referred woman is still in labour while she waits for transport, but not once she has returned.
REFERRED_LABOUR_TIMEOUT = timedelta(hours=24)


def select_findings(measurements: dict[str, Measurement], *fields: str) -> dict[str, Any]:
    return dict.fromkeys(fields) | {
        field: {"value": measurement.value, "measuredAt": measurement.reading.measured_at}
        for field, measurement in measurements.items()
        if field in fields
    }


def build_blood_pressure(systolic: Measurement) -> BloodPressureFinding:
    """Both values come from one reading, even if an older reading alone has a diastolic."""
    return BloodPressureFinding(
        bp_sys=systolic.value,
        bp_dia=systolic.reading.values.get("bpDia"),
        measured_at=systolic.reading.measured_at,
    )


def build_latest_findings(timeline: Timeline) -> LatestFindings:
    measurements = get_latest_measurements(timeline)
    systolic = measurements.get("bpSys")
    return LatestFindings(
        blood_pressure=build_blood_pressure(systolic) if systolic else None,
        **select_findings(
            measurements, "pulseBpm", "temperatureC", "hbGdl", "proteinuria", "presentation"
        ),
    )


def is_current_labour(labour: IncSessionContent, recorded_at: datetime) -> bool:
    if labour.fields.disposition == "referred":
        entry_times = [observation.observed_at for observation in labour.fields.observations or []]
        return recorded_at - max(entry_times, default=labour.date) < REFERRED_LABOUR_TIMEOUT
    return labour.fields.disposition is None


def build_labour_state(timeline: Timeline, recorded_at: datetime) -> LabourState | None:
    labour = max(timeline.labours, key=lambda labour: labour.date, default=None)
    if labour is None or not is_current_labour(labour, recorded_at):
        return None
    measurements = get_latest_measurements(replace(timeline, all_sessions=[labour]))
    return LabourState(
        admitted_at=labour.date,
        is_referred=labour.fields.disposition == "referred",
        delivered_at=labour.fields.delivered_at,
        **select_findings(measurements, "dilationCm", "contractionCount", "membranes"),
    )


def list_danger_signs(timeline: Timeline) -> list[str] | None:
    """ANC and labour have different checklists, so neither clears the other's signs."""
    assessments = []
    for session_type in ("ANC", "INC"):
        sessions = [session for session in timeline.sessions if session.type == session_type]
        measurements = get_latest_measurements(replace(timeline, all_sessions=sessions))
        if "dangerSigns" in measurements:
            assessments.append(measurements["dangerSigns"].value)
    return sorted({sign for signs in assessments for sign in signs}) if assessments else None


async def build_midwife_contact(
    db: AsyncSession, midwife: User, callback_phone: str | None
) -> MidwifeContact:
    facility = await db.get_one(Facility, midwife.facility_id)
    return MidwifeContact(
        name=midwife.name,
        phone=callback_phone or midwife.phone,
        email=midwife.email,
        facility_name=facility.name,
        district=facility.district,
    )


async def build_summary(
    db: AsyncSession, pregnancy: Record, recorded_at: datetime, midwife: MidwifeContact
) -> ConsultationSummary:
    episode = await load_episode(db, pregnancy)
    timeline = episode.timeline
    assessment = assess_pregnancy(episode, recorded_at)
    return ConsultationSummary(
        age_years=get_age_years(episode.patient, timeline, recorded_at),
        gravida=timeline.pregnancy.gravida,
        para=timeline.pregnancy.para,
        abortus=timeline.pregnancy.abortus,
        ga_days=assessment.ga_days,
        labour=build_labour_state(timeline, recorded_at),
        is_high_risk=assessment.is_high_risk,
        risks=assessment.risks,
        danger_signs=list_danger_signs(timeline),
        findings=build_latest_findings(timeline),
        midwife=midwife,
    )
