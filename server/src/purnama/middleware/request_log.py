from dataclasses import dataclass
from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from purnama.error_handlers import build_error_response
from purnama.errors import InternalServerError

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
