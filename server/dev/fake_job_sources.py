from harupum.jobs.gateway import JobSource


def create_fake_job_sources() -> list[JobSource]:
    return []
