from pydantic import Field

from purnama.risks.schemas import ActiveRisk
from purnama.schemas import ApiModel, Instant
from purnama.sessions.measurements import LabourDangerSign, PregnancyDangerSign


class NumericFinding(ApiModel):
    value: float
    measured_at: Instant


class CodedFinding(ApiModel):
    value: str = Field(description="A value of the session field of the same name")
    measured_at: Instant


class BloodPressureFinding(ApiModel):
    bp_sys: int
    bp_dia: int | None
    measured_at: Instant


class LatestFindings(ApiModel):
    blood_pressure: BloodPressureFinding | None
    pulse_bpm: NumericFinding | None
    temperature_c: NumericFinding | None
    hb_gdl: NumericFinding | None
    proteinuria: CodedFinding | None
    presentation: CodedFinding | None


class LabourState(ApiModel):
    admitted_at: Instant
    is_referred: bool
    delivered_at: Instant | None
    dilation_cm: NumericFinding | None
    contraction_count: NumericFinding | None
    membranes: CodedFinding | None


class MidwifeContact(ApiModel):
    name: str
    phone: str | None
    email: str | None
    facility_name: str
    district: str | None


class ConsultationSummary(ApiModel):
    """The pregnancy's record as it stood when the consultation was requested."""

    age_years: int
    gravida: int
    para: int
    abortus: int
    ga_days: int | None = Field(description="At the start of the trace")
    labour: LabourState | None = Field(description="Null unless she was admitted in labour")
    is_high_risk: bool
    risks: list[ActiveRisk]
    danger_signs: list[PregnancyDangerSign | LabourDangerSign] | None = Field(
        description="Null if never assessed; empty if none was found"
    )
    findings: LatestFindings
    midwife: MidwifeContact
