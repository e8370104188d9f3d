"""Admission of sockets to their company's room, and their removal when access ends."""

import logging
import time
from typing import NamedTuple

import structlog
from flask import Flask, current_app, request
from flask_socketio import SocketIO, disconnect, join_room
from pydantic import Field, ValidationError
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select

from paraphe.auth.authentication import require_environment
from paraphe.auth.models import AuthSession
from paraphe.auth.sessions import SessionEndedError, find_session
from paraphe.clock import get_current_time
from paraphe.companies.memberships import (
    MAX_MEMBERSHIP_AGE,
    Membership,
    record_activity,
    verify_membership,
)
from paraphe.companies.models import MembershipCopy
from paraphe.error_codes import ErrorCode
from paraphe.error_handlers import DATABASE_OUTAGE_ERRORS, convert_platform_error
from paraphe.errors import ApiError
from paraphe.extensions import db
from paraphe.live.events import get_room_name
from paraphe.runtime import REDIS_TIMEOUT_SECONDS, Runtime, run_in_thread
from paraphe.schemas import CompanyQuery, Environment
from paraphe.trackdechets import PlatformError

ACCESS_CHECK_INTERVAL_SECONDS = 5
MAX_MESSAGE_BYTES = 4096

logger = structlog.get_logger(__name__)


class SocketCredentials(CompanyQuery):
    access_token: str = Field(pattern=r"^[A-Za-z0-9_-]{1,200}$", repr=False)
    env: Environment


class Subscription(NamedTuple):
    session_id: int
    org_id: str


def get_subscriptions() -> dict[str, Subscription]:
    """Return this process's subscriptions by socket id."""
    subscriptions: dict[str, Subscription] = current_app.extensions["subscriptions"]
    return subscriptions


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Added by Flask-SocketIO.
    return socket_id


def authenticate_socket(credentials: SocketCredentials) -> Membership:
    session = find_session(credentials.access_token)
    if session is None:
        raise SessionEndedError
    require_environment(session, credentials.env)
    return verify_membership(session, credentials.company, is_user_activity=True)


def handle_connect(auth: object = None) -> None:
    """Join the company's room, or refuse the socket with an error code as the message."""
    try:
        membership = authenticate_socket(SocketCredentials.model_validate(auth))
    except ValidationError:
        raise SocketRefusedError(ErrorCode.INVALID_REQUEST) from None
    except ApiError as error:
        raise SocketRefusedError(error.code) from None
    except PlatformError as error:
        raise SocketRefusedError(convert_platform_error(error).code) from None
    except DATABASE_OUTAGE_ERRORS:
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from None
    get_subscriptions()[get_socket_id()] = Subscription(membership.session_id, membership.org_id)
    join_room(get_room_name(membership.environment, membership.org_id))


def handle_disconnect(reason: object = None) -> None:
    get_subscriptions().pop(get_socket_id(), None)


def check_subscriptions() -> None:
    """Disconnect each socket whose session or membership has ended or is no longer recent.

    The app then reconnects, which reads the membership again. This loop therefore needs neither
    the platform nor Redis.
    """
    subscriptions = get_subscriptions().copy()
    if not subscriptions:
        return
    now = get_current_time()
    copies = db.session.scalars(
        select(MembershipCopy)
        .join(AuthSession)
        .where(
            AuthSession.id.in_({item.session_id for item in subscriptions.values()}),
            AuthSession.expires_at > now,
            AuthSession.memberships_read_at > now - MAX_MEMBERSHIP_AGE,
        )
    )
    valid_copies = {Subscription(copy.session_id, copy.org_id): copy for copy in copies}
    for socket_id, subscription in subscriptions.items():
        if subscription in valid_copies:
            record_activity(valid_copies[subscription])
            db.session.commit()
        else:
            disconnect(socket_id, namespace="/")
            get_subscriptions().pop(socket_id, None)


def start_subscription_checks(app: Flask) -> None:
    """Check the subscriptions periodically. Each process that serves sockets calls this once."""

    def run_checks() -> None:
        while True:
            time.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
            try:
                with app.app_context():
                    check_subscriptions()
            except Exception:
                logger.exception("subscription_check_failed")

    run_in_thread(run_checks)


def init_sockets(app: Flask, runtime: Runtime) -> None:
    client_manager = None
    if runtime.socket_queue_url:
        client_manager = RedisManager(
            runtime.socket_queue_url,
            redis_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_keepalive": True,
            },
        )
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=runtime.async_mode,
        client_manager=client_manager,
        # Long polling would need every request of a phone to reach the same worker.
        transports=["websocket"],
        # Sockets authenticate with a token and never a cookie, so their origin proves nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        manage_session=False,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)
    app.extensions["subscriptions"] = {}
