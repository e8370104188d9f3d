"""Failures below GraphQL, and what must not leak through them."""

import json
import traceback

import httpx
import pytest
from pydantic import SecretStr

from dev.simulator import builders
from paraphe.trackdechets import PlatformError, PlatformRateLimitError, PlatformUnavailableError


def catch_unavailable_error(platform):
    with pytest.raises(PlatformUnavailableError) as raised:
        platform.restore_quantity_type("token", "slip", "REAL")
    return raised.value


def create_failing_handler(error_class):
    def handle_request(request):
        raise error_class("failed", request=request)

    return handle_request


@pytest.mark.parametrize(
    ("error_class", "may_still_commit"),
    [
        (httpx.ConnectError, False),
        (httpx.ConnectTimeout, False),
        (httpx.PoolTimeout, False),
        (httpx.ReadTimeout, True),
        (httpx.WriteTimeout, True),
        (httpx.ReadError, True),
        (httpx.RemoteProtocolError, True),
    ],
)
def test_only_a_sent_request_may_still_commit(stub_platform, error_class, may_still_commit):
    error = catch_unavailable_error(stub_platform(create_failing_handler(error_class)))

    assert error.may_still_commit == may_still_commit


@pytest.mark.parametrize(
    ("status", "body", "may_still_commit"),
    [
        (408, "", True),
        (502, "<html>Bad Gateway</html>", True),
        (504, "", True),
        (200, "<html>Maintenance</html>", True),
        (200, "[]", False),
        (200, '"text"', False),
        (200, '{"data": null}', False),
        (400, '{"error": "Bad request"}', False),
        (302, "", False),
    ],
)
def test_unusable_reply_is_retryable(stub_platform, status, body, may_still_commit):
    error = catch_unavailable_error(stub_platform(lambda _: httpx.Response(status, text=body)))

    assert error.may_still_commit == may_still_commit


@pytest.mark.parametrize(
    ("status", "body", "headers", "retry_after_seconds"),
    [
        (429, "Quota excédé", {"Retry-After": "17"}, 17),
        (429, "Quota excédé", {}, 60),
        (200, "Too Many Requests", {}, 60),
    ],
)
def test_rate_limit_reply_ran_nothing(stub_platform, status, body, headers, retry_after_seconds):
    platform = stub_platform(lambda _: httpx.Response(status, text=body, headers=headers))

    error = catch_unavailable_error(platform)

    assert isinstance(error, PlatformRateLimitError)
    assert (error.may_still_commit, error.retry_after_seconds) == (False, retry_after_seconds)


def test_cookie_of_one_user_is_not_sent_for_the_next(stub_platform):
    cookies = []

    def handle_request(request):
        cookies.append(request.headers.get("Cookie"))
        return httpx.Response(200, json={"data": {}}, headers={"Set-Cookie": "sid=first; Path=/"})

    platform = stub_platform(handle_request)
    for token in ("first", "second"):
        platform.restore_quantity_type(token, "slip", "REAL")

    assert cookies == [None, None]


def echo_variables(status, code):
    def handle_request(request):
        message = f"Invalid value {json.loads(request.content)['variables']['code']}"
        error = {"message": message, "extensions": {"code": code}}
        return httpx.Response(status, json={"errors": [error]})

    return handle_request


@pytest.mark.parametrize(
    "handle_request",
    [
        create_failing_handler(httpx.ReadTimeout),
        echo_variables(400, "BAD_USER_INPUT"),
        echo_variables(200, "BAD_USER_INPUT"),
        echo_variables(200, "INTERNAL_SERVER_ERROR"),
    ],
)
def test_producer_code_is_not_in_the_exception(
    stub_platform, read_state, build_pickup, register, carrier, handle_request
):
    state = read_state(builders.add_slip(register, carrier))
    pickup = build_pickup(producer_code=SecretStr("7358"))

    with pytest.raises(PlatformError) as raised:
        stub_platform(handle_request).sign_pickup("token", state, pickup)

    report = "".join(traceback.format_exception(raised.value)) + repr(vars(raised.value))
    assert "7358" not in report + repr(pickup)


@pytest.mark.parametrize(
    "link", ["https://other.test/download?token=a", "https://api.test.other.test/download"]
)
def test_pdf_is_downloaded_only_from_the_api_host(stub_platform, link):
    hosts = []

    def handle_request(request):
        hosts.append(request.url.host)
        return httpx.Response(200, json={"data": {"key0": {"downloadLink": link}}})

    results = stub_platform(handle_request).download_pdfs("token", ["slip"])

    assert isinstance(results["slip"], PlatformUnavailableError)
    assert hosts == ["api.test"]


@pytest.mark.parametrize(("status", "body"), [(403, "Token invalide ou expiré."), (200, "<html>")])
def test_download_that_is_not_a_pdf_is_an_error(stub_platform, status, body):
    def handle_request(request):
        if request.method == "GET":
            return httpx.Response(status, text=body)
        link = {"downloadLink": "https://api.test/download?token=a"}
        return httpx.Response(200, json={"data": {"key0": link}})

    results = stub_platform(handle_request).download_pdfs("token", ["slip"])

    assert isinstance(results["slip"], PlatformUnavailableError)
