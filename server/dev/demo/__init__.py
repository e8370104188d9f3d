"""Fictional data for the simulator: a demo day, and generated fleets for the benchmark."""

from dev.demo.companies import DEMO_CARRIER_ORG_IDS, DEMO_CODES, DEMO_SITES
from dev.demo.day import load_demo
from dev.demo.fleet import generate_fleet

__all__ = ["DEMO_CARRIER_ORG_IDS", "DEMO_CODES", "DEMO_SITES", "generate_fleet", "load_demo"]
