"""Converts exceptions to responses with the API's error body."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from purnama.errors import (
    ApiError,
    ErrorBody,
    InvalidFieldsError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    build_field_error,
)

logger = structlog.get_logger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status, error.headers)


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
