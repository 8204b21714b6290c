"""Fixtures on real PostgreSQL and Redis. Each run has its own database, and tests commit."""

import os
import shutil
import threading
from typing import NamedTuple
from uuid import uuid4

import flask_migrate
import pytest
from socketio import SimpleClient
from sqlalchemy import text
from werkzeug.serving import make_server

from dev.app import create_fake_gateways, load_development_settings
from dev.services import TEMPORARY_DATABASE_PREFIX, check_services, use_temporary_database
from harupum.accounts.models import UserRole, UserStatus
from harupum.accounts.sessions import create_session_token
from harupum.app import create_app
from harupum.core.extensions import db, socketio
from harupum.core.rate_limits import limiter
from tests.support.client import IsolatedClient
from tests.support.clock import parse_korea_time
from tests.support.concurrency import wait_until
from tests.support.factories import UserFactory


class SocketEvent(NamedTuple):
    name: str
    payload: dict
    room: str | None


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    database_url = load_development_settings().database_url.set(
        database=f"{TEMPORARY_DATABASE_PREFIX}_{uuid4().hex[:12]}"
    )
    overrides = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "DATABASE_POOL_SIZE": "10",
        "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("data") / "uploads"),
        "RATELIMIT_ENABLED": "true",
    }
    return load_development_settings(os.environ | overrides)


@pytest.fixture(scope="session")
def migrated_app(settings):
    check_services(settings)
    with use_temporary_database(settings):
        app = create_app(settings, create_fake_gateways())
        app.test_client_class = IsolatedClient
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        limiter.enabled = False
        with app.app_context():
            flask_migrate.upgrade(revision="heads")
        yield app


@pytest.fixture
def app(migrated_app, settings):
    """The application with an active context, empty tables and fresh fake gateways."""
    migrated_app.extensions["gateways"] = create_fake_gateways()
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
    shutil.rmtree(settings.upload_directory, ignore_errors=True)


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def sent_mails(gateways):
    return gateways.mail_sender.sent_mails


@pytest.fixture
def rate_limits(app, monkeypatch):
    """Enable the rate limits, which are off in other tests."""
    monkeypatch.setattr(limiter, "enabled", True)
    limiter.reset()


@pytest.fixture
def set_korea_time(time_machine):
    """Return a function that freezes the clock at a Korea time such as "2027-01-02 18:00"."""
    return lambda text: time_machine.move_to(parse_korea_time(text), tick=False)


@pytest.fixture
def create_client(app):
    """Return a function that creates a client signed in as `member`, or a visitor's client."""

    def create(member=None):
        client = app.test_client()
        if member is not None:
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(member)}"
        return client

    return create


@pytest.fixture
def member(app):
    return UserFactory()


@pytest.fixture
def other_member(app):
    return UserFactory()


@pytest.fixture
def suspended_member(app):
    return UserFactory(status=UserStatus.SUSPENDED)


@pytest.fixture
def moderator(app):
    return UserFactory(role=UserRole.MODERATOR)


@pytest.fixture
def visitor_client(create_client):
    return create_client()


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture
def other_member_client(create_client, other_member):
    return create_client(other_member)


@pytest.fixture
def suspended_client(create_client, suspended_member):
    return create_client(suspended_member)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
def socket_events(app, monkeypatch):
    """A list that receives each emitted socket event."""
    events = []
    monkeypatch.setattr(
        socketio, "emit", lambda name, payload, to: events.append(SocketEvent(name, payload, to))
    )
    return events


@pytest.fixture(scope="session")
def live_server_url(migrated_app):
    server = make_server("127.0.0.1", 0, migrated_app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.server_port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, live_server_url):
    """Return a function that opens a real Socket.IO connection as `member`, or as a visitor."""
    clients = []

    def connect(member=None):
        client = SimpleClient(reconnection=False, handle_sigint=False)
        auth = {"token": create_session_token(member)} if member else None
        client.connect(live_server_url, auth=auth, transports=["websocket"])
        clients.append(client)
        manager = socketio.server.manager
        wait_until(lambda: manager.connected and manager.redis.pubsub_channels(manager.channel))
        return client

    yield connect
    for client in clients:
        # Werkzeug's server delays the closing handshake by seconds.
        threading.Thread(target=client.disconnect, daemon=True).start()
