"""Random tokens that stand for a value until they expire."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from dev.simulator.clock import Clock

Value = TypeVar("Value")


@dataclass
class Ticket(Generic[Value]):
    value: Value
    expires_at: datetime


class TicketStore(Generic[Value]):
    def __init__(self, clock: Clock, lifetime: timedelta) -> None:
        self._clock = clock
        self._lifetime = lifetime
        self._tickets: dict[str, Ticket[Value]] = {}

    def __contains__(self, token: str) -> bool:
        """Tell whether `token` was ever issued, even if it has expired since."""
        return token in self._tickets

    def issue_token(self, value: Value) -> str:
        token = secrets.token_hex(8)
        self._tickets[token] = Ticket(value, self._clock() + self._lifetime)
        return token

    def get_value(self, token: str) -> Value | None:
        ticket = self._tickets.get(token)
        return ticket.value if ticket and self._clock() < ticket.expires_at else None

    def expire_token(self, token: str) -> None:
        self._tickets[token].expires_at = self._clock()
