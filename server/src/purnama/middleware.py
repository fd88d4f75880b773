"""ASGI middleware: the request log and the body size limit."""

from dataclasses import dataclass
from http import HTTPStatus
from time import perf_counter

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from purnama.errors import InternalServerError, build_error_response

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT_MB = 1
BODY_LIMIT_MB_BY_ROUTE = {("POST", "/ctg"): 5}

logger = structlog.get_logger(__name__)


@dataclass
class RequestLogMiddleware:
    """Logs each request by its route template, and turns an unhandled exception into a 500."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        start_time = perf_counter()
        status = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = int(message["status"])
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception:
            logger.exception("request_failed")
            if status is None:
                error = InternalServerError("internal_error", "the request failed unexpectedly")
                await build_error_response(error)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=scope["route"].path if "route" in scope else None,
            status=status,
            duration_ms=round((perf_counter() - start_time) * 1000, 1),
        )


@dataclass
class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text and does not name the limit."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        route = (scope["method"], scope["path"])
        limit_mb = BODY_LIMIT_MB_BY_ROUTE.get(route, DEFAULT_BODY_LIMIT_MB)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        def check_size(byte_count: int) -> None:
            # FastAPI turns any exception but HTTPException into a 400 while it reads a body.
            if byte_count > limit_mb * MEGABYTE:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {limit_mb} MB"
                )

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)
