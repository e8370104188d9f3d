"""A real Socket.IO client, connected as the app connects."""

from contextlib import contextmanager

import socketio


@contextmanager
def open_socket(url, tokens, org_id):
    auth = {"accessToken": tokens.access_token, "env": tokens.env, "company": org_id}
    with socketio.SimpleClient(reconnection=False) as socket:
        socket.connect(url, auth=auth, transports=["websocket"], wait_timeout=30)
        yield socket
