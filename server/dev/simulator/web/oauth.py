"""The authorization-code flow. As on the platform, PKCE is ignored and tokens never expire."""

from typing import NamedTuple
from urllib.parse import urlencode, urlsplit

from flask import Blueprint, abort, make_response, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.simulator.accounts import Role, User
from dev.simulator.register import Grant, Register
from dev.simulator.web.context import get_register

CALLBACK_PATH = "/auth/platform-callback"
_ROLE_LABELS: dict[Role, str] = {
    "ADMIN": "Administrateur",
    "MEMBER": "Collaborateur",
    "DRIVER": "Chauffeur",
    "READER": "Lecteur",
}

blueprint = Blueprint("oauth", __name__, url_prefix="/oauth2")


class Account(NamedTuple):
    email: str
    name: str
    initials: str
    memberships: list[str]


@blueprint.get("/authorize/dialog")
def show_consent() -> ResponseReturnValue:
    register = get_register()
    _get_redirect_uri(register)
    with register.lock:
        accounts = [_describe_account(register, user) for user in register.users.values()]
    return render_template("consent.html", accounts=accounts, environment=register.environment)


@blueprint.post("/authorize/dialog")
def record_decision() -> ResponseReturnValue:
    register = get_register()
    redirect_uri = _get_redirect_uri(register)
    if "cancel" in request.form:
        parameters = {"error": "access_denied"}
    elif user := register.users.get(request.form.get("email", "")):
        parameters = {"code": register.grants.issue_token(Grant(user, redirect_uri))}
    else:
        abort(400, "The `email` field names no user of this environment.")
    if state := request.args.get("state"):
        parameters["state"] = state
    separator = "&" if urlsplit(redirect_uri).query else "?"
    return redirect(f"{redirect_uri}{separator}{urlencode(parameters)}")


@blueprint.post("/token")
def exchange_code() -> ResponseReturnValue:
    register = get_register()
    if _get_client_credentials() != (register.client_id, register.client_secret):
        return "Unauthorized", 401, {"WWW-Authenticate": 'Basic realm="Users"'}
    grant_type, code = request.form.get("grant_type"), request.form.get("code")
    if grant_type != "authorization_code":
        return _build_error(501, "unsupported_grant_type", f"Unsupported grant type: {grant_type}")
    if not code:
        return _build_error(400, "invalid_request", "Missing required parameter: code")

    with register.lock:
        if code not in register.grants:
            return _build_error(403, "invalid_grant", "Invalid authorization code")
        grant = register.grants.get_value(code)
        if grant is None:
            return _build_error(403, "invalid_grant", "Grant has expired")
        if grant.redirect_uri != request.form.get("redirect_uri"):
            return _build_error(403, "invalid_grant", "Invalid redirect uri")
        register.grants.expire_token(code)
    body = {
        "access_token": register.issue_token(grant.user),
        "token_type": "Bearer",
        "user": {"name": grant.user.name, "email": grant.user.email},
    }
    return body, {"Cache-Control": "no-store"}


def _build_error(status: int, error: str, description: str) -> tuple[dict[str, str], int]:
    return {"error": error, "error_description": description}, status


def _get_client_credentials() -> tuple[str | None, str | None]:
    if request.authorization:
        return request.authorization.username, request.authorization.password
    return request.form.get("client_id"), request.form.get("client_secret")


def _get_redirect_uri(register: Register) -> str:
    """Return the request's `redirect_uri`, or end the request without a redirect."""
    redirect_uri = request.args.get("redirect_uri", "")
    if request.args.get("client_id") != register.client_id:
        abort(make_response(_build_error(403, "unauthorized_client", "Invalid client id")))
    if not _is_registered(register, redirect_uri):
        abort(make_response(_build_error(403, "unauthorized_client", "Invalid redirect uri")))
    if request.args.get("response_type") != "code":
        abort(make_response(_build_error(400, "invalid_request", "response_type must be `code`")))
    return redirect_uri


def _is_registered(register: Register, redirect_uri: str) -> bool:
    if register.redirect_uris:
        return redirect_uri in register.redirect_uris
    # The development server's host and port vary, so only the path is known in advance.
    parts = urlsplit(redirect_uri)
    return parts.scheme in ("http", "https") and parts.path.endswith(CALLBACK_PATH)


def _describe_account(register: Register, user: User) -> Account:
    name = user.name or user.email
    memberships = [
        f"{_ROLE_LABELS[role]} · {register.companies[org_id].name}"
        for org_id, role in register.get_roles(user).items()
    ]
    initials = "".join(word[0] for word in name.split()[:2]).upper()
    return Account(user.email, name, initials, memberships)
