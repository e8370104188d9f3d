"""Structured logs. No line holds a query string, a header, a body or a local variable."""

import logging
import re
import sys
from time import perf_counter
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# Below WARNING, these log tokens, codes or client addresses, or lines for every task.
VERBOSE_LOGGER_NAMES = [
    "celery",
    "engineio",
    "flask-limiter",
    "httpcore",
    "httpx",
    "redis",
    "socketio",
    "werkzeug",
]

logger = structlog.get_logger(__name__)


def configure_logging(level: str, renderer: Processor | None = None) -> None:
    """Send the records of structlog and of every library to stdout, as JSON by default."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer or structlog.processors.JSONRenderer(),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def start_request_log() -> None:
    proxy_request_id = request.headers.get("X-Request-ID", "")
    is_usable = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_usable else uuid4().hex
    g.request_start_time = perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def finish_request_log(response: Response) -> Response:
    response.headers["X-Request-ID"] = g.request_id
    logger.info(
        "request",
        method=request.method,
        path=request.path,
        status=response.status_code,
        duration_ms=round((perf_counter() - g.request_start_time) * 1000, 1),
    )
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
    app.teardown_request(lambda _: structlog.contextvars.clear_contextvars())
