from marshmallow import fields, validate

from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText, Text
from harupum.essentials.models import EssentialCategory

MAX_INDEX = 10_000


class EssentialQuerySchema(PageQuerySchema):
    category = fields.Enum(EssentialCategory, by_value=True, load_default=None, allow_none=False)


class EssentialUpdateSchema(CamelCaseSchema):
    category = fields.Enum(EssentialCategory, by_value=True, required=True)
    name = PublicText(required=True, min_length=2, max_length=60)
    affiliate_url = Text(required=True, max_length=2000, validate=validate.URL(schemes={"https"}))
    image_id = fields.UUID(metadata={"description": "From POST /images. Omit to keep the image."})


class EssentialInputSchema(EssentialUpdateSchema):
    image_id = fields.UUID(required=True, metadata={"description": "From POST /images."})


class EssentialPositionSchema(CamelCaseSchema):
    index = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=0, max=MAX_INDEX)
    )


class EssentialItemSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    category = fields.Enum(EssentialCategory, by_value=True, required=True)
    name = fields.String(required=True)
    image_url = fields.String(required=True)
    affiliate_url = fields.String(required=True)
    sort_order = fields.Integer(required=True)


EssentialItemPageSchema = create_page_schema(EssentialItemSchema)
