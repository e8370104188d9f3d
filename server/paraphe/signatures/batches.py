"""The life of a batch: received, attempted under locks, stored, announced or discarded."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import structlog

from paraphe.alerts.outbox import add_alert
from paraphe.alerts.tasks import send_alert
from paraphe.companies.memberships import Membership
from paraphe.extensions import db
from paraphe.live.events import notify_route_changed
from paraphe.live.tasks import prefetch_company_pdfs
from paraphe.route.snapshots import invalidate_route
from paraphe.signatures.attempt import SigningAttempt, build_initial_results
from paraphe.signatures.locks import LockBusyError, LockSet
from paraphe.signatures.models import BatchRecord
from paraphe.signatures.records import BatchIdReusedError, has_same_body, register_batch
from paraphe.signatures.results import build_reply, is_fully_signed, is_terminal
from paraphe.signatures.schemas import (
    BatchReply,
    SignatureBatch,
    SignatureBatchRequest,
    SignatureFailure,
    SlipOutcome,
)
from paraphe.sites.store import record_pickup_position
from paraphe.tasks import enqueue

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class BatchOutcome:
    reply: BatchReply
    retry_after_seconds: int = 0


def apply_signature_batch(membership: Membership, batch: SignatureBatchRequest) -> BatchOutcome:
    """Sign what remains of `batch`, or return its stored reply if it is finished."""
    record = register_batch(membership, batch)
    if not has_same_body(record, batch):
        raise BatchIdReusedError
    if not is_resumable(record):
        return get_stored_outcome(record)

    locks = LockSet(membership.environment)
    results = build_initial_results(record, batch.slip_ids, SignatureFailure.SLIP_BUSY).values()
    try:
        locks.lock_slips([result.slip_id for result in results if not is_terminal(result)])
    except LockBusyError as error:
        return BatchOutcome(build_reply(batch.id, list(results)), error.retry_after_seconds)

    # A simultaneous repeat of the batch may have held the locks until now.
    db.session.refresh(record)
    if not is_resumable(record):
        locks.release()
        db.session.commit()
        return get_stored_outcome(record)
    db.session.commit()

    attempt = SigningAttempt(membership, batch, record, locks)
    try:
        attempt.run()
    finally:
        finish_attempt(attempt)
    reply = build_reply(batch.id, list(attempt.results.values()))
    logger.info("batch_attempted", batch_id=str(batch.id), failure=reply.error)
    return BatchOutcome(reply, attempt.retry_after_seconds)


def is_resumable(record: BatchRecord) -> bool:
    return not (record.is_finished or record.is_replaced or record.is_discarded)


def get_stored_outcome(record: BatchRecord) -> BatchOutcome:
    if not record.is_finished:
        # A delayed request must not sign a batch that the driver has replaced or discarded.
        raise BatchIdReusedError
    return BatchOutcome(build_reply(record.batch_id, record.parse_results()))


def finish_attempt(attempt: SigningAttempt) -> None:
    """Store the results, free the locks, and tell the rest of the server."""
    environment, org_id = attempt.membership.environment, attempt.membership.org_id
    # First, because a repeat of the batch can be answered as soon as its results are stored.
    if attempt.has_read_slips:
        with log_failure("route_invalidation"):
            invalidate_route(environment, org_id)
    if store_results(attempt):
        enqueue(send_alert, attempt.record.id)

    outcomes = attempt.get_new_outcomes()
    if SlipOutcome.SIGNED in outcomes:
        position, origin = attempt.batch.position, attempt.origin
        if position is not None and origin is not None:
            with log_failure("position_recording"):
                record_pickup_position(environment, org_id, origin, position, attempt.signed_at)
        enqueue(prefetch_company_pdfs, environment, org_id)
    if outcomes & {SlipOutcome.SIGNED, SlipOutcome.CONFLICT}:
        notify_route_changed(environment, org_id)


def store_results(attempt: SigningAttempt) -> bool:
    """Commit the results with the release of the locks. Return whether an alert was added."""
    record = attempt.record
    if attempt.in_flight_slip_id is not None:
        attempt.locks.retain_slip(attempt.in_flight_slip_id)
    attempt.locks.release()

    has_new_alert = False
    # If this attempt outlived its lease, another one may have finished the batch.
    db.session.refresh(record, ["is_finished"], with_for_update=True)
    if not record.is_finished:
        record.results_json = attempt.dump_results()
        record.is_finished = not attempt.get_pending_slip_ids()
        if attempt.origin is not None:
            record.point_address = attempt.origin.address
        if record.is_finished and not is_fully_signed(attempt.results.values()):
            has_new_alert = add_alert(record)
    db.session.commit()
    return has_new_alert


@contextmanager
def log_failure(step: str) -> Iterator[None]:
    """Log any exception instead of raising it: the signatures stand, and so must the reply."""
    try:
        yield
    except Exception:
        logger.exception("batch_follow_up_failed", step=step)
        db.session.rollback()


def discard_batch(membership: Membership, batch: SignatureBatch) -> None:
    """Record that the driver gave up `batch`. Slips that it has already signed stay signed."""
    record = register_batch(membership, batch)
    if record.is_discarded or is_fully_signed(record.parse_results()):
        return
    record.is_discarded = True
    has_new_alert = add_alert(record)
    db.session.commit()
    if has_new_alert:
        enqueue(send_alert, record.id)
