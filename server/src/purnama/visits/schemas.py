from typing import Literal
from uuid import UUID

from purnama.records.schemas import RecordMetadata
from purnama.schemas import ApiModel, FreeText, Instant


class BaseVisit(ApiModel):
    pregnancy_id: UUID
    due_at: Instant
    kind: Literal["ANC", "PNC", "other"]
    session_id: UUID | None = None
    reminder: bool = True
    notes: FreeText | None = None
    deleted_at: Instant | None = None


class VisitContent(BaseVisit):
    # "missed" is computed on read and never stored.
    status: Literal["planned", "done", "cancelled"] = "planned"


class VisitMetadata(RecordMetadata):
    record_type: Literal["visit"]
    owner_id: UUID


class VisitRecord(VisitContent, VisitMetadata):
    pass


class VisitView(BaseVisit, VisitMetadata):
    status: Literal["planned", "done", "cancelled", "missed"]
