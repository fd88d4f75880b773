from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, field_validator

from purnama.schemas import ApiModel, FreeText, Instant, Name

RecordType = Literal[
    "patient", "pregnancy", "session", "manualRisk", "visit", "referral", "ctgConclusion"
]
Conclusion = Literal["reassuring", "suspicious", "pathological"]


class RecordMetadata(ApiModel):
    id: UUID
    patient_id: UUID
    revision: int
    created_by: UUID
    created_at: Instant
    updated_by: UUID
    updated_at: Instant


class FieldChange(ApiModel):
    field: Annotated[str, Field(pattern=r"^[A-Za-z0-9.-]{1,100}$")]
    previous: Any = None
    value: Any = None


class RecordUpdate(ApiModel):
    changes: Annotated[list[FieldChange], Field(max_length=400)]
    reason: FreeText | None = None

    @field_validator("reason", mode="before")
    @classmethod
    def omit_blank_reason(cls, reason: object) -> object:
        return None if isinstance(reason, str) and not reason.strip() else reason


class RecordMerge(ApiModel):
    target_id: UUID


class FieldConflict(ApiModel):
    """The stored value of a field, with the author and the time of its last change."""

    field: str
    value: Any
    updated_by: UUID
    updated_at: Instant


class Amendment(ApiModel):
    id: UUID
    author_id: UUID
    amended_at: Instant
    reason: str | None = None
    changes: list[FieldChange]


class CtgConclusionContent(ApiModel):
    pregnancy_id: UUID
    consultation_id: UUID
    ctg_id: UUID
    recorded_at: Instant
    conclusion: Conclusion
    advice: FreeText | None = None
    obstetrician_name: Name
    answered_at: Instant
    is_withdrawn: bool = False


class CtgConclusionRecord(CtgConclusionContent, RecordMetadata):
    record_type: Literal["ctgConclusion"]
