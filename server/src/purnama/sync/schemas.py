from typing import Annotated, Any, Literal, cast
from uuid import UUID

from pydantic import Field

from purnama.errors import FieldError
from purnama.patients.schemas import PatientRecord
from purnama.pregnancies.schemas import PregnancyRecord
from purnama.records.definitions import DEFINITIONS
from purnama.records.schemas import CtgConclusionRecord, FieldConflict, RecordType
from purnama.referrals.schemas import ReferralRecord
from purnama.risks.schemas import ManualRiskRecord
from purnama.schemas import DEFER_VALIDATION, ApiModel, Instant
from purnama.sessions.schemas import SessionRecord
from purnama.visits.schemas import VisitRecord

MAX_OPERATION_COUNT = 200

SyncRecord = (
    PatientRecord
    | PregnancyRecord
    | SessionRecord
    | ManualRiskRecord
    | VisitRecord
    | ReferralRecord
    | CtgConclusionRecord
)


class Operation(ApiModel):
    id: UUID
    type: Annotated[str, Field(pattern=rf"^({'|'.join(DEFINITIONS)})\.(create|update|merge)$")]
    record_id: UUID
    payload: dict[str, Any]
    created_at: Instant

    @property
    def record_type(self) -> RecordType:
        return cast(RecordType, self.type.partition(".")[0])

    @property
    def action(self) -> str:
        return self.type.partition(".")[2]


class UploadRequest(ApiModel):
    format_version: Literal[1]
    # Each operation is validated separately, so that a malformed one does not fail the batch.
    operations: Annotated[
        list[Annotated[Operation, DEFER_VALIDATION]], Field(max_length=MAX_OPERATION_COUNT)
    ]


class AppliedResult(ApiModel):
    status: Literal["applied"]
    id: UUID
    record: SyncRecord


class ConflictResult(ApiModel):
    status: Literal["conflict"]
    id: UUID
    record: SyncRecord
    conflicts: list[FieldConflict]


class RejectedResult(ApiModel):
    status: Literal["rejected"]
    id: UUID | None = Field(description="Null when the operation has no valid id")
    errors: list[FieldError]
    existing_id: UUID | None = None


class BlockedResult(ApiModel):
    status: Literal["blocked"]
    id: UUID


class UploadResponse(ApiModel):
    results: list[AppliedResult | ConflictResult | RejectedResult | BlockedResult]
    server_time: Instant


class DownloadResponse(ApiModel):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    remaining_count: int
    is_reset: bool
    server_time: Instant
