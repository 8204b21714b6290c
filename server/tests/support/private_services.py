"""PostgreSQL and Redis servers that belong to one test run, on loopback ports of their own."""

import os
import shutil
import signal
import socket
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from tests.support.concurrency import wait_until

HOST = "127.0.0.1"


class ServiceProcess:
    """A restartable process that is ready once it has logged `ready_message`."""

    def __init__(self, command, *, ready_message, log_path, kill_signal=signal.SIGKILL, **options):
        self.command = command
        self.ready_message = ready_message
        self.log_path = log_path
        self.kill_signal = kill_signal
        self.popen_options = options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_details):
        self.kill()

    def start(self):
        with self.log_path.open("ab") as log_file:
            log_offset = log_file.tell()
            self.process = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
                **self.popen_options,
            )
        try:
            wait_until(lambda: self._is_ready(log_offset))
        except BaseException:
            self.kill()
            raise

    def kill(self):
        """End the process and its children without a clean shutdown."""
        if self.process.poll() is None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()

    @contextmanager
    def cause_outage(self):
        """Kill the process, and start it again on exit, as a supervisor would."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    def read_log(self, offset=0):
        return self.log_path.read_bytes()[offset:].decode(errors="replace")

    def _is_ready(self, log_offset):
        output = self.read_log(log_offset)
        assert self.process.poll() is None, f"{self.command} exited:\n{output}"
        return self.ready_message in output


class Service(NamedTuple):
    process: ServiceProcess
    url: str


@contextmanager
def run_postgresql():
    """Yield the `Service` of a new cluster with the default log settings."""
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else os.geteuid()
    port = find_free_port()
    with TemporaryDirectory(prefix="harupum_postgresql_") as directory:
        shutil.chown(directory, user)
        options = {"user": user, "cwd": directory, "env": {"PGDATA": "data", "LC_ALL": "C"}}
        initdb_flags = ["--username=harupum", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.check_output([binary_directory / "initdb", *initdb_flags], **options)
        # fsync protects against a crash of the operating system, which no test causes.
        flags = ["-h", HOST, f"--port={port}", "--unix_socket_directories=", "--fsync=off"]
        with ServiceProcess(
            [binary_directory / "postgres", *flags],
            ready_message="ready to accept connections",
            log_path=Path(directory, "postgresql.log"),
            # SIGQUIT forces crash recovery as SIGKILL does, and also frees the shared memory.
            kill_signal=signal.SIGQUIT,
            **options,
        ) as process:
            yield Service(process, f"postgresql://harupum@{HOST}:{port}/postgres")


@contextmanager
def run_redis():
    """Yield the `Service` of a Redis server that loses all data when it restarts."""
    port = find_free_port()
    with (
        TemporaryDirectory(prefix="harupum_redis_") as directory,
        ServiceProcess(
            ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
            ready_message="Ready to accept connections",
            log_path=Path(directory, "redis.log"),
            cwd=directory,
        ) as process,
    ):
        yield Service(process, f"redis://{HOST}:{port}/0")


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]
