"""Faults to inject into the platform's replies."""

import random
import threading
from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Literal

FaultKind = Literal[
    "drop_reply",
    "rate_limit",
    "bad_gateway",
    "not_json",
    "internal_error",
    "stall",
    "stall_then_commit",
]


@dataclass(frozen=True)
class Fault:
    """Affects the `count` requests for `operation` that follow the first `skip` of them.

    With a `probability`, each later request is affected independently and `count` is ignored.
    `seconds` is the duration of a stall, or the `Retry-After` of a rate limit reply.
    """

    kind: FaultKind
    operation: str | None = None
    count: int = 1
    skip: int = 0
    probability: float | None = None
    seconds: float = 1.0


@dataclass
class _Matcher:
    operation: str | None
    skip: int
    match_count: int = 0

    def count_match(self, operations: Collection[str]) -> int:
        """Return the request's rank after the skipped ones (from 1), or 0 for no match."""
        if self.operation is not None and self.operation not in operations:
            return 0
        self.match_count += 1
        return max(0, self.match_count - self.skip)


class FaultPlan:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._random = random.Random(0)
        self._faults: list[tuple[_Matcher, Fault]] = []
        self._callbacks: list[tuple[_Matcher, Callable[[], object]]] = []

    def add(self, fault: Fault) -> None:
        with self._lock:
            self._faults.append((_Matcher(fault.operation, fault.skip), fault))

    def run_before(self, operation: str, callback: Callable[[], object], skip: int = 0) -> None:
        """Call `callback` once, before the request for `operation` that follows `skip` others."""
        with self._lock:
            self._callbacks.append((_Matcher(operation, skip), callback))

    def seed(self, seed: int) -> None:
        self._random.seed(seed)

    def clear(self) -> None:
        with self._lock:
            self._faults.clear()
            self._callbacks.clear()

    def run_due_callbacks(self, operations: Collection[str]) -> None:
        with self._lock:
            due_callbacks = [
                callback
                for matcher, callback in self._callbacks
                if matcher.count_match(operations) == 1
            ]
        for callback in due_callbacks:
            callback()

    def select_fault(self, operations: Collection[str]) -> Fault | None:
        """Return the first fault that is due. Later faults do not count this request."""
        with self._lock:
            for matcher, fault in self._faults:
                rank = matcher.count_match(operations)
                if rank > 0 and self._is_due(fault, rank):
                    return fault
        return None

    def _is_due(self, fault: Fault, rank: int) -> bool:
        if fault.probability is None:
            return rank <= fault.count
        return self._random.random() < fault.probability
