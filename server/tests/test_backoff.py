from types import SimpleNamespace

import pytest

from paraphe import backoff


@pytest.fixture
def sleep_durations(monkeypatch):
    durations = []
    fake_time = SimpleNamespace(monotonic=lambda: sum(durations))
    monkeypatch.setattr(backoff, "time", fake_time)
    return durations


def test_long_wait_makes_few_attempts(sleep_durations):
    assert len(list(backoff.iterate_with_backoff(25, sleep_durations.append))) < 25


def test_last_attempt_is_at_the_timeout(sleep_durations):
    list(backoff.iterate_with_backoff(5, sleep_durations.append))

    assert sum(sleep_durations) == pytest.approx(5)


def test_zero_timeout_makes_one_attempt(sleep_durations):
    assert len(list(backoff.iterate_with_backoff(0, sleep_durations.append))) == 1
