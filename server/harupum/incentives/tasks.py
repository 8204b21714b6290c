from datetime import timedelta

from celery import shared_task

from harupum.core.background import PeriodicTask
from harupum.core.extensions import db
from harupum.incentives.alerts import lock_next_unsent_notice, send_alert


@shared_task
def send_incentive_alerts() -> None:
    """Send the alert of every unsent notice, each in its own transaction."""
    while notice := lock_next_unsent_notice():
        send_alert(notice)
        db.session.commit()


# Publishing enqueues the task at once. The schedule covers a message that Redis or a worker lost.
PERIODIC_TASKS = [PeriodicTask(send_incentive_alerts, timedelta(minutes=1))]
