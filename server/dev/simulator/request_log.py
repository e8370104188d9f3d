"""What the simulator received and applied. It holds no code and no token."""

import threading
from collections import Counter
from dataclasses import dataclass


@dataclass
class LoggedRequest:
    environment: str
    operations: tuple[str, ...]
    # None until the reply is ready, and for a dropped reply.
    status: int | None = None


class RequestLog:
    def __init__(self) -> None:
        self.lock = threading.Lock()
        self.clear()

    def clear(self) -> None:
        with self.lock:
            self.requests: list[LoggedRequest] = []
            self.operation_counts: Counter[str] = Counter()
            self.emission_counts: Counter[str] = Counter()
            self.transport_counts: Counter[tuple[str, int]] = Counter()
            self.mutation_seconds = 0.0

    @property
    def request_count(self) -> int:
        return len(self.requests)

    @property
    def rate_limited_count(self) -> int:
        return sum(request.status == 429 for request in self.requests)

    def count_operations(self, operation: str) -> int:
        """Count the runs of `operation`, refused ones included, but not skipped or faulted ones."""
        return self.operation_counts[operation]

    def record_request(self, environment: str, operations: tuple[str, ...]) -> LoggedRequest:
        request = LoggedRequest(environment, operations)
        with self.lock:
            self.requests.append(request)
        return request

    def record_operation(self, operation: str) -> None:
        with self.lock:
            self.operation_counts[operation] += 1

    def record_emission(self, slip_id: str) -> None:
        with self.lock:
            self.emission_counts[slip_id] += 1

    def record_transport(self, slip_id: str, leg_index: int) -> None:
        with self.lock:
            self.transport_counts[slip_id, leg_index] += 1

    def record_mutation_time(self, seconds: float) -> None:
        with self.lock:
            self.mutation_seconds += seconds
