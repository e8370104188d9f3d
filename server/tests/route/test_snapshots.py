from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from dev.simulator import Fault, builders, office
from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.route.leases import LEASE_DURATION
from paraphe.route.models import RouteSnapshot
from paraphe.route.snapshots import (
    FAMILY_COUNTS_LIFETIME,
    SNAPSHOT_LIFETIME,
    invalidate_route,
    purge_snapshots,
    refresh_route,
)

ONE_ASBESTOS_SLIP = [{"family": "ASBESTOS", "count": 1}]


@pytest.fixture
def clock(driver):
    with time_machine.travel(get_current_time(), tick=False) as traveler:
        yield traveler


@pytest.fixture
def invalidate(call_in_context, carrier):
    return lambda: call_in_context(invalidate_route, "prod", carrier.org_id)


@pytest.fixture
def poll(call_in_context, access, clock):
    return lambda: call_in_context(refresh_route, access)


def update_snapshots(values):
    db.session.execute(update(RouteSnapshot).values(values))
    db.session.commit()


def test_snapshot_is_reused_until_it_expires(get_route, register, carrier, clock):
    get_route()
    builders.add_slip(register, carrier)
    assert get_route().json["slips"] == []

    clock.shift(SNAPSHOT_LIFETIME)

    assert len(get_route().json["slips"]) == 1


def test_later_listing_of_two_pages_takes_one_request(
    get_route, invalidate, simulator, register, carrier
):
    for _ in range(120):
        builders.add_slip(register, carrier)
    get_route()
    invalidate()
    simulator.log.clear()

    assert len(get_route().json["slips"]) == 120
    assert simulator.log.request_count == 1


def test_ten_drivers_share_one_listing(get_route, sign_in, simulator, register, carrier, clock):
    builders.add_slip(register, carrier)
    drivers = [sign_in(carrier) for _ in range(10)]
    simulator.latency = {"forms": 0.3}
    simulator.log.clear()

    with ThreadPoolExecutor(len(drivers)) as executor:
        replies = list(executor.map(get_route, drivers))

    assert [len(reply.json["slips"]) for reply in replies] == [1] * 10
    assert simulator.log.request_count == 2


def test_listing_that_overlaps_an_invalidation_is_not_reused(
    get_route, invalidate, simulator, register, carrier, clock
):
    record = builders.add_slip(register, carrier)

    def sign_elsewhere():
        office.sign_emission(register, record.id)
        invalidate()

    # The counts are read after the slips and before the snapshot is stored.
    simulator.faults.run_before("bsdas", sign_elsewhere)
    assert get_route().json["slips"][0]["status"] == "SEALED"

    assert get_route().json["slips"][0]["status"] == "SIGNED_BY_PRODUCER"


def test_listing_that_outlives_its_lease_does_not_replace_a_later_one(
    get_route, manager, invalidate, simulator, register, carrier, clock
):
    record = builders.add_slip(register, carrier)

    def sign_and_list_elsewhere():
        office.sign_emission(register, record.id)
        invalidate()
        clock.shift(LEASE_DURATION)
        get_route(manager)

    simulator.faults.run_before("bsdas", sign_and_list_elsewhere)

    assert get_route().json["slips"][0]["status"] == "SIGNED_BY_PRODUCER"


def test_wait_for_another_workers_listing_is_bounded(
    get_route, invalidate, call_in_context, monkeypatch
):
    monkeypatch.setattr("paraphe.route.leases.WAIT_TIMEOUT_SECONDS", 0.2)
    get_route()
    invalidate()
    call_in_context(update_snapshots, {"lease_expires_at": get_current_time() + timedelta(hours=1)})

    assert get_route().status_code == 503


def test_snapshot_of_another_format_is_listed_again(get_route, call_in_context, clock):
    get_route()
    unreadable = {"format_version": 99, "summary_json": b"[]", "family_counts_json": "{}"}
    call_in_context(update_snapshots, unreadable)

    assert get_route().status_code == 200


def test_poll_reports_each_change_once(get_route, poll, register, carrier):
    get_route()
    assert not poll()

    builders.add_slip(register, carrier)

    assert [poll(), poll()] == [True, False]


def test_poll_reports_a_change_that_one_driver_listed_first(
    get_route, poll, register, carrier, clock
):
    get_route()
    builders.add_slip(register, carrier)
    clock.shift(SNAPSHOT_LIFETIME)
    get_route()

    assert poll()


def test_listing_by_another_role_is_no_change(get_route, manager, poll):
    get_route(manager)

    assert not poll()


def test_family_counts_outlive_the_snapshot(get_route, register, carrier, clock):
    get_route()
    builders.add_other_family_slip(register, carrier, "bsdas")
    clock.shift(SNAPSHOT_LIFETIME)
    assert get_route().json["otherFamilyCounts"] == []

    clock.shift(FAMILY_COUNTS_LIFETIME)

    assert get_route().json["otherFamilyCounts"] == ONE_ASBESTOS_SLIP


@pytest.mark.parametrize("kind", ["bad_gateway", "not_json", "internal_error", "rate_limit"])
def test_failed_family_counts_do_not_fail_the_route(get_route, simulator, kind):
    simulator.faults.add(Fault(kind, "bsdas"))

    reply = get_route()

    assert (reply.status_code, reply.json["otherFamilyCounts"]) == (200, None)


def test_failed_family_counts_keep_the_last_ones(get_route, simulator, register, carrier, clock):
    builders.add_other_family_slip(register, carrier, "bsdas")
    get_route()
    clock.shift(FAMILY_COUNTS_LIFETIME)
    simulator.faults.add(Fault("bad_gateway", "bsdas"))

    assert get_route().json["otherFamilyCounts"] == ONE_ASBESTOS_SLIP


def test_purge_deletes_only_snapshots_before_the_cutoff(get_route, call_in_context, clock):
    get_route()
    listed_at = get_current_time()

    assert call_in_context(purge_snapshots, listed_at) == 0
    assert call_in_context(purge_snapshots, listed_at + timedelta(seconds=1)) == 1
