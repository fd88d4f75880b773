"""The JSON form of a record."""

from typing import Any

from purnama.records.content import ModelT
from purnama.records.models import Record
from purnama.schemas import format_instant


def serialize_record(record: Record) -> dict[str, Any]:
    document = {
        "recordType": record.record_type,
        "id": record.id,
        "patientId": record.patient_id,
        **record.content,
        "revision": record.revision,
        "createdBy": record.created_by,
        "updatedBy": record.updated_by,
        "createdAt": format_instant(record.created_at),
        "updatedAt": format_instant(record.updated_at),
    }
    if record.owner_id is not None:
        document["ownerId"] = record.owner_id
    if record.amendments is not None:
        document["amendments"] = record.amendments
    return document


def build_view(schema: type[ModelT], record: Record, **computed_values: object) -> ModelT:
    """Return a REST response: the record with the values that are computed on read."""
    return schema.model_validate(serialize_record(record) | computed_values)
