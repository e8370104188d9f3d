"""The application's clients, one per environment."""

from collections.abc import Mapping

from flask import Flask, current_app

from paraphe.schemas import Environment
from paraphe.trackdechets.client import PlatformClient
from paraphe.trackdechets.http import PlatformConfig

EXTENSION_NAME = "trackdechets"


def init_platform_clients(app: Flask, configs: Mapping[Environment, PlatformConfig]) -> None:
    app.extensions[EXTENSION_NAME] = {
        environment: PlatformClient(config) for environment, config in configs.items()
    }


def close_platform_clients(app: Flask) -> None:
    for client in app.extensions[EXTENSION_NAME].values():
        client.close()


def get_platform_client(environment: Environment) -> PlatformClient:
    client: PlatformClient = current_app.extensions[EXTENSION_NAME][environment]
    return client
