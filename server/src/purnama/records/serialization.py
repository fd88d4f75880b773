"""The JSON form of a record: its content, plus each metadata column that is not null."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Text, cast, func
from sqlalchemy.orm import InstrumentedAttribute

from purnama.records.content import ModelT
from purnama.records.models import Record
from purnama.schemas import format_instant

METADATA_COLUMNS: dict[str, InstrumentedAttribute[Any]] = {
    "recordType": Record.record_type,
    "id": Record.id,
    "patientId": Record.patient_id,
    "ownerId": Record.owner_id,
    "revision": Record.revision,
    "createdBy": Record.created_by,
    "createdAt": Record.created_at,
    "updatedBy": Record.updated_by,
    "updatedAt": Record.updated_at,
    "amendments": Record.amendments,
}
# The format of `format_instant`. The time zone of every connection is UTC.
SQL_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def serialize_record(record: Record) -> dict[str, Any]:
    metadata = {name: getattr(record, column.key) for name, column in METADATA_COLUMNS.items()}
    return record.content | {
        name: format_instant(value) if isinstance(value, datetime) else value
        for name, value in metadata.items()
        if value is not None
    }


def build_json_member(name: str, column: InstrumentedAttribute[Any]) -> ColumnElement[str]:
    """Return `"name":value,` as SQL, which is NULL when `column` is."""
    is_instant = isinstance(column.type, DateTime)
    value = func.to_char(column, SQL_INSTANT_FORMAT) if is_instant else column
    return f'"{name}":' + cast(func.to_json(value), Text) + ","


def build_json_expression() -> ColumnElement[str]:
    """Return `serialize_record` as SQL, so that a download decodes and encodes no record.

    Joining text is faster than building JSONB. `concat` skips the NULL members.
    """
    members = (build_json_member(name, column) for name, column in METADATA_COLUMNS.items())
    # A pregnancy's content repeats the `patientId` column.
    content = cast(Record.content.op("-")(cast("patientId", Text)), Text)
    return func.concat("{", *members, func.ltrim(content, "{"))


def build_view(schema: type[ModelT], record: Record, **computed_values: object) -> ModelT:
    """Return a REST response: the record with the values that are computed on read."""
    return schema.model_validate(serialize_record(record) | computed_values)
