"""The transition from closed to settled."""

from sqlalchemy import select

from harupum.core.extensions import db
from harupum.core.operator_mail import mail_operator
from harupum.core.realtime import emit_after_commit
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import Draw, DrawEntry, DrawStatus, DrawWinner
from harupum.draws.queries import lock_draw
from harupum.draws.vouchers import assign_vouchers
from harupum.notifications.service import notify_draw_result
from harupum.tickets.models import Ticket


def compute_winning_indices(
    result: LotteryResult, ticket_count: int, prize_count: int
) -> list[int]:
    """Return one index per prize, starting at (sum × bonus) mod `ticket_count`, without repeats."""
    product = sum(result.winning_numbers) * result.bonus
    return [(product + offset) % ticket_count for offset in range(min(prize_count, ticket_count))]


def settle_draw(
    week_id: str, result: LotteryResult, *, is_entered_by_operator: bool = False
) -> None:
    """Record the winners of a closed draw. A draw in any other status stays as it is."""
    draw = lock_draw(week_id)
    if draw.status is not DrawStatus.CLOSED:
        return
    draw.status = DrawStatus.SETTLED
    draw.winning_numbers = sorted(result.winning_numbers)
    draw.bonus = result.bonus
    draw.is_entered_by_operator = is_entered_by_operator
    draw.last_fetch_error = None
    winning_indices = compute_winning_indices(result, draw.ticket_count or 0, draw.prize_count)
    draw.winners = _create_winners(week_id, winning_indices)
    # Account deletion locks the stock before the member's row. The same order avoids a deadlock.
    assign_vouchers(draw.prize)
    _announce_result(draw)


def _create_winners(week_id: str, winning_indices: list[int]) -> list[DrawWinner]:
    entries = db.session.scalars(
        select(DrawEntry).where(
            DrawEntry.week_id == week_id, DrawEntry.ticket_index.in_(winning_indices)
        )
    )
    ticket_ids = {entry.ticket_index: entry.ticket_id for entry in entries}
    # The lock orders a simultaneous ticket removal entirely before or after this settlement.
    tickets = db.session.scalars(
        select(Ticket).where(Ticket.id.in_(ticket_ids.values())).with_for_update(read=True)
    )
    owner_ids = {ticket.id: ticket.user_id for ticket in tickets}
    return [
        DrawWinner(
            prize_index=prize_index,
            ticket_index=ticket_index,
            ticket_id=ticket_ids[ticket_index],
            is_awarded=ticket_ids[ticket_index] in owner_ids,
            user_id=owner_ids.get(ticket_ids[ticket_index]),
        )
        for prize_index, ticket_index in enumerate(winning_indices)
    ]


def _announce_result(draw: Draw) -> None:
    notify_draw_result(
        week_id=draw.week_id,
        participant_ids=select(Ticket.user_id).where(Ticket.week_id == draw.week_id),
        winner_ids={winner.user_id for winner in draw.winners if winner.user_id},
    )
    emit_after_commit("draw:settled", {"weekId": draw.week_id})
    waiting_count = sum(winner.is_awarded and not winner.voucher_id for winner in draw.winners)
    if waiting_count:
        mail_operator(
            f"Voucher shortage in draw {draw.week_id}",
            f"Winners waiting for {draw.prize}: {waiting_count}. Add voucher codes on the "
            "operator's draw screen; each winner receives one at once.",
        )
