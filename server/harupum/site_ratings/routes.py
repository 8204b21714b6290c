from typing import Any
from uuid import UUID

from harupum.core.api import ApiBlueprint
from harupum.core.pagination import Page
from harupum.site_ratings import service
from harupum.site_ratings.schemas import SiteDetailSchema, SitePageSchema, SiteQuerySchema

blueprint = ApiBlueprint("sites", __name__)


@blueprint.get("/sites")
@blueprint.arguments(SiteQuerySchema, location="query")
@blueprint.response(200, SitePageSchema)
def list_sites(query: dict[str, Any]) -> Page[Any]:
    """List the sites that match a keyword or a job's company, the most reviewed first."""
    return service.list_sites(**query)


@blueprint.get("/sites/<uuid:site_id>")
@blueprint.response(200, SiteDetailSchema)
def get_site(site_id: UUID) -> dict[str, Any]:
    """Return a site's ratings. The id of a merged site returns the site that replaced it."""
    return service.get_site_detail(site_id)
