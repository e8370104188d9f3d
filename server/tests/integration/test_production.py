"""The production entry: two gunicorn workers, MySQL, Redis, a Celery worker and an SMTP server."""

import json
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from types import SimpleNamespace

import httpx
import pytest
import redis

from dev.database import create_temporary_database
from dev.processes import wait_until
from dev.sign_in import build_headers, sign_in
from dev.simulator import Simulator, builders, office, serve
from dev.stack import run_stack
from paraphe.validation import MAX_REQUEST_BYTES
from tests.support.batches import build_route_batch
from tests.support.sockets import open_socket

# One pytest process runs the whole module, so that the stack starts once.
pytestmark = pytest.mark.xdist_group("production")

TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def simulator():
    return Simulator()


@pytest.fixture(scope="module")
def stack(simulator, tmp_path_factory):
    with (
        serve(simulator) as simulator_url,
        create_temporary_database() as database_url,
        run_stack(
            simulator_url=simulator_url,
            database_url=database_url,
            output_directory=tmp_path_factory.mktemp("stack"),
            settings={"poll_interval_seconds": 2, "log_level": "DEBUG"},
        ) as stack,
    ):
        yield stack


@pytest.fixture
def cleanup():
    with ExitStack() as exit_stack:
        yield exit_stack


@pytest.fixture
def create_phone(stack, register, carrier, cleanup):
    def sign_in_phone(role="DRIVER"):
        api = cleanup.enter_context(httpx.Client(base_url=stack.url, timeout=TIMEOUT_SECONDS))
        tokens = sign_in(api, "prod", builders.add_user(register, carrier, role=role).email)
        api.headers.update(build_headers(tokens))
        api.params = {"company": carrier.org_id}
        return SimpleNamespace(api=api, tokens=tokens)

    return sign_in_phone


@pytest.fixture
def slip(register, carrier):
    return builders.add_slip(register, carrier)


@pytest.fixture
def phone(create_phone, slip):
    return create_phone()


def sign_route(phone, **changes):
    batch = build_route_batch(phone.api.get("/route").json(), **changes)
    return phone.api.post("/signature-batches", json=batch)


def count_socket_workers(stack):
    """A web worker subscribes to Redis when it accepts its first socket."""
    with redis.Redis.from_url(stack.redis_url) as client:
        [(_, subscriber_count)] = client.pubsub_numsub("socketio")
    return subscriber_count


def open_socket_on_each_worker(stack, phone, org_id, cleanup):
    """Suspend the other workers during each connection, which leaves one to accept it."""
    wait_until(lambda: len(stack.list_web_workers()) == 2, "two web workers")
    sockets = []
    for worker in stack.list_web_workers():
        with ExitStack() as suspension:
            for other_worker in set(stack.list_web_workers()) - {worker}:
                other_worker.suspend()
                suspension.callback(other_worker.resume)
            sockets.append(cleanup.enter_context(open_socket(stack.url, phone.tokens, org_id)))
    wait_until(lambda: count_socket_workers(stack) == 2, "both workers to subscribe")
    return sockets


def test_pickup_reaches_sockets_on_both_workers(stack, phone, create_phone, carrier, cleanup):
    sockets = open_socket_on_each_worker(stack, create_phone(), carrier.org_id, cleanup)

    assert sign_route(phone).status_code == 200

    assert [socket.receive(TIMEOUT_SECONDS) for socket in sockets] == [["route_changed"]] * 2


def test_scheduled_poll_announces_a_change_on_the_platform(
    stack, phone, register, carrier, slip, cleanup
):
    phone.api.get("/route")
    socket = cleanup.enter_context(open_socket(stack.url, phone.tokens, carrier.org_id))
    office.cancel_slip(register, slip.id)

    cleanup.callback(stack.scheduler.stop)
    stack.scheduler.start()

    assert socket.receive(TIMEOUT_SECONDS) == ["route_changed"]


