from typing import Any
from uuid import UUID

from flask import Response

from harupum.accounts.auth import (
    allow_visitor,
    get_current_member,
    get_optional_member,
    require_active_member,
    require_member,
)
from harupum.community import posts
from harupum.community.likes import LikeState, set_like
from harupum.community.post_lists import render_own_posts, render_posts
from harupum.community.schemas import (
    CreatedPostSchema,
    LikeStateSchema,
    PostInputSchema,
    PostQuerySchema,
    PostSchema,
    PostSummaryPageSchema,
    PostUpdateSchema,
)
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import PageQuerySchema
from harupum.core.rate_limits import limit_per_member

blueprint = ApiBlueprint("posts", __name__)


@blueprint.get("/posts")
@allow_visitor
# An instance, because webargs would instantiate a schema class on every request.
@blueprint.arguments(PostQuerySchema(), location="query")
@blueprint.response(200, PostSummaryPageSchema)
def list_posts(query: dict[str, Any]) -> Response:
    """List visible posts, newest first. `q` searches the title, body and site name."""
    return Response(render_posts(get_optional_member(), **query), mimetype="application/json")


@blueprint.get("/me/posts")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PostSummaryPageSchema)
def list_my_posts(query: dict[str, Any]) -> Response:
    """List the caller's posts, newest first, including the hidden ones."""
    return Response(render_own_posts(get_current_member(), **query), mimetype="application/json")


@blueprint.post("/posts")
@require_active_member
@idempotent
@blueprint.arguments(PostInputSchema)
@blueprint.response(201, CreatedPostSchema)
@limit_per_member("20/day")
def create_post(values: dict[str, Any]) -> dict[str, Any]:
    """Create a post. A review needs siteName, industry and rating; a question may name a site."""
    return posts.create_post(get_current_member(), **values)


@blueprint.get("/posts/<uuid:post_id>")
@allow_visitor
@blueprint.response(200, PostSchema)
def get_post(post_id: UUID) -> dict[str, Any]:
    """Return a post. Only its author and moderators can read a hidden one."""
    return posts.get_post(get_optional_member(), post_id)


@blueprint.patch("/posts/<uuid:post_id>")
@require_active_member
@blueprint.arguments(PostUpdateSchema)
@blueprint.response(200, PostSchema)
def update_post(values: dict[str, Any], post_id: UUID) -> dict[str, Any]:
    """Edit the caller's post. Its board cannot change."""
    return posts.update_post(get_current_member(), post_id, **values)


@blueprint.delete("/posts/<uuid:post_id>")
@require_member
@blueprint.response(204)
def delete_post(post_id: UUID) -> None:
    """Delete the caller's post with its photos, comments and likes."""
    posts.delete_post(get_current_member(), post_id)


@blueprint.put("/posts/<uuid:post_id>/like")
@require_active_member
@blueprint.response(200, LikeStateSchema)
def like_post(post_id: UUID) -> LikeState:
    """Add the caller's like."""
    return set_like(get_current_member(), post_id, is_liked=True)


@blueprint.delete("/posts/<uuid:post_id>/like")
@require_active_member
@blueprint.response(200, LikeStateSchema)
def unlike_post(post_id: UUID) -> LikeState:
    """Remove the caller's like."""
    return set_like(get_current_member(), post_id, is_liked=False)
