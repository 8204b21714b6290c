from flask_socketio import join_room

from harupum.accounts.sessions import decode_session_token, find_session_member, get_member_room
from harupum.core.extensions import socketio


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    """Join the member's room if `auth` holds a valid token; any other socket is a visitor's."""
    token = auth.get("token") if isinstance(auth, dict) else None
    claims = decode_session_token(token) if isinstance(token, str) else None
    member = find_session_member(claims) if claims else None
    if member is not None:
        join_room(get_member_room(member.id))
