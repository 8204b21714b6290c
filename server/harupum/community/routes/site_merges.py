from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_moderator
from harupum.community.schemas import SiteMergeSchema
from harupum.community.site_merges import merge_sites
from harupum.core.api import ApiBlueprint
from harupum.site_ratings.schemas import SiteDetailSchema
from harupum.site_ratings.service import get_site_detail

blueprint = ApiBlueprint("siteMerges", __name__)


@blueprint.post("/sites/<uuid:site_id>/merge", tags=["sites"])
@require_moderator
@blueprint.arguments(SiteMergeSchema)
@blueprint.response(200, SiteDetailSchema)
def merge_site(values: dict[str, Any], site_id: UUID) -> dict[str, Any]:
    """Merge a site into the target site, which keeps its name, and return the result."""
    merge_sites(get_current_member(), site_id, values["target_site_id"])
    return get_site_detail(values["target_site_id"])
