"""In-memory simulator of the Trackdéchets OAuth and GraphQL APIs, reached over HTTP."""

from dev.simulator import builders, office
from dev.simulator.clock import ManualClock
from dev.simulator.faults import Fault
from dev.simulator.register import Register
from dev.simulator.state import PLATFORM_LATENCY, Simulator
from dev.simulator.web.app import create_app
from dev.simulator.web.server import serve

__all__ = [
    "PLATFORM_LATENCY",
    "Fault",
    "ManualClock",
    "Register",
    "Simulator",
    "builders",
    "create_app",
    "office",
    "serve",
]
