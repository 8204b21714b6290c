from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_moderator
from harupum.announcements import schemas, service
from harupum.announcements.models import Announcement
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import Page, PageQuerySchema

blueprint = ApiBlueprint("announcements", __name__)


@blueprint.get("/announcements")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.AnnouncementPageSchema)
def list_announcements(query: dict[str, Any]) -> Page[Announcement]:
    """List the operator's announcements, newest first."""
    return service.list_announcements(**query)


@blueprint.post("/announcements")
@require_moderator
@idempotent
@blueprint.arguments(schemas.AnnouncementInputSchema)
@blueprint.response(201, schemas.AnnouncementSchema)
def publish_announcement(body: dict[str, str]) -> Announcement:
    """Publish an announcement. It cannot be edited, so its date shows when notice was given."""
    return service.publish_announcement(get_current_member(), **body)


@blueprint.delete("/announcements/<uuid:announcement_id>")
@require_moderator
@blueprint.response(204)
def delete_announcement(announcement_id: UUID) -> None:
    """Delete an announcement."""
    service.delete_announcement(get_current_member(), announcement_id)