def test_sign_out_drops_the_socket(stack, phone, carrier):
    with open_socket(stack.url, phone.tokens, carrier.org_id) as socket:
        phone.api.post("/auth/logout", json={"refreshToken": phone.tokens.refresh_token})

        wait_until(lambda: not socket.client.connected, "the disconnection", TIMEOUT_SECONDS)


def test_refused_batch_sends_one_mail_however_often_it_is_repeated(stack, phone, create_phone):
    address = "office@carrier.example.com"
    create_phone("ADMIN").api.put("/alert-settings", json={"email": address})
    batch = build_route_batch(phone.api.get("/route").json(), producerCode="7395")

    statuses = [phone.api.post("/signature-batches", json=batch).status_code for _ in range(3)]
    wait_until(lambda: stack.mails, "the mail", TIMEOUT_SECONDS)

    assert statuses == [422, 422, 422]
    assert [mail["To"] for mail in stack.mails] == [address]


def test_two_drivers_racing_for_a_slip_have_one_winner(
    phone, create_phone, simulator, register, slip
):
    route = phone.api.get("/route").json()
    phones = {"First Driver": phone, "Second Driver": create_phone()}

    def sign_as(driver_name):
        batch = build_route_batch(route, driverName=driver_name)
        return phones[driver_name].api.post("/signature-batches", json=batch).status_code

    with ThreadPoolExecutor(2) as pool:
        names_by_status = dict(zip(pool.map(sign_as, phones), phones, strict=True))

    assert names_by_status.keys() == {200, 409}
    assert register.get_slip(slip.id).taken_over_by == names_by_status[200]
    assert simulator.log.transport_counts[slip.id, 0] == 1


def test_longest_valid_query_reaches_the_application(stack):
    query = dict.fromkeys(["state", "code", "error"], "\U0001f69a" * 200)

    response = httpx.get(f"{stack.url}/auth/platform-callback", params=query)

    assert "X-Request-ID" in response.headers


def test_every_reply_has_a_date(stack):
    assert "Date" in httpx.head(f"{stack.url}/health").headers


def test_oversized_chunked_body_is_413(stack):
    chunks = iter([b'{"refreshToken": "', b"a" * MAX_REQUEST_BYTES, b'"}'])

    response = httpx.post(
        f"{stack.url}/auth/refresh", content=chunks, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 413


def test_logs_are_json_with_request_ids_and_without_secrets(stack, phone):
    phone.api.get("/auth/platform-callback", params={"state": "a", "code": "platform-code"})
    request_id = sign_route(phone).headers["X-Request-ID"]

    log = stack.web.read_log()
    entries = [json.loads(line) for line in log.splitlines() if request_id in line]

    assert {"event": "request", "path": "/signature-batches", "status": 200}.items() <= (
        entries[-1].items()
    )
    for secret in ("platform-code", "producerCode", "token=", phone.tokens.access_token):
        assert secret not in log


def test_simultaneous_requests_succeed_when_redis_stops_answering(stack, phone, cleanup):
    os.kill(stack.redis.pid, signal.SIGSTOP)
    cleanup.callback(os.kill, stack.redis.pid, signal.SIGCONT)

    with ThreadPoolExecutor(6) as pool:
        statuses = {response.status_code for response in pool.map(phone.api.get, ["/pickups"] * 6)}

    assert statuses == {200}


def test_signing_works_while_redis_does_not_answer(stack, phone, register, slip, cleanup):
    os.kill(stack.redis.pid, signal.SIGSTOP)
    cleanup.callback(os.kill, stack.redis.pid, signal.SIGCONT)

    assert sign_route(phone).status_code == 200
    assert register.get_slip(slip.id).status == "SENT"


def test_sign_in_and_signing_work_with_redis_stopped(stack, create_phone, register, slip, cleanup):
    stack.redis.stop()
    cleanup.callback(stack.redis.start)

    assert sign_route(create_phone()).status_code == 200
    assert register.get_slip(slip.id).status == "SENT"


def test_server_is_ready_but_degraded_with_redis_stopped(stack, cleanup):
    stack.redis.stop()
    cleanup.callback(stack.redis.start)

    response = httpx.get(f"{stack.url}/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})
