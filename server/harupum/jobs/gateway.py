"""Creates the job sources at start-up and looks them up afterwards."""

from collections.abc import Sequence

from flask import current_app

from harupum.core.settings import Settings
from harupum.jobs.sources.base import JobSource
from harupum.jobs.sources.jobaba import JobabaSource
from harupum.jobs.sources.saramin import SaraminSource
from harupum.jobs.sources.work24 import Work24Source

__all__ = ["JobSource", "create_job_sources", "get_job_sources"]


def create_job_sources(settings: Settings) -> list[JobSource]:
    """Create the adapter of each source whose API key is set."""
    sources: list[JobSource] = []
    if settings.work24_api_key:
        sources.append(Work24Source(settings.work24_api_key))
    if settings.saramin_api_key:
        sources.append(SaraminSource(settings.saramin_api_key))
    if settings.jobaba_api_key:
        sources.append(JobabaSource(settings.jobaba_api_key))
    return sources


def get_job_sources() -> Sequence[JobSource]:
    sources: Sequence[JobSource] = current_app.extensions["gateways"].job_sources
    return sources
