from typing import Any
from uuid import UUID

from flask import Response, stream_with_context

from harupum.accounts.auth import (
    allow_visitor,
    get_current_member,
    get_optional_member,
    require_member,
    require_moderator,
)
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import Page, PageQuerySchema
from harupum.core.rate_limits import limit_per_address
from harupum.draws import entries, operations, prizes, queries, schemas
from harupum.draws.lottery import LotteryResult
from harupum.draws.models import Draw, DrawWinner

blueprint = ApiBlueprint("draws", __name__)


@blueprint.get("/draws")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.DrawPageSchema)
def list_draws(query: dict[str, Any]) -> Page[Draw]:
    """List the closed and settled draws, newest first."""
    return queries.list_past_draws(**query)


@blueprint.get("/draws/current")
@blueprint.response(200, schemas.DrawSchema)
def get_current_draw() -> Draw:
    """Return the draw that new tickets count toward."""
    return queries.get_current_draw()


@blueprint.get("/draws/<week_id>")
@allow_visitor
@blueprint.response(200, schemas.DrawDetailSchema)
def get_draw(week_id: str) -> queries.DrawDetail:
    """Return a draw with the indices of the caller's tickets."""
    member = get_optional_member()
    return queries.get_draw_detail(week_id, member.id if member else None)


@blueprint.get("/draws/<week_id>/entries")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.DrawEntryPageSchema)
def list_draw_entries(query: dict[str, Any], week_id: str) -> Page[Any]:
    """List the ticket ids of a closed draw in index order, without owners."""
    return entries.list_entries(week_id, **query)


@blueprint.get("/draws/<week_id>/entries.txt")
@blueprint.response(200, {"type": "string"}, content_type="text/plain")
@limit_per_address("10/minute")
def download_draw_entries(week_id: str) -> Response:
    """Download the text whose SHA-256 is `entriesHash`: one ticket id per line."""
    return Response(stream_with_context(entries.stream_entry_text(week_id)), mimetype="text/plain")


@blueprint.get("/prizes")
@require_member
@blueprint.arguments(schemas.PrizeQuerySchema, location="query")
@blueprint.response(200, schemas.PrizePageSchema)
def list_prizes(query: dict[str, Any]) -> Page[DrawWinner]:
    """List the caller's prizes, newest first."""
    return prizes.list_prizes(get_current_member().id, **query)


@blueprint.put("/prizes/<uuid:prize_id>/claim")
@require_member
@blueprint.response(200, schemas.PrizeSchema)
def claim_prize(prize_id: UUID) -> DrawWinner:
    """Reveal the voucher code of the caller's prize and record `claimedAt`."""
    return prizes.claim_prize(get_current_member().id, prize_id)


@blueprint.get("/draw-operations")
@require_moderator
@blueprint.response(200, schemas.DrawOperationsSchema)
def get_draw_operations() -> operations.DrawOperations:
    """Return the open draw, the draws that await a result and the voucher stock."""
    return operations.get_draw_operations()


@blueprint.put("/draws/<week_id>/prize")
@require_moderator
@blueprint.arguments(schemas.DrawPrizeInputSchema)
@blueprint.response(200, schemas.DrawSchema)
def set_draw_prize(body: dict[str, Any], week_id: str) -> Draw:
    """Set the open draw's prize, which later weeks carry over."""
    return operations.set_draw_prize(get_current_member(), week_id, **body)


@blueprint.post("/draws/<week_id>/fetch")
@require_moderator
@blueprint.response(200, schemas.DrawFetchStateSchema)
def retry_draw_fetch(week_id: str) -> Draw:
    """Fetch a closed draw's result now. If that fails, it stays closed with `lastFetchError`."""
    return operations.retry_draw_fetch(get_current_member(), week_id)


@blueprint.put("/draws/<week_id>/result")
@require_moderator
@blueprint.arguments(schemas.LotteryResultInputSchema)
@blueprint.response(200, schemas.DrawSchema)
def enter_draw_result(result: LotteryResult, week_id: str) -> Draw:
    """Settle a closed draw with a result that is publicly marked as entered by the operator."""
    return operations.enter_draw_result(get_current_member(), week_id, result)


@blueprint.post("/vouchers")
@require_moderator
@idempotent
@blueprint.arguments(schemas.VoucherInputSchema)
@blueprint.response(201, schemas.VoucherAdditionSchema)
def add_vouchers(body: dict[str, Any]) -> operations.VoucherAddition:
    """Add codes to the stock of `prize`, which defaults to the open draw's prize."""
    return operations.add_vouchers(get_current_member(), **body)


@blueprint.delete("/vouchers")
@require_moderator
@blueprint.arguments(schemas.VoucherQuerySchema, location="query")
@blueprint.response(204)
def clear_vouchers(query: dict[str, str]) -> None:
    """Delete the unassigned codes of `prize`."""
    operations.clear_vouchers(get_current_member(), query["prize"])
