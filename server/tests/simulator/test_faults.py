import http.client
import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Barrier
from urllib.parse import urlsplit

import pytest

from dev.simulator import Fault, office, serve

ME = "{ me { name } }"


def build_mutation(slip):
    return f"""mutation {{
      updateTransporterFields(id: "{slip.id}", transporterCustomInfo: "T3") {{ id }}
    }}"""


def get_round_label(register, slip):
    return register.get_slip(slip.id).transporters[0].custom_info


def list_statuses(api, count):
    return [api.post_query(ME).status_code for _ in range(count)]


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("rate_limit", (429, False, None)),
        ("bad_gateway", (502, False, None)),
        ("not_json", (200, False, None)),
        ("internal_error", (200, True, None)),
        ("stall", (504, False, None)),
        ("stall_then_commit", (200, True, "T3")),
    ],
)
def test_fault_sets_the_reply_and_the_commit(api, simulator, register, slip, kind, expected):
    simulator.faults.add(Fault(kind, seconds=0.01))

    response = api.post_query(build_mutation(slip))

    assert (response.status_code, response.is_json, get_round_label(register, slip)) == expected


def test_fault_affects_count_matching_requests_after_the_skipped_ones(api, simulator):
    simulator.faults.add(Fault("bad_gateway", "me", count=2, skip=1))

    assert api.post_query("{ forms { id } }").status_code == 200
    assert list_statuses(api, 4) == [200, 502, 502, 200]


def test_seed_repeats_random_faults(api, simulator):
    simulator.faults.add(Fault("bad_gateway", probability=0.5))
    simulator.faults.seed(7)
    first_run = list_statuses(api, 20)
    simulator.faults.seed(7)

    assert list_statuses(api, 20) == first_run
    assert set(first_run) == {200, 502}


def test_callback_runs_before_the_selected_request(api, simulator, register, slip):
    simulator.faults.run_before("forms", lambda: office.delete_slip(register, slip.id), skip=1)

    assert [len(api.get_data("{ forms { id } }")["forms"]) for _ in range(3)] == [1, 0, 0]


@pytest.fixture
def open_connection(simulator):
    with serve(simulator) as url:
        yield lambda: closing(http.client.HTTPConnection(urlsplit(url).netloc, timeout=30))


def post_query(connection, api, query):
    connection.request("POST", "/prod/", json.dumps({"query": query}), api.headers)
    return json.load(connection.getresponse())


def test_dropped_reply_follows_the_commit(open_connection, api, simulator, register, slip):
    simulator.faults.add(Fault("drop_reply"))

    with open_connection() as connection, pytest.raises(http.client.IncompleteRead):
        post_query(connection, api, build_mutation(slip))

    assert get_round_label(register, slip) == "T3"


def test_server_keeps_100_concurrent_connections_alive(open_connection, api, simulator):
    barrier = Barrier(100, timeout=30)

    def reuses_socket(_index):
        with open_connection() as connection:
            post_query(connection, api, ME)
            first_socket = connection.sock
            barrier.wait()
            post_query(connection, api, ME)
            return first_socket is not None and connection.sock is first_socket

    with ThreadPoolExecutor(100) as executor:
        assert all(executor.map(reuses_socket, range(100)))
    assert simulator.log.request_count == 200
