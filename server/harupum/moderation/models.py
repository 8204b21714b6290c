from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from harupum.community.models import TargetType
from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    PERSONAL_INFO = "personalInfo"
    OTHER = "other"


class CaseStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"


class SuspensionDuration(StrEnum):
    ONE_DAY = "oneDay"
    SEVEN_DAYS = "sevenDays"
    THIRTY_DAYS = "thirtyDays"
    INDEFINITE = "indefinite"


class Report(Base):
    """A report. A resolved row remains, so that its reporter cannot report the target again."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "reporter_id"),
        Index("ix_reports_unresolved", "target_id", postgresql_where=text("NOT resolved")),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # Null after the reporter's account is deleted.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    resolved: Mapped[bool] = mapped_column(default=False)
    # The text at the time of the report. Resolving the report erases it.
    reported_title: Mapped[str | None]
    reported_body: Mapped[str] = mapped_column(default="")
    reported_site_name: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class ModerationCase(Base):
    """A post or comment that awaits a decision (open) or that a moderator left hidden (upheld).

    Every change happens under the target's row lock. Restoring or dismissing deletes the row.
    """

    __tablename__ = "moderation_cases"
    __table_args__ = (Index(None, "status", "queued_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    target_id: Mapped[UUID] = mapped_column(unique=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    note: Mapped[str] = mapped_column(default="")
    # When the case entered its current status.
    queued_at: Mapped[CreatedAt]
    # Set while a takedown request awaits its decision.
    decision_due_at: Mapped[datetime | None]


class Suspension(Base):
    """The public id of a member who has been suspended. `User` holds the suspension state.

    The row outlives the suspension, so that audit entries need no copy of the nickname.
    """

    __tablename__ = "suspensions"
    __table_args__ = (Index(None, "suspended_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    suspended_at: Mapped[CreatedAt]
