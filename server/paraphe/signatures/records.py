"""The first receipt of a batch, its repeats and its replacements."""

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError

from paraphe.clock import get_current_time
from paraphe.companies.memberships import Membership
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError, InvalidFieldError
from paraphe.extensions import db
from paraphe.signatures.models import BatchRecord
from paraphe.signatures.schemas import SignatureBatch

# An allow-list, so that a field of the request alone, like the producer code, is never stored.
STORED_FIELDS = SignatureBatch.model_fields.keys() - {"position"}


class BatchIdReusedError(ApiError):
    """The message is the same whatever differs, so it reveals nothing of the stored batch."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.BATCH_ID_REUSED, "id was already used; send a new one.")


def select_company_batches(membership: Membership) -> Select[BatchRecord]:
    return select(BatchRecord).filter_by(
        environment=membership.environment, company_org_id=membership.org_id
    )


def select_own_batches(membership: Membership) -> Select[BatchRecord]:
    return select_company_batches(membership).filter_by(user_id=membership.user_id)


def register_batch(membership: Membership, batch: SignatureBatch) -> BatchRecord:
    """Return the record of `batch`, created on its first receipt.

    Raise BatchIdReusedError if its id belongs to another user, company or environment.
    """
    own_batch_query = select_own_batches(membership).filter_by(batch_id=batch.id)
    record = db.session.scalar(own_batch_query)
    if record is None:
        try:
            record = create_record(membership, batch)
        except IntegrityError:
            # The id is someone else's, or a simultaneous repeat has just created the record.
            db.session.rollback()
            record = db.session.scalar(own_batch_query)
    if record is None:
        raise BatchIdReusedError
    return record


def has_same_body(record: BatchRecord, batch: SignatureBatch) -> bool:
    stored_values = record.parse_body().model_dump(include=STORED_FIELDS)
    return stored_values == batch.model_dump(include=STORED_FIELDS)


def create_record(membership: Membership, batch: SignatureBatch) -> BatchRecord:
    received_at = get_current_time()
    # On a weak signal, a request can arrive after the batch that replaces it.
    replacement_query = select_own_batches(membership).filter_by(replaces_batch_id=batch.id)
    record = BatchRecord(
        batch_id=batch.id,
        replaces_batch_id=batch.replaces_batch_id,
        environment=membership.environment,
        company_org_id=membership.org_id,
        user_id=membership.user_id,
        user_name=membership.user_name,
        body_json=batch.model_dump_json(include=STORED_FIELDS),
        requested_signed_at=batch.signed_at,
        signed_at=min(batch.signed_at, received_at),
        received_at=received_at,
        is_replaced=db.session.scalar(replacement_query.limit(1)) is not None,
    )
    if predecessor := find_predecessor(membership, batch):
        predecessor.is_replaced = True
        record.signed_at = predecessor.signed_at
        record.is_signed_at_final = predecessor.is_signed_at_final
    db.session.add(record)
    db.session.commit()
    return record


def find_predecessor(membership: Membership, batch: SignatureBatch) -> BatchRecord | None:
    """Return the user's latest stored batch for the pickup that `batch` retries."""
    if batch.replaces_batch_id is None:
        return None
    own_batches = select_own_batches(membership)
    if replaced := db.session.scalar(own_batches.filter_by(batch_id=batch.replaces_batch_id)):
        if not includes_slips(replaced, batch):
            raise InvalidFieldError("slipIds", "Each id must be in the replaced batch.")
        return replaced
    # The replaced batch never arrived, but the one that it replaced in turn may have.
    query = own_batches.filter_by(requested_signed_at=batch.signed_at).order_by(
        BatchRecord.id.desc()
    )
    candidates = db.session.scalars(query.where(BatchRecord.batch_id != batch.id)).all()
    return next((record for record in candidates if includes_slips(record, batch)), None)


def includes_slips(record: BatchRecord, batch: SignatureBatch) -> bool:
    return set(batch.slip_ids) <= set(record.parse_body().slip_ids)
