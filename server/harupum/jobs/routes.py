from typing import Any
from uuid import UUID

from harupum.accounts.auth import require_moderator
from harupum.core.api import ApiBlueprint
from harupum.core.pagination import Page
from harupum.jobs import service
from harupum.jobs.commands import sync_jobs
from harupum.jobs.queries import JobFilters
from harupum.jobs.schemas import JobPageSchema, JobQuerySchema, JobSchema, JobSourceStatusPageSchema

blueprint = ApiBlueprint("jobs", __name__)
blueprint.cli.help = "Gather job listings."
blueprint.cli.add_command(sync_jobs)


@blueprint.get("/jobs")
@blueprint.arguments(JobQuerySchema, location="query")
@blueprint.response(200, JobPageSchema)
def list_jobs(query: dict[str, Any]) -> Page[service.Job]:
    """List open jobs newest first or, with `lat` and `lng`, those within 30 km nearest first."""
    filters = JobFilters(
        industry=query.get("industry"),
        pay_period=query.get("pay_period"),
        region_code=query.get("region"),
        keyword=query.get("q", "").strip(),
    )
    cursor, limit = query["cursor"], query["limit"]
    if "lat" in query:
        return service.list_nearest_jobs(filters, query["lat"], query["lng"], cursor, limit)
    return service.list_newest_jobs(filters, cursor, limit)


@blueprint.get("/jobs/<uuid:job_id>")
@blueprint.response(200, JobSchema)
def get_job(job_id: UUID) -> service.Job:
    """Return one open job."""
    return service.get_job(job_id)


@blueprint.get("/job-sources")
@require_moderator
@blueprint.response(200, JobSourceStatusPageSchema)
def list_job_sources() -> Page[dict[str, Any]]:
    """List each job source with its last run."""
    return Page(service.list_source_statuses(), next_cursor=None)
