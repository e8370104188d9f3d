"""An HTTP server for the simulator, in background threads."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager

from cheroot import wsgi

from dev.simulator.state import Simulator
from dev.simulator.web.app import create_app

THREAD_COUNT = 128


@contextmanager
def serve(simulator: Simulator, host: str = "127.0.0.1", port: int = 0) -> Iterator[str]:
    """Serve `simulator` and yield its root URL. Port 0 selects a free port."""
    # Flask's own server closes the connection after each request; cheroot keeps it alive.
    server = wsgi.Server(
        (host, port),
        create_app(simulator),
        numthreads=THREAD_COUNT,
        request_queue_size=2 * THREAD_COUNT,
        timeout=75,
    )
    server.keep_alive_conn_limit = 4 * THREAD_COUNT
    # The accept loop checks for a stop request at this interval, in seconds.
    server.expiration_interval = 0.02
    server.prepare()
    thread = threading.Thread(target=server.serve, name="simulator", daemon=True)
    thread.start()
    try:
        yield f"http://{host}:{server.bind_addr[1]}"
    finally:
        server.stop()
        thread.join()
