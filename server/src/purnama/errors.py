"""The exception hierarchy and the one error body of the API."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from purnama.schemas import ApiModel

FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "greater_than_equal": "out_of_range",
    "less_than_equal": "out_of_range",
}

logger = structlog.get_logger(__name__)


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


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status, error.headers)


def build_field_error(location: Sequence[str | int], detail: Mapping[str, Any]) -> FieldError:
    """Convert a Pydantic error. Its `input` is omitted because it may hold patient data."""
    return FieldError(
        field=".".join(map(str, location)),
        code=FIELD_CODE_BY_PYDANTIC_TYPE.get(detail["type"], detail["type"]),
        message=detail["msg"],
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # loc[0] is the request part: "body", "query" or "path".
        errors = [build_field_error(detail["loc"][1:], detail) for detail in error.errors()]
        return build_error_response(InvalidFieldsError(*errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        # The name of status 413 differs between Python versions.
        if error.status_code == PayloadTooLargeError.status:
            return build_error_response(PayloadTooLargeError("payload_too_large", error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=error.detail, errors=[])
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ServiceUnavailableError(
                "service_unavailable", "the database is unavailable", headers={"Retry-After": "5"}
            )
        )
