import logging
from typing import NamedTuple

logger = logging.getLogger(__name__)


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class FakeMailSender:
    """Records and logs each mail instead of sending it."""

    def __init__(self) -> None:
        self.sent_mails: list[SentMail] = []

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.sent_mails.append(SentMail(recipient, subject, body))
        logger.warning("Mail to %s: %s\n%s", recipient, subject, body)
