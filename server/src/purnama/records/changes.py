"""The field merge: normalizes the changes of an update and compares them with the stored values."""

from collections.abc import Iterable
from functools import cache
from typing import Any, cast

from pydantic import TypeAdapter, ValidationError
from pydantic.fields import FieldInfo

from purnama.records.content import FIELDS_PREFIX, OBSERVATION_PREFIX, flatten_content, parse_uuid
from purnama.records.errors import RuleViolationError
from purnama.records.models import Record
from purnama.records.schemas import FieldChange, FieldConflict
from purnama.schemas import ApiModel
from purnama.sessions.schemas import LabourObservation

BLOOD_PRESSURE_FIELDS = ("fields.bpSys", "fields.bpDia")
OBSERVATION_FIELD = FieldInfo.from_annotation(LabourObservation)


@cache
def get_fields_by_path(schema: type[ApiModel]) -> dict[str, FieldInfo]:
    fields = {field.alias or name: field for name, field in schema.model_fields.items()}
    if session_fields := fields.pop("fields", None):
        nested_fields = get_fields_by_path(cast(Any, session_fields.annotation))
        fields |= {
            FIELDS_PREFIX + name: field
            for name, field in nested_fields.items()
            if name != "observations"
        }
    return fields


@cache
def get_type_adapter(field: FieldInfo) -> TypeAdapter[Any]:
    return TypeAdapter(field.rebuild_annotation())


def normalize_value(field: FieldInfo, value: object) -> object:
    """Return `value` as it would be stored. The merged content's validation reports a bad one."""
    if value is None:
        return None if field.is_required() else field.default
    adapter = get_type_adapter(field)
    try:
        parsed_value = adapter.validate_python(value, from_attributes=False)
    except ValidationError:
        return value
    return adapter.dump_python(parsed_value, mode="json", exclude_none=True)


def normalize_change(schema: type[ApiModel], change: FieldChange) -> FieldChange:
    path = change.field
    fields = get_fields_by_path(schema)
    field = fields.get(path)
    is_labour_schema = "fields.deliveredAt" in fields
    if is_labour_schema and path.startswith(OBSERVATION_PREFIX):
        observation_id = parse_uuid(path.removeprefix(OBSERVATION_PREFIX))
        if isinstance(change.value, dict) and parse_uuid(change.value.get("id")) != observation_id:
            raise RuleViolationError(f"{path}.id", "immutable", "must equal the id in the path")
        if observation_id:
            path, field = f"{OBSERVATION_PREFIX}{observation_id}", OBSERVATION_FIELD
    if field is None:
        raise RuleViolationError(path, "extra_forbidden", "is not a field of this record type")
    return FieldChange(
        field=path,
        previous=normalize_value(field, change.previous),
        value=normalize_value(field, change.value),
    )


def is_same_value(first: object, second: object) -> bool:
    """Compare normalized values. A list of codes, such as `dangerSigns`, has no order."""
    if isinstance(first, list) and isinstance(second, list):
        is_code_list = all(isinstance(item, str) for item in first + second)
        return set(first) == set(second) if is_code_list else first == second
    return first == second


def group_fields(paths: Iterable[str]) -> list[tuple[str, ...]]:
    """Return the units of merging: systolic with diastolic, and every other field alone."""
    groups = (BLOOD_PRESSURE_FIELDS if path in BLOOD_PRESSURE_FIELDS else (path,) for path in paths)
    return list(dict.fromkeys(groups))


def list_changed_fields(previous: dict[str, Any], current: dict[str, Any]) -> list[str]:
    """Return the paths whose values differ, each with the rest of its group."""
    previous_values, values = flatten_content(previous), flatten_content(current)
    paths = (
        path for path in previous_values | values if previous_values.get(path) != values.get(path)
    )
    return [path for group in group_fields(paths) for path in group]


def build_conflict(record: Record, path: str, value: object) -> FieldConflict:
    field_update = record.field_updates.get(path, {})
    return FieldConflict(
        field=path,
        value=value,
        updated_by=field_update.get("updatedBy", record.created_by),
        updated_at=field_update.get("updatedAt", record.created_at),
    )


def find_conflicts(record: Record, changes: list[FieldChange]) -> list[FieldConflict]:
    stored = flatten_content(record.content)
    conflicts = []
    for paths in group_fields(change.field for change in changes):
        group = [change for change in changes if change.field in paths]
        has_previous = all(is_same_value(stored.get(item.field), item.previous) for item in group)
        has_value = all(is_same_value(stored.get(item.field), item.value) for item in group)
        if not (has_previous or has_value):
            conflicts += [build_conflict(record, path, stored.get(path)) for path in paths]
    return conflicts
