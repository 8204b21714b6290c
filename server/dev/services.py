"""Checks and housekeeping on the PostgreSQL and Redis servers that the settings name."""

from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import click
from redis import Redis, RedisError
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from harupum.core.settings import Settings

TEMPORARY_DATABASE_PREFIX = "harupum_test"


def check_services(settings: Settings) -> None:
    """Raise a one-line error that names the unreachable service, its address and its variable."""
    try:
        with _connect_to_cluster(settings):
            pass
    except OperationalError as error:
        address = settings.database_url.set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"PostgreSQL is unreachable at {address} ({reason}). Start it or set DATABASE_URL."
        ) from None
    try:
        with Redis.from_url(settings.redis_url, socket_timeout=2) as redis:
            redis.ping()
    except (RedisError, ValueError):
        redis_url = urlsplit(settings.redis_url)
        redis_address = redis_url.netloc.rpartition("@")[2] or redis_url.path
        raise click.ClickException(
            f"Redis is unreachable at {redis_address}. Start it or set REDIS_URL."
        ) from None


def create_database_if_missing(settings: Settings) -> None:
    name = str(settings.database_url.database)
    with _connect_to_cluster(settings) as connection:
        if connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            return
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        try:
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
        except ProgrammingError as error:
            raise click.ClickException(
                f"Cannot create the database {name} ({error.orig}). Create it or set DATABASE_URL."
            ) from None


@contextmanager
def use_temporary_database(settings: Settings) -> Iterator[None]:
    """Provide an empty database and Redis namespace, and delete both on exit."""
    name = str(settings.database_url.database)
    if not name.startswith(TEMPORARY_DATABASE_PREFIX):
        raise click.ClickException(
            f"Refusing to drop {name}: the database name in DATABASE_URL must start with "
            f"{TEMPORARY_DATABASE_PREFIX}."
        )
    _delete_database_and_redis_keys(settings)
    try:
        create_database_if_missing(settings)
        yield
    finally:
        _delete_database_and_redis_keys(settings)


def _delete_database_and_redis_keys(settings: Settings) -> None:
    with _connect_to_cluster(settings) as connection:
        name = connection.dialect.identifier_preparer.quote(str(settings.database_url.database))
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*", count=1000):
            redis.delete(key)


def _connect_to_cluster(settings: Settings) -> Connection:
    return create_engine(
        settings.database_url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 3},
    ).connect()
