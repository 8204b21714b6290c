from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.korea_time import get_utc_now
from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class UserRole(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(Base):
    """An account. Deletion keeps the row for foreign keys and clears every nullable column."""

    __tablename__ = "users"
    __table_args__ = (Index(None, "status", "suspended_until"),)

    id: Mapped[UuidPrimaryKey]
    nickname: Mapped[str | None]
    nickname_key: Mapped[str | None] = mapped_column(unique=True)
    birth_year: Mapped[int | None]
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    # Null during an indefinite suspension.
    suspended_until: Mapped[datetime | None]
    recovery_code_hash: Mapped[str | None]
    registration_key_hash: Mapped[str | None]
    # Session tokens carry this value, so that the user id never leaves the server.
    token_subject: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    session_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    @property
    def is_suspended(self) -> bool:
        """Whether a suspension is in force. A timed one lapses without a write."""
        return self.status is UserStatus.SUSPENDED and (
            self.suspended_until is None or self.suspended_until > get_utc_now()
        )

    @property
    def is_moderator(self) -> bool:
        return self.role is UserRole.MODERATOR


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("user_id", "blocked_id"),
        CheckConstraint("user_id <> blocked_id", name="not_self"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # As it was at the time of the block, so that the blocker does not learn a later one.
    blocked_nickname: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[CreatedAt]
