"""Access decorators. Each route that knows its caller has exactly one, below the route line."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from harupum.accounts.models import User
from harupum.accounts.sessions import decode_session_token, find_session_member, get_refusal_code
from harupum.core.api import View, document_view
from harupum.core.errors import ApiError, ForbiddenError

_TOKEN_REQUIRED: list[dict[str, list[str]]] = [{"sessionToken": []}]
_TOKEN_OPTIONAL = [*_TOKEN_REQUIRED, {}]


class UnauthorizedError(ApiError):
    def __init__(self, code: str = "unauthorized") -> None:
        message = "The session token is missing, invalid or revoked."
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


def allow_visitor(view: View) -> View:
    """Admit everyone. A token is optional, but an invalid one is refused."""
    return _guard_view(view, _identify_caller, _TOKEN_OPTIONAL)


def require_member(view: View) -> View:
    """Admit any member, including a suspended one."""
    return _guard_view(view, _verify_member, _TOKEN_REQUIRED)


def require_active_member(view: View) -> View:
    """Admit members who are not suspended."""
    return _guard_view(view, _verify_active_member, _TOKEN_REQUIRED)


def require_moderator(view: View) -> View:
    """Admit moderators who are not suspended."""
    return _guard_view(view, _verify_moderator, _TOKEN_REQUIRED)


def get_current_member() -> User:
    """Return the caller of a route with a `require_…` decorator."""
    member = get_optional_member()
    if member is None:
        raise UnauthorizedError
    return member


def get_optional_member() -> User | None:
    """Return the caller of an `allow_visitor` route, or None for a visitor."""
    member: User | None = g.member
    return member


def _guard_view(view: View, verify_access: Callable[[], object], security: object) -> View:
    @wraps(view)
    def run_guarded(*args: Any, **kwargs: Any) -> Any:
        verify_access()
        return view(*args, **kwargs)

    return document_view(run_guarded, security=security)


def _identify_caller() -> None:
    """Set `g.member` to the owner of the bearer token, or to None if there is no such token."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        g.member = None
        return
    claims = decode_session_token(authorization.token or "")
    if claims is None:
        raise UnauthorizedError
    g.member = find_session_member(claims)
    if g.member is None:
        raise UnauthorizedError(get_refusal_code(claims))


def _verify_member() -> None:
    _identify_caller()
    if g.member is None:
        raise UnauthorizedError


def _verify_active_member() -> None:
    _verify_member()
    _refuse_suspended_member()


def _verify_moderator() -> None:
    _verify_member()
    if not get_current_member().is_moderator:
        raise ForbiddenError("This route requires the moderator role.")
    _refuse_suspended_member()


def _refuse_suspended_member() -> None:
    if get_current_member().is_suspended:
        raise ApiError(403, "account_suspended", "A suspended account cannot write.")
