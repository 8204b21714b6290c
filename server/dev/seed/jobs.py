from dev.seed.accounts import SeedMembers
from harupum.jobs.gateway import get_job_sources
from harupum.jobs.sync import sync_source


def seed_jobs(_members: SeedMembers) -> None:
    for source in get_job_sources():
        sync_source(source)
