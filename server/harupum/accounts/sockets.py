from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError

from harupum.accounts.models import User
from harupum.accounts.sessions import find_session_member, get_member_room
from harupum.core.extensions import socketio


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    """Join the member's room if `auth` holds a valid token; any other socket is a visitor's."""
    token = auth.get("token") if isinstance(auth, dict) else None
    member = _find_token_member(token) if isinstance(token, str) else None
    if member is not None:
        join_room(get_member_room(member.id))


def _find_token_member(token: str) -> User | None:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        return None
    return find_session_member(claims)
