from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from purnama.records.schemas import Amendment, RecordMetadata
from purnama.schemas import ApiModel, FreeText, Instant
from purnama.sessions.measurements import (
    BloodLossMl,
    DeliveryMode,
    DiastolicPressure,
    FhrBpm,
    HbGdl,
    LabourDangerSign,
    Newborns,
    PostnatalDangerSign,
    PregnancyDangerSign,
    Presentation,
    Proteinuria,
    PulseBpm,
    ScreeningResult,
    SystolicPressure,
    TemperatureC,
    WeightKg,
)


class VitalSigns(ApiModel):
    bp_sys: SystolicPressure | None = None
    bp_dia: DiastolicPressure | None = None
    pulse_bpm: PulseBpm | None = None
    temperature_c: TemperatureC | None = None


class FetalFindings(ApiModel):
    fhr_bpm: FhrBpm | None = None
    second_fetus_fhr_bpm: FhrBpm | None = None
    is_fhr_not_heard: bool | None = None
    presentation: Presentation | None = None


class AncFields(VitalSigns, FetalFindings):
    weight_kg: WeightKg | None = None
    muac_cm: Annotated[float, Field(ge=10, le=60)] | None = None
    fundal_cm: Annotated[float, Field(ge=5, le=50)] | None = None
    hb_gdl: HbGdl | None = None
    proteinuria: Proteinuria | None = None
    oedema: bool | None = None
    tt_status: Literal["T0", "T1", "T2", "T3", "T4", "T5"] | None = None
    iron_tablet_count: Annotated[int, Field(ge=0, le=200)] | None = None
    is_seen_by_doctor: bool | None = None
    hiv_result: ScreeningResult | None = None
    syphilis_result: ScreeningResult | None = None
    hbsag_result: ScreeningResult | None = None
    danger_signs: Annotated[list[PregnancyDangerSign], Field(max_length=10)] | None = None
    complaints: FreeText | None = None


class LabourObservation(VitalSigns, FetalFindings):
    id: UUID
    observed_at: Instant
    dilation_cm: Annotated[float, Field(ge=0, le=10)] | None = None
    contraction_count: Annotated[int, Field(ge=0, le=10, description="Per 10 minutes")] | None = (
        None
    )
    contraction_duration_sec: Annotated[int, Field(ge=0, le=180)] | None = None
    descent_fifths: Annotated[int, Field(ge=0, le=5)] | None = None
    membranes: Literal["intact", "clear", "meconium", "blood", "dry"] | None = None
    proteinuria: Proteinuria | None = None
    drugs_given: FreeText | None = None
    danger_signs: Annotated[list[LabourDangerSign], Field(max_length=4)] | None = None
    uterine_tone: Literal["firm", "soft"] | None = None
    blood_loss_ml: Annotated[BloodLossMl, Field(description="Total since the birth")] | None = None


def sort_observations(observations: list[LabourObservation]) -> list[LabourObservation]:
    return sorted(observations, key=lambda observation: (observation.observed_at, observation.id))


Observations = Annotated[
    list[LabourObservation], Field(max_length=300), AfterValidator(sort_observations)
]


class IncFields(ApiModel):
    observations: Observations | None = None
    delivered_at: Instant | None = None
    delivery_mode: DeliveryMode | None = None
    placenta_delivered_at: Instant | None = None
    blood_loss_ml: BloodLossMl | None = None
    newborns: Newborns | None = None
    disposition: Literal["referred", "not_in_labour"] | None = None


class PncFields(VitalSigns):
    pnc_visit: Literal["KF1", "KF2", "KF3", "KF4"] | None = None
    lochia: Literal["rubra", "sanguinolenta", "serosa", "alba", "purulenta"] | None = None
    involution: Literal["normal", "subinvolution"] | None = None
    breastfeeding: Literal["exclusive", "partial", "none"] | None = None
    hb_gdl: HbGdl | None = None
    contraception: (
        Literal[
            "none", "lactational", "condom", "pill", "injection", "implant", "iud", "sterilization"
        ]
        | None
    ) = None
    danger_signs: Annotated[list[PostnatalDangerSign], Field(max_length=7)] | None = None


class BaseSessionContent(ApiModel):
    pregnancy_id: UUID
    date: Instant = Field(description="The clinical time; for INC, the admission time")
    notes: FreeText | None = None
    voided: bool = False


class AncSessionContent(BaseSessionContent):
    type: Literal["ANC"]
    fields: AncFields


class IncSessionContent(BaseSessionContent):
    type: Literal["INC"]
    fields: IncFields


class PncSessionContent(BaseSessionContent):
    type: Literal["PNC"]
    fields: PncFields


SessionContent = AncSessionContent | IncSessionContent | PncSessionContent
SESSION_SCHEMA_BY_TYPE: dict[str, type[SessionContent]] = {
    "ANC": AncSessionContent,
    "INC": IncSessionContent,
    "PNC": PncSessionContent,
}


class SessionRecord(BaseSessionContent, RecordMetadata):
    record_type: Literal["session"]
    type: Literal["ANC", "INC", "PNC"]
    fields: AncFields | IncFields | PncFields
    amendments: list[Amendment]


class SessionView(SessionRecord):
    ga_days: int | None = Field(description="At the session's date, from the current EDD")


def parse_session(content: dict[str, Any]) -> SessionContent:
    return SESSION_SCHEMA_BY_TYPE[content["type"]].model_validate(content)
