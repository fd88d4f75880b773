from typing import Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Field

from purnama.schemas import ApiModel, Instant, Name

CtgStatus = Literal["unlinked", "linked", "sent"]
CtgWarning = Literal["short_trace", "signal_loss", "no_fhr"]


class CtgUpload(ApiModel):
    model_config = ConfigDict(extra="ignore")

    device_serial: Name
    started_at: Instant
    file: UploadFile = Field(description='JSON: {"samples": [{"t": 0, "fhr": 140, "toco": 12}]}')


class CtgLink(ApiModel):
    pregnancy_id: UUID | None = Field(description="Null removes the link")


class CtgFilter(ApiModel):
    pregnancy_id: UUID | None = None
    limit: int = Field(default=100, ge=1, le=200)
    offset: int = Field(default=0, ge=0, le=1_000_000)


class CtgEvent(ApiModel):
    start_sec: int
    end_sec: int = Field(description="Exclusive")
    amplitude_bpm: int = Field(description="The greatest distance from the baseline")
    is_prolonged: bool


class CtgFigures(ApiModel):
    """The automatic estimates of a trace. Those that need an FHR signal are null without one."""

    started_at: Instant
    duration_sec: int
    signal_loss_percent: float
    baseline_bpm: int | None
    variability_bpm: float | None
    deceleration_count: int | None
    acceleration_count: int | None
    warnings: list[CtgWarning]


class CtgListItem(CtgFigures):
    id: UUID
    device_serial: str
    midwife_id: UUID
    status: CtgStatus
    patient_id: UUID | None
    patient_name: str | None
    pregnancy_id: UUID | None
    consultation_id: UUID | None


class CtgDetail(CtgListItem):
    fhr: list[int | None] = Field(description="In bpm, one value a second; null is signal loss")
    toco: list[int | None] = Field(description="Uterine activity, one value a second")
    baseline_series_bpm: list[int] = Field(description="One value a second; empty without FHR")
    decelerations: list[CtgEvent]
    accelerations: list[CtgEvent]
