"""One attempt to sign the remaining slips of a batch on the platform."""

from collections.abc import Iterator
from contextlib import contextmanager

import structlog

from paraphe.companies.memberships import Membership
from paraphe.errors import DEFAULT_RETRY_AFTER_SECONDS
from paraphe.extensions import db
from paraphe.signatures import rules
from paraphe.signatures.locks import LockBusyError, LockSet
from paraphe.signatures.models import SLIP_RESULTS, BatchRecord
from paraphe.signatures.results import build_result, is_terminal
from paraphe.signatures.schemas import (
    SignatureBatchRequest,
    SignatureFailure,
    SlipOutcome,
    SlipResult,
)
from paraphe.slips import Origin, SlipStatus
from paraphe.trackdechets import (
    MUTATION_COMMIT_WINDOW,
    PlatformError,
    PlatformRateLimitError,
    PlatformRefusalError,
    PlatformUnavailableError,
    SlipState,
    get_platform_client,
)

CODE_FAILURES = {SignatureFailure.PRODUCER_CODE_REFUSED, SignatureFailure.CODE_LOCKED_OUT}
# The platform would refuse the next slips for the same cause, after recording their emission.
BATCH_WIDE_FAILURES = {
    SignatureFailure.PLATE_INVALID,
    SignatureFailure.RECEIPT_MISSING,
    SignatureFailure.COMPANY_DORMANT,
    SignatureFailure.SIGNATURE_NOT_ALLOWED,
}

logger = structlog.get_logger(__name__)


def build_initial_results(
    record: BatchRecord, slip_ids: list[str], failure: SignatureFailure
) -> dict[str, SlipResult]:
    """Return the stored terminal results, and a retryable `failure` for each other slip."""
    results = {slip_id: build_result(slip_id, failure, None) for slip_id in slip_ids}
    for stored in record.parse_results():
        results[stored.slip_id] = (
            stored if is_terminal(stored) else build_result(stored.slip_id, failure, stored.slip)
        )
    return results


