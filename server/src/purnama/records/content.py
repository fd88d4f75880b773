"""Record content in its three forms: schema instance, stored JSON and a flat map by field path."""

from collections.abc import Sequence
from contextlib import suppress
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError

from purnama.errors import InvalidFieldsError, build_field_error
from purnama.schemas import ApiModel

FIELDS_PREFIX = "fields."
OBSERVATION_PREFIX = "fields.observations."

ModelT = TypeVar("ModelT", bound=ApiModel)


def parse_uuid(value: object) -> UUID | None:
    with suppress(ValueError):
        return UUID(value) if isinstance(value, str) else None
    return None


def replace_observation_index(
    location: Sequence[str | int], payload: dict[str, Any]
) -> Sequence[str | int]:
    """Address an observation by id, since its index differs between the phone and the server."""
    match location:
        case ("fields", "observations", int(index), *names) if names:
            observation = payload["fields"]["observations"][index]
            if isinstance(observation, dict) and parse_uuid(observation.get("id")):
                return ("fields", "observations", observation["id"], *names)
    return location


def parse_payload(schema: type[ModelT], payload: dict[str, Any]) -> ModelT:
    """Validate `payload`, in which null means absent, or raise `InvalidFieldsError`."""
    values = {name: value for name, value in payload.items() if value is not None}
    try:
        return schema.model_validate(values, from_attributes=False)
    except ValidationError as error:
        field_errors = [
            build_field_error(replace_observation_index(detail["loc"], payload), detail)
            for detail in error.errors()
        ]
        raise InvalidFieldsError(*field_errors) from None


def dump_content(content: ApiModel) -> dict[str, Any]:
    return content.model_dump(mode="json", exclude_none=True)


def flatten_content(content: dict[str, Any]) -> dict[str, Any]:
    """Map each path that a change can address to its value."""
    values = dict(content)
    for name, value in values.pop("fields", {}).items():
        if name == "observations":
            values |= {OBSERVATION_PREFIX + observation["id"]: observation for observation in value}
        else:
            values[FIELDS_PREFIX + name] = value
    return values


def replace_values(content: dict[str, Any], values: dict[str, Any]) -> dict[str, Any]:
    """Return a copy of `content` with `values` set by path. None removes a value."""
    result: dict[str, Any] = {"fields": {}} if "fields" in content else {}
    for path, value in (flatten_content(content) | values).items():
        if value is None:
            continue
        if path.startswith(OBSERVATION_PREFIX):
            result["fields"].setdefault("observations", []).append(value)
        elif path.startswith(FIELDS_PREFIX):
            result["fields"][path.removeprefix(FIELDS_PREFIX)] = value
        else:
            result[path] = value
    return result
