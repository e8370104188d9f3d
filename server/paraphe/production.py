"""The production configuration, shared by the web and worker entries."""

import gc
from typing import Literal

from pydantic import ValidationError

from paraphe.application import create_app
from paraphe.logs import configure_logging
from paraphe.mail import send_over_smtp
from paraphe.openapi import Application
from paraphe.runtime import Runtime
from paraphe.settings import ProductionSettings, describe_invalid_settings


def create_production_app(async_mode: Literal["gevent", "threading"]) -> Application:
    """Build the application from the environment, or exit naming each invalid variable."""
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        raise SystemExit(describe_invalid_settings(error)) from None
    configure_logging(settings.log_level)
    runtime = Runtime(
        broker_url=settings.redis_url,
        rate_limit_storage_url=settings.redis_url,
        socket_queue_url=settings.redis_url,
        async_mode=async_mode,
        send_mail=send_over_smtp,
    )
    app = create_app(settings, runtime)
    # Otherwise each full collection scans every imported module, and stalls all requests meanwhile.
    gc.freeze()
    return app
