from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harupum.accounts.models import User
from harupum.core.industry import Industry
from harupum.core.models import Base, CreatedAt, UuidPrimaryKey
from harupum.core.text_search import create_search_column, create_search_index


class Board(StrEnum):
    REVIEW = "review"
    FREE = "free"
    QNA = "qna"
    TIP = "tip"


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


class HiddenReason(StrEnum):
    REPORTS = "reports"
    SPAM = "spam"
    ABUSE = "abuse"
    PERSONAL_INFO = "personalInfo"
    TAKEDOWN = "takedown"
    OTHER = "other"


class TargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"


_VISIBLE = text("status = 'visible'")
_VISIBLE_WITH_SITE = text("status = 'visible' AND site_id IS NOT NULL")


class Post(Base):
    """A post. Deletion keeps the row, so that it can be repeated, and erases its content."""

    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id", postgresql_where=_VISIBLE),
        Index(None, "board", "created_at", "id", postgresql_where=_VISIBLE),
        Index(None, "site_id", "created_at", "id", postgresql_where=_VISIBLE_WITH_SITE),
        Index(None, "site_id", "board", "created_at", "id", postgresql_where=_VISIBLE_WITH_SITE),
        Index(
            None,
            "site_id",
            "author_id",
            "created_at",
            "id",
            postgresql_where=text("site_id IS NOT NULL"),
        ),
        Index(None, "author_id", "created_at", "id"),
        create_search_index("posts"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    board: Mapped[Board]
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    hidden_reason: Mapped[HiddenReason | None]
    like_count: Mapped[int] = mapped_column(default=0)
    # Counts visible comments only.
    comment_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]

    title: Mapped[str]
    body: Mapped[str]
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    # The author's own spelling.
    site_name: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("title", "body", "site_name")

    industry: Mapped[Industry | None]
    rating: Mapped[int | None] = mapped_column(SmallInteger)
    paid_on_time: Mapped[bool | None]
    breaks_kept: Mapped[bool | None]
    safety_gear_provided: Mapped[bool | None]
    meal_provided: Mapped[bool | None]
    shuttle_provided: Mapped[bool | None]
    # Returned to the author only, because an employer could match it to a payroll.
    pay_won: Mapped[int | None]

    author: Mapped[User] = relationship()


# A literal, because the generic plan of a prepared statement cannot match a parameter to the
# predicate of a partial index.
IS_POST_VISIBLE = Post.status == literal_column("'visible'")


class PostImage(Base):
    """An uploaded photo. `post_id` is null until a post attaches it."""

    __tablename__ = "post_images"
    __table_args__ = (
        Index(None, "post_id", "sort_order"),
        Index(None, "uploader_id", postgresql_where=text("post_id IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    sort_order: Mapped[int] = mapped_column(SmallInteger, default=0)
    file_name: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class PostLike(Base):
    __tablename__ = "post_likes"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True, index=True)


class Comment(Base):
    """A comment. Every change to it happens under the row lock of its post."""

    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    hidden_reason: Mapped[HiddenReason | None]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]

    author: Mapped[User] = relationship()
