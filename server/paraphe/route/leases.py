"""Single flight across workers: one holds a lease on a row and calls the platform, the rest wait.

A lease is a timestamp rather than a lock, so no database connection is held during the call.
"""

import time
from collections.abc import Iterator
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Update, or_
from sqlalchemy.orm import InstrumentedAttribute

from paraphe.admission import lend_slot
from paraphe.backoff import iterate_with_backoff
from paraphe.clock import get_current_time
from paraphe.extensions import db

LEASE_DURATION = timedelta(seconds=20)
# Longer than a lease, so that a waiting request takes over from a worker that died.
WAIT_TIMEOUT_SECONDS = 25


def is_lease_free(expires_at: InstrumentedAttribute[datetime | None]) -> ColumnElement[bool]:
    return or_(expires_at.is_(None), expires_at <= get_current_time())


def acquire_lease(statement: Update, expires_at: InstrumentedAttribute[datetime | None]) -> bool:
    """Lease the row that `statement` selects if it is free, commit, and return whether it was."""
    leasing = statement.where(is_lease_free(expires_at)).values(
        {expires_at: get_current_time() + LEASE_DURATION}
    )
    row_count = db.session.connection().execute(leasing).rowcount
    db.session.commit()
    return row_count == 1


def iterate_attempts() -> Iterator[None]:
    """Yield at once, then at growing intervals until WAIT_TIMEOUT_SECONDS have passed."""
    return iterate_with_backoff(WAIT_TIMEOUT_SECONDS, sleep_without_resources)


def sleep_without_resources(seconds: float) -> None:
    """Hold neither a database connection nor a request slot while sleeping."""
    db.session.commit()
    with lend_slot():
        time.sleep(seconds)
