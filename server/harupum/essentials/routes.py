from typing import Any
from uuid import UUID

from flask import Response

from harupum.accounts.auth import get_current_member, require_member, require_moderator
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import Page
from harupum.essentials import schemas, service
from harupum.essentials.models import EssentialItem
from harupum.images.storage import ImageSize, send_image

blueprint = ApiBlueprint("essentials", __name__)


@blueprint.get("/essentials")
@require_member
@blueprint.arguments(schemas.EssentialQuerySchema, location="query")
@blueprint.response(200, schemas.EssentialItemPageSchema)
def list_essentials(query: dict[str, Any]) -> Page[EssentialItem]:
    """List items in ascending `sortOrder`."""
    return service.list_items(**query)


@blueprint.get("/essentials/images/<image_name>")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_essential_image(image_name: str) -> Response:
    """Return the image of an item."""
    service.require_item_image(image_name)
    return send_image(image_name, ImageSize.THUMBNAIL)


@blueprint.post("/essentials")
@require_moderator
@idempotent
@blueprint.arguments(schemas.EssentialInputSchema)
@blueprint.response(201, schemas.EssentialItemSchema)
def create_essential(body: dict[str, Any]) -> EssentialItem:
    """Add an item at the end of its category."""
    return service.create_item(get_current_member(), **body)


@blueprint.put("/essentials/<uuid:item_id>")
@require_moderator
@blueprint.arguments(schemas.EssentialUpdateSchema)
@blueprint.response(200, schemas.EssentialItemSchema)
def update_essential(body: dict[str, Any], item_id: UUID) -> EssentialItem:
    """Edit an item. A change of category moves it to the end of the new one."""
    return service.update_item(get_current_member(), item_id, **body)


@blueprint.put("/essentials/<uuid:item_id>/position")
@require_moderator
@blueprint.arguments(schemas.EssentialPositionSchema)
@blueprint.response(204)
def move_essential(body: dict[str, Any], item_id: UUID) -> None:
    """Move an item to a zero-based index within its category."""
    service.move_item(get_current_member(), item_id, **body)


@blueprint.delete("/essentials/<uuid:item_id>")
@require_moderator
@blueprint.response(204)
def delete_essential(item_id: UUID) -> None:
    """Delete an item and its image."""
    service.delete_item(get_current_member(), item_id)
