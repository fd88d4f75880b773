"""The server's counterpart of the app's `assessPregnancy`. Both pass `clinical-cases.json`."""

import operator
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from purnama.patients.schemas import PatientContent
from purnama.pregnancies.queries import load_timeline
from purnama.pregnancies.timeline import Timeline
from purnama.records.models import Record
from purnama.records.queries import get_record, list_related_records
from purnama.risks.catalogue import CATALOGUE, RED_FACTOR_CODES, RiskFactor
from purnama.risks.facts import Fact, collect_facts
from purnama.risks.schemas import ActiveRisk, Assessment, ManualRiskContent

OPERATORS = {"<": operator.lt, ">": operator.gt, ">=": operator.ge, "==": operator.eq}


@dataclass(frozen=True)
class Episode:
    """One pregnancy with everything that its assessment reads."""

    patient: PatientContent
    timeline: Timeline
    manual_risks: Sequence[ManualRiskContent]


async def load_episode(db: AsyncSession, pregnancy: Record) -> Episode:
    patient = await get_record(db, pregnancy.facility_id, "patient", pregnancy.patient_id)
    manual_risks = await list_related_records(db, pregnancy, "manualRisk")
    return Episode(
        PatientContent.model_validate(patient.content),
        await load_timeline(db, pregnancy),
        [ManualRiskContent.model_validate(risk.content) for risk in manual_risks],
    )


def assess_pregnancy(episode: Episode, now: datetime) -> Assessment:
    """Return the gestation at `now` and the active factors in catalogue order, red ones first."""
    facts = collect_facts(episode.patient, episode.timeline, now)
    results = (
        detect_auto_risk(factor, facts) if factor.auto else find_manual_risk(factor, episode)
        for factor in CATALOGUE.factors
    )
    risks = sorted(filter(None, results), key=lambda risk: risk.code not in RED_FACTOR_CODES)
    return Assessment(
        **dict(episode.timeline.get_gestation(now)),
        risks=risks,
        is_high_risk=any(risk.code in RED_FACTOR_CODES for risk in risks),
    )


def detect_auto_risk(factor: RiskFactor, facts: dict[str, Fact]) -> ActiveRisk | None:
    for condition in factor.rule:
        fact = facts.get(condition.fact)
        if fact and OPERATORS[condition.operator](fact.value, condition.value):
            return ActiveRisk(
                code=factor.code,
                source="auto",
                trigger_value=fact.trigger_value,
                detected_at=fact.detected_at,
            )
    return None


def find_manual_risk(factor: RiskFactor, episode: Episode) -> ActiveRisk | None:
    # Two offline phones can each set the same factor.
    detection_times = [
        risk.detected_at
        for risk in episode.manual_risks
        if risk.code == factor.code and risk.active and not risk.is_dismissed
    ]
    if not detection_times or (factor.ends_with_pregnancy and episode.timeline.end):
        return None
    return ActiveRisk(
        code=factor.code, source="manual", trigger_value=None, detected_at=min(detection_times)
    )
