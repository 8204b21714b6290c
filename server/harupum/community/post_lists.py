"""The feed, search results, a site's posts and a member's own posts.

The feed is the most requested route, so each statement is built once, and PostgreSQL serializes
the items in the shape of `PostSummarySchema`.
"""

import json
from collections.abc import Mapping
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import array

from harupum.accounts.blocks import is_not_blocked
from harupum.accounts.models import User
from harupum.community.models import (
    IS_POST_VISIBLE,
    Board,
    ContentStatus,
    Post,
    PostImage,
    PostLike,
)
from harupum.community.post_images import IMAGE_PATH_PREFIX
from harupum.core.extensions import db
from harupum.core.pagination import build_page, decode_cursor
from harupum.core.text_search import filter_by_keyword
from harupum.sites.models import Site

EXCERPT_LENGTH = 120

Statement = Select[*tuple[Any, ...]]

_VIEWER_ID = bindparam("viewer_id", type_=Uuid())

_IMAGE_URLS = (
    select(IMAGE_PATH_PREFIX + PostImage.file_name)
    .where(PostImage.post_id == Post.id)
    .order_by(PostImage.sort_order)
)
_VIEWER_LIKE = select(true()).where(PostLike.post_id == Post.id, PostLike.member_id == _VIEWER_ID)
_ITEM_COLUMNS: Mapping[str, SQLColumnExpression[Any]] = {
    "id": Post.id,
    "board": Post.board,
    "title": Post.title,
    "excerpt": func.substr(Post.body, 1, EXCERPT_LENGTH),
    "authorNickname": select(User.nickname).where(User.id == Post.author_id).scalar_subquery(),
    "isAuthor": Post.author_id.is_not_distinct_from(_VIEWER_ID),
    "status": Post.status,
    "hiddenReason": Post.hidden_reason,
    "createdAt": Post.created_at,
    "likeCount": Post.like_count,
    "isLiked": _VIEWER_LIKE.scalar_subquery().is_not(None),
    "commentCount": Post.comment_count,
    "siteId": Post.site_id,
    "siteName": Post.site_name,
    "industry": Post.industry,
    "rating": Post.rating,
    "imageUrls": func.array(_IMAGE_URLS.scalar_subquery()),
}

_CANONICAL_SITE_ID = select(Site.canonical_id).where(Site.id == bindparam("site_id"))
# A filter applies when the bind parameter of its name has a value.
_FILTERS: Mapping[str, ColumnElement[bool]] = {
    # ANY keeps the board in the sort key, which only the board's index can serve. Given an
    # equality, the planner filters the index of all boards, however rare the board is.
    "board": Post.board == any_(array([bindparam("board", type_=Post.board.type)])),
    "site_board": Post.board == bindparam("site_board"),
    "site_id": Post.site_id == _CANONICAL_SITE_ID.scalar_subquery(),
    "cursor_id": tuple_(Post.created_at, Post.id)
    < tuple_(bindparam("cursor_created_at"), bindparam("cursor_id")),
}
_PUBLIC_POSTS = IS_POST_VISIBLE & is_not_blocked(_VIEWER_ID, Post.author_id)
_OWN_POSTS = (Post.author_id == _VIEWER_ID) & (Post.status != ContentStatus.DELETED)


def render_posts(
    viewer: User | None,
    *,
    board: Board | None,
    site_id: UUID | None,
    keyword: str,
    cursor: str | None,
    limit: int,
) -> str:
    """Return a JSON page of the visible posts whose authors `viewer` has not blocked."""
    parameters = _build_parameters(viewer, cursor)
    parameters |= {"site_id": site_id, "site_board": board} if site_id else {"board": board}
    filter_names = _get_filter_names(parameters)
    if not keyword:
        return _render_page(_build_list(_PUBLIC_POSTS, filter_names, limit), parameters, limit)
    matches = filter_by_keyword(
        _select_items(_PUBLIC_POSTS, filter_names, limit),
        keyword,
        primary_key=Post.id,
        search_text=Post.search_text,
        row_count=limit + 1,
    )
    return _render_page(_serialize_items(matches), parameters, limit)


def render_own_posts(member: User, *, cursor: str | None, limit: int) -> str:
    """Return a JSON page of the member's posts, including the hidden ones."""
    parameters = _build_parameters(member, cursor)
    statement = _build_list(_OWN_POSTS, _get_filter_names(parameters), limit)
    return _render_page(statement, parameters, limit)


def _build_parameters(viewer: User | None, cursor: str | None) -> dict[str, object]:
    created_at, post_id = decode_cursor(cursor, [datetime, UUID]) if cursor else (None, None)
    viewer_id = viewer.id if viewer else None
    return {"viewer_id": viewer_id, "cursor_created_at": created_at, "cursor_id": post_id}


def _get_filter_names(parameters: Mapping[str, object]) -> tuple[str, ...]:
    return tuple(name for name in _FILTERS if parameters.get(name) is not None)


@cache
def _build_list(scope: ColumnElement[bool], filter_names: tuple[str, ...], limit: int) -> Statement:
    return _serialize_items(_select_items(scope, filter_names, limit))


@cache
def _select_items(
    scope: ColumnElement[bool], filter_names: tuple[str, ...], limit: int
) -> Statement:
    board_order = [Post.board.desc()] if "board" in filter_names else []
    return (
        select(*(column.label(name) for name, column in _ITEM_COLUMNS.items()))
        .where(scope, *(_FILTERS[name] for name in filter_names))
        .order_by(*board_order, Post.created_at.desc(), Post.id.desc())
        # With a parameter as LIMIT, PostgreSQL would plan the prepared statement on every call.
        .limit(literal_column(f"{limit + 1:d}"))
    )


def _serialize_items(statement: Statement) -> Statement:
    items = statement.subquery("items")
    return select(func.row_to_json(items.table_valued()).cast(Text).label("item_json")).order_by(
        items.c.createdAt.desc(), items.c.id.desc()
    )


def _render_page(statement: Statement, parameters: Mapping[str, object], limit: int) -> str:
    items = db.session.connection().scalars(statement, parameters).all()
    page = build_page(items, limit, _parse_sort_key)
    return f'{{"items":[{",".join(page.items)}],"nextCursor":{json.dumps(page.next_cursor)}}}'


def _parse_sort_key(item_json: str) -> tuple[str, str]:
    item = json.loads(item_json)
    return item["createdAt"], item["id"]
