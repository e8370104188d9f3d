"""Builds the pickup log from the stored batches."""

from paraphe.companies.memberships import Membership
from paraphe.extensions import db
from paraphe.pickups.schemas import Pickup, PickupSlip, PickupsReply, PickupStatus
from paraphe.signatures.models import BatchRecord
from paraphe.signatures.records import select_company_batches, select_own_batches
from paraphe.signatures.results import is_fully_signed
from paraphe.signatures.rules import get_packaging, get_quantity_grams
from paraphe.signatures.schemas import SignatureBatch, SlipOutcome, SlipResult

PAGE_SIZE = 50


def list_records(membership: Membership, cursor: int | None, limit: int) -> list[BatchRecord]:
    """Return the batches that the member may see and that precede `cursor`, newest first."""
    select_batches = select_company_batches if membership.company.is_manager else select_own_batches
    query = select_batches(membership).order_by(BatchRecord.id.desc()).limit(limit)
    if cursor is not None:
        query = query.where(BatchRecord.id < cursor)
    records = list(db.session.scalars(query))
    db.session.commit()
    return records


def build_page(membership: Membership, cursor: int | None) -> PickupsReply:
    records = list_records(membership, cursor, PAGE_SIZE + 1)
    page = records[:PAGE_SIZE]
    return PickupsReply(
        pickups=[build_entry(record) for record in page],
        next_cursor=page[-1].id if len(records) > PAGE_SIZE else None,
    )


def build_entry(record: BatchRecord) -> Pickup:
    batch = record.parse_body()
    results = record.parse_results()
    results_by_slip_id = {result.slip_id: result for result in results}
    return Pickup(
        batch_id=record.batch_id,
        status=get_pickup_status(record, results),
        point_name=batch.point_name,
        point_address=record.point_address,
        user_name=record.user_name,
        driver_name=batch.driver_name,
        producer_signer_name=batch.producer_signer_name,
        plates=batch.plates,
        signed_at=record.signed_at,
        received_at=record.received_at,
        slips=[
            build_slip_entry(batch, slip_id, results_by_slip_id.get(slip_id))
            for slip_id in batch.slip_ids
        ],
    )


def get_pickup_status(record: BatchRecord, results: list[SlipResult]) -> PickupStatus:
    outcomes = {result.outcome for result in results}
    if is_fully_signed(results):
        return PickupStatus.SIGNED
    if record.is_discarded:
        return PickupStatus.DISCARDED
    if record.is_replaced:
        return PickupStatus.REPLACED
    if not record.is_finished:
        return PickupStatus.IN_PROGRESS
    if SlipOutcome.SIGNED in outcomes:
        return PickupStatus.PARTLY_SIGNED
    return PickupStatus.REFUSED if SlipOutcome.REFUSED in outcomes else PickupStatus.CONFLICT


def build_slip_entry(batch: SignatureBatch, slip_id: str, result: SlipResult | None) -> PickupSlip:
    """Describe a signed slip with the register's load, and any other with the requested one."""
    details = batch.slip_details[slip_id]
    slip = result.slip if result else None
    signed_slip = slip if result and result.outcome is SlipOutcome.SIGNED else None
    return PickupSlip(
        slip_id=slip_id,
        readable_id=slip.readable_id if slip else details.readable_id,
        waste_code=slip.waste_code if slip else None,
        original_quantity_grams=details.original_quantity_grams,
        quantity_grams=(
            signed_slip.quantity_grams if signed_slip else get_quantity_grams(batch, slip_id)
        ),
        quantity_type=signed_slip.quantity_type if signed_slip else details.quantity_type,
        original_packaging=details.original_packaging,
        packaging=signed_slip.packaging if signed_slip else get_packaging(batch, slip_id),
        outcome=result.outcome if result else None,
        failure=result.failure if result else None,
    )
