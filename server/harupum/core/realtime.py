"""Socket.IO events, relayed through Redis from any web or Celery process."""

import logging
from collections.abc import Mapping
from typing import Literal

from flask import Flask
from socketio import RedisManager

from harupum.core.extensions import socketio
from harupum.core.settings import Settings
from harupum.core.transactions import run_after_commit

AsyncMode = Literal["gevent", "threading"]

MAX_MESSAGE_BYTES = 4096


def emit_after_commit(event: str, payload: Mapping[str, str], room: str | None = None) -> None:
    """Send `event` to `room`, or to every client, after the current transaction commits."""
    run_after_commit(lambda: socketio.emit(event, payload, to=room))


def init_realtime(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    # By default the libraries log through their own handlers, which do not redact.
    library_logger = logging.getLogger(__name__)
    library_logger.setLevel(logging.ERROR)
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=async_mode,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_namespace}:sockets",
            redis_options={"socket_connect_timeout": 1, "socket_keepalive": True},
        ),
        logger=library_logger,
        engineio_logger=library_logger,
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Handlers run in arrival order, so that a leave cannot overtake its join.
        async_handlers=False,
        # A socket authenticates with a token and never with a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
