from typing import Any

from flask import Response

from harupum.accounts.auth import (
    allow_visitor,
    get_current_member,
    get_optional_member,
    require_active_member,
)
from harupum.community.post_images import create_image, get_image_url, require_readable_image
from harupum.community.schemas import ImageQuerySchema, UploadedImageSchema
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.rate_limits import limit_per_member
from harupum.images.storage import send_image
from harupum.images.uploads import ImageUploadSchema, read_upload, receive_upload

blueprint = ApiBlueprint("images", __name__)


@blueprint.post("/images")
@require_active_member
@receive_upload
@idempotent
@blueprint.arguments(ImageUploadSchema, location="files")
@blueprint.response(201, UploadedImageSchema)
@limit_per_member("100/day")
def upload_image(files: dict[str, Any]) -> dict[str, Any]:
    """Store a photo. It is private until a post attaches it, and purged if none does in a day."""
    image = create_image(get_current_member(), read_upload(files["file"]))
    return {"id": image.id, "url": get_image_url(image)}


@blueprint.get("/images/<file_name>")
@allow_visitor
@blueprint.arguments(ImageQuerySchema, location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_image(query: dict[str, Any], file_name: str) -> Response:
    """Return a photo. Only the author and moderators can read the photos of a hidden post."""
    require_readable_image(get_optional_member(), file_name)
    return send_image(file_name, query["size"])
