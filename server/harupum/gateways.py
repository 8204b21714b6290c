"""The server's connections to outside services. The entry point passes them to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass

from harupum.core.operator_mail import MailSender, SmtpMailSender
from harupum.core.settings import Settings
from harupum.draws.lottery import DhlotteryClient, LotteryClient
from harupum.jobs.gateway import JobSource, create_job_sources


@dataclass
class Gateways:
    job_sources: Sequence[JobSource]
    lottery_client: LotteryClient
    mail_sender: MailSender


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(create_job_sources(settings), DhlotteryClient(), SmtpMailSender())
