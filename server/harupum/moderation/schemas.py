from marshmallow import fields, validate

from harupum.community.models import ContentStatus, HiddenReason, TargetType
from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, Text
from harupum.moderation.models import CaseStatus, ReportReason, SuspensionDuration

MAX_NOTE_LENGTH = 300

_MODERATOR_REASONS = [reason.value for reason in HiddenReason if reason is not HiddenReason.REPORTS]


class TargetInputSchema(CamelCaseSchema):
    target_type = fields.Enum(TargetType, by_value=True, required=True)
    target_id = fields.UUID(required=True)


class ReportInputSchema(TargetInputSchema):
    reason = fields.Enum(ReportReason, by_value=True, required=True)


class ReportSchema(CamelCaseSchema):
    id = fields.UUID(required=True)


class BlockInputSchema(TargetInputSchema):
    """Names the member to block by a post or comment of theirs."""


class BlockSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    nickname = fields.String(required=True, metadata={"description": "At the time of the block."})
    created_at = fields.DateTime(required=True)


class HideInputSchema(TargetInputSchema):
    reason = fields.String(required=True, validate=validate.OneOf(_MODERATOR_REASONS))
    note = Text(load_default="", min_length=0, max_length=MAX_NOTE_LENGTH)


class CaseQuerySchema(PageQuerySchema):
    status = fields.Enum(CaseStatus, by_value=True, load_default=CaseStatus.OPEN)


class ContentTextSchema(CamelCaseSchema):
    title = fields.String(required=True, allow_none=True)
    body = fields.String(required=True)
    site_name = fields.String(required=True, allow_none=True)


class ReasonCountSchema(CamelCaseSchema):
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    count = fields.Integer(required=True)


class ModerationCaseSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(CaseStatus, by_value=True, required=True)
    note = fields.String(required=True)
    queued_at = fields.DateTime(required=True)
    decision_due_at = fields.DateTime(required=True, allow_none=True)
    target_type = fields.Enum(TargetType, by_value=True, required=True)
    target_id = fields.UUID(required=True)
    post_id = fields.UUID(required=True)
    content_status = fields.Enum(ContentStatus, by_value=True, required=True)
    hidden_reason = fields.Enum(HiddenReason, by_value=True, required=True, allow_none=True)
    author_nickname = fields.String(required=True, allow_none=True)
    is_author_suspended = fields.Boolean(required=True)
    reason_counts = fields.List(fields.Nested(ReasonCountSchema), required=True)
    reported_texts = fields.List(fields.Nested(ContentTextSchema), required=True)
    current_text = fields.Nested(
        ContentTextSchema,
        metadata={"description": "Absent if deleted or equal to the last of reportedTexts."},
    )


class ModerationSummarySchema(CamelCaseSchema):
    open_case_count = fields.Integer(required=True)


class SuspensionInputSchema(TargetInputSchema):
    duration = fields.Enum(SuspensionDuration, by_value=True, required=True)


class SuspensionSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    nickname = fields.String(required=True)
    suspended_at = fields.DateTime(required=True)
    suspended_until = fields.DateTime(required=True, allow_none=True)


class AuditEntrySchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    moderator_nickname = fields.String(required=True, allow_none=True)
    action = fields.String(required=True)
    target_type = fields.String(required=True)
    target_id = fields.String(required=True, allow_none=True)
    details = fields.Dict(keys=fields.String(), required=True)
    created_at = fields.DateTime(required=True)


BlockPageSchema = create_page_schema(BlockSchema)
ModerationCasePageSchema = create_page_schema(ModerationCaseSchema)
SuspensionPageSchema = create_page_schema(SuspensionSchema)
AuditEntryPageSchema = create_page_schema(AuditEntrySchema)
