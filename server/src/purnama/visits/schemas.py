from typing import Literal
from uuid import UUID

from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, FreeText, Instant


class VisitContent(ApiModel):
    pregnancy_id: UUID
    due_at: Instant
    kind: Literal["ANC", "PNC", "other"]
    # "missed" is computed on read and never stored.
    status: Literal["planned", "done", "cancelled"] = "planned"
    session_id: UUID | None = None
    reminder: bool = True
    notes: FreeText | None = None
    deleted_at: Instant | None = None


class VisitRecord(VisitContent, RecordMetadata):
    record_type: Literal["visit"]
    owner_id: UUID
