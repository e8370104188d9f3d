"""Locks in MySQL, which hold across workers and without Redis."""

import math
from collections.abc import Collection
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import Update, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import OperationalError

from paraphe.backoff import iterate_with_backoff
from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.schemas import Environment
from paraphe.signatures.models import SigningLock
from paraphe.trackdechets import MUTATION_COMMIT_WINDOW, REQUEST_TIMEOUT_SECONDS

# An attempt starts to sign a slip only this long after taking its locks. That bounds both the
# request's duration and the age of the read on which a signature relies.
SIGNING_WINDOW = timedelta(seconds=25)
# Covers connection set-up and the difference between two servers' clocks.
LEASE_MARGIN = timedelta(seconds=10)
# Signing one slip can take two requests, and the second can commit long after it was sent.
LEASE_DURATION = (
    SIGNING_WINDOW
    + timedelta(seconds=REQUEST_TIMEOUT_SECONDS)
    + MUTATION_COMMIT_WINDOW
    + LEASE_MARGIN
)
MAX_WAIT_SECONDS = 5
BUSY_RETRY_AFTER_SECONDS = 5
MYSQL_DEADLOCK_ERROR = 1213


class LockBusyError(Exception):
    def __init__(self, retry_after_seconds: int = BUSY_RETRY_AFTER_SECONDS) -> None:
        super().__init__(f"a lock is held; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class LockSet:
    """The locks of one signing attempt. They share one lease."""

    def __init__(self, environment: Environment) -> None:
        self.environment = environment
        self.owner_id = uuid4()
        self.names: set[str] = set()
        self.lease_start = get_current_time()

    def is_signing_window_open(self) -> bool:
        return get_current_time() < self.lease_start + SIGNING_WINDOW

    def lock_slips(self, slip_ids: Collection[str]) -> None:
        self.acquire({self.get_slip_lock_name(slip_id) for slip_id in slip_ids})

    def lock_emissions(self, user_id: str, signing_org_id: str) -> None:
        """The platform counts code attempts before checking them: parallel ones lock a user out."""
        self.acquire({f"emission:{self.environment}:{user_id}:{signing_org_id}"})

    def retain_slip(self, slip_id: str) -> None:
        """Keep `slip_id` locked until a mutation sent just now can no longer commit."""
        name = self.get_slip_lock_name(slip_id)
        expires_at = get_current_time() + MUTATION_COMMIT_WINDOW
        db.session.execute(
            self.build_update({name}).values(expires_at=expires_at, is_retained=True)
        )
        self.names.remove(name)

    def release(self) -> None:
        """Free the locks that are not retained, when the caller commits."""
        # A date that every server's clock has passed.
        expires_at = self.lease_start - LEASE_DURATION
        db.session.execute(self.build_update(self.names).values(expires_at=expires_at))

    def acquire(self, names: set[str]) -> None:
        """Take all of `names` or none, waiting briefly for a running attempt to end."""
        if not any(self.try_acquire(names) for _ in iterate_with_backoff(MAX_WAIT_SECONDS)):
            raise LockBusyError
        self.names |= names

    def try_acquire(self, names: set[str]) -> bool:
        now = get_current_time()
        lease = {"owner_id": self.owner_id, "expires_at": self.lease_start + LEASE_DURATION}
        statement = insert(SigningLock).values([{"name": name, **lease} for name in sorted(names)])
        try:
            # Inserts the missing rows, and locks the existing ones until the transaction ends.
            db.session.execute(statement.on_duplicate_key_update(name=SigningLock.name))
        except OperationalError as error:
            if error.orig is None or error.orig.args[0] != MYSQL_DEADLOCK_ERROR:
                raise
            db.session.rollback()
            return False

        is_foreign = SigningLock.name.in_(names) & (SigningLock.owner_id != self.owner_id)
        query = select(SigningLock.expires_at, SigningLock.is_retained).where(is_foreign)
        foreign_locks = db.session.execute(query).all()
        held_locks = [lock for lock in foreign_locks if lock.expires_at > now]
        if held_locks:
            db.session.rollback()
            if expiries := [lock.expires_at for lock in held_locks if lock.is_retained]:
                raise LockBusyError(math.ceil((max(expiries) - now).total_seconds()))
            return False
        if foreign_locks:
            db.session.execute(
                update(SigningLock).where(is_foreign).values(**lease, is_retained=False)
            )
        db.session.commit()
        return True

    def build_update(self, names: set[str]) -> Update:
        return update(SigningLock).where(
            SigningLock.name.in_(names), SigningLock.owner_id == self.owner_id
        )

    def get_slip_lock_name(self, slip_id: str) -> str:
        return f"slip:{self.environment}:{slip_id}"
