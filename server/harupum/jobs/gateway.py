from collections.abc import Sequence
from typing import Protocol

from flask import current_app

from harupum.core.settings import Settings


class JobSource(Protocol):
    pass


def create_job_sources(settings: Settings) -> list[JobSource]:
    return []


def get_job_sources() -> Sequence[JobSource]:
    job_sources: Sequence[JobSource] = current_app.extensions["gateways"].job_sources
    return job_sources
