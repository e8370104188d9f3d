"""Authentication of every request whose view does not opt out."""

from collections.abc import Callable
from typing import TypeVar

import structlog
from flask import Flask, Request, current_app, request
from flask_login import current_user

from paraphe.auth.models import AuthSession
from paraphe.auth.sessions import find_session
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError, InvalidFieldError
from paraphe.extensions import login_manager
from paraphe.schemas import Environment

View = TypeVar("View", bound=Callable[..., object])

ANONYMOUS_ATTRIBUTE = "allows_anonymous"


def allow_anonymous(view: View) -> View:
    """Exempt `view` from authentication. Apply it under the route decorator."""
    setattr(view, ANONYMOUS_ATTRIBUTE, True)
    return view


def is_authentication_required() -> bool:
    # An unrouted request ends in 404 or 405, and Flask answers OPTIONS without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return False
    return not hasattr(current_app.view_functions[request.endpoint], ANONYMOUS_ATTRIBUTE)


def load_bearer_session(request: Request) -> AuthSession | None:
    credentials = request.authorization
    if not is_authentication_required() or credentials is None:
        return None
    if credentials.type != "bearer" or not credentials.token:
        return None
    return find_session(credentials.token)


def require_environment(session: AuthSession, environment: Environment) -> None:
    if session.environment is not environment:
        raise ApiError(
            ErrorCode.ENVIRONMENT_MISMATCH, f"The access token was not issued for {environment}."
        )


def authenticate_request() -> None:
    """Run before validation, so that an anonymous request learns nothing of a view's input."""
    if not is_authentication_required():
        return
    if not current_user.is_authenticated:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token is missing or has expired.")
    session = get_current_session()
    structlog.contextvars.bind_contextvars(session_id=session.id, environment=session.environment)
    try:
        environment = Environment(request.headers.get("X-Env", ""))
    except ValueError:
        raise InvalidFieldError("X-Env", "Input should be 'prod' or 'sandbox'") from None
    require_environment(session, environment)


def get_current_session() -> AuthSession:
    session: AuthSession = current_user
    return session


def init_authentication(app: Flask) -> None:
    # Session protection guards cookies, which the API does not use.
    login_manager.session_protection = None
    login_manager.request_loader(load_bearer_session)
    login_manager.init_app(app, add_context_processor=False)
    app.before_request(authenticate_request)
