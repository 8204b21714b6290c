from marshmallow import fields

from harupum.core.pagination import create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText


class AnnouncementInputSchema(CamelCaseSchema):
    title = PublicText(required=True, min_length=2, max_length=60)
    body = PublicText(required=True, min_length=10, max_length=5000)


class AnnouncementSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    created_at = fields.DateTime(required=True)


AnnouncementPageSchema = create_page_schema(AnnouncementSchema)
