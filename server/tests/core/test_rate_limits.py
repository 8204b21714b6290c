from threading import Barrier

import pytest
from redis import Redis, RedisError

from harupum.core.rate_limits import limiter
from tests.support.concurrency import TIMEOUT_SECONDS, run_simultaneously

pytestmark = pytest.mark.usefixtures("rate_limits")

ADDRESS = "203.0.113.7"


def log_in(client, address=ADDRESS, headers=None):
    body = {"nickname": "일꾼", "recoveryCode": "0000"}
    environ = {"REMOTE_ADDR": address}
    return client.post("/auth/login", json=body, headers=headers, environ_overrides=environ)


@pytest.fixture
def limited_client(rate_limits, visitor_client):
    assert {log_in(visitor_client).status_code for _ in range(10)} == {401}
    return visitor_client


def test_eleventh_login_of_a_minute_is_refused_with_retry_after(limited_client):
    response = log_in(limited_client)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_limit_does_not_affect_another_address(limited_client):
    assert log_in(limited_client, address="203.0.113.8").status_code == 401


def test_ipv4_mapped_address_shares_the_limit_of_its_ipv4_address(limited_client):
    assert log_in(limited_client, address=f"::ffff:{ADDRESS}").status_code == 429


@pytest.mark.parametrize(
    ("address", "expected_status"), [("2001:db8:0:1::ffff", 429), ("2001:db8:0:2::1", 401)]
)
def test_ipv6_limit_applies_per_network(visitor_client, address, expected_status):
    for host_index in range(10):
        log_in(visitor_client, address=f"2001:db8:0:1::{host_index}")

    assert log_in(visitor_client, address=address).status_code == expected_status


def test_forwarded_address_is_ignored_without_a_trusted_proxy(limited_client):
    assert log_in(limited_client, headers={"X-Forwarded-For": "203.0.113.8"}).status_code == 429


def test_redis_key_holds_no_address(visitor_client, settings):
    log_in(visitor_client)

    [key] = Redis.from_url(settings.redis_url).keys(f"{settings.redis_namespace}:limits:*")
    assert ADDRESS not in key.decode()


def test_simultaneous_requests_are_served_when_redis_fails(create_client, monkeypatch):
    barrier = Barrier(2)

    def fail_simultaneously(*_args, **_kwargs):
        barrier.wait(TIMEOUT_SECONDS)
        raise RedisError

    monkeypatch.setattr(limiter.storage, "acquire_entry", fail_simultaneously)
    monkeypatch.setattr(limiter.storage, "check", lambda: False)
    # Restores the flag that would keep later tests on the in-memory fallback.
    monkeypatch.setattr(limiter, "_storage_dead", False)

    responses = run_simultaneously([lambda: log_in(create_client())] * barrier.parties)

    assert [response.status_code for response in responses] == [401, 401]
