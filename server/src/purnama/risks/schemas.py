from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from purnama.pregnancies.schemas import Gestation
from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, Instant


class ManualRiskContent(ApiModel):
    """One period of a manual factor. The factor is active while any of its records is active."""

    pregnancy_id: UUID
    code: Annotated[str, Field(max_length=64)]
    active: bool
    detected_at: Instant
    is_dismissed: bool = Field(default=False, description="Marks a dismissed suggestion")


class ManualRiskRecord(ManualRiskContent, RecordMetadata):
    record_type: Literal["manualRisk"]


class ActiveRisk(ApiModel):
    code: str
    source: Literal["auto", "manual"]
    trigger_value: str | None
    detected_at: Instant


class Assessment(Gestation):
    risks: list[ActiveRisk]
    is_high_risk: bool
