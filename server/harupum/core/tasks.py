from celery import shared_task
from celery.schedules import crontab

from harupum.core.background import PeriodicTask
from harupum.core.idempotency import delete_expired_idempotency_records


@shared_task
def purge_idempotency_records() -> None:
    delete_expired_idempotency_records()


PERIODIC_TASKS = [PeriodicTask(purge_idempotency_records, crontab(hour=3, minute=10))]
