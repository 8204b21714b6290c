"""The rooms that receive `comment:new`. The event holds only ids, so anyone may join."""

from uuid import UUID

from flask_socketio import join_room, leave_room, rooms

from harupum.core.extensions import socketio

MAX_ROOMS_PER_SOCKET = 32


def get_post_room(post_id: UUID) -> str:
    return f"post:{post_id}"


@socketio.on("post:join")
def join_post_room(payload: object = None, *_extra_arguments: object) -> None:
    room = _parse_room(payload)
    if room is not None and len(rooms()) < MAX_ROOMS_PER_SOCKET:
        join_room(room)


@socketio.on("post:leave")
def leave_post_room(payload: object = None, *_extra_arguments: object) -> None:
    room = _parse_room(payload)
    if room is not None:
        leave_room(room)


def _parse_room(payload: object) -> str | None:
    post_id = payload.get("postId") if isinstance(payload, dict) else None
    try:
        return get_post_room(UUID(str(post_id)))
    except ValueError:
        return None
