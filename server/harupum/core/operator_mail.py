"""Mail to the operator. Members have no email address."""

import logging
import ssl
from smtplib import SMTP
from typing import Protocol

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message

from harupum.core.background import enqueue_after_commit
from harupum.core.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 30


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailSender:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=body))


def mail_operator(subject: str, body: str) -> None:
    """Send a plain-text mail from the worker after the current transaction commits."""
    enqueue_after_commit(send_operator_mail, subject, body)


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)
def send_operator_mail(subject: str, body: str) -> None:
    recipient = get_settings().operator_email
    if recipient is None:
        logger.warning("OPERATOR_EMAIL is not set; dropped the mail %r.", subject)
        return
    mail_sender: MailSender = current_app.extensions["gateways"].mail_sender
    single_line_subject = " ".join(subject.split())
    mail_sender.send_mail(recipient, f"[Harupum] {single_line_subject}", body)
