"""Access to the simulator from a Flask view."""

from flask import current_app, g, request

from dev.simulator.register import Register
from dev.simulator.state import Simulator

ENVIRONMENT_PREFIX = "/<any(prod, sandbox):environment>"


def get_simulator() -> Simulator:
    simulator: Simulator = current_app.extensions["simulator"]
    return simulator


def store_environment(_endpoint: str | None, view_arguments: dict[str, object] | None) -> None:
    """Move the URL's `environment` out of the view's arguments."""
    g.environment = (view_arguments or {}).pop("environment", None)


def get_register() -> Register:
    return get_simulator().registers[g.environment]


def get_base_url() -> str:
    return f"{request.url_root}{g.environment}"
