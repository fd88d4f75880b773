from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT_MB = 1
BODY_LIMIT_MB_BY_ROUTE = {("POST", "/ctg"): 5}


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
