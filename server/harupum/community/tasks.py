from celery import shared_task
from celery.schedules import crontab

from harupum.community.post_images import delete_expired_unattached_images
from harupum.core.background import PeriodicTask


@shared_task
def purge_unattached_images() -> None:
    delete_expired_unattached_images()


PERIODIC_TASKS = [PeriodicTask(purge_unattached_images, crontab(minute=40))]
