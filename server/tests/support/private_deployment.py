"""gunicorn with the production entry, a Celery worker and its scheduler, on private services.

As a command, this prints the deployment's description as JSON and runs until stdin closes.
"""

import json
import os
import secrets
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from dev.app import SERVER_DIRECTORY
from tests.support.private_services import (
    HOST,
    ServiceProcess,
    find_free_port,
    run_postgresql,
    run_redis,
)

MIGRATION_COMMAND = [sys.executable, "-m", "flask", "db", "upgrade"]
CELERY_ARGUMENTS = ["celery", "--app=tests.support.worker"]


class PrivateDeployment(NamedTuple):
    api_url: str
    environment: dict[str, str]
    processes: dict[str, ServiceProcess]


@contextmanager
def run_private_deployment():
    """Yield a `PrivateDeployment` with an empty database, rate limits and one trusted proxy."""
    with (
        TemporaryDirectory(prefix="harupum_deployment_") as directory,
        run_postgresql() as postgresql,
        run_redis() as redis,
    ):
        environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": postgresql.url,
            "REDIS_URL": redis.url,
            "JWT_SECRET_KEY": secrets.token_hex(32),
            "UPLOAD_DIRECTORY": f"{directory}/uploads",
            "TRUSTED_PROXY_COUNT": "1",
        }
        options = {"cwd": SERVER_DIRECTORY, "env": environment}
        migration = subprocess.run(MIGRATION_COMMAND, capture_output=True, text=True, **options)
        assert migration.returncode == 0, migration.stderr

        def create_process(name, arguments, ready_message):
            return ServiceProcess(
                [sys.executable, "-m", *arguments],
                ready_message=ready_message,
                log_path=Path(directory, f"{name}.log"),
                **options,
            )

        address = f"{HOST}:{find_free_port()}"
        gunicorn_arguments = ["gunicorn", f"--bind={address}", "--workers=2"]
        worker_arguments = [*CELERY_ARGUMENTS, "worker", "--concurrency=2", "--loglevel=info"]
        schedule_flag = f"--schedule={directory}/schedule"
        scheduler_arguments = [*CELERY_ARGUMENTS, "beat", schedule_flag, "--loglevel=info"]
        with (
            create_process("gunicorn", gunicorn_arguments, "Listening at") as gunicorn,
            create_process("worker", worker_arguments, " ready.") as worker,
            create_process("scheduler", scheduler_arguments, "beat: Starting") as scheduler,
        ):
            processes = {
                "postgresql": postgresql.process,
                "redis": redis.process,
                "gunicorn": gunicorn,
                "worker": worker,
                "scheduler": scheduler,
            }
            yield PrivateDeployment(f"http://{address}", environment, processes)


def _serve_until_stdin_closes():
    with run_private_deployment() as (api_url, environment, processes):
        log_paths = {name: str(process.log_path) for name, process in processes.items()}
        description = {"apiUrl": api_url, "environment": environment, "logPaths": log_paths}
        sys.stdout.write(f"{json.dumps(description)}\n")
        sys.stdout.flush()
        sys.stdin.read()


if __name__ == "__main__":
    _serve_until_stdin_closes()