class SigningAttempt:
    """Reads the slips, then signs them one by one. The caller holds their locks.

    Progress is not stored slip by slip: after a crash, the next attempt recognizes the batch's
    signatures on the platform by their name and time.
    """

    def __init__(
        self,
        membership: Membership,
        batch: SignatureBatchRequest,
        record: BatchRecord,
        locks: LockSet,
    ) -> None:
        self.membership = membership
        self.batch = batch
        self.record = record
        self.locks = locks
        self.client = get_platform_client(membership.environment)
        self.results = build_initial_results(
            record, batch.slip_ids, SignatureFailure.PLATFORM_UNAVAILABLE
        )
        self.attempted_slip_ids = self.get_pending_slip_ids()
        self.signed_at = record.signed_at
        self.retry_after_seconds = DEFAULT_RETRY_AFTER_SECONDS
        self.has_read_slips = False
        self.origin: Origin | None = None
        # The slip of a mutation that was sent and whose end is unknown.
        self.in_flight_slip_id: str | None = None

    def run(self) -> None:
        try:
            self.sign_slips()
        except PlatformRefusalError as refusal:
            self.stop(refusal.failure, refusal.retry_after_seconds)
        except LockBusyError as error:
            self.stop(SignatureFailure.SLIP_BUSY, error.retry_after_seconds)
        except PlatformRateLimitError as error:
            self.stop(SignatureFailure.PLATFORM_RATE_LIMITED, error.retry_after_seconds)
        except PlatformUnavailableError as error:
            self.stop(SignatureFailure.PLATFORM_UNAVAILABLE, error.retry_after_seconds)

    def sign_slips(self) -> None:
        states = self.read_slips(self.attempted_slip_ids)
        self.has_read_slips = True
        self.finalize_signed_at(states)
        for slip_id, state in states.items():
            self.apply_state(slip_id, state)
        slips = [slip for slip_id in self.get_pending_slip_ids() if (slip := states[slip_id].slip)]
        if not slips:
            return
        rules.check_single_point(self.batch, slips)
        signing_org_id = rules.get_signing_org_id(self.batch, slips)

        # The signature time must be stored before the platform sees it.
        self.record.results_json = self.dump_results()
        db.session.commit()
        if signing_org_id is not None:
            self.locks.lock_emissions(self.membership.user_id, signing_org_id)
        for slip in rules.order_for_signing(self.batch, slips):
            self.sign_slip(slip.id, states[slip.id])

    def sign_slip(self, slip_id: str, state: SlipState) -> None:
        """Set the slip's result. Raise an error that concerns the remaining slips too."""
        if not self.locks.is_signing_window_open():
            raise LockBusyError(retry_after_seconds=1)
        pickup = rules.build_pickup(self.batch, slip_id, self.signed_at)
        try:
            with self.track_mutation(slip_id):
                signed_state = self.client.sign_pickup(
                    self.membership.platform_token, state, pickup
                )
        except PlatformRefusalError as refusal:
            if refusal.failure in CODE_FAILURES:
                self.restore_quantity_type(slip_id, state)
                raise
            self.handle_refusal(slip_id, state, refusal)
        else:
            self.results[slip_id] = build_result(slip_id, None, signed_state.slip)

    def handle_refusal(self, slip_id: str, state: SlipState, refusal: PlatformRefusalError) -> None:
        """Read the slip again: a refusal tells neither what was applied nor who else signed."""
        new_state = self.read_slips([slip_id])[slip_id]
        self.apply_state(slip_id, new_state)
        if slip_id in self.get_pending_slip_ids():
            if self.is_emitted_elsewhere(slip_id, state, new_state):
                self.sign_slip(slip_id, new_state)
                return
            self.results[slip_id] = build_result(
                slip_id, refusal.failure, new_state.slip, refusal.platform_message
            )
        if refusal.failure in BATCH_WIDE_FAILURES and not is_terminal(self.results[slip_id]):
            raise refusal

    def is_emitted_elsewhere(self, slip_id: str, state: SlipState, new_state: SlipState) -> bool:
        leg_index = self.batch.slip_details[slip_id].leg_index
        emission = new_state.get_emission(leg_index)
        if emission is None or state.get_emission(leg_index) is not None:
            return False
        return emission.signed_at != self.signed_at

    def restore_quantity_type(self, slip_id: str, state: SlipState) -> None:
        """Undo the update that preceded a refused code. An outage makes the batch retryable."""
        is_sealed = state.slip is not None and state.slip.status is SlipStatus.SEALED
        if not is_sealed or rules.get_corrected_quantity_type(self.batch, slip_id) is None:
            return
        original_type = self.batch.slip_details[slip_id].original_quantity_type
        try:
            with self.track_mutation(slip_id):
                self.client.restore_quantity_type(
                    self.membership.platform_token, slip_id, original_type
                )
        except PlatformRefusalError as refusal:
            logger.warning("quantity_type_not_restored", slip_id=slip_id, failure=refusal.failure)

    @contextmanager
    def track_mutation(self, slip_id: str) -> Iterator[None]:
        """Leave `in_flight_slip_id` set unless the mutation has certainly ended."""
        self.in_flight_slip_id = slip_id
        try:
            yield
        except PlatformError as error:
            if isinstance(error, PlatformUnavailableError) and error.may_still_commit:
                error.retry_after_seconds = int(MUTATION_COMMIT_WINDOW.total_seconds())
            else:
                self.in_flight_slip_id = None
            raise
        self.in_flight_slip_id = None

    def read_slips(self, slip_ids: list[str]) -> dict[str, SlipState]:
        return self.client.read_slips(
            self.membership.platform_token, self.membership.org_id, slip_ids
        )

    def finalize_signed_at(self, states: dict[str, SlipState]) -> None:
        """Keep the signature time at or after the creation of each slip."""
        if not self.record.is_signed_at_final:
            creation_times = [state.slip.created_at for state in states.values() if state.slip]
            self.signed_at = max([self.signed_at, *creation_times])
            self.record.signed_at = self.signed_at
            self.record.is_signed_at_final = True

    def apply_state(self, slip_id: str, state: SlipState) -> None:
        result = rules.decide_result(self.batch, slip_id, state, self.signed_at)
        self.results[slip_id] = result or build_result(
            slip_id, SignatureFailure.PLATFORM_UNAVAILABLE, state.slip
        )
        if state.slip is not None and state.slip.point_id == self.batch.point_id:
            self.origin = state.slip.origin

    def stop(self, failure: SignatureFailure, retry_after_seconds: int | None = None) -> None:
        """Give `failure` to each slip that has no result yet."""
        for slip_id in self.get_pending_slip_ids():
            self.results[slip_id] = build_result(slip_id, failure, self.results[slip_id].slip)
        self.retry_after_seconds = retry_after_seconds or DEFAULT_RETRY_AFTER_SECONDS

    def get_pending_slip_ids(self) -> list[str]:
        return [
            slip_id
            for slip_id, result in self.results.items()
            if result.outcome is SlipOutcome.RETRYABLE
        ]

    def get_new_outcomes(self) -> set[SlipOutcome]:
        return {self.results[slip_id].outcome for slip_id in self.attempted_slip_ids}

    def dump_results(self) -> str:
        return SLIP_RESULTS.dump_json(list(self.results.values())).decode()
