"""Lock-out of signature code attempts, counted per user and signing company."""

import math
import threading
from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.simulator.clock import Clock
from dev.simulator.errors import LockedOutError

MAX_ATTEMPTS = 3
ATTEMPT_WINDOW = timedelta(minutes=30)
LOCKOUT_DURATION = timedelta(seconds=10)


@dataclass
class _Attempts:
    expires_at: datetime
    count: int = 0


class CodeAttemptCounter:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._lock = threading.Lock()
        self._attempts: dict[tuple[str, str], _Attempts] = {}

    def count_attempt(self, user_id: str, org_id: str) -> int:
        """Count an attempt before its code is compared, and return how many remain."""
        now = self._clock()
        with self._lock:
            attempts = self._attempts.get((user_id, org_id))
            if attempts is None or attempts.expires_at <= now:
                attempts = self._attempts[user_id, org_id] = _Attempts(now + ATTEMPT_WINDOW)
            attempts.count += 1
            if attempts.count < MAX_ATTEMPTS:
                return MAX_ATTEMPTS - attempts.count
            if attempts.count == MAX_ATTEMPTS:
                attempts.expires_at = now + LOCKOUT_DURATION
            seconds = math.ceil((attempts.expires_at - now).total_seconds())
        raise LockedOutError(
            "Trop de tentatives de validation du code de sécurité. "
            f"Compte bloqué pendant {seconds} secondes."
        )

    def reset_attempts(self, user_id: str, org_id: str) -> None:
        with self._lock:
            self._attempts.pop((user_id, org_id), None)
