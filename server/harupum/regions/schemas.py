from typing import Any

from marshmallow import fields, validate

from harupum.core.pagination import create_page_schema
from harupum.core.schemas import CamelCaseSchema
from harupum.regions.catalog import CITIES, PROVINCES

# Not in `validators`, where it would become an OpenAPI enum that the next merger breaks.
_validate_region_code = validate.OneOf(
    {region.code for region in PROVINCES + CITIES},
    error="Must be a province or city code from GET /regions.",
)


class RegionCode(fields.String):
    """The five-digit code of a current province or city."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        code = super()._deserialize(value, attr, data, **kwargs)
        _validate_region_code(code)
        return code


class RegionSchema(CamelCaseSchema):
    code = fields.String(required=True)
    parent_code = fields.String(required=True, allow_none=True)
    name = fields.String(required=True)
    name_en = fields.String(required=True)
    full_name = fields.String(required=True)
    full_name_en = fields.String(required=True)


RegionPageSchema = create_page_schema(RegionSchema)
