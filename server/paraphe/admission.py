"""Limits how many route and PDF requests one process works on at a time.

After a change, every phone of a company asks for the same route and PDFs. Unlimited, such bursts
would take the processor and the connection pool from signatures, which never queue here.
"""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from typing import TypeVar

from flask import Flask, current_app, g, has_request_context, request

from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError

View = TypeVar("View", bound=Callable[..., object])

SLOTS_ATTRIBUTE = "request_slots"
QUEUE_TIMEOUT_SECONDS = 15
BUSY_RETRY_AFTER_SECONDS = 15


def limit_concurrency(slot_count: int) -> Callable[[View], View]:
    """Run at most `slot_count` requests of the view at once. Apply it under the route decorator."""

    def attach_slots(view: View) -> View:
        setattr(view, SLOTS_ATTRIBUTE, BoundedSemaphore(slot_count))
        return view

    return attach_slots


def acquire_slot() -> None:
    """Wait for a slot of the request's view, if it has any, or raise 503."""
    view = current_app.view_functions.get(request.endpoint or "")
    slots: BoundedSemaphore | None = getattr(view, SLOTS_ATTRIBUTE, None)
    if slots is None:
        return
    if not slots.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "The server is busy.",
            retry_after_seconds=BUSY_RETRY_AFTER_SECONDS,
        )
    g.held_slots = slots


def release_slot(_error: BaseException | None = None) -> None:
    if slots := g.pop("held_slots", None):
        slots.release()


@contextmanager
def lend_slot() -> Iterator[None]:
    """Let another request run during the block, then queue again."""
    release_slot()
    yield
    if has_request_context():
        acquire_slot()


def init_admission(app: Flask) -> None:
    app.before_request(acquire_slot)
    app.teardown_request(release_slot)
