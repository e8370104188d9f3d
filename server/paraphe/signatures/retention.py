"""Deletion of old batches."""

from datetime import datetime

from sqlalchemy import delete

from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.signatures.models import BatchRecord, SigningLock


def purge_batches(received_before: datetime) -> int:
    """Delete the free locks, and the old batches with their alerts. Return the batch count."""
    db.session.execute(delete(SigningLock).where(SigningLock.expires_at < get_current_time()))
    db.session.commit()
    statement = delete(BatchRecord).where(BatchRecord.received_at < received_before)
    batch_count = db.session.connection().execute(statement).rowcount
    db.session.commit()
    return batch_count
