"""The simulator's whole state: both registers, the log, the faults and the settings."""

from collections.abc import Mapping

from dev.simulator.api.listing_cache import RenderedSlips
from dev.simulator.clock import Clock, get_system_time
from dev.simulator.faults import FaultPlan
from dev.simulator.rate_limit import RateCounter
from dev.simulator.register import Register
from dev.simulator.request_log import RequestLog

PLATFORM_RATE_LIMIT = 1000

# Median seconds per operation of the platform's backend on loopback. Others were not measured.
PLATFORM_LATENCY: Mapping[str, float] = {
    "signEmissionForm": 0.080,
    "signTransportForm": 0.094,
    "forms": 0.038,
}


class Simulator:
    def __init__(self, clock: Clock | None = None) -> None:
        self.clock = clock or get_system_time
        self.prod = Register("prod", self.clock)
        self.sandbox = Register("sandbox", self.clock)
        self.registers = {"prod": self.prod, "sandbox": self.sandbox}
        self.log = RequestLog()
        self.faults = FaultPlan()
        self.reset()

    def reset(self) -> None:
        """Empty the registers, the log and the faults, and restore the default settings."""
        for register in self.registers.values():
            register.clear()
        self.log.clear()
        self.faults.clear()
        self.rate_counter = RateCounter(self.clock)
        self.rendered_slips: RenderedSlips = {}
        # Minimum duration in seconds, by operation name.
        self.latency: Mapping[str, float] = {}
        # Requests per minute, address and environment. None disables the limit.
        self.rate_limit: int | None = PLATFORM_RATE_LIMIT
