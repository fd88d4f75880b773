"""Applies a batch of operations in order, each at most once and in its own savepoint."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from purnama.errors import InvalidFieldsError, NotFoundError
from purnama.records.content import parse_payload, parse_uuid
from purnama.records.context import WriteContext
from purnama.records.errors import DuplicateRecordError, EditConflictError, UnknownReferenceError
from purnama.records.models import Record
from purnama.records.queries import find_unallocated_ids
from purnama.records.schemas import RecordMerge, RecordUpdate
from purnama.records.serialization import serialize_record
from purnama.records.service import create_record, merge_record, update_record
from purnama.records.storage import release_reserved_revisions, reserve_revisions
from purnama.sync.blocking import BlockedRecords
from purnama.sync.models import AppliedOperation
from purnama.sync.schemas import Operation

OperationResult = dict[str, Any]

SELECT_APPLIED_OPERATIONS = select(AppliedOperation.id, AppliedOperation.record_id).where(
    AppliedOperation.facility_id == bindparam("facility_id"),
    AppliedOperation.id == any_(bindparam("ids")),
)


@dataclass
class Batch:
    context: WriteContext
    record_ids_by_applied_id: dict[UUID, UUID]
    blocked_records: BlockedRecords = field(default_factory=BlockedRecords)


async def apply_operations(
    context: WriteContext, operations: Sequence[object]
) -> list[OperationResult]:
    """Return one result for each item of `operations`, which is unvalidated JSON."""
    documents = [item if isinstance(item, dict) else {} for item in operations]
    parameters = {"facility_id": context.facility_id, "ids": list(parse_ids(documents, "id"))}
    rows = await context.db.execute(SELECT_APPLIED_OPERATIONS, parameters)
    previously_applied = {row.id: row.record_id for row in rows}
    batch = Batch(context, dict(previously_applied))
    await prepare_cache(context, documents)
    results = []
    for document in documents:
        result = await process_operation(batch, document)
        record_id = parse_uuid(document.get("recordId"))
        if record_id and result["status"] != "applied":
            # The rollback of a savepoint expires or expunges the records that it had changed.
            context.cache.records_by_id.clear()
            await batch.blocked_records.add_record(context, record_id)
        results.append({"id": parse_uuid(document.get("id")), **result})
    await release_reserved_revisions(context)
    # The savepoints commit with this transaction, so the ids are stored atomically with the writes.
    context.db.add_all(
        AppliedOperation(facility_id=context.facility_id, id=operation_id, record_id=record_id)
        for operation_id, record_id in batch.record_ids_by_applied_id.items()
        if operation_id not in previously_applied
    )
    return results


def parse_ids(documents: list[dict[str, Any]], key: str) -> set[UUID]:
    return set(filter(None, (parse_uuid(document.get(key)) for document in documents)))


async def prepare_cache(context: WriteContext, documents: list[dict[str, Any]]) -> None:
    record_ids = parse_ids(documents, "recordId")
    context.cache.unallocated_ids = await find_unallocated_ids(context, record_ids)
    await reserve_revisions(context, len(documents))


async def process_operation(batch: Batch, document: dict[str, Any]) -> OperationResult:
    try:
        operation = parse_payload(Operation, document)
        if record_id := batch.record_ids_by_applied_id.get(operation.id):
            record = await batch.context.db.get_one(Record, record_id)
        elif await batch.blocked_records.blocks_operation(batch.context, operation):
            return {"status": "blocked"}
        else:
            record = await apply_in_savepoint(batch.context, operation)
            batch.record_ids_by_applied_id[operation.id] = record.id
    except EditConflictError as error:
        stored = serialize_record(error.record)
        return {"status": "conflict", "record": stored, "conflicts": error.conflicts}
    except DuplicateRecordError as error:
        return {"status": "rejected", "errors": error.body.errors, "existingId": error.existing_id}
    except InvalidFieldsError as error:
        return {"status": "rejected", "errors": error.body.errors}
    return {"status": "applied", "record": serialize_record(record)}


async def apply_in_savepoint(batch_context: WriteContext, operation: Operation) -> Record:
    saved_at = min(operation.created_at, batch_context.now)
    context = replace(batch_context, operation_id=operation.id, saved_at=saved_at)
    try:
        async with context.db.begin_nested():
            return await dispatch_operation(context, operation)
    except NotFoundError:
        raise UnknownReferenceError("recordId", operation.record_type) from None


async def dispatch_operation(context: WriteContext, operation: Operation) -> Record:
    record_type, record_id = operation.record_type, operation.record_id
    if operation.action == "create":
        return await create_record(context, record_type, record_id, operation.payload)
    if operation.action == "update":
        update = parse_payload(RecordUpdate, operation.payload)
        return await update_record(context, record_type, record_id, update)
    merge = parse_payload(RecordMerge, operation.payload)
    return await merge_record(context, record_type, record_id, merge.target_id)
