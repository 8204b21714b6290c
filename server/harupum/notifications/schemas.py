from typing import Any

from marshmallow import fields, pre_dump, validate

from harupum.core.pagination import MAX_PAGE_SIZE, create_page_schema
from harupum.core.schemas import CamelCaseSchema, Text
from harupum.notifications.inbox import InboxRow
from harupum.notifications.models import ModerationOutcome, NotificationType
from harupum.regions.schemas import RegionCode

MAX_INCENTIVE_WON = 2_000_000
MAX_ALERT_REGIONS = 20


class IncentiveDetailsSchema(CamelCaseSchema):
    notice_id = fields.UUID(required=True)
    site = fields.String(required=True)
    amount_won = fields.Integer(required=True)
    valid_date = fields.String(required=True, metadata={"format": "date"})


class ReplyDetailsSchema(CamelCaseSchema):
    post_id = fields.UUID(required=True)


class ModerationDetailsSchema(CamelCaseSchema):
    outcome = fields.String(
        required=True, validate=validate.OneOf([outcome.value for outcome in ModerationOutcome])
    )
    post_id = fields.UUID(required=True, allow_none=True)


class DrawResultDetailsSchema(CamelCaseSchema):
    week_id = fields.String(required=True)
    is_winner = fields.Boolean(required=True)
    is_late_voucher = fields.Boolean(
        metadata={"description": "True if this announces a voucher assigned after settlement."}
    )


class NotificationSchema(CamelCaseSchema):
    """The field that `type` names holds the details; the other three are absent."""

    id = fields.UUID(required=True, attribute="notification_id")
    type = fields.Enum(NotificationType, by_value=True, required=True)
    incentive = fields.Nested(IncentiveDetailsSchema)
    reply = fields.Nested(ReplyDetailsSchema)
    moderation = fields.Nested(ModerationDetailsSchema)
    draw_result = fields.Nested(DrawResultDetailsSchema)
    actor_nickname = fields.String(required=True, allow_none=True)
    is_read = fields.Boolean(required=True)
    is_expired = fields.Boolean(required=True)
    created_at = fields.DateTime(required=True)

    @pre_dump
    def nest_details(self, row: InboxRow, **_options: Any) -> dict[str, Any]:
        return row._asdict() | {row.type.name.lower(): row.details}


NotificationPageSchema = create_page_schema(NotificationSchema)


class UnreadCountSchema(CamelCaseSchema):
    unread_count = fields.Integer(required=True)


class DeliveryReceiptSchema(CamelCaseSchema):
    notification_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(min=1, max=MAX_PAGE_SIZE)
    )


class PushTokenSchema(CamelCaseSchema):
    token = Text(max_length=255, required=True)


class AlertPrefsSchema(CamelCaseSchema):
    incentives = fields.Boolean(required=True)
    min_amount_won = fields.Integer(
        strict=True, load_default=None, validate=validate.Range(min=0, max=MAX_INCENTIVE_WON)
    )
    regions = fields.List(
        RegionCode(), required=True, validate=validate.Length(max=MAX_ALERT_REGIONS)
    )
    draw_results = fields.Boolean(required=True)
    replies = fields.Boolean(required=True)
