"""Holds back the operations that depend on one that was not applied."""

from collections.abc import Iterator
from uuid import UUID

from purnama.records.content import parse_payload, parse_uuid
from purnama.records.context import WriteContext
from purnama.records.definitions import REFERENCED_TYPE_BY_FIELD
from purnama.records.models import RecordAlias
from purnama.records.queries import find_record
from purnama.records.schemas import RecordType, RecordUpdate
from purnama.sync.schemas import Operation


class BlockedRecords:
    """The records on which an operation of the current batch was not applied."""

    def __init__(self) -> None:
        self.record_ids: set[UUID] = set()

    async def add_record(self, context: WriteContext, record_id: UUID) -> None:
        alias = await context.db.get(RecordAlias, (context.facility_id, record_id))
        self.record_ids.add(alias.target_id if alias else record_id)

    async def blocks_operation(self, context: WriteContext, operation: Operation) -> bool:
        if not self.record_ids:
            return False
        for record_type, record_id in list_references(operation):
            record = await find_record(context.db, context.facility_id, record_type, record_id)
            lineage = {record.id, record.pregnancy_id, record.patient_id} if record else {record_id}
            if lineage & self.record_ids:
                return True
        return False


def list_references(operation: Operation) -> Iterator[tuple[RecordType, UUID]]:
    """Yield the operation's record, the parent of a create and the session of a done visit."""
    yield operation.record_type, operation.record_id
    values = operation.payload
    if operation.action == "update":
        changes = parse_payload(RecordUpdate, operation.payload).changes
        values = {change.field: change.value for change in changes}
    for field, record_type in REFERENCED_TYPE_BY_FIELD.items():
        if record_id := parse_uuid(values.get(field)):
            yield record_type, record_id
