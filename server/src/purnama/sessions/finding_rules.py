"""The rules within the findings of a session or of a labour observation."""

from collections.abc import Iterator

from purnama.errors import FieldError
from purnama.records.content import OBSERVATION_PREFIX
from purnama.records.context import WriteContext
from purnama.records.errors import build_violation
from purnama.records.validation import find_future_dates
from purnama.sessions.schemas import FetalFindings, IncSessionContent, LabourObservation, VitalSigns

# The form fills these without an examination.
AUTOMATIC_FIELDS = {"id", "observed_at", "pnc_visit"}
# An unchecked checkbox records nothing, whereas `oedema: false` is a finding.
CHECKBOX_FIELDS = {"is_fhr_not_heard", "is_seen_by_doctor"}


def has_finding(findings: VitalSigns) -> bool:
    return any(
        value if name in CHECKBOX_FIELDS else value is not None
        for name, value in findings
        if name not in AUTOMATIC_FIELDS
    )


def find_finding_violations(path: str, findings: VitalSigns) -> Iterator[FieldError]:
    if not has_finding(findings):
        yield build_violation(path, "finding_required", "must contain at least one finding")
    if findings.bp_dia and not findings.bp_sys:
        yield build_violation(f"{path}.bpSys", "systolic_required", "is required with bpDia")
    if findings.bp_dia and findings.bp_sys and findings.bp_sys <= findings.bp_dia:
        yield build_violation(f"{path}.bpSys", "bp_order", "must be greater than bpDia")
    if isinstance(findings, FetalFindings) and findings.is_fhr_not_heard and findings.fhr_bpm:
        requirement = "must be empty when isFhrNotHeard is true"
        yield build_violation(f"{path}.fhrBpm", "fhr_contradiction", requirement)


def find_observation_violations(
    context: WriteContext, labour: IncSessionContent
) -> Iterator[FieldError]:
    observations = labour.fields.observations or []
    if len({observation.id for observation in observations}) < len(observations):
        yield build_violation("fields.observations", "invalid", "must have unique ids")
    for observation in observations:
        path = f"{OBSERVATION_PREFIX}{observation.id}"
        yield from find_finding_violations(path, observation)
        yield from find_future_dates(context, {f"{path}.observedAt": observation.observed_at})
        if observation.observed_at < labour.date:
            yield build_violation(f"{path}.observedAt", "before_admission", "must not precede date")
    yield from find_dilation_decreases(observations)


def find_dilation_decreases(observations: list[LabourObservation]) -> Iterator[FieldError]:
    readings = sorted(
        (observation.observed_at, observation.dilation_cm, observation.id)
        for observation in observations
        if observation.dilation_cm is not None
    )
    max_dilation_cm = 0.0
    for _, dilation_cm, observation_id in readings:
        if dilation_cm < max_dilation_cm:
            field = f"{OBSERVATION_PREFIX}{observation_id}.dilationCm"
            yield build_violation(field, "dilation_decreased", "must not be below an earlier value")
        max_dilation_cm = max(max_dilation_cm, dilation_cm)
