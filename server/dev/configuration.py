"""Settings and infrastructure for a server that runs against the simulator, in one process."""

from base64 import urlsafe_b64encode
from collections.abc import Callable, Collection
from typing import Any

from flask_mail import Message

from paraphe.runtime import Runtime
from paraphe.schemas import Environment
from paraphe.settings import Settings

# Public, like the simulator's tokens that it encrypts.
SIMULATOR_ENCRYPTION_KEY = urlsafe_b64encode(b"paraphe-simulator-only-key-00000").decode()


def build_simulator_values(
    simulator_url: str,
    browser_url: str | None = None,
    environments: Collection[Environment] = tuple(Environment),
) -> dict[str, str]:
    """Return the settings that send `environments` to the simulator.

    A browser reaches it at `browser_url`. The public encryption key is left out as soon as one
    environment is real.
    """
    values = {}
    if len(environments) == len(Environment):
        values["token_encryption_keys"] = SIMULATOR_ENCRYPTION_KEY
    for environment in environments:
        values |= {
            f"trackdechets_{environment}_ui_url": f"{browser_url or simulator_url}/{environment}",
            f"trackdechets_{environment}_api_url": f"{simulator_url}/{environment}",
            f"trackdechets_{environment}_client_id": f"paraphe-{environment}",
            f"trackdechets_{environment}_client_secret": f"paraphe-{environment}-secret",
        }
    return values


def create_simulator_settings(simulator_url: str, **values: Any) -> Settings:
    all_values: dict[str, Any] = build_simulator_values(simulator_url) | values
    return Settings(**all_values)


def create_local_runtime(send_mail: Callable[[Message], None]) -> Runtime:
    return Runtime(
        broker_url="memory://localhost",
        rate_limit_storage_url="memory://",
        socket_queue_url=None,
        async_mode="threading",
        send_mail=send_mail,
    )
