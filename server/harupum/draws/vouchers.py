"""The stock of voucher codes, kept per prize name."""

import re
import unicodedata
from collections import Counter
from dataclasses import dataclass

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from harupum.core.extensions import db
from harupum.draws.models import Draw, DrawWinner, Voucher
from harupum.notifications.service import notify_voucher_ready

_IS_IN_STOCK = ~exists().where(DrawWinner.voucher_id == Voucher.id)
_IS_WAITING = DrawWinner.user_id.is_not(None) & DrawWinner.voucher_id.is_(None)


@dataclass(frozen=True)
class VoucherStock:
    prize: str
    available_count: int
    waiting_winner_count: int
    upcoming_winner_count: int

    @property
    def shortage_count(self) -> int:
        required_count = self.waiting_winner_count + self.upcoming_winner_count
        return max(0, required_count - self.available_count)


def to_code_key(code: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", code)).upper()


def lock_stock() -> None:
    """Serialize changes to the stock and to the winners who wait for it."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("draws.voucher_stock"))))


def add_to_stock(prize: str, codes: list[str]) -> int:
    """Store the codes that were never stored before, and return their count."""
    lock_stock()
    rows = [
        {"prize": prize, "code": unicodedata.normalize("NFKC", code), "code_key": to_code_key(code)}
        for code in codes
    ]
    added_ids = db.session.scalars(
        insert(Voucher).on_conflict_do_nothing().returning(Voucher.id), rows
    ).all()
    assign_late_vouchers(prize)
    return len(added_ids)


def clear_stock(prize: str) -> int:
    """Delete the unassigned vouchers of `prize`, and return their count."""
    lock_stock()
    deleted_ids = db.session.scalars(
        delete(Voucher).where(Voucher.prize == prize, _IS_IN_STOCK).returning(Voucher.id)
    ).all()
    return len(deleted_ids)


def assign_vouchers(prize: str) -> list[DrawWinner]:
    """Give the oldest vouchers of `prize` to the longest-waiting winners, and return those."""
    lock_stock()
    winners = db.session.scalars(
        select(DrawWinner)
        .join(DrawWinner.draw)
        .where(Draw.prize == prize, _IS_WAITING)
        .order_by(DrawWinner.week_id, DrawWinner.prize_index)
    ).all()
    vouchers = db.session.scalars(
        select(Voucher)
        .where(Voucher.prize == prize, _IS_IN_STOCK)
        .order_by(Voucher.created_at)
        .limit(len(winners))
    )
    for winner, voucher in zip(winners, vouchers, strict=False):
        winner.voucher = voucher
    db.session.flush()
    return [winner for winner in winners if winner.voucher_id]


def assign_late_vouchers(prize: str) -> None:
    """Assign vouchers that entered the stock after settlement, and notify their winners."""
    winners = assign_vouchers(prize)
    recipients = {(winner.week_id, winner.user_id) for winner in winners if winner.user_id}
    for week_id, winner_id in recipients:
        notify_voucher_ready(week_id=week_id, winner_id=winner_id)


def list_stocks(unsettled_draws: list[Draw]) -> list[VoucherStock]:
    """Compare each prize's stock with its waiting winners and those of `unsettled_draws`."""
    available_counts = Counter(db.session.scalars(select(Voucher.prize).where(_IS_IN_STOCK)))
    waiting_counts = Counter(
        db.session.scalars(select(Draw.prize).join(Draw.winners).where(_IS_WAITING))
    )
    upcoming_counts: Counter[str] = Counter()
    for draw in unsettled_draws:
        ticket_count = draw.prize_count if draw.ticket_count is None else draw.ticket_count
        upcoming_counts[draw.prize] += min(draw.prize_count, ticket_count)
    return [
        VoucherStock(prize, available_counts[prize], waiting_counts[prize], upcoming_counts[prize])
        for prize in sorted({*available_counts, *waiting_counts, *upcoming_counts})
    ]
