from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_member
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import document_idempotency_key
from harupum.core.pagination import Page, PageQuerySchema
from harupum.moderation import blocks
from harupum.moderation.schemas import BlockInputSchema, BlockPageSchema, BlockSchema

blueprint = ApiBlueprint("blocks", __name__)


# The unique pair of members makes this idempotent. `@idempotent` would store the response, and
# with it a nickname that outlives the blocked member's account.
@blueprint.post("/blocks")
@require_member
@document_idempotency_key
@blueprint.arguments(BlockInputSchema)
@blueprint.response(201, BlockSchema)
def create_block(body: dict[str, Any]) -> object:
    """Block the author of a post or comment. A repeat returns the existing block."""
    return blocks.block_author(get_current_member(), **body)


@blueprint.get("/blocks")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockPageSchema)
def list_blocks(query: dict[str, Any]) -> Page[Any]:
    """List the caller's blocks, newest first."""
    return blocks.list_blocks(get_current_member(), **query)


@blueprint.delete("/blocks/<uuid:block_id>")
@require_member
@blueprint.response(204)
def delete_block(block_id: UUID) -> None:
    """Remove one of the caller's blocks. Any other id has no effect."""
    blocks.delete_block(get_current_member(), block_id)
