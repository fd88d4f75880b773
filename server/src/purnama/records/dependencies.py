"""What the REST routes of every record type share."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from fastapi import Body, Depends

from purnama.audit.service import record_audit_event
from purnama.auth.dependencies import CurrentMidwife
from purnama.database import Database
from purnama.records import service
from purnama.records.context import begin_write
from purnama.records.errors import RuleViolationError
from purnama.records.models import Record
from purnama.records.queries import get_record, list_related_records
from purnama.records.schemas import RecordType, RecordUpdate
from purnama.schemas import DEFER_VALIDATION

ContentT = TypeVar("ContentT")

# OpenAPI shows the schema, and the service validates it, so REST and sync report the same errors.
ContentBody = Annotated[ContentT, DEFER_VALIDATION, Body()]


@dataclass
class RecordAccess:
    """Audited access to the records of the calling midwife's facility."""

    db: Database
    user: CurrentMidwife

    async def read_record(self, record_type: RecordType, record_id: UUID) -> Record:
        record = await get_record(self.db, self.user.facility_id, record_type, record_id)
        record_audit_event(self.db, f"{record_type}.read", self.user, record.id)
        return record

    async def list_records(self, record_type: RecordType, parent_id: UUID) -> Sequence[Record]:
        parent_type: RecordType = "patient" if record_type == "pregnancy" else "pregnancy"
        parent = await self.read_record(parent_type, parent_id)
        return await list_related_records(self.db, parent, record_type)

    async def create_record(self, record_type: RecordType, body: object) -> Record:
        if not isinstance(body, dict):
            raise RuleViolationError("body", "dict_type", "must be a JSON object")
        context = await begin_write(self.db, self.user, self.user.facility_id)
        return await service.create_record(context, record_type, uuid4(), body)

    async def update_record(
        self, record_type: RecordType, record_id: UUID, update: RecordUpdate
    ) -> Record:
        context = await begin_write(self.db, self.user, self.user.facility_id)
        return await service.update_record(context, record_type, record_id, update)


Records = Annotated[RecordAccess, Depends()]
