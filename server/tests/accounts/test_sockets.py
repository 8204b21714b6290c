from harupum.accounts.models import User
from harupum.accounts.sessions import get_member_room, revoke_sessions
from harupum.core.extensions import db
from harupum.core.realtime import emit_after_commit

TIMEOUT_SECONDS = 10


def emit_private_then_public_event(member):
    emit_after_commit("private", {}, room=get_member_room(member.id))
    emit_after_commit("public", {})
    db.session.commit()


def receive_event_name(socket):
    return socket.receive(TIMEOUT_SECONDS)[0]


def test_only_the_member_receives_events_of_their_room(connect_socket, member, other_member):
    sockets = [connect_socket(member), connect_socket(other_member), connect_socket()]

    emit_private_then_public_event(member)

    assert list(map(receive_event_name, sockets)) == ["private", "public", "public"]


def test_revocation_stops_private_events_on_an_open_socket(connect_socket, member):
    socket = connect_socket(member)
    revoke_sessions(member)

    emit_private_then_public_event(member)

    assert receive_event_name(socket) == "public"


def test_revoked_token_connects_as_a_visitor(connect_socket, member):
    revoked_session = User(token_subject=member.token_subject, session_version=0)
    revoke_sessions(member)
    db.session.commit()
    socket = connect_socket(revoked_session)

    emit_private_then_public_event(member)

    assert receive_event_name(socket) == "public"
