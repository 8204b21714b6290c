"""gunicorn settings. Do not add `preload_app`: psycopg must be imported after gevent's patches."""

import os

from harupum.core.logs import RedactingFormatter

wsgi_app = "wsgi:app"
bind = f"{os.environ.get('API_HOST', '127.0.0.1')}:{os.environ.get('API_PORT', '8000')}"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gevent"
# Every open socket holds a connection; at the default of 1,000, sockets starve HTTP requests.
worker_connections = 4000
# Longer than a reverse proxy's idle timeout, so that it never reuses a closing connection.
keepalive = 75
graceful_timeout = 10
# An access log would hold IP addresses, search keywords and coordinates.
accesslog = None
control_socket_disable = True


def on_starting(server):
    for handler in server.log.error_log.handlers:
        handler.setFormatter(RedactingFormatter())
