from typing import Any
from uuid import UUID

from harupum.accounts.auth import (
    allow_visitor,
    get_current_member,
    get_optional_member,
    require_active_member,
    require_member,
)
from harupum.community import comments
from harupum.community.schemas import CommentInputSchema, CommentPageSchema, CreatedCommentSchema
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import Page, PageQuerySchema
from harupum.core.rate_limits import limit_per_member

blueprint = ApiBlueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@allow_visitor
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CommentPageSchema)
def list_comments(query: dict[str, Any], post_id: UUID) -> Page[Any]:
    """List the comments of a post, oldest first."""
    return comments.list_comments(get_optional_member(), post_id, **query)


@blueprint.post("/comments")
@require_active_member
@idempotent
@blueprint.arguments(CommentInputSchema)
@blueprint.response(201, CreatedCommentSchema)
@limit_per_member("10/minute")
def create_comment(values: dict[str, Any]) -> dict[str, Any]:
    """Comment on a visible post."""
    return comments.create_comment(get_current_member(), **values)


@blueprint.delete("/comments/<uuid:comment_id>")
@require_member
@blueprint.response(204)
def delete_comment(comment_id: UUID) -> None:
    """Delete the caller's comment."""
    comments.delete_comment(get_current_member(), comment_id)
