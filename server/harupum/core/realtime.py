"""Socket.IO events, relayed through Redis from any web or Celery process."""

import logging
from collections.abc import Mapping
from typing import Literal

from flask import Flask, request
from socketio import RedisManager

from harupum.core.extensions import socketio
from harupum.core.settings import Settings
from harupum.core.socket_input_limit import limit_socket_input
from harupum.core.transactions import run_after_commit

logger = logging.getLogger(__name__)

AsyncMode = Literal["gevent", "threading"]

MAX_MESSAGE_BYTES = 4096


def emit_after_commit(event: str, payload: Mapping[str, str], room: str | None = None) -> None:
    """Send `event` to `room`, or to every client, after the current transaction commits."""
    run_after_commit(lambda: socketio.emit(event, payload, to=room))


def init_realtime(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    logger.setLevel(logging.ERROR)
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=async_mode,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_namespace}:sockets",
            redis_options={"socket_connect_timeout": 1, "socket_keepalive": True},
        ),
        # By default the libraries log through their own handlers, which do not redact.
        logger=logger,
        engineio_logger=logger,
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Handlers run in arrival order, so that a leave cannot overtake its join.
        async_handlers=False,
        # A socket authenticates with a token and never with a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    app.wsgi_app = limit_socket_input(app.wsgi_app)  # type: ignore[method-assign, assignment]


@socketio.on_error_default
def _close_failed_socket(error: BaseException) -> None:
    """Close the transport, after which the app reconnects. It would not retry after a refusal."""
    logger.error("A socket handler failed.", exc_info=error)
    server = socketio.server  # type: ignore[attr-defined]
    transport_id = server.manager.eio_sid_from_sid(request.sid, "/")  # type: ignore[attr-defined]
    if transport := server.eio.sockets.get(transport_id):
        transport.close(wait=False)
