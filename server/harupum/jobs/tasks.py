from celery import shared_task
from celery.schedules import crontab

from harupum.core.background import PeriodicTask
from harupum.jobs.gateway import get_job_sources
from harupum.jobs.sync import sync_source

# Saramin's daily quota depends on this interval; see MAX_PAGES_PER_SEARCH.
SYNC_INTERVAL_HOURS = 3


@shared_task
def sync_job_sources() -> None:
    for source in get_job_sources():
        sync_source(source)


PERIODIC_TASKS = [
    PeriodicTask(sync_job_sources, crontab(hour=f"*/{SYNC_INTERVAL_HOURS}", minute=1))
]
