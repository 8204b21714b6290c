import logging
import threading
import traceback
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
import requests

from harupum.jobs.sources.base import JobSourceError
from harupum.jobs.sources.client import SourceClient
from tests.jobs.source_responses import API_KEY

MOCK_URL = "https://source.invalid/list"
# The part of API_KEY that URL encoding leaves unchanged.
KEY_SUFFIX = "0123456789"


@pytest.fixture
def source_client():
    return SourceClient(MOCK_URL, "key", API_KEY)


@pytest.fixture
def flaky_server_url():
    """Serve on loopback: close the first connection without a response, then answer `{}`."""
    request_paths = []

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            request_paths.append(self.path)
            if len(request_paths) > 1:
                self.wfile.write(b"HTTP/1.0 200 OK\r\n\r\n{}")

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield f"http://127.0.0.1:{server.server_port}/list"
        server.shutdown()


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ({"body": requests.ConnectTimeout(f"{MOCK_URL}?key={API_KEY}")}, "ConnectTimeout"),
        ({"status": 403}, "HTTP status 403"),
        ({"status": 503}, "RetryError"),
        ({"status": 302, "headers": {"Location": "/maintenance"}}, "HTTP status 302"),
        ({"body": f"<html>{API_KEY}</html>"}, "not JSON"),
    ],
)
def test_failure_traceback_holds_no_key(source_client, http_mock, response, expected_message):
    http_mock.get(MOCK_URL, **response)

    with pytest.raises(JobSourceError, match=expected_message) as raised:
        source_client.fetch_json({})

    assert KEY_SUFFIX not in "".join(traceback.format_exception(raised.value))


def test_api_error_omits_a_key_that_the_source_echoes(source_client):
    error = source_client.create_api_error("2", f"{API_KEY} is invalid")

    assert str(error) == "API error 2: [key] is invalid"


def test_accepts_json_with_a_byte_order_mark(source_client, http_mock):
    http_mock.get(MOCK_URL, body='{"name": "물류"}'.encode("utf-8-sig"))

    assert source_client.fetch_json({}) == {"name": "물류"}


def test_retries_a_dropped_connection_without_logging_the_key(flaky_server_url, caplog):
    caplog.set_level(logging.DEBUG)

    document = SourceClient(flaky_server_url, "key", API_KEY).fetch_json({})

    assert document == {}
    assert KEY_SUFFIX not in caplog.text
