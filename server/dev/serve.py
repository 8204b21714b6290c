"""Runs the API under gunicorn, with a Celery worker and its scheduler in this process."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import threading
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from http.client import HTTPConnection, HTTPException

import click
import flask_migrate
from celery import Celery
from celery.beat import Scheduler, Service

from dev.app import SERVER_DIRECTORY, create_development_app, load_development_settings
from dev.seed import seed_empty_database
from dev.services import check_services, create_database_if_missing, use_temporary_database

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
POLL_INTERVAL_SECONDS = 0.05


def run_server(host: str, port: int, *, is_temporary: bool, has_sample_content: bool) -> None:
    """Serve until a stop signal arrives."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_on_signal)
    settings = load_development_settings()
    check_services(settings)
    with ExitStack() as stack:
        listener = stack.enter_context(_open_listener(host, port))
        if is_temporary:
            stack.enter_context(use_temporary_database(settings))
            stack.enter_context(_use_temporary_upload_directory())
        else:
            create_database_if_missing(settings)

        app = create_development_app()
        with app.app_context():
            flask_migrate.upgrade(revision="heads")
            seed_empty_database(has_sample_content=has_sample_content)

        gunicorn = stack.enter_context(_run_gunicorn(listener))
        _start_celery_threads(app.extensions["celery"])
        bound_port = listener.getsockname()[1]
        _wait_until_healthy(host, bound_port, gunicorn)
        click.echo(f"API ready at http://{host}:{bound_port}")
        sys.exit(gunicorn.wait())


def _exit_on_signal(*_signal_details: object) -> None:
    # A second signal must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def _open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise click.ClickException(
            f"Cannot listen on {host}:{port}: {error.strerror}. Set API_HOST or API_PORT."
        ) from None


@contextmanager
def _use_temporary_upload_directory() -> Iterator[None]:
    """Replace UPLOAD_DIRECTORY, so that the cleanup can never delete a configured directory."""
    os.environ["UPLOAD_DIRECTORY"] = upload_directory = tempfile.mkdtemp(prefix="harupum_test_")
    try:
        yield
    finally:
        shutil.rmtree(upload_directory)


@contextmanager
def _run_gunicorn(listener: socket.socket) -> Iterator[subprocess.Popen[bytes]]:
    options = [
        f"--bind=fd://{listener.fileno()}",
        "--workers=2",
        "--graceful-timeout=0",
        "--log-level=warning",
    ]
    process = subprocess.Popen(
        [sys.executable, "-m", "gunicorn", *options, "dev.app:create_development_app('gevent')"],
        cwd=SERVER_DIRECTORY,
        pass_fds=[listener.fileno()],
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


def _start_celery_threads(celery_app: Celery) -> None:
    """Start daemon threads, which end with this process."""
    worker = celery_app.WorkController(
        pool_cls="solo",
        concurrency=1,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    scheduler = Service(celery_app, scheduler_cls=Scheduler)
    for service in (worker, scheduler):
        threading.Thread(target=service.start, daemon=True).start()


def _wait_until_healthy(host: str, port: int, gunicorn: subprocess.Popen[bytes]) -> None:
    while not _is_healthy(host, port):
        if gunicorn.poll() is not None:
            raise click.ClickException(f"gunicorn exited with status {gunicorn.returncode}.")
        time.sleep(POLL_INTERVAL_SECONDS)


def _is_healthy(host: str, port: int) -> bool:
    connection = HTTPConnection(host, port, timeout=1)
    try:
        connection.request("GET", "/health")
        return connection.getresponse().status == 200
    except (OSError, HTTPException):
        return False
    finally:
        connection.close()
