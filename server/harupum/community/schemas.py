from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from harupum.community.board_rules import find_board_errors
from harupum.community.models import Board, ContentStatus, HiddenReason
from harupum.core.industry import Industry
from harupum.core.pagination import PageQuerySchema, create_page_schema
from harupum.core.schemas import CamelCaseSchema, PublicText, Text
from harupum.core.text_search import MAX_KEYWORD_LENGTH
from harupum.images.storage import ImageSize
from harupum.site_ratings.models import MAX_RATING, MIN_RATING
from harupum.sites.names import normalize_site_name

MAX_IMAGE_COUNT = 5
# The minimum refuses an amount typed in units of 10,000 won, which would distort the median.
MIN_PAY_WON = 10_000
MAX_PAY_WON = 2_000_000


def _create_title_field(*, required: bool) -> PublicText:
    return PublicText(min_length=2, max_length=60, required=required)


def _create_body_field(*, required: bool) -> PublicText:
    return PublicText(min_length=10, max_length=5000, required=required)


def _create_answer_field() -> fields.Boolean:
    return fields.Boolean(truthy={True}, falsy={False}, allow_none=True)


def _validate_site_name(name: str) -> None:
    if name and not normalize_site_name(name):
        raise ValidationError("Must hold a letter or digit besides the company form.")


def _validate_distinct_ids(ids: list[UUID]) -> None:
    if len(set(ids)) < len(ids):
        raise ValidationError("Must not repeat an id.")


class PostUpdateSchema(CamelCaseSchema):
    """An omitted field keeps its value, and null clears it."""

    title = _create_title_field(required=False)
    body = _create_body_field(required=False)
    image_ids = fields.List(
        fields.UUID(), validate=[validate.Length(max=MAX_IMAGE_COUNT), _validate_distinct_ids]
    )
    site_name = PublicText(
        min_length=0, max_length=60, allow_none=True, validate=_validate_site_name
    )
    industry = fields.Enum(Industry, by_value=True, allow_none=True)
    rating = fields.Integer(
        strict=True, allow_none=True, validate=validate.Range(MIN_RATING, MAX_RATING)
    )
    paid_on_time = _create_answer_field()
    breaks_kept = _create_answer_field()
    safety_gear_provided = _create_answer_field()
    meal_provided = _create_answer_field()
    shuttle_provided = _create_answer_field()
    pay_won = fields.Integer(
        strict=True, allow_none=True, validate=validate.Range(MIN_PAY_WON, MAX_PAY_WON)
    )

    @post_load
    def clear_blank_site_name(self, values: dict[str, Any], **_options: Any) -> dict[str, Any]:
        return values | {"site_name": None} if values.get("site_name") == "" else values


class PostInputSchema(PostUpdateSchema):
    board = fields.Enum(Board, by_value=True, required=True)
    title = _create_title_field(required=True)
    body = _create_body_field(required=True)

    @validates_schema
    def validate_board_fields(self, values: dict[str, Any], **_options: Any) -> None:
        if errors := find_board_errors(values["board"], self.clear_blank_site_name(values)):
            raise ValidationError(errors)


class PostQuerySchema(PageQuerySchema):
    board = fields.Enum(Board, by_value=True, load_default=None, allow_none=False)
    site_id = fields.UUID(load_default=None, allow_none=False)
    keyword = Text(min_length=0, max_length=MAX_KEYWORD_LENGTH, load_default="", data_key="q")


class _ContentSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    author_nickname = fields.String(
        required=True, allow_none=True, metadata={"description": "Null after account deletion."}
    )
    is_author = fields.Boolean(required=True)
    status = fields.Enum(ContentStatus, by_value=True, required=True)
    hidden_reason = fields.Enum(HiddenReason, by_value=True, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class LikeStateSchema(CamelCaseSchema):
    like_count = fields.Integer(required=True)
    is_liked = fields.Boolean(required=True)


class _PostHeaderSchema(_ContentSchema, LikeStateSchema):
    board = fields.Enum(Board, by_value=True, required=True)
    title = fields.String(required=True)
    comment_count = fields.Integer(required=True)
    site_id = fields.UUID(required=True, allow_none=True)
    site_name = fields.String(required=True, allow_none=True)
    industry = fields.Enum(Industry, by_value=True, required=True, allow_none=True)
    rating = fields.Integer(required=True, allow_none=True)
    image_urls = fields.List(
        fields.String(),
        required=True,
        metadata={"description": "Paths relative to the API's base URL."},
    )


class PostSummarySchema(_PostHeaderSchema):
    excerpt = fields.String(required=True)


class PostSchema(_PostHeaderSchema):
    body = fields.String(required=True)
    updated_at = fields.DateTime(required=True)
    is_edited = fields.Boolean(required=True)
    paid_on_time = fields.Boolean(required=True, allow_none=True)
    breaks_kept = fields.Boolean(required=True, allow_none=True)
    safety_gear_provided = fields.Boolean(required=True, allow_none=True)
    meal_provided = fields.Boolean(required=True, allow_none=True)
    shuttle_provided = fields.Boolean(required=True, allow_none=True)
    pay_won = fields.Integer(allow_none=True, metadata={"description": "For the author only."})
    image_ids = fields.List(
        fields.UUID(), metadata={"description": "For the author only, in the order of imageUrls."}
    )


class CreatedPostSchema(PostSchema):
    tickets_earned = fields.Integer(required=True)


class CommentInputSchema(CamelCaseSchema):
    post_id = fields.UUID(required=True)
    body = PublicText(max_length=1000, required=True)


class CommentSchema(_ContentSchema):
    post_id = fields.UUID(required=True)
    body = fields.String(required=True)


class CreatedCommentSchema(CommentSchema):
    tickets_earned = fields.Integer(required=True)


class UploadedImageSchema(CamelCaseSchema):
    id = fields.UUID(required=True)
    url = fields.String(required=True)


class ImageQuerySchema(CamelCaseSchema):
    size = fields.Enum(ImageSize, by_value=True, load_default=ImageSize.FULL)


class SiteMergeSchema(CamelCaseSchema):
    target_site_id = fields.UUID(required=True)


PostSummaryPageSchema = create_page_schema(PostSummarySchema)
CommentPageSchema = create_page_schema(CommentSchema)
