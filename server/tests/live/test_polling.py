from unittest.mock import Mock

import pytest

from dev.simulator import Fault, builders, office
from paraphe.auth.models import AuthSession
from paraphe.live.sockets import check_subscriptions
from paraphe.live.tasks import poll_active_companies
from paraphe.tasks import enqueue
from tests.support.rows import count_rows
from tests.support.time_travel import travel_forward


def count_listings(simulator):
    return sum("forms" in request.operations for request in simulator.log.requests)


@pytest.fixture
def slip(register, carrier):
    return builders.add_slip(register, carrier)


@pytest.fixture
def socket(connect_socket, driver, carrier, slip):
    """The socket of a driver who has loaded the route."""
    driver.get(f"/route?company={carrier.org_id}")
    return connect_socket(driver, carrier)


@pytest.fixture
def poll(app, run_tasks, simulator):
    def run_poll():
        simulator.log.clear()
        with app.app_context():
            enqueue(poll_active_companies)
        return run_tasks()

    return run_poll


def test_change_on_the_platform_is_announced_once(socket, poll, register, slip):
    office.cancel_slip(register, slip.id)

    poll()
    poll()

    assert [event["name"] for event in socket.get_received()] == ["route_changed"]


def test_companies_are_polled_at_evenly_spread_times(app, sign_in, register, monkeypatch):
    for carrier in [builders.add_carrier(register) for _ in range(3)]:
        sign_in(carrier).get(f"/route?company={carrier.org_id}")
    send_task = Mock()
    monkeypatch.setattr(app.extensions["celery"], "send_task", send_task)

    with app.app_context():
        poll_active_companies.run()

    assert [call.kwargs["countdown"] for call in send_task.call_args_list] == [0, 20, 40]


def test_unchanged_route_is_not_announced(socket, poll, simulator):
    poll()

    assert count_listings(simulator) == 1
    assert socket.get_received() == []


def test_poll_prefetches_the_pdfs(socket, poll, driver, carrier, slip, simulator):
    poll()
    simulator.log.clear()

    assert driver.get(f"/slips/{slip.id}/pdf?company={carrier.org_id}").status_code == 200
    assert simulator.log.request_count == 0


def test_company_with_several_active_users_is_polled_once(
    socket, poll, connect_socket, manager, carrier, simulator
):
    connect_socket(manager, carrier)

    poll()

    assert count_listings(simulator) == 1


def test_company_that_nobody_opened_is_not_polled(driver, poll, simulator):
    poll()

    assert simulator.log.request_count == 0


def test_polling_stops_5_minutes_after_the_last_activity(socket, poll, simulator):
    socket.disconnect()
    with travel_forward(minutes=4):
        poll()

    with travel_forward(minutes=6):
        poll()

    assert simulator.log.request_count == 0


def test_open_socket_keeps_the_company_polled(app, socket, poll, simulator):
    with travel_forward(minutes=4), app.app_context():
        check_subscriptions()

    with travel_forward(minutes=6):
        poll()

    assert count_listings(simulator) == 1


def test_revoked_token_ends_its_session_and_a_colleagues_is_used(
    app, socket, poll, connect_socket, sign_in, register, carrier, slip
):
    colleague = sign_in(carrier)
    connect_socket(colleague, carrier)
    register.revoke_tokens(colleague.user)
    office.cancel_slip(register, slip.id)

    poll()

    assert len(socket.get_received()) == 1
    assert count_rows(app, AuthSession) == 1


def test_platform_outage_skips_the_prefetch(socket, poll, simulator):
    simulator.faults.add(Fault("bad_gateway"))

    assert poll()[-1] == "paraphe.live.tasks.poll_company"
