"""Celery integration: every task runs in an application context and one transaction."""

import ssl
from datetime import timedelta
from typing import Any, NamedTuple

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from harupum.core.extensions import db
from harupum.core.settings import Settings
from harupum.core.transactions import run_after_commit


class PeriodicTask(NamedTuple):
    """A task and its schedule. A `crontab` is in Korea time."""

    task: "Task[[], Any]"
    schedule: crontab | timedelta


def enqueue_after_commit(task: "Task[..., Any]", *args: object) -> None:
    """Send `task` to the worker after the transaction commits. `args` must be JSON values."""
    run_after_commit(lambda: task.delay(*args))


def init_celery(app: Flask, settings: Settings, periodic_tasks: list[PeriodicTask]) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                result = self.run(*args, **kwargs)
                db.session.commit()
                return result

    celery_app = Celery(app.name, task_cls=TransactionalTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:celery:",
            # A web process gives up quickly when Redis is down; the worker reconnects forever.
            "max_retries": 0,
            "socket_connect_timeout": 1,
            "socket_timeout": 5,
        },
        broker_connection_max_retries=None,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        timezone="Asia/Seoul",
        beat_schedule={
            task.name: {"task": task.name, "schedule": schedule}
            for task, schedule in periodic_tasks
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # By default Celery accepts any certificate.
        celery_app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    celery_app.set_default()
    app.extensions["celery"] = celery_app
