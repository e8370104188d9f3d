from dataclasses import replace

import pytest
from structlog.testing import capture_logs

from dev.processes import find_free_port
from paraphe.retention import purge_expired_data
from paraphe.tasks import enqueue


def test_every_scheduled_task_exists(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names <= celery.tasks.keys()


class TestBrokerOutage:
    @pytest.fixture
    def runtime(self, runtime):
        return replace(runtime, broker_url=f"redis://127.0.0.1:{find_free_port()}/0")

    def test_enqueue_logs_the_dropped_task_and_does_not_raise(self, app_context):
        with capture_logs() as entries:
            enqueue(purge_expired_data)

        assert [entry["event"] for entry in entries] == ["task_dropped"]
