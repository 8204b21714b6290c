from contextlib import closing, contextmanager

from socketio import Client
from sqlalchemy import select
from websocket import create_connection

from harupum.accounts.models import User
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until, wait_until_blocked


class MemberSocket:
    """A socket that reconnects by itself, as the app's does, and records its events' names."""

    def __init__(self, url, token):
        self.event_names = []
        self.client = Client(
            reconnection_delay=0.2,
            reconnection_delay_max=0.2,
            randomization_factor=0,
            handle_sigint=False,
        )
        self.client.on("*", lambda name, _payload: self.event_names.append(name))
        self.client.connect(url, auth={"token": token}, transports=["websocket"], retry=True)

    def wait_for_next_event(self, name):
        self.event_names.clear()
        wait_until(lambda: name in self.event_names)


@contextmanager
def open_socket(api, token):
    member_socket = MemberSocket(api.url, token)
    try:
        yield member_socket
    finally:
        member_socket.client.shutdown()


def open_raw_socket(api_url, headers=None):
    url = f"{api_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    return closing(create_connection(url, timeout=TIMEOUT_SECONDS, header=headers))


def register_user(api, session):
    """Return the session token and the `User` row of a new member."""
    token, nickname = api.register_member()
    return token, session.scalars(select(User).filter_by(nickname=nickname)).one()


@contextmanager
def lock_row(session, model, row_id):
    """Lock a row on a connection of its own, which pauses any transaction that refers to it.

    Yields a function that returns once a transaction is paused.
    """
    with session.bind.connect() as connection:
        connection.execute(select(model.id).where(model.id == row_id).with_for_update())
        try:
            yield lambda: wait_until_blocked(connection)
        finally:
            # Unlike a rollback, this also succeeds after PostgreSQL has been killed.
            connection.invalidate()
