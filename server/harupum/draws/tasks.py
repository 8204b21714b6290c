from celery import shared_task
from celery.schedules import crontab

from harupum.core.background import PeriodicTask
from harupum.draws.closing import close_due_draws
from harupum.draws.result_fetching import settle_due_draws


@shared_task
def advance_draws() -> None:
    close_due_draws()
    settle_due_draws()


PERIODIC_TASKS = [PeriodicTask(advance_draws, crontab(minute="*"))]
