"""What a batch may do to a slip, given the slip's state on the platform. No I/O."""

from collections.abc import Collection
from datetime import datetime

from paraphe.errors import InvalidFieldError
from paraphe.signatures.results import build_result
from paraphe.signatures.schemas import (
    SignatureBatch,
    SignatureBatchRequest,
    SignatureFailure,
    SlipResult,
)
from paraphe.slips import Packaging, QuantityType, Slip, compute_content_hash, convert_to_grams
from paraphe.trackdechets import Pickup, Signature, SlipState, find_refusal


def get_quantity_grams(batch: SignatureBatch, slip_id: str) -> int | None:
    """Return the quantity that the signers agreed on."""
    if slip_id in batch.quantities:
        return convert_to_grams(batch.quantities[slip_id])
    return batch.slip_details[slip_id].original_quantity_grams


def get_packaging(batch: SignatureBatch, slip_id: str) -> list[Packaging]:
    """Return the packaging that the signers agreed on."""
    details = batch.slip_details[slip_id]
    return details.packaging or details.original_packaging


def get_corrected_quantity_type(batch: SignatureBatch, slip_id: str) -> QuantityType | None:
    details = batch.slip_details[slip_id]
    is_corrected = details.quantity_type != details.original_quantity_type
    return details.quantity_type if is_corrected else None


def build_pickup(batch: SignatureBatchRequest, slip_id: str, signed_at: datetime) -> Pickup:
    return Pickup(
        signed_at=signed_at,
        driver_name=batch.driver_name,
        plates=batch.plates,
        producer_signer_name=batch.producer_signer_name,
        producer_code=batch.producer_code,
        is_signed_by_eco_organisme=batch.is_signed_by_eco_organisme,
        quantity_tonnes=batch.quantities.get(slip_id),
        quantity_type=get_corrected_quantity_type(batch, slip_id),
        packaging=batch.slip_details[slip_id].packaging,
    )


def decide_result(
    batch: SignatureBatchRequest, slip_id: str, state: SlipState, signed_at: datetime
) -> SlipResult | None:
    """Return the slip's result if it follows from `state` alone, or None if it can be signed."""
    slip = state.slip
    leg_index = batch.slip_details[slip_id].leg_index
    if state.get_transport(leg_index) == Signature(batch.driver_name, signed_at):
        # Another batch with the same name and time signed if this one's corrections are absent.
        if slip is not None and lacks_corrections(batch, slip):
            return build_result(slip_id, SignatureFailure.SLIP_ALREADY_TAKEN, slip)
        return build_result(slip_id, None, slip)

    conflict = state.find_conflict(leg_index)
    if conflict is not None or slip is None:
        return build_result(slip_id, conflict or SignatureFailure.SLIP_MOVED_ON, slip)
    # A producer who signed elsewhere has locked a load other than the one that the driver took.
    is_correction_too_late = not slip.is_load_editable and lacks_corrections(batch, slip)
    if is_correction_too_late or not has_signed_content(batch, slip):
        return build_result(slip_id, SignatureFailure.SLIP_CHANGED, slip)

    refusal = find_refusal(slip, build_pickup(batch, slip_id, signed_at))
    return None if refusal is None else build_result(slip_id, refusal, slip)


def has_content(slip: Slip, content_hash: str, **values: object) -> bool:
    """Return whether `slip`, once given the field `values`, has `content_hash`."""
    return compute_content_hash(slip.model_copy(update=values)) == content_hash


def lacks_corrections(batch: SignatureBatch, slip: Slip) -> bool:
    """Return whether applying the batch's corrections would change `slip`."""
    tonnes = batch.quantities.get(slip.id)
    return not has_content(
        slip,
        slip.content_hash,
        quantity_grams=slip.quantity_grams if tonnes is None else convert_to_grams(tonnes),
        packaging=batch.slip_details[slip.id].packaging or slip.packaging,
    )


def has_signed_content(batch: SignatureBatch, slip: Slip) -> bool:
    """Return whether `slip` is what the signers saw, with or without the batch's corrections."""
    details = batch.slip_details[slip.id]
    original_values: dict[str, object] = {}
    if slip.quantity_grams == get_quantity_grams(batch, slip.id):
        original_values["quantity_grams"] = details.original_quantity_grams
    if has_content(slip, slip.content_hash, packaging=get_packaging(batch, slip.id)):
        original_values["packaging"] = details.original_packaging
    return has_content(slip, details.content_hash, **original_values)


def check_single_point(batch: SignatureBatch, slips: Collection[Slip]) -> None:
    if any(slip.point_id != batch.point_id for slip in slips):
        raise InvalidFieldError("slipIds", "Each slip must be at the point given by pointId.")


def get_signing_org_id(batch: SignatureBatch, slips: Collection[Slip]) -> str | None:
    """Return the one company whose code `slips` need, or None if they need no code."""
    org_ids = {
        slip.eco_organisme.org_id
        if batch.is_signed_by_eco_organisme and slip.eco_organisme is not None
        else slip.code_holder.org_id
        for slip in slips
        if slip.code_holder is not None
    }
    if len(org_ids) > 1:
        raise InvalidFieldError("slipIds", "The slips must need the code of a single company.")
    return next(iter(org_ids), None)


def order_for_signing(batch: SignatureBatch, slips: Collection[Slip]) -> list[Slip]:
    """Put first a slip that tests the code, if possible one that needs no update before that."""
    return sorted(
        slips,
        key=lambda slip: (
            slip.code_holder is None,
            get_corrected_quantity_type(batch, slip.id) is not None,
        ),
    )
