"""Celery wiring. Each package defines its tasks with `shared_task`."""

from datetime import timedelta
from typing import Any

import structlog
from celery import Celery, Task
from celery.signals import setup_logging
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from paraphe.runtime import REDIS_TIMEOUT_SECONDS, Runtime, get_runtime
from paraphe.settings import Settings

TASK_MODULES = ["paraphe.alerts.tasks", "paraphe.live.tasks", "paraphe.retention"]
TASK_TIME_LIMIT_SECONDS = 300
BROKER_READ_TIMEOUT_SECONDS = 5

logger = structlog.get_logger(__name__)


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the logging configuration unless this signal has a receiver."""


def build_beat_schedule(settings: Settings) -> dict[str, Any]:
    periods = {
        "paraphe.alerts.tasks.send_due_alerts": timedelta(minutes=1),
        "paraphe.live.tasks.poll_active_companies": timedelta(
            seconds=settings.poll_interval_seconds
        ),
        "paraphe.retention.purge_expired_data": timedelta(hours=1),
    }
    # A task that has waited for a whole period expires, since the next one replaces it.
    return {
        name: {"task": name, "schedule": period, "options": {"expires": period.total_seconds()}}
        for name, period in periods.items()
    }


def init_tasks(app: Flask, settings: Settings, runtime: Runtime) -> None:
    class ApplicationTask(Task):  # type: ignore[type-arg]  # Generic in the stubs only.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with (
                app.app_context(),
                structlog.contextvars.bound_contextvars(task=self.name, task_id=self.request.id),
            ):
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=ApplicationTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=runtime.broker_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_READ_TIMEOUT_SECONDS,
            # For publishers only: a worker keeps reconnecting.
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_publish_retry=False,
        task_soft_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_prefetch_multiplier=1,
        beat_schedule=build_beat_schedule(settings),
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue(
    task: "Task[Any, Any]",
    *args: object,
    delay_seconds: float = 0,
    expires_seconds: float | None = None,
) -> None:
    """Queue `task` with JSON `args`, without waiting for the broker and without raising.

    When the broker is unreachable the task is dropped. Work that must happen is also recorded in
    the database, where a periodic task finds it.
    """
    celery: Celery = current_app.extensions["celery"]
    task_name = task.name

    def publish() -> None:
        try:
            celery.send_task(task_name, args, countdown=delay_seconds, expires=expires_seconds)
        except OperationalError:
            logger.warning("task_dropped", task=task_name)

    get_runtime().run_in_background(publish)
