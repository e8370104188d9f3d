"""Waiting for a lease or a lock that another request holds."""

import time
from collections.abc import Callable, Iterator

# The interval grows, or under load the waiting requests would starve the one that they wait for.
FIRST_INTERVAL_SECONDS = 0.1
INTERVAL_FACTOR = 1.3
MAX_INTERVAL_SECONDS = 2


def iterate_with_backoff(
    timeout_seconds: float, sleep: Callable[[float], None] = time.sleep
) -> Iterator[None]:
    """Yield at once, then at growing intervals, the last time after `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    interval_seconds = FIRST_INTERVAL_SECONDS
    yield
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        sleep(min(interval_seconds, remaining_seconds))
        interval_seconds = min(interval_seconds * INTERVAL_FACTOR, MAX_INTERVAL_SECONDS)
        yield
