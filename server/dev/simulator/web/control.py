"""The Python controls over HTTP, for browser tests and benchmarks in other processes."""

import ipaddress
from collections import defaultdict
from typing import TypeVar

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue
from pydantic import Field, JsonValue, TypeAdapter

# `dev.demo` imports this package, so its functions are looked up when a view runs.
from dev import demo
from dev.simulator import office
from dev.simulator.accounts import Company, User
from dev.simulator.errors import PlatformError, SlipNotFoundError
from dev.simulator.faults import Fault
from dev.simulator.records import Record
from dev.simulator.state import PLATFORM_LATENCY
from dev.simulator.web.context import ENVIRONMENT_PREFIX, get_register, get_simulator

BodyType = TypeVar("BodyType", bound=Record)

_PATCH_ADAPTER = TypeAdapter(dict[str, JsonValue])
_SLIP_ACTIONS = {
    "cancel": office.cancel_slip,
    "receive": office.receive_slip,
    "sign-emission": office.sign_emission,
    "sign-transport": office.sign_transport,
}
_NO_CONTENT = ("", 204)

blueprint = Blueprint("control", __name__, url_prefix="/control")


class ResetBody(Record):
    demo: bool = True


class AccountBody(Record):
    email: str


class FaultsBody(Record):
    seed: int = 0
    faults: list[Fault] = Field(default_factory=list)


class SettingsBody(Record):
    latency: bool | dict[str, float] = False
    rate_limit: int | None = None


class FleetBody(Record):
    seed: int = 0
    company_count: int = Field(default=1, ge=1, le=500)
    driver_count: int = Field(default=1, ge=1, le=100)
    slip_count: int = Field(default=25, ge=0, le=20_000)
    two_leg_ratio: float = Field(default=0, ge=0, le=1)


@blueprint.before_request
def require_loopback_peer() -> None:
    """Refuse the local network, which reaches the consent page during development."""
    if not request.remote_addr or not ipaddress.ip_address(request.remote_addr).is_loopback:
        abort(403, "/control accepts loopback peers only.")


@blueprint.errorhandler(ValueError)
@blueprint.errorhandler(PlatformError)
def describe_error(error: Exception) -> ResponseReturnValue:
    return {"error": str(error)}, 404 if isinstance(error, SlipNotFoundError) else 400


@blueprint.get("/health")
def get_health() -> ResponseReturnValue:
    return {"status": "ok"}


@blueprint.post("/reset")
def reset_simulator() -> ResponseReturnValue:
    body = _parse_body(ResetBody)
    get_simulator().reset()
    if body.demo:
        demo.load_demo(get_simulator())
    return _NO_CONTENT


@blueprint.get("/counters")
def get_counters() -> ResponseReturnValue:
    log = get_simulator().log
    with log.lock:
        transport_counts: dict[str, dict[int, int]] = defaultdict(dict)
        for (slip_id, leg_index), count in log.transport_counts.items():
            transport_counts[slip_id][leg_index] = count
        return {
            "requestCount": log.request_count,
            "rateLimitedCount": log.rate_limited_count,
            "mutationSeconds": log.mutation_seconds,
            "operationCounts": dict(log.operation_counts),
            "emissionCounts": dict(log.emission_counts),
            "transportCounts": transport_counts,
        }


@blueprint.delete("/counters")
def clear_counters() -> ResponseReturnValue:
    get_simulator().log.clear()
    return _NO_CONTENT


@blueprint.put("/faults")
def replace_faults() -> ResponseReturnValue:
    body, plan = _parse_body(FaultsBody), get_simulator().faults
    plan.clear()
    plan.seed(body.seed)
    for fault in body.faults:
        plan.add(fault)
    return _NO_CONTENT


