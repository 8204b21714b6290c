"""An HTTP client that retries as the app's write queue does."""

from http import HTTPStatus
from ipaddress import IPv6Network
from itertools import count
from uuid import uuid4

import requests

from tests.support.concurrency import TIMEOUT_SECONDS, wait_until

DOCUMENTATION_NETWORK = IPv6Network("2001:db8::/32")
# The contact filter can refuse a nickname with a run of digits.
DIGITS_TO_LETTERS = str.maketrans("0123456789", "ghjkmnpqrs")


class ApiClient:
    def __init__(self, url):
        self.url = url
        self.failed_attempt_count = 0
        self._network_indices = count()

    def send_once(self, method, path, token=None, *, idempotency_key=None, **options):
        # Each request has its own /64, so the per-address limits run and refuse nothing.
        address = DOCUMENTATION_NETWORK[next(self._network_indices) << 64]
        headers = {
            "Authorization": token and f"Bearer {token}",
            "Idempotency-Key": idempotency_key,
            "X-Forwarded-For": str(address),
        }
        return requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )

    def send_until_acknowledged(self, method, path, token=None, **options):
        """Repeat the request under one key after a lost connection or a 503; return its JSON."""
        key = str(uuid4())
        response = None

        def attempt_request():
            nonlocal response
            try:
                response = self.send_once(method, path, token, idempotency_key=key, **options)
                is_answered = response.status_code != HTTPStatus.SERVICE_UNAVAILABLE
            except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
                is_answered = False
            self.failed_attempt_count += not is_answered
            return is_answered

        wait_until(attempt_request)
        assert response.ok, f"{method} {path} returned {response.status_code}: {response.text}"
        return response.json()

    def register_member(self):
        """Return the session token and the nickname of a new member."""
        nickname = uuid4().hex[:12].translate(DIGITS_TO_LETTERS)
        body = {"nickname": nickname, "birthYear": 1985, "termsAccepted": True}
        credentials = self.send_until_acknowledged("POST", "/auth/register", json=body)
        return credentials["accessToken"], nickname
