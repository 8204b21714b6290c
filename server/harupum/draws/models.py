from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harupum.accounts.models import User
from harupum.core.korea_time import get_utc_now
from harupum.core.models import Base, CreatedAt, UuidPrimaryKey
from harupum.tickets.weeks import DrawWeek


class DrawStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    SETTLED = "settled"


class PrizeStatus(StrEnum):
    AWAITING_VOUCHER = "awaitingVoucher"
    READY = "ready"
    CLAIMED = "claimed"


class Draw(Base):
    __tablename__ = "draws"

    week_id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[DrawStatus] = mapped_column(index=True)
    prize: Mapped[str]
    prize_count: Mapped[int]

    # Set at close.
    ticket_count: Mapped[int | None]
    entries_hash: Mapped[str | None]
    closed_at: Mapped[datetime | None]

    # Set while the result is awaited.
    last_fetch_at: Mapped[datetime | None]
    last_fetch_error: Mapped[str | None]
    operator_alerted_at: Mapped[datetime | None]

    # Set at settlement.
    winning_numbers: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    bonus: Mapped[int | None]
    is_entered_by_operator: Mapped[bool] = mapped_column(default=False)
    winners: Mapped[list["DrawWinner"]] = relationship(
        back_populates="draw", order_by="DrawWinner.prize_index"
    )

    @property
    def week(self) -> DrawWeek:
        return DrawWeek.from_id(self.week_id)

    @property
    def public_status(self) -> DrawStatus:
        """A draw reads as closed from its deadline on, even before the worker has closed it."""
        is_overdue = self.status is DrawStatus.OPEN and get_utc_now() >= self.week.closes_at
        return DrawStatus.CLOSED if is_overdue else self.status


class DrawEntry(Base):
    """A ticket's index in a closed draw. Rows are never updated or deleted.

    The owner is found through the ledger, so a removed ticket keeps its index and has no owner.
    """

    __tablename__ = "draw_entries"

    week_id: Mapped[str] = mapped_column(primary_key=True)
    ticket_index: Mapped[int] = mapped_column(primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(unique=True)


class Voucher(Base):
    """A voucher code for the prize named `prize`. It is in stock until a winner refers to it."""

    __tablename__ = "vouchers"

    id: Mapped[UuidPrimaryKey]
    prize: Mapped[str] = mapped_column(index=True)
    code: Mapped[str]
    # `code` without case, spacing and punctuation, so that no voucher is awarded twice.
    code_key: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class DrawWinner(Base):
    """A winning ticket and the claim on its prize."""

    __tablename__ = "draw_winners"
    __table_args__ = (
        UniqueConstraint("week_id", "ticket_index"),
        Index(None, "user_id", "week_id", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    week_id: Mapped[str] = mapped_column(ForeignKey("draws.week_id"))
    prize_index: Mapped[int]
    ticket_index: Mapped[int]
    ticket_id: Mapped[UUID]
    # False if the ticket was removed between close and settlement.
    is_awarded: Mapped[bool]
    # Null if the prize was not awarded or the account has since been deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    voucher_id: Mapped[UUID | None] = mapped_column(ForeignKey("vouchers.id"), unique=True)
    claimed_at: Mapped[datetime | None]

    draw: Mapped[Draw] = relationship(back_populates="winners")
    user: Mapped[User | None] = relationship()
    voucher: Mapped[Voucher | None] = relationship()

    @property
    def status(self) -> PrizeStatus:
        if self.voucher_id is None:
            return PrizeStatus.AWAITING_VOUCHER
        return PrizeStatus.READY if self.claimed_at is None else PrizeStatus.CLAIMED

    @property
    def voucher_code(self) -> str | None:
        """The code once it is claimed. Until then nobody has seen it, so it can return to stock."""
        return self.voucher.code if self.voucher and self.claimed_at else None
