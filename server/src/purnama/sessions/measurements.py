"""Clinical value types. Each range stands here once and reaches the app through OpenAPI."""

from typing import Annotated, Literal

from pydantic import Field

from purnama.schemas import ApiModel

SystolicPressure = Annotated[int, Field(ge=60, le=260)]
DiastolicPressure = Annotated[int, Field(ge=30, le=160)]
PulseBpm = Annotated[int, Field(ge=30, le=220)]
TemperatureC = Annotated[float, Field(ge=32, le=43)]
WeightKg = Annotated[float, Field(ge=30, le=200)]
HbGdl = Annotated[float, Field(ge=3, le=20)]
FhrBpm = Annotated[int, Field(ge=50, le=240)]
BloodLossMl = Annotated[int, Field(ge=0, le=10_000)]
ApgarScore = Annotated[int, Field(ge=0, le=10)]

Presentation = Literal["cephalic", "breech", "transverse"]
Proteinuria = Literal["negative", "trace", "+1", "+2", "+3", "+4"]
ScreeningResult = Literal["non_reactive", "reactive"]
DeliveryMode = Literal["spontaneous", "vacuum", "forceps", "caesarean"]

PregnancyDangerSign = Literal[
    "bleeding",
    "severe_headache",
    "blurred_vision",
    "convulsions",
    "high_fever",
    "severe_abdominal_pain",
    "severe_vomiting",
    "breathlessness",
    "leaking_fluid",
    "reduced_fetal_movement",
]
LabourDangerSign = Literal["bleeding", "convulsions", "cord_prolapse", "retained_placenta"]
PostnatalDangerSign = Literal[
    "bleeding",
    "foul_discharge",
    "prolonged_fever",
    "headache_or_blurred_vision",
    "convulsions",
    "swollen_painful_breast",
    "persistent_low_mood",
]


class Newborn(ApiModel):
    status: Literal["live", "stillborn"]
    sex: Literal["female", "male", "undetermined"] | None = None
    weight_g: Annotated[int, Field(ge=300, le=7000)] | None = None
    apgar1: ApgarScore | None = None
    apgar5: ApgarScore | None = None


Newborns = Annotated[list[Newborn], Field(max_length=6)]
