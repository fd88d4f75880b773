"""The exception hierarchy and the one error body of the API."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from purnama.schemas import ApiModel

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
}


class FieldError(ApiModel):
    """`field` is a dotted camelCase path. The app translates `code`; `message` is technical."""

    field: str
    code: str
    message: str


class ErrorBody(ApiModel):
    code: str
    message: str
    errors: list[FieldError]


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self,
        code: str,
        message: str,
        errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, errors=list(errors))
        self.headers = headers


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidFieldsError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, *errors: FieldError) -> None:
        super().__init__("invalid_fields", "one or more fields are invalid", errors)


class InvalidFieldError(InvalidFieldsError):
    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__(FieldError(field=field, code=code, message=message))


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class InternalServerError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def build_field_error(location: Sequence[str | int], detail: Mapping[str, Any]) -> FieldError:
    """Convert a Pydantic error. Its `input` is omitted because it may hold patient data."""
    return FieldError(
        field=".".join(map(str, location)),
        code=FIELD_CODE_BY_PYDANTIC_TYPE.get(detail["type"], detail["type"]),
        message=detail["msg"],
    )
