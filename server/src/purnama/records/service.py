"""Creates, updates and merges records. The REST routes and `POST /sync` both write through it."""

from typing import Any
from uuid import UUID

from purnama.audit.service import record_audit_event
from purnama.records.changes import find_conflicts, list_changed_fields, normalize_change
from purnama.records.content import (
    dump_content,
    flatten_content,
    parse_payload,
    parse_uuid,
    replace_values,
)
from purnama.records.context import WriteContext
from purnama.records.definitions import (
    DEFINITIONS,
    IMMUTABLE_FIELDS,
    REFERENCED_TYPE_BY_FIELD,
    select_schema,
)
from purnama.records.errors import EditConflictError, RuleViolationError, UnknownReferenceError
from purnama.records.models import Record, RecordAlias
from purnama.records.queries import find_cached_record, get_record, is_id_allocated
from purnama.records.schemas import FieldChange, RecordType, RecordUpdate
from purnama.records.storage import insert_record, replace_content
from purnama.records.validation import Candidate
from purnama.sessions.amendments import amend_session, require_reason
from purnama.visits.cancellation import cancel_obsolete_visits
from purnama.visits.reconciliation import reconcile_visit_changes


async def create_record(
    context: WriteContext, record_type: RecordType, record_id: UUID, payload: dict[str, Any]
) -> Record:
    content = parse_payload(select_schema(record_type, payload), payload)
    values = dump_content(content)
    if await is_id_allocated(context, record_id):
        return await fill_existing_record(context, record_type, record_id, values)

    definition = DEFINITIONS[record_type]
    parent = await load_parent(context, record_type, values)
    await definition.check_rules(context, Candidate(content, None, parent))
    if parent and definition.parent_field:
        values[definition.parent_field] = str(parent.id)
    if "sessionId" in values:
        values["sessionId"] = await resolve_alias(context, "sessionId", values["sessionId"])
    record = await insert_record(context, record_type, record_id, parent, values)
    await cancel_obsolete_visits(context, record)
    return record


async def fill_existing_record(
    context: WriteContext, record_type: RecordType, record_id: UUID, values: dict[str, Any]
) -> Record:
    """Apply a create whose id is an alias or a record: it fills empty fields or conflicts."""
    record = await get_record(context.db, context.facility_id, record_type, record_id)
    changes = [
        FieldChange(field=path, value=value) for path, value in flatten_content(values).items()
    ]
    content = await build_merged_content(context, record_type, record, changes)
    if list_changed_fields(record.content, content):
        await save_content(context, record, content, reason=None)
    return record


async def update_record(
    context: WriteContext, record_type: RecordType, record_id: UUID, update: RecordUpdate
) -> Record:
    record = await get_record(context.db, context.facility_id, record_type, record_id)
    content = await build_merged_content(context, record_type, record, update.changes)
    if record_type == "session":
        require_reason(record, content, update.reason)
    await save_content(context, record, content, update.reason)
    return record


async def merge_record(
    context: WriteContext, record_type: RecordType, record_id: UUID, target_id: UUID
) -> Record:
    """Make `record_id`, whose create was refused as a duplicate, an alias of `target_id`."""
    db, facility_id = context.db, context.facility_id
    target = await find_cached_record(context, record_type, target_id)
    if target is None:
        raise UnknownReferenceError("targetId", record_type)
    if not await is_id_allocated(context, record_id):
        db.add(RecordAlias(facility_id=facility_id, id=record_id, target_id=target.id))
        record_audit_event(db, f"{record_type}.merge", context.author, target.id)
    elif await find_cached_record(context, record_type, record_id) is not target:
        raise RuleViolationError("recordId", "immutable", "already identifies another record")
    return target


async def build_merged_content(
    context: WriteContext, record_type: RecordType, record: Record, changes: list[FieldChange]
) -> dict[str, Any]:
    """Return the content of `record` with `changes`, or raise a conflict or a rule violation."""
    schema = select_schema(record_type, record.content)
    changes = [normalize_change(schema, change) for change in changes]
    for change in changes:
        if change.field in REFERENCED_TYPE_BY_FIELD:
            change.previous = await resolve_alias(context, change.field, change.previous)
            change.value = await resolve_alias(context, change.field, change.value)
        if change.field in IMMUTABLE_FIELDS and change.value != record.content[change.field]:
            raise RuleViolationError(change.field, "immutable", "must not change")
    if record_type == "visit":
        changes = reconcile_visit_changes(record, changes)

    values = replace_values(record.content, {change.field: change.value for change in changes})
    content = parse_payload(schema, values)
    if conflicts := find_conflicts(record, changes):
        raise EditConflictError(record, conflicts)
    parent = await load_parent(context, record_type, record.content)
    await DEFINITIONS[record_type].check_rules(context, Candidate(content, record, parent))
    return dump_content(content)


async def save_content(
    context: WriteContext, record: Record, content: dict[str, Any], reason: str | None
) -> None:
    if record.record_type == "session":
        await amend_session(context, record, content, reason)
    elif content != record.content:
        await replace_content(context, record, content)
    await cancel_obsolete_visits(context, record)


async def find_referenced_record(context: WriteContext, field: str, value: object) -> Record | None:
    record_id = parse_uuid(value)
    if record_id is None:
        return None
    record_type = REFERENCED_TYPE_BY_FIELD[field]
    return await find_cached_record(context, record_type, record_id)


async def resolve_alias(context: WriteContext, field: str, value: object) -> object:
    record = await find_referenced_record(context, field, value)
    return str(record.id) if record else value


async def load_parent(
    context: WriteContext, record_type: RecordType, content: dict[str, Any]
) -> Record | None:
    field = DEFINITIONS[record_type].parent_field
    if field is None:
        return None
    parent = await find_referenced_record(context, field, content[field])
    if parent is None:
        raise UnknownReferenceError(field, REFERENCED_TYPE_BY_FIELD[field])
    return parent
