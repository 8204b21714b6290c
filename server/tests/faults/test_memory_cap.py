"""One gunicorn worker under a 1 GB memory cap. The oversized_input benchmark times the refusals."""

import os
import sys

import pytest
from PIL import Image
from websocket import ABNF, WebSocketConnectionClosedException

from benchmarks.support.deployment import run_gunicorn, to_libpq_url
from benchmarks.support.oversized_requests import (
    MEGABYTE,
    MEMORY_CAPPED_APP,
    OVERSIZED_CASES,
    build_upload,
    send_raw_request,
)
from harupum.accounts.sessions import create_session_token
from harupum.images.encoding import MAX_INPUT_PIXELS
from tests.faults.helpers import open_raw_socket
from tests.support.images import encode_image
from tests.support.private_services import HOST

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS.")

LARGEST_IMAGE_SIZE = (10_000, MAX_INPUT_PIXELS // 10_000)
# More than the kernel's socket buffers hold.
SOCKET_MESSAGE_MEGABYTES = 100


@pytest.fixture(scope="module")
def port(migrated_app, settings):
    environment = os.environ | {
        "DATABASE_URL": to_libpq_url(settings.database_url),
        "REDIS_URL": settings.redis_url,
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    with run_gunicorn(environment, wsgi_app=MEMORY_CAPPED_APP) as gunicorn_port:
        yield gunicorn_port


@pytest.fixture(scope="module")
def api_url(port):
    return f"http://{HOST}:{port}"


@pytest.fixture
def send_request(port, member):
    token = create_session_token(member)
    return lambda request: send_raw_request(port, token, request)


def send_unfinished_message(socket):
    socket.send_frame(ABNF.create_frame(b"", ABNF.OPCODE_BINARY, fin=0))
    for _ in range(SOCKET_MESSAGE_MEGABYTES):
        socket.send_frame(ABNF.create_frame(MEGABYTE, ABNF.OPCODE_CONT, fin=0))


@pytest.mark.parametrize("case", OVERSIZED_CASES.values(), ids=OVERSIZED_CASES)
def test_oversized_request_is_refused(send_request, case):
    assert send_request(case.build_request()) == (case.expected_status, case.expected_code)


@pytest.mark.parametrize("case_name", ["json_body", "chunked_json_body"])
def test_oversized_body_is_not_read_to_its_end(send_request, case_name):
    request = OVERSIZED_CASES[case_name].build_request()
    unsent_chunks = iter(request.chunks)

    send_request(request._replace(chunks=unsent_chunks))

    assert any(unsent_chunks)


def test_oversized_socket_message_closes_the_connection_before_its_end(api_url):
    with (
        open_raw_socket(api_url) as socket,
        pytest.raises((ConnectionError, WebSocketConnectionClosedException)),
    ):
        send_unfinished_message(socket)


def test_socket_compression_is_declined(api_url):
    with open_raw_socket(api_url, {"Sec-WebSocket-Extensions": "permessage-deflate"}) as socket:
        assert "sec-websocket-extensions" not in socket.getheaders()


@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        ("JPEG", "CMYK", {"progressive": True}),
        ("PNG", "RGBA", {"compress_level": 1}),
        ("WEBP", "RGBA", {"lossless": True, "method": 0, "quality": 0}),
    ],
)
def test_largest_allowed_image_is_stored(send_request, image_format, mode, options):
    content = encode_image(Image.new(mode, LARGEST_IMAGE_SIZE), image_format, **options)

    assert send_request(build_upload(content)) == (201, None)
