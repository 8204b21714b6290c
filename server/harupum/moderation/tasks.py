from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab

from harupum.core.background import PeriodicTask
from harupum.core.korea_time import get_utc_now
from harupum.core.operator_mail import mail_operator
from harupum.moderation.models import ModerationCase
from harupum.moderation.queue import count_open_cases

REMINDER_PERIOD = timedelta(days=7)


@shared_task
def send_takedown_reminder() -> None:
    """Mail the operator if a takedown decision is overdue or due within `REMINDER_PERIOD`."""
    due_count = count_open_cases(ModerationCase.decision_due_at <= get_utc_now() + REMINDER_PERIOD)
    if due_count == 0:
        return
    mail_operator(
        "게시 중단 요청의 결정 기한이 다가와요 / Takedown decisions are due",
        f"기한이 지났거나 {REMINDER_PERIOD.days}일 안에 끝나는 요청이 {due_count}건 있어요. "
        "더보기 > 운영자 메뉴 > 신고함에서 결정해 주세요.\n\n"
        f"Takedown requests overdue or due within {REMINDER_PERIOD.days} days: {due_count}. "
        "Decide in More > Operator > Report queue.",
    )


PERIODIC_TASKS = [PeriodicTask(send_takedown_reminder, crontab(hour=9, minute=0))]
