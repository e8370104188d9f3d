"""The state that the resolvers of one GraphQL operation share."""

import time
from collections.abc import Callable
from dataclasses import dataclass, field
from threading import Event

from dev.simulator.accounts import User
from dev.simulator.api.listing_cache import ListingCache
from dev.simulator.errors import ForbiddenError
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Slip
from dev.simulator.state import Simulator


@dataclass(frozen=True)
class RequestContext:
    simulator: Simulator
    register: Register
    base_url: str
    user: User | None
    listing_cache: ListingCache
    executed_operations: list[str] = field(default_factory=list)
    has_read: Event = field(default_factory=Event)
    # The `has_read` event of each operation of the same array body.
    array_read_events: list[Event] = field(default_factory=list)

    def wait_for_array_reads(self) -> None:
        """Let the array's operations all read before one writes, whatever the thread order."""
        self.has_read.set()
        for event in self.array_read_events:
            event.wait()


@dataclass(frozen=True)
class Call:
    """One root field, called by an authenticated user."""

    simulator: Simulator
    register: Register
    base_url: str
    user: User
    operation: str
    wait_for_array_reads: Callable[[], None]

    def has_permission(self, permission: str, org_ids: set[str]) -> bool:
        return bool(self.register.get_permitted_org_ids(self.user, permission) & org_ids)

    def require_permission(self, permission: str, org_ids: set[str], message: str) -> None:
        if not self.has_permission(permission, org_ids):
            raise ForbiddenError(message)

    def require_read_access(self, slip: Slip) -> None:
        message = "Vous n'êtes pas autorisé à accéder à ce bordereau"
        self.require_permission("BSD_CAN_READ", slip.get_org_ids(), message)

    def wait_between_read_and_write(self) -> None:
        """Spend half of the latency here, so that concurrent calls race as on the platform."""
        self.wait_for_array_reads()
        time.sleep(self.simulator.latency.get(self.operation, 0) / 2)


RootResolver = Callable[[Call, Fields], object]
