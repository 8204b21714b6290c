from datetime import date

from marshmallow import ValidationError, fields, validate

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.core.pagination import create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText
from harupum.incentives.models import NoticeStatus
from harupum.notifications.schemas import MAX_INCENTIVE_WON
from harupum.regions.schemas import RegionCode

MAX_SITE_LENGTH = 60
MAX_VALID_DAYS = 365

_validate_amount = validate.Range(min=1, max=MAX_INCENTIVE_WON)


def _validate_valid_date(valid_date: date) -> None:
    if not 0 <= (valid_date - get_korea_today()).days <= MAX_VALID_DAYS:
        raise ValidationError(f"Must be today in Korea or at most {MAX_VALID_DAYS} days later.")


class IncentiveCriteriaSchema(CamelCaseSchema):
    """The fields that decide which members a notice reaches."""

    region = RegionCode(required=True)
    amount_won = fields.Integer(required=True, validate=_validate_amount)


class IncentiveNoticeInputSchema(CamelCaseSchema):
    site = PublicText(max_length=MAX_SITE_LENGTH, required=True)
    industry = fields.Enum(Industry, by_value=True, required=True)
    region = RegionCode(required=True)
    amount_won = fields.Integer(strict=True, required=True, validate=_validate_amount)
    valid_date = fields.Date(required=True, validate=_validate_valid_date)


class IncentiveNoticeSchema(IncentiveNoticeInputSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(NoticeStatus, by_value=True, required=True)
    created_at = fields.DateTime(required=True)


class PublishedIncentiveSchema(IncentiveNoticeSchema):
    """The operator's view. `recipientCount` is null until the alert has been sent."""

    recipient_count = fields.Integer(required=True, allow_none=True)


class IncentiveReachSchema(CamelCaseSchema):
    member_count = fields.Integer(required=True)


IncentiveNoticePageSchema = create_page_schema(IncentiveNoticeSchema)
PublishedIncentivePageSchema = create_page_schema(PublishedIncentiveSchema)
