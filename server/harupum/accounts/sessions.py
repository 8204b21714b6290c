"""Session tokens. A token does not expire; raising `session_version` revokes it."""

from typing import Any
from uuid import UUID

import jwt
from flask import current_app
from flask_jwt_extended import create_access_token
from sqlalchemy import bindparam, select

from harupum.accounts.models import User, UserStatus
from harupum.core.extensions import db, socketio
from harupum.core.transactions import run_after_commit

_SELECT_BY_SUBJECT = select(User).where(User.token_subject == bindparam("subject"))


def create_session_token(member: User) -> str:
    token: str = create_access_token(
        identity=str(member.token_subject),
        expires_delta=False,
        # Without a real issue time, a host whose clock is behind still accepts the token.
        additional_claims={"version": member.session_version, "iat": 0, "nbf": 0},
    )
    return token


def decode_session_token(token: str) -> dict[str, Any] | None:
    """Return the claims of `token`, or None if it is malformed or its signature is invalid."""
    config = current_app.config
    try:
        # Flask-JWT-Extended parses a token four times, which costs 15% of a feed request.
        return jwt.decode(token, config["JWT_SECRET_KEY"].encode(), [config["JWT_ALGORITHM"]])
    except (jwt.PyJWTError, UnicodeError):
        return None


def find_session_member(claims: dict[str, Any]) -> User | None:
    user = _find_subject(claims)
    return user if user is not None and user.session_version == claims["version"] else None


def get_refusal_code(claims: dict[str, Any]) -> str:
    """Return why a token has no session. It is merely unknown after a database restore."""
    user = _find_subject(claims)
    if user is None or user.session_version <= claims["version"]:
        return "unauthorized"
    # The app erases device data on `account_deleted`, so a phone that had lost its session earlier
    # must not receive that code.
    is_last_session = user.session_version == claims["version"] + 1
    is_deleted = user.status is UserStatus.DELETED
    return "account_deleted" if is_deleted and is_last_session else "session_revoked"


def get_member_room(member_id: UUID) -> str:
    """Return the Socket.IO room that the member's authenticated sockets join."""
    return f"member:{member_id}"


def revoke_sessions(member: User) -> None:
    """Invalidate every token of `member` and stop private events to their open sockets."""
    member.session_version += 1
    room = get_member_room(member.id)
    run_after_commit(lambda: socketio.close_room(room, namespace="/"))


def _find_subject(claims: dict[str, Any]) -> User | None:
    return db.session.scalar(_SELECT_BY_SUBJECT, {"subject": UUID(claims["sub"])})