@blueprint.put("/settings")
def update_settings() -> ResponseReturnValue:
    """Change the settings that the body names. `latency: true` selects the platform's."""
    body, simulator = _parse_body(SettingsBody), get_simulator()
    if "latency" in body.model_fields_set:
        simulator.latency = PLATFORM_LATENCY if body.latency is True else body.latency or {}
    if "rate_limit" in body.model_fields_set:
        simulator.rate_limit = body.rate_limit
    return _NO_CONTENT


@blueprint.get(f"{ENVIRONMENT_PREFIX}/slips")
def list_slips() -> ResponseReturnValue:
    return [slip.model_dump(mode="json") for slip in get_register().list_slips()]


@blueprint.get(f"{ENVIRONMENT_PREFIX}/slips/<reference>")
def get_slip(reference: str) -> ResponseReturnValue:
    return get_register().get_slip(_get_slip_id(reference)).model_dump(mode="json")


@blueprint.patch(f"{ENVIRONMENT_PREFIX}/slips/<reference>")
def edit_slip(reference: str) -> ResponseReturnValue:
    changes = _PATCH_ADAPTER.validate_json(request.get_data())
    slip = office.edit_slip(get_register(), _get_slip_id(reference), changes)
    return slip.model_dump(mode="json")


@blueprint.delete(f"{ENVIRONMENT_PREFIX}/slips/<reference>")
def delete_slip(reference: str) -> ResponseReturnValue:
    office.delete_slip(get_register(), _get_slip_id(reference))
    return _NO_CONTENT


@blueprint.post(f"{ENVIRONMENT_PREFIX}/slips/<reference>/<action>")
def run_slip_action(reference: str, action: str) -> ResponseReturnValue:
    if action not in _SLIP_ACTIONS:
        abort(404)
    return _SLIP_ACTIONS[action](get_register(), _get_slip_id(reference)).model_dump(mode="json")


@blueprint.get(f"{ENVIRONMENT_PREFIX}/companies")
def list_companies() -> ResponseReturnValue:
    return [_serialize_company(company) for company in list(get_register().companies.values())]


@blueprint.patch(f"{ENVIRONMENT_PREFIX}/companies/<org_id>")
def edit_company(org_id: str) -> ResponseReturnValue:
    register = get_register()
    changes = _PATCH_ADAPTER.validate_json(request.get_data())
    company = register.companies.get(org_id) or abort(404)
    return _serialize_company(register.update_company(company, **dict(company.patch(changes))))


@blueprint.get(f"{ENVIRONMENT_PREFIX}/users")
def list_users() -> ResponseReturnValue:
    register = get_register()
    users = list(register.users.values())
    return [{**user.model_dump(), "roles": register.get_roles(user)} for user in users]


@blueprint.post(f"{ENVIRONMENT_PREFIX}/tokens")
def issue_token() -> ResponseReturnValue:
    return {"token": get_register().issue_token(_get_user())}


@blueprint.delete(f"{ENVIRONMENT_PREFIX}/tokens")
def revoke_tokens() -> ResponseReturnValue:
    get_register().revoke_tokens(_get_user())
    return _NO_CONTENT


@blueprint.post(f"{ENVIRONMENT_PREFIX}/fleet")
def add_fleet() -> ResponseReturnValue:
    companies = demo.generate_fleet(get_register(), **dict(_parse_body(FleetBody)))
    return {"companies": [company.model_dump() for company in companies]}


def _parse_body(body_type: type[BodyType]) -> BodyType:
    return body_type.model_validate_json(request.get_data() or "{}")


def _get_slip_id(reference: str) -> str:
    """Return the id of the slip that `reference` names by id or by readable id."""
    if reference.startswith("BSD-"):
        return get_register().get_slip_by_readable_id(reference).id
    return reference


def _get_user() -> User:
    return get_register().users.get(_parse_body(AccountBody).email) or abort(404)


def _serialize_company(company: Company) -> dict[str, JsonValue]:
    return {**company.model_dump(mode="json"), "orgId": company.org_id}
