"""The infrastructure that differs between the production, development and test entries."""

from collections.abc import Callable
from dataclasses import dataclass
from threading import Thread
from typing import Literal

from flask import current_app
from flask_mail import Message

# Redis is optional for every request, so no call to it may wait for long.
REDIS_TIMEOUT_SECONDS = 0.5


def run_in_thread(function: Callable[[], object]) -> None:
    """Call `function` in a new thread, which is a greenlet under gunicorn's gevent worker."""
    Thread(target=function, daemon=True).start()


@dataclass(frozen=True)
class Runtime:
    broker_url: str
    rate_limit_storage_url: str
    # The Redis server through which processes share socket events; None for a single process.
    socket_queue_url: str | None
    async_mode: Literal["gevent", "threading"]
    send_mail: Callable[[Message], None]
    run_in_background: Callable[[Callable[[], object]], None] = run_in_thread


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions["runtime"]
    return runtime
