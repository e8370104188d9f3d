"""The event that the server sends to the phones."""

from flask import current_app
from flask_socketio import SocketIO

from paraphe.runtime import get_runtime
from paraphe.schemas import Environment

ROUTE_CHANGED_EVENT = "route_changed"


def get_room_name(environment: Environment, org_id: str) -> str:
    return f"{environment}:{org_id}"


def notify_route_changed(environment: Environment, org_id: str) -> None:
    """Tell the company's phones to refresh, without waiting for Redis and without raising."""
    socketio: SocketIO = current_app.extensions["socketio"]
    room_name = get_room_name(environment, org_id)
    get_runtime().run_in_background(lambda: socketio.emit(ROUTE_CHANGED_EVENT, to=room_name))
