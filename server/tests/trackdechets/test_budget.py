from datetime import UTC, datetime

import httpx
import pytest
import time_machine

from paraphe.trackdechets import PlatformClient, PlatformRateLimitError, Priority
from paraphe.trackdechets.budget import RequestBudget

START_TIME = datetime(2026, 3, 2, 7, tzinfo=UTC)


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveler:
        yield traveler


@pytest.fixture
def budget(clock):
    return RequestBudget()


def build_headers(remaining_count, reset_seconds=60):
    return httpx.Headers(
        {
            "X-RateLimit-Limit": "1000",
            "X-RateLimit-Remaining": str(remaining_count),
            "X-RateLimit-Reset": str(int(START_TIME.timestamp()) + reset_seconds),
        }
    )


def is_allowed(budget, priority):
    try:
        budget.reserve_request(priority)
    except PlatformRateLimitError:
        return False
    return True


@pytest.mark.parametrize(
    ("remaining_count", "allowed_names"),
    [
        (900, ["SIGNATURE", "ROUTE", "POLL", "BACKGROUND"]),
        (400, ["SIGNATURE", "ROUTE", "POLL"]),
        (300, ["SIGNATURE", "ROUTE"]),
        (100, ["SIGNATURE"]),
        (10, []),
    ],
)
def test_lower_priorities_stop_first(budget, remaining_count, allowed_names):
    budget.record_reply(build_headers(remaining_count))

    assert [item.name for item in Priority if is_allowed(budget, item)] == allowed_names


def test_unused_reserve_goes_to_the_background_after_retry_after(budget, clock):
    budget.record_reply(build_headers(400))
    with pytest.raises(PlatformRateLimitError) as raised:
        budget.reserve_request(Priority.BACKGROUND)

    clock.shift(raised.value.retry_after_seconds)

    assert raised.value.retry_after_seconds < 30
    assert is_allowed(budget, Priority.BACKGROUND)


def test_requests_in_flight_are_counted(budget):
    budget.record_reply(build_headers(25))

    assert sum(is_allowed(budget, Priority.SIGNATURE) for _ in range(25)) == 5


@pytest.mark.parametrize("reset_seconds", [60, 0])
def test_late_reply_does_not_raise_the_count(budget, reset_seconds):
    budget.record_reply(build_headers(10))

    budget.record_reply(build_headers(900, reset_seconds))

    assert not is_allowed(budget, Priority.SIGNATURE)


@pytest.mark.parametrize("reset_seconds", [60, 3600])
def test_budget_returns_within_one_window(budget, clock, reset_seconds):
    budget.record_reply(build_headers(0, reset_seconds))

    clock.shift(60)

    assert is_allowed(budget, Priority.BACKGROUND)


def test_rejection_pauses_every_priority_for_retry_after(budget, clock):
    budget.record_rejection(httpx.Headers({"Retry-After": "5"}))
    assert not is_allowed(budget, Priority.SIGNATURE)

    clock.shift(5)

    assert is_allowed(budget, Priority.SIGNATURE)


def test_two_processes_together_cause_no_429(platform, platform_config, simulator, token, clock):
    simulator.rate_limit = 100
    other_platform = PlatformClient(platform_config)
    refusal_count = 0

    for client in [platform, other_platform] * 60:
        try:
            client.fetch_account(token, Priority.SIGNATURE)
        except PlatformRateLimitError:
            refusal_count += 1
    other_platform.close()

    assert simulator.log.rate_limited_count == 0
    assert 20 <= refusal_count <= 25
