from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import delete

from harupum.core.background import PeriodicTask
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def purge_old_notifications() -> None:
    """Delete notifications older than `RETENTION_PERIOD`; their recipient rows cascade."""
    cutoff = get_utc_now() - RETENTION_PERIOD
    db.session.execute(delete(Notification).where(Notification.created_at < cutoff))


PERIODIC_TASKS = [PeriodicTask(purge_old_notifications, crontab(minute=40))]
