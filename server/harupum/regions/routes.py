from harupum.core.api import ApiBlueprint
from harupum.core.pagination import Page
from harupum.regions.catalog import CITIES, PROVINCES, Region
from harupum.regions.schemas import RegionPageSchema

blueprint = ApiBlueprint("regions", __name__)


@blueprint.get("/regions")
@blueprint.response(200, RegionPageSchema)
def list_regions() -> Page[Region]:
    """List every province and city in one page. A province has no `parentCode`."""
    return Page(PROVINCES + CITIES, next_cursor=None)
