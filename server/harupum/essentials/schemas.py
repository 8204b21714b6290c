from typing import Any
from urllib.parse import urlsplit

from marshmallow import ValidationError, fields, validate

from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText, Text
from harupum.essentials.models import EssentialCategory

MAX_INDEX = 10_000


class HttpsUrl(Text):
    """An https URL with a lower-case scheme, because Android finds no browser for `Https`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.URL(schemes={"https"}), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        try:
            url = urlsplit(text)
        except ValueError:
            raise ValidationError("Not a valid URL.") from None
        if url.username is not None:
            raise ValidationError("Must not contain a user name.")
        return url.geturl()


class EssentialQuerySchema(PageQuerySchema):
    category = fields.Enum(EssentialCategory, by_value=True, load_default=None, allow_none=False)


class EssentialUpdateSchema(CamelCaseSchema):
    category = fields.Enum(EssentialCategory, by_value=True, required=True)
    name = PublicText(required=True, min_length=2, max_length=60)
    affiliate_url = HttpsUrl(required=True, max_length=2000)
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
