"""Time sources for timestamps and expiries. Latencies and stalls always use real time."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


class ManualClock:
    """A clock that moves only through `advance`."""

    def __init__(self, start: datetime | None = None) -> None:
        self._time = start or get_system_time()

    def __call__(self) -> datetime:
        return self._time

    def advance(self, seconds: float) -> None:
        self._time += timedelta(seconds=seconds)
