from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from flask import Flask

from paraphe import admission
from paraphe.errors import ApiError

TIMEOUT_SECONDS = 30


@pytest.fixture
def has_started():
    return Event()


@pytest.fixture
def may_finish():
    return Event()


@pytest.fixture
def small_app(monkeypatch, has_started, may_finish):
    monkeypatch.setattr(admission, "QUEUE_TIMEOUT_SECONDS", 0)
    app = Flask(__name__)
    app.register_error_handler(ApiError, ApiError.build_response)
    admission.init_admission(app)

    def block():
        has_started.set()
        may_finish.wait(TIMEOUT_SECONDS)

    @app.get("/limited/<action>")
    @admission.limit_concurrency(1)
    def run_limited_view(action):
        if action == "block":
            block()
        elif action == "lend":
            with admission.lend_slot():
                block()
        elif action == "fail":
            raise RuntimeError("The view failed")
        return ""

    @app.get("/unlimited")
    def run_unlimited_view():
        return ""

    return app


@pytest.fixture
def get_during(small_app, has_started, may_finish):
    def send_requests(blocked_path, path):
        with ThreadPoolExecutor(1) as pool:
            blocked_reply = pool.submit(small_app.test_client().get, blocked_path)
            has_started.wait(TIMEOUT_SECONDS)
            reply = small_app.test_client().get(path)
            may_finish.set()
            assert blocked_reply.result().status_code == 200
        return reply

    return send_requests


def test_request_without_a_free_slot_is_told_to_retry(get_during):
    reply = get_during("/limited/block", "/limited/return")

    assert (reply.status_code, reply.headers["Retry-After"]) == (503, "15")


def test_full_view_does_not_delay_other_views(get_during):
    assert get_during("/limited/block", "/unlimited").status_code == 200


def test_lent_slot_admits_another_request(get_during):
    assert get_during("/limited/lend", "/limited/return").status_code == 200


def test_failed_request_frees_its_slot(small_app):
    small_app.test_client().get("/limited/fail")

    assert small_app.test_client().get("/limited/return").status_code == 200


def test_only_routes_and_pdfs_queue(app):
    views = app.view_functions.items()

    assert {name for name, view in views if hasattr(view, admission.SLOTS_ATTRIBUTE)} == {
        "route.get_route",
        "documents.get_slip_pdf",
    }
