"""Bounds the bytes that a WebSocket client can send.

Engine.IO checks a message's size only after it has buffered and decompressed the whole message,
and a reverse proxy's body limit does not apply to an upgraded connection.
"""

from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# The app sends about 150 bytes per opened post, and reconnects when its socket closes.
MAX_INPUT_BYTES_PER_CONNECTION = 256 * 1024


class InputLimitedSocket:
    """The socket methods that simple-websocket calls. Input ends once it exceeds the limit."""

    def __init__(self, client_socket: socket) -> None:
        self.sendall = client_socket.sendall
        self.close = client_socket.close
        self._socket = client_socket
        self._received_byte_count = 0

    def recv(self, buffer_size: int) -> bytes:
        data = self._socket.recv(buffer_size)
        self._received_byte_count += len(data)
        return data if self._received_byte_count <= MAX_INPUT_BYTES_PER_CONNECTION else b""


def limit_socket_input(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ and "gunicorn.socket" in environ:
            environ["gunicorn.socket"] = InputLimitedSocket(environ["gunicorn.socket"])
            # Without this header, the handshake does not enable compression.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
