import socket
from dataclasses import replace

import click
import pytest

from dev.services import check_services, use_temporary_database


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def test_unreachable_postgresql_is_reported_in_one_line(settings, closed_port):
    database_url = settings.database_url.set(host="127.0.0.1", port=closed_port, query={})

    with pytest.raises(
        click.ClickException, match=rf"^PostgreSQL .*:{closed_port}.*DATABASE_URL.$"
    ):
        check_services(replace(settings, database_url=database_url))


def test_unreachable_redis_is_reported_in_one_line(settings, closed_port):
    with pytest.raises(click.ClickException, match=rf"^Redis .*:{closed_port}.*REDIS_URL.$"):
        check_services(replace(settings, redis_url=f"redis://127.0.0.1:{closed_port}"))


def test_only_a_test_database_can_be_temporary(settings, closed_port):
    database_url = settings.database_url.set(
        host="127.0.0.1", port=closed_port, query={}, database="harupum"
    )

    with (
        pytest.raises(click.ClickException, match="Refusing to drop harupum:"),
        use_temporary_database(replace(settings, database_url=database_url)),
    ):
        pass
