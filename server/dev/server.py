"""The development entry: API, task worker and scheduler in one process, without Redis or SMTP."""

import os
import signal
from ipaddress import ip_address
from typing import Any

import flask_migrate
import structlog
from celery.beat import Scheduler, Service
from celery.contrib.testing.worker import start_worker
from flask import Flask, Response, abort, request
from flask_cors import CORS
from flask_mail import Message
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev.configuration import build_simulator_values, create_local_runtime
from dev.database import (
    LOCAL_SERVER_URL,
    create_database_if_missing,
    empty_all_tables,
    empty_transient_tables,
)
from dev.seed import describe_demo, seed_demo_sites
from paraphe.application import create_app
from paraphe.auth.authentication import allow_anonymous
from paraphe.extensions import limiter
from paraphe.live.sockets import start_subscription_checks
from paraphe.logs import configure_logging
from paraphe.replies import build_empty_response
from paraphe.runtime import run_in_thread
from paraphe.schemas import Environment
from paraphe.settings import Settings, describe_invalid_settings

WORKER_THREAD_COUNT = 4


def list_simulated_environments() -> list[Environment]:
    """An environment uses the real platform only when its OAuth client is configured."""
    return [
        environment
        for environment in Environment
        if not os.environ.get(f"TRACKDECHETS_{environment.name}_CLIENT_ID")
    ]


def load_settings(port: int) -> Settings:
    """Read the settings from the environment variables, with defaults for development."""
    defaults = {
        "database_url": f"{LOCAL_SERVER_URL}/paraphe_dev",
        "public_url": f"http://127.0.0.1:{port}",
        **build_simulator_values(
            os.environ.get("SIMULATOR_URL") or "http://127.0.0.1:5051",
            os.environ.get("SIMULATOR_PUBLIC_URL"),
            list_simulated_environments(),
        ),
    }
    values: dict[str, Any] = {
        name: value for name, value in defaults.items() if not os.environ.get(name.upper())
    }
    try:
        return Settings(**values)
    except ValidationError as error:
        raise SystemExit(describe_invalid_settings(error)) from None


def print_mail(message: Message) -> None:
    recipients = ", ".join(map(str, message.recipients))
    print(f"--- Mail to {recipients}: {message.subject}\n{message.body}\n---", flush=True)


@allow_anonymous
def reset_database() -> Response:
    """Empty and seed the database, for a browser test's runner. No web page may ask for it."""
    if not ip_address(request.remote_addr or "").is_loopback or request.origin:
        abort(404)
    empty_all_tables()
    seed_demo_sites(list_simulated_environments())
    limiter.reset()
    return build_empty_response()


def create_development_app(settings: Settings) -> Flask:
    app = create_app(settings, create_local_runtime(print_mail))
    CORS(app, expose_headers=["Content-Disposition", "Date", "ETag", "Retry-After"], max_age=600)
    app.add_url_rule("/dev/reset", view_func=reset_database, methods=["POST"])
    return app


def prepare_database(app: Flask, database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {make_url(database_url)} {error.orig}."
            " Start MySQL 8.4 or MariaDB 10.11, or set DATABASE_URL."
        ) from None
    with app.app_context():
        flask_migrate.upgrade()
        # The simulator's registers are in memory, so caches and locks of an earlier run are wrong.
        empty_transient_tables()
        seed_demo_sites(list_simulated_environments())


def main() -> None:
    host = os.environ.get("HOST") or "127.0.0.1"
    port = int(os.environ.get("PORT") or 5050)
    settings = load_settings(port)
    configure_logging(settings.log_level, structlog.dev.ConsoleRenderer(colors=False))
    app = create_development_app(settings)
    prepare_database(app, settings.database_url)

    celery = app.extensions["celery"]
    server = make_server(host, port, app, threaded=True)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with start_worker(celery, WORKER_THREAD_COUNT, pool="threads", perform_ping_check=False):
        run_in_thread(Service(celery, scheduler_cls=Scheduler).start)
        start_subscription_checks(app)
        print(describe_demo(list_simulated_environments()))
        print(f"Paraphe server listening on {settings.public_url}", flush=True)
        # Returns on KeyboardInterrupt, which SIGINT and SIGTERM raise.
        server.serve_forever()
        # Ctrl-C arrives from the terminal, then again from the launcher.
        for stop_signal in (signal.SIGINT, signal.SIGTERM):
            signal.signal(stop_signal, signal.SIG_IGN)


if __name__ == "__main__":
    main()
