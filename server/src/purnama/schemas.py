"""The base model and the field types of every request and response."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

SUPPORTED_YEARS = range(1900, 2200)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        extra="forbid",
    )


def reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("invalid_character", "text must not contain U+0000")
    return text


def reject_unsupported_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise PydanticCustomError("invalid", "year must be from 1900 to 2199")
    return value


def format_instant(instant: datetime) -> str:
    """Format as JavaScript's `toISOString` does, so that clients can compare instants as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Passes raw JSON to a service that validates it. Unlike SkipValidation, it keeps the OpenAPI $ref.
DEFER_VALIDATION = WrapValidator(lambda value, handler: value)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200),
    AfterValidator(reject_nul_character),
]
FreeText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=5000),
    AfterValidator(reject_nul_character),
]
CalendarDate = Annotated[date, AfterValidator(reject_unsupported_year)]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(reject_unsupported_year),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
