"""gunicorn settings. Do not add `preload_app`: psycopg must be imported after gevent's patches."""

import os

from harupum.core.logs import RedactingFormatter

# A reload doubles the workers, whose pools must fit PostgreSQL's default of 100 connections.
MAX_DEFAULT_WORKER_COUNT = 4
# Above the largest valid upload, so that a client that is still sending one receives its refusal.
MAX_DRAINED_BODY_BYTES = 16 * 1024 * 1024

wsgi_app = "wsgi:app"
bind = f"{os.environ.get('API_HOST') or '127.0.0.1'}:{os.environ.get('API_PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, MAX_DEFAULT_WORKER_COUNT)))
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


def pre_request(_worker, request):
    """Disable keep-alive for an unbounded body, which gunicorn would read to its end."""
    headers = dict(request.headers)
    content_length = int(headers.get("CONTENT-LENGTH", 0))
    if "TRANSFER-ENCODING" in headers or content_length > MAX_DRAINED_BODY_BYTES:
        request.force_close()
