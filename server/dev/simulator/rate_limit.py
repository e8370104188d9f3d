"""Request counting in fixed windows that start with a client's first request."""

import threading
from datetime import datetime, timedelta
from typing import NamedTuple

from dev.simulator.clock import Clock

WINDOW_DURATION = timedelta(minutes=1)


class RateWindow(NamedTuple):
    request_count: int
    ends_at: datetime


class RateCounter:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._lock = threading.Lock()
        self._windows: dict[tuple[str, str], RateWindow] = {}

    def count_request(self, environment: str, address: str) -> RateWindow:
        now = self._clock()
        with self._lock:
            window = self._windows.get((environment, address))
            if window is None or window.ends_at <= now:
                window = RateWindow(0, now + WINDOW_DURATION)
            window = RateWindow(window.request_count + 1, window.ends_at)
            self._windows[environment, address] = window
        return window
