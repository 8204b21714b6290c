from marshmallow import fields

from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, Text
from harupum.core.text_search import MAX_KEYWORD_LENGTH
from harupum.site_ratings.models import ANSWER_METRICS

MAX_COMPANY_LENGTH = 200


class SiteQuerySchema(PageQuerySchema):
    keyword = Text(min_length=0, max_length=MAX_KEYWORD_LENGTH, load_default="", data_key="q")
    company = Text(min_length=0, max_length=MAX_COMPANY_LENGTH, load_default=None, allow_none=False)


class SiteSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    review_count = fields.Integer(
        required=True, metadata={"description": "Counts each member's latest review once."}
    )
    average_rating = fields.Float(required=True, allow_none=True)


class AnswerTallySchema(CamelCaseSchema):
    yes_count = fields.Integer(required=True)
    total_count = fields.Integer(required=True)


SiteAnswersSchema = CamelCaseSchema.from_dict(
    {metric.value: fields.Nested(AnswerTallySchema, required=True) for metric in ANSWER_METRICS},
    name="SiteAnswersSchema",
)


class SiteDetailSchema(SiteSchema):
    rating_counts = fields.List(
        fields.Integer(),
        required=True,
        metadata={"description": "Member counts for the ratings 1 to 5, in that order."},
    )
    answers = fields.Nested(SiteAnswersSchema, required=True)
    median_pay_won = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "Rounded to 10,000 won; null until five members have given one."},
    )
    latest_review_at = fields.DateTime(required=True, allow_none=True)


SitePageSchema = create_page_schema(SiteSchema)
