"""What happens to every platform request around its view: log, rate limit and faults."""

import errno
import math
import time
from collections.abc import Iterator

from flask import Response, g, jsonify, request

from dev.simulator.api.execution import format_pathless_error
from dev.simulator.errors import InternalError
from dev.simulator.faults import Fault
from dev.simulator.state import PLATFORM_RATE_LIMIT
from dev.simulator.web.context import get_simulator
from dev.simulator.web.graphql_endpoint import list_requested_fields

_OPERATIONS_BY_ENDPOINT = {
    "platform.oauth.show_consent": "oauth2/authorize",
    "platform.oauth.record_decision": "oauth2/authorize",
    "platform.oauth.exchange_code": "oauth2/token",
    "platform.documents.download_pdf": "download",
    "platform.documents.open_road_control_link": "road-control",
}


def admit_request() -> Response | None:
    """Return the reply that replaces the view's, if there is one."""
    simulator = get_simulator()
    operation = _OPERATIONS_BY_ENDPOINT.get(request.endpoint or "")
    operations = (operation,) if operation else list_requested_fields()
    g.logged_request = simulator.log.record_request(g.environment, operations)
    g.rate_headers = {}
    g.fault = None

    if refusal := _enforce_rate_limit():
        return refusal
    simulator.faults.run_due_callbacks(operations)
    g.fault = simulator.faults.select_fault(operations)
    if g.fault and (replacement := _inject_fault(g.fault)):
        return replacement
    if operation:
        simulator.log.record_operation(operation)
    return None


def finish_response(response: Response) -> Response:
    if g.fault and g.fault.kind == "drop_reply":
        return Response(_reset_connection())
    g.logged_request.status = response.status_code
    for name, value in g.rate_headers.items():
        response.headers.setdefault(name, value)
    return response


def _enforce_rate_limit() -> Response | None:
    simulator = get_simulator()
    limit = simulator.rate_limit
    if limit is None:
        return None
    window = simulator.rate_counter.count_request(g.environment, request.remote_addr or "")
    g.rate_headers = _build_rate_headers(
        limit, limit - window.request_count, window.ends_at.timestamp()
    )
    if window.request_count <= limit:
        return None
    return _build_rate_refusal(limit, (window.ends_at - simulator.clock()).total_seconds())


def _build_rate_headers(limit: int, remaining_count: int, reset_time: float) -> dict[str, str]:
    return {
        "X-RateLimit-Limit": str(limit),
        "X-RateLimit-Remaining": str(max(0, remaining_count)),
        "X-RateLimit-Reset": str(math.ceil(reset_time)),
    }


def _build_rate_refusal(limit: int, retry_seconds: float) -> Response:
    text = (
        f"Quota de {limit} requêtes par 1 minute(s) excédé pour cette adresse IP, "
        "merci de réessayer plus tard."
    )
    headers = _build_rate_headers(limit, 0, get_simulator().clock().timestamp() + retry_seconds)
    return Response(text, 429, {**headers, "Retry-After": str(math.ceil(retry_seconds))})


def _inject_fault(fault: Fault) -> Response | None:
    match fault.kind:
        case "rate_limit":
            limit = get_simulator().rate_limit or PLATFORM_RATE_LIMIT
            return _build_rate_refusal(limit, fault.seconds)
        case "bad_gateway":
            return Response("<h1>502 Bad Gateway</h1>", 502)
        case "not_json":
            return Response("Too Many Requests", 200)
        case "internal_error":
            return jsonify(errors=[format_pathless_error(InternalError())], data=None)
        case "stall":
            time.sleep(fault.seconds)
            return Response("<h1>504 Gateway Time-out</h1>", 504)
        case "stall_then_commit":
            time.sleep(fault.seconds)
    return None


def _reset_connection() -> Iterator[bytes]:
    """A body that fails before its first byte, so the server closes the socket mid-reply."""
    yield from ()
    raise ConnectionResetError(errno.ECONNRESET, "reply dropped by an injected fault")
