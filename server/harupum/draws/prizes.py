"""A member's own prizes."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from harupum.accounts.service import lock_member
from harupum.core.errors import ApiError, NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.draws.models import DrawWinner
from harupum.draws.vouchers import assign_late_vouchers, lock_stock


def list_prizes(
    member_id: UUID, week_id: str | None, is_claimed: bool | None, cursor: str | None, limit: int
) -> Page[DrawWinner]:
    statement = _select_prizes(member_id)
    if week_id is not None:
        statement = statement.where(DrawWinner.week_id == week_id)
    if is_claimed is not None:
        statement = statement.where(DrawWinner.claimed_at.is_not(None) == is_claimed)
    return fetch_page(statement, [DrawWinner.week_id, DrawWinner.id], cursor, limit)


def claim_prize(member_id: UUID, prize_id: UUID) -> DrawWinner:
    """Reveal the voucher code. A repeat keeps the first `claimed_at`."""
    lock_member(member_id)
    winner = db.session.scalar(_select_prizes(member_id).where(DrawWinner.id == prize_id))
    if winner is None:
        raise NotFoundError("The member has no prize with this id.")
    if winner.voucher is None:
        raise ApiError(409, "voucher_not_ready", "No voucher is in stock for this prize yet.")
    winner.claimed_at = winner.claimed_at or get_utc_now()
    return winner


def delete_member_prizes(member_id: UUID) -> None:
    """Detach the member from their prizes and return unclaimed vouchers to stock.

    Call it after `delete_member_tickets`, which waits for a settlement in progress.
    """
    lock_stock()
    winners = db.session.scalars(_select_prizes(member_id)).all()
    for winner in winners:
        winner.user = None
        if winner.claimed_at is None:
            winner.voucher = None
    db.session.flush()
    for prize in {winner.draw.prize for winner in winners}:
        assign_late_vouchers(prize)


def _select_prizes(member_id: UUID) -> Select[DrawWinner]:
    return (
        select(DrawWinner)
        .where(DrawWinner.user_id == member_id)
        .options(joinedload(DrawWinner.draw), joinedload(DrawWinner.voucher))
    )
