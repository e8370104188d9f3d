import pytest
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from dev.simulator import Fault, builders
from paraphe.live.events import notify_route_changed
from paraphe.live.sockets import check_subscriptions, handle_connect
from paraphe.schemas import Environment
from tests.support.time_travel import travel_forward


def run_checks(app):
    with app.app_context():
        check_subscriptions()


def get_refusal(app, auth):
    with app.test_request_context(), pytest.raises(SocketRefusedError) as raised:
        handle_connect(auth)
    return raised.value.error_args["message"]


@pytest.fixture
def auth(driver, carrier):
    return {"accessToken": driver.access_token, "env": "prod", "company": carrier.org_id}


@pytest.fixture
def socket(connect_socket, driver, carrier):
    return connect_socket(driver, carrier)


def test_member_receives_the_event_without_a_payload(app, socket, carrier):
    with app.app_context():
        notify_route_changed(Environment.PROD, carrier.org_id)

    assert socket.get_received() == [{"name": "route_changed", "args": [], "namespace": "/"}]


def test_refused_socket_is_not_connected(connect_socket, driver, carrier):
    assert not connect_socket(driver, carrier, accessToken="unknown").is_connected()


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"accessToken": "unknown"}, "UNAUTHENTICATED"),
        ({"accessToken": "\ud800"}, "INVALID_REQUEST"),
        ({"env": "sandbox"}, "ENVIRONMENT_MISMATCH"),
        ({"company": "00000000000000"}, "NOT_A_MEMBER"),
        ({"company": None}, "INVALID_REQUEST"),
    ],
)
def test_refusal_carries_an_error_code(app, auth, changes, expected_code):
    assert get_refusal(app, auth | changes) == expected_code


@pytest.mark.parametrize("auth", [None, "token", []])
def test_credentials_that_are_not_an_object_are_refused(app, auth):
    assert get_refusal(app, auth) == "INVALID_REQUEST"


def test_socket_is_refused_when_the_membership_cannot_be_read(app, auth, simulator):
    simulator.faults.add(Fault("bad_gateway"))

    with travel_forward(minutes=10):
        assert get_refusal(app, auth) == "PLATFORM_UNAVAILABLE"


def test_socket_with_a_recent_membership_stays_connected(app, socket):
    with travel_forward(minutes=9):
        run_checks(app)

    assert socket.is_connected()


def test_socket_is_dropped_when_its_membership_is_10_minutes_old(app, socket):
    with travel_forward(minutes=10):
        run_checks(app)

    assert not socket.is_connected()


def test_sign_out_drops_only_that_sessions_socket(
    app, socket, driver, connect_socket, manager, carrier
):
    colleague_socket = connect_socket(manager, carrier)
    driver.post("/auth/logout", json={"refreshToken": driver.refresh_token})

    run_checks(app)

    assert (socket.is_connected(), colleague_socket.is_connected()) == (False, True)


def test_socket_is_dropped_once_the_membership_is_seen_to_have_ended(
    app, socket, driver, register, carrier
):
    register.set_membership(driver.user, builders.add_carrier(register), "DRIVER")
    register.set_membership(driver.user, carrier, None)
    driver.get("/companies")

    run_checks(app)

    assert not socket.is_connected()


def test_closed_socket_leaves_no_subscription(app, socket):
    socket.disconnect()

    assert app.extensions["subscriptions"] == {}
