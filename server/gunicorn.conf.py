"""gunicorn reads this file when it starts in this directory."""

import os

wsgi_app = "paraphe.wsgi:app"
bind = os.environ.get("BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Each open socket would hold a whole thread of a threaded worker.
worker_class = "gevent"
worker_connections = 2000
# Longer than a proxy's idle timeout, so that the proxy never reuses a connection being closed.
keepalive = 75
# The longest valid query string, percent-encoded, exceeds the default of 4,094 bytes.
limit_request_line = 8190
# Lets a signature batch finish during a restart.
graceful_timeout = 30
# Unused, and its default path would be shared by every instance on the host.
control_socket_disable = True

# The application logs each request itself: gunicorn's access log would hold the OAuth codes.
accesslog = None
