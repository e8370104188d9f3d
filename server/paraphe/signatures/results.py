"""Per-slip results, and the reply that follows from them."""

from collections.abc import Iterable
from http import HTTPStatus
from uuid import UUID

from paraphe.signatures.schemas import BatchReply, SignatureFailure, SlipOutcome, SlipResult
from paraphe.slips import Slip

CONFLICT_FAILURES = {
    SignatureFailure.SLIP_CHANGED,
    SignatureFailure.SLIP_ALREADY_TAKEN,
    SignatureFailure.SLIP_CANCELED,
    SignatureFailure.SLIP_DELETED,
    SignatureFailure.NOT_THE_CARRIER,
    SignatureFailure.SLIP_MOVED_ON,
}
RETRYABLE_FAILURES = {
    SignatureFailure.CODE_LOCKED_OUT,
    SignatureFailure.SLIP_BUSY,
    SignatureFailure.PLATFORM_RATE_LIMITED,
    SignatureFailure.PLATFORM_UNAVAILABLE,
}
# In order of precedence.
STATUS_BY_OUTCOME = {
    SlipOutcome.RETRYABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    SlipOutcome.REFUSED: HTTPStatus.UNPROCESSABLE_ENTITY,
    SlipOutcome.CONFLICT: HTTPStatus.CONFLICT,
    SlipOutcome.SIGNED: HTTPStatus.OK,
}


def get_outcome(failure: SignatureFailure | None) -> SlipOutcome:
    if failure is None:
        return SlipOutcome.SIGNED
    if failure in CONFLICT_FAILURES:
        return SlipOutcome.CONFLICT
    if failure in RETRYABLE_FAILURES:
        return SlipOutcome.RETRYABLE
    return SlipOutcome.REFUSED


def build_result(
    slip_id: str,
    failure: SignatureFailure | None,
    slip: Slip | None,
    platform_message: str | None = None,
) -> SlipResult:
    return SlipResult(
        slip_id=slip_id,
        outcome=get_outcome(failure),
        failure=failure,
        platform_message=platform_message,
        slip=slip,
    )


def is_terminal(result: SlipResult) -> bool:
    """Return whether no later attempt can change `result`."""
    return result.outcome in {SlipOutcome.SIGNED, SlipOutcome.CONFLICT}


def is_fully_signed(results: Iterable[SlipResult]) -> bool:
    return {result.outcome for result in results} == {SlipOutcome.SIGNED}


def needs_code(result: SlipResult) -> bool:
    is_unread = result.slip is None
    has_code_holder = result.slip is not None and result.slip.code_holder is not None
    return not is_terminal(result) and (is_unread or has_code_holder)


def build_reply(batch_id: UUID, results: list[SlipResult]) -> BatchReply:
    failures = [result.failure for result in results]
    if SignatureFailure.PRODUCER_CODE_REFUSED in failures:
        # No slip is retryable then, and a new code comes before any other fix.
        error: SignatureFailure | None = SignatureFailure.PRODUCER_CODE_REFUSED
        is_code_needed = False
    else:
        precedence = list(STATUS_BY_OUTCOME)
        error = min(failures, key=lambda failure: precedence.index(get_outcome(failure)))
        is_code_needed = any(map(needs_code, results))
    return BatchReply(
        batch_id=batch_id, error=error, is_code_needed=is_code_needed, results=results
    )


def get_reply_status(reply: BatchReply) -> HTTPStatus:
    return STATUS_BY_OUTCOME[get_outcome(reply.error)]
