"""Structured logs: one JSON object per line, without patient data or secrets."""

import logging
import sys
import traceback

import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

JSON_RENDERER = structlog.processors.JSONRenderer()


def format_exception_without_text(exc_info: ExcInfo) -> str:
    """Keep the type and the stack. The text may quote a request or a database row."""
    error_type, _, error_traceback = exc_info
    stack = "".join(traceback.format_tb(error_traceback))
    return f"{stack}{error_type.__module__}.{error_type.__qualname__}"


def add_request_id(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def create_log_formatter(renderer: Processor = JSON_RENDERER) -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            add_request_id,
            structlog.processors.ExceptionRenderer(format_exception_without_text),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            renderer,
        ]
    )


def configure_logging(level: int = logging.INFO, renderer: Processor = JSON_RENDERER) -> None:
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(create_log_formatter(renderer))
    # Libraries log URLs with their query strings below WARNING.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("purnama").setLevel(level)
