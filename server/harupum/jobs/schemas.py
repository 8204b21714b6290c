from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from harupum.core.industry import Industry
from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, Text
from harupum.core.text_search import MAX_KEYWORD_LENGTH
from harupum.jobs.pay import PayPeriod
from harupum.jobs.sources.base import JobProvider
from harupum.regions.schemas import RegionCode, RegionSchema


class JobSourceKind(StrEnum):
    PUBLIC_SERVICE = "publicService"
    OTHER = "other"


class JobQuerySchema(PageQuerySchema):
    industry = fields.Enum(Industry, by_value=True)
    pay_period = fields.Enum(PayPeriod, by_value=True)
    region = RegionCode()
    lat = fields.Float(validate=validate.Range(min=-90, max=90))
    lng = fields.Float(validate=validate.Range(min=-180, max=180))
    q = Text(min_length=0, max_length=MAX_KEYWORD_LENGTH)

    @validates_schema
    def validate_coordinates(self, query: dict[str, Any], **_kwargs: Any) -> None:
        if ("lat" in query) != ("lng" in query):
            missing_name = "lng" if "lat" in query else "lat"
            raise ValidationError("lat and lng must be given together.", missing_name)


class JobSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    source = fields.Enum(JobSourceKind, by_value=True, required=True)
    provider = fields.Enum(JobProvider, by_value=True, required=True)
    source_id = fields.String(required=True)
    title = fields.String(required=True)
    company = fields.String(required=True)
    industry = fields.Enum(Industry, by_value=True, required=True)
    region = fields.String(required=True, metadata={"description": "Korean names of `regions`."})
    regions = fields.List(fields.Nested(RegionSchema), required=True)
    lat = fields.Float(required=True, allow_none=True)
    lng = fields.Float(required=True, allow_none=True)
    distance_km = fields.Float(
        required=True,
        allow_none=True,
        metadata={"description": "From the requested point to the center of the first region."},
    )
    pay_text = fields.String(required=True)
    pay_period = fields.Enum(PayPeriod, by_value=True, required=True, allow_none=True)
    pay_min_won = fields.Integer(required=True, allow_none=True)
    pay_max_won = fields.Integer(required=True, allow_none=True)
    employment_type = fields.String(required=True, allow_none=True)
    work_schedule = fields.String(required=True, allow_none=True)
    career = fields.String(required=True, allow_none=True)
    education = fields.String(required=True, allow_none=True)
    posted_at = fields.Date(required=True, attribute="posted_on")
    closes_at = fields.Date(required=True, allow_none=True, attribute="closes_on")
    url = fields.String(required=True)


class JobSourceRunSchema(CamelCaseSchema):
    started_at = fields.DateTime(required=True, attribute="last_run_at")
    error = fields.String(required=True, allow_none=True, attribute="last_error")
    last_success_at = fields.DateTime(required=True, allow_none=True)
    consecutive_failure_count = fields.Integer(required=True)
    stored_count = fields.Integer(required=True)
    dropped_count = fields.Integer(required=True)
    malformed_count = fields.Integer(required=True)


class JobSourceStatusSchema(CamelCaseSchema):
    provider = fields.Enum(JobProvider, by_value=True, required=True)
    is_enabled = fields.Boolean(required=True)
    last_run = fields.Nested(JobSourceRunSchema)


JobPageSchema = create_page_schema(JobSchema)
JobSourceStatusPageSchema = create_page_schema(JobSourceStatusSchema)
