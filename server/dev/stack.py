"""The production entry with real gunicorn, Celery, Redis and SMTP processes, all on loopback."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email.message import Message
from pathlib import Path

import httpx
import psutil
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler

from dev.configuration import build_simulator_values
from dev.processes import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    ChildProcess,
    find_free_port,
    is_port_open,
)
from dev.sign_in import APP_REDIRECT_URI

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "paraphe.worker"]


class Inbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)


@dataclass(frozen=True)
class Stack:
    """Each process can be stopped and started again. `scheduler` starts only on request."""

    url: str
    redis_url: str
    web: ChildProcess
    worker: ChildProcess
    scheduler: ChildProcess
    redis: ChildProcess
    mails: list[Message]

    def list_web_workers(self) -> list[psutil.Process]:
        return psutil.Process(self.web.pid).children()


def is_server_ready(url: str) -> bool:
    try:
        return httpx.get(f"{url}/ready", verify=False).is_success
    except httpx.TransportError:
        return False


def migrate_database(environment: Mapping[str, str]) -> None:
    command = [sys.executable, "-m", "flask", "--app", "paraphe.wsgi", "db", "upgrade"]
    variables = {**os.environ, **environment}
    subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=variables, check=True, stdout=subprocess.DEVNULL
    )


@contextmanager
def run_stack(
    *,
    simulator_url: str,
    database_url: str,
    output_directory: Path,
    web_worker_count: int = 2,
    task_worker_count: int = 2,
    settings: Mapping[str, object] | None = None,
) -> Iterator[Stack]:
    """Migrate `database_url` and run the server on it.

    `settings` overrides settings by field name. Logs and data files go to `output_directory`.
    """
    web_port, redis_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
    url = f"http://{LOOPBACK_HOST}:{web_port}"
    redis_url = f"redis://{LOOPBACK_HOST}:{redis_port}/0"
    values = {
        **build_simulator_values(simulator_url),
        "database_url": database_url,
        "redis_url": redis_url,
        "public_url": url,
        "app_redirect_uris": APP_REDIRECT_URI,
        "mail_server": LOOPBACK_HOST,
        "mail_port": smtp_port,
        "upload_directory": output_directory / "uploads",
        # Every client of the stack has the same address.
        "sign_ins_per_minute": 10_000,
        "address_requests_per_minute": 10_000,
        "bind": f"{LOOPBACK_HOST}:{web_port}",
        "web_concurrency": web_worker_count,
        **(settings or {}),
    }
    environment = {name.upper(): str(value) for name, value in values.items()}
    redis_options = ["--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    inbox = Inbox()
    stack = Stack(
        url=url,
        redis_url=redis_url,
        web=ChildProcess(
            [sys.executable, "-m", "gunicorn"],
            environment,
            output_directory / "web.log",
            lambda: is_server_ready(url),
        ),
        worker=ChildProcess(
            [*CELERY_COMMAND, "--quiet", "worker", f"--concurrency={task_worker_count}"],
            environment,
            output_directory / "worker.log",
        ),
        scheduler=ChildProcess(
            [*CELERY_COMMAND, "--quiet", "beat", "--schedule", str(output_directory / "schedule")],
            environment,
            output_directory / "scheduler.log",
        ),
        redis=ChildProcess(
            ["redis-server", *redis_options, "--dir", str(output_directory)],
            {},
            output_directory / "redis.log",
            lambda: is_port_open(redis_port),
        ),
        mails=inbox.messages,
    )
    migrate_database(environment)
    with ExitStack() as cleanup:
        smtp_server = Controller(
            inbox, hostname=LOOPBACK_HOST, port=smtp_port, server_hostname="localhost"
        )
        smtp_server.start()
        cleanup.callback(smtp_server.stop)
        for process in (stack.redis, stack.worker, stack.web):
            cleanup.callback(process.stop)
            process.start()
        cleanup.callback(stack.scheduler.stop)
        yield stack
