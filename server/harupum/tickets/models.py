from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from harupum.core.models import Base, CreatedAt, UuidPrimaryKey


class TicketReason(StrEnum):
    CHECKIN = "checkin"
    POST = "post"
    COMMENT = "comment"


class Ticket(Base):
    """One ledger row is one ticket."""

    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "week_id", "id"),
        Index(None, "user_id", "week_id"),
        Index(None, "user_id", "korea_date"),
        Index(
            "uq_tickets_daily_checkin",
            "user_id",
            "korea_date",
            unique=True,
            postgresql_where=text("reason = 'checkin'"),
        ),
    )

    # The draw orders tickets by id and its formula favours low and even indices, so only a random
    # id gives every ticket the same odds.
    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    week_id: Mapped[str]
    reason: Mapped[TicketReason]
    ref_id: Mapped[UUID | None] = mapped_column(index=True)
    korea_date: Mapped[date]
    created_at: Mapped[CreatedAt]


class ClosedWeek(Base):
    """A week that accepts no more tickets."""

    __tablename__ = "closed_weeks"

    week_id: Mapped[str] = mapped_column(primary_key=True)
