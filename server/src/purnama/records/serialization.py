"""The JSON form of a record: its content, plus each metadata column that is not null."""

from datetime import datetime
from itertools import chain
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


def build_json_expression() -> ColumnElement[str]:
    """Return `serialize_record` as SQL, so that a download decodes and encodes no record."""
    pairs = (
        (name, func.to_char(column, SQL_INSTANT_FORMAT))
        if isinstance(column.type, DateTime)
        else (name, column)
        for name, column in METADATA_COLUMNS.items()
    )
    metadata = func.jsonb_strip_nulls(func.jsonb_build_object(*chain.from_iterable(pairs)))
    return cast(Record.content.concat(metadata), Text)


def build_view(schema: type[ModelT], record: Record, **computed_values: object) -> ModelT:
    """Return a REST response: the record with the values that are computed on read."""
    return schema.model_validate(serialize_record(record) | computed_values)
