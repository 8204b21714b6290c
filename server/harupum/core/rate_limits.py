"""Rate limits in Redis, under keys that reveal neither an IP address nor a member id."""

import hmac
import math
import time
from collections.abc import Callable
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from flask import Flask, Response, g, request
from flask_limiter import Limiter, RateLimitExceeded

from harupum.core.api import View
from harupum.core.errors import ApiError
from harupum.core.settings import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 1
IPV6_PREFIX_LENGTH = 64


def _hash_subject(subject: str) -> str:
    secret = get_settings().jwt_secret_key.encode()
    return hmac.new(secret, f"rate-limit:{subject}".encode(), "sha256").hexdigest()


def _get_address_key() -> str:
    return _hash_subject(_identify_subscriber(str(request.remote_addr)))


def _identify_subscriber(address_text: str) -> str:
    """Reduce an IPv6 address to its network, because a subscriber can use any address in it."""
    try:
        address = IPv6Address(address_text)
    except AddressValueError:
        return address_text
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


def _get_member_key() -> str:
    return _hash_subject(str(g.member.id))


limiter = Limiter(
    _get_address_key,
    strategy="moving-window",
    # While Redis is unreachable, each process counts in its own memory.
    in_memory_fallback_enabled=True,
    # Only the first request that fails falls back; simultaneous ones would raise.
    swallow_errors=True,
)


def limit_per_address(limit: str) -> Callable[[View], View]:
    """Allow each IP address `limit` calls, such as "30/hour"."""
    return limiter.limit(limit)


def limit_per_member(limit: str) -> Callable[[View], View]:
    """Allow each member `limit` calls, such as "20/day".

    Make it the innermost decorator, so that invalid input and idempotent repeats do not count.
    """
    return limiter.limit(limit, key_func=_get_member_key)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.is_rate_limit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    window_seconds = error.limit.limit.get_expiry()
    assert limiter.current_limit is not None
    remaining_seconds = math.ceil(limiter.current_limit.reset_at - time.time())
    headers = {"Retry-After": str(max(1, min(remaining_seconds, window_seconds)))}
    message = f"Rate limit exceeded: {error.description}."
    return ApiError(429, "rate_limited", message, headers=headers).to_response()
