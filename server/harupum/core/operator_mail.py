"""Mail to the operator. Members have no email address."""

import logging
from typing import Protocol

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import current_app
from flask_mail import Message

from harupum.core.background import enqueue_after_commit
from harupum.core.extensions import mail
from harupum.core.settings import get_settings

logger = logging.getLogger(__name__)


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailSender:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))


def mail_operator(subject: str, body: str) -> None:
    """Send a plain-text mail from the worker after the current transaction commits."""
    enqueue_after_commit(send_operator_mail, subject, body)


# Flask-Mail has no SMTP timeout, so the time limit ends a stalled connection.
@shared_task(
    soft_time_limit=60,
    autoretry_for=(OSError, SoftTimeLimitExceeded),
    retry_backoff=30,
    max_retries=10,
)
def send_operator_mail(subject: str, body: str) -> None:
    recipient = get_settings().operator_email
    if recipient is None:
        logger.warning("OPERATOR_EMAIL is not set; dropped the mail %r.", subject)
        return
    mail_sender: MailSender = current_app.extensions["gateways"].mail_sender
    single_line_subject = " ".join(subject.split())
    mail_sender.send_mail(recipient, f"[Harupum] {single_line_subject}", body)
