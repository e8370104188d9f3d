from datetime import timedelta

import pytest

from dev.simulator import builders
from paraphe.clock import get_current_time
from paraphe.signatures import locks


@pytest.fixture
def add_slips(register, carrier, producer):
    def add_slips_created_yesterday(count, **options):
        options.setdefault("created_at", get_current_time() - timedelta(days=1))
        return [builders.add_slip(register, carrier, producer, **options) for _ in range(count)]

    return add_slips_created_yesterday


@pytest.fixture
def advance_time(time_machine):
    time_machine.move_to(get_current_time())
    return time_machine.shift


@pytest.fixture
def no_lock_wait(monkeypatch):
    monkeypatch.setattr(locks, "MAX_WAIT_SECONDS", 0)
