"""Keeps the server under the platform's rate limit, and divides that limit by priority.

The platform counts requests per IP address in one-minute windows and reports the count in every
reply. That count covers all of our processes, so each process follows it without a shared store.
"""

import math
import threading
from dataclasses import dataclass
from enum import Enum

import httpx

from paraphe.clock import get_current_time
from paraphe.trackdechets.errors import PlatformRateLimitError

WINDOW_SECONDS = 60
# X-RateLimit-Reset is rounded to a second, so two replies of one window can disagree slightly.
RESET_TOLERANCE_SECONDS = 2


class Priority(Enum):
    """A request's priority, as the fraction of the limit that it must leave unused.

    `fixed_reserve` also absorbs requests that other processes have in flight. `decaying_reserve`
    covers the higher-priority requests still to come, and falls to zero as the window ends.
    """

    SIGNATURE = (0.02, 0.0)
    ROUTE = (0.06, 0.15)
    POLL = (0.07, 0.3)
    BACKGROUND = (0.1, 0.45)

    def __init__(self, fixed_reserve: float, decaying_reserve: float) -> None:
        self.fixed_reserve = fixed_reserve
        self.decaying_reserve = decaying_reserve


@dataclass
class Window:
    limit: int
    remaining_count: int
    reset_time: float

    def compute_delay(self, priority: Priority, current_time: float) -> float:
        """Return the seconds until `priority` may send a request; 0 or less when it may now."""
        seconds_left = self.reset_time - current_time
        spare_fraction = (self.remaining_count - 1) / self.limit - priority.fixed_reserve
        if spare_fraction < 0:
            return seconds_left
        if priority.decaying_reserve == 0:
            return 0
        return seconds_left - WINDOW_SECONDS * spare_fraction / priority.decaying_reserve


class RequestBudget:
    """One environment's rate-limit window, as this process last saw it."""

    def __init__(self) -> None:
        self._lock = threading.RLock()
        self._window: Window | None = None
        self._blocked_until = 0.0

    def check_request(self, priority: Priority) -> None:
        """Raise PlatformRateLimitError when `priority` must wait."""
        current_time = get_current_time().timestamp()
        with self._lock:
            delay = self._blocked_until - current_time
            if self._window is not None:
                delay = max(delay, self._window.compute_delay(priority, current_time))
            if delay > 0:
                raise PlatformRateLimitError(
                    f"No request budget is left for priority {priority.name}",
                    retry_after_seconds=math.ceil(delay),
                )

    def reserve_request(self, priority: Priority) -> None:
        """Count one request, or raise PlatformRateLimitError when `priority` must wait."""
        with self._lock:
            self.check_request(priority)
            if self._window is not None:
                self._window.remaining_count -= 1

    def record_reply(self, headers: httpx.Headers) -> None:
        """Update the window from a reply's X-RateLimit `headers`."""
        window = parse_window(headers)
        if window is None:
            return
        with self._lock:
            known = self._window
            if known is None or window.reset_time > known.reset_time + RESET_TOLERANCE_SECONDS:
                self._window = window
            elif window.reset_time >= known.reset_time - RESET_TOLERANCE_SECONDS:
                # Replies arrive out of order, so the lowest count is the latest.
                known.remaining_count = min(known.remaining_count, window.remaining_count)

    def record_rejection(self, headers: httpx.Headers) -> int:
        """Refuse all requests for the Retry-After of `headers`, and return it in seconds."""
        retry_after = headers.get("Retry-After", "")
        seconds = int(retry_after) if retry_after.isdecimal() else WINDOW_SECONDS
        seconds = min(max(seconds, 1), WINDOW_SECONDS)
        with self._lock:
            self._blocked_until = get_current_time().timestamp() + seconds
        return seconds


def parse_window(headers: httpx.Headers) -> Window | None:
    """Return the window that `headers` describe, or None when they describe none."""
    values = [headers.get(f"X-RateLimit-{name}", "") for name in ("Limit", "Remaining", "Reset")]
    if not all(value.isdecimal() for value in values):
        return None
    limit, remaining_count, reset_time = map(int, values)
    # The upper bound keeps a clock difference from blocking requests for more than one window.
    latest_reset_time = get_current_time().timestamp() + WINDOW_SECONDS
    return Window(max(limit, 1), remaining_count, min(reset_time, latest_reset_time))
