from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_member
from harupum.core.api import ApiBlueprint
from harupum.core.pagination import Page, PageQuerySchema
from harupum.notifications import inbox, preferences, push_tokens
from harupum.notifications.inbox import InboxRow
from harupum.notifications.models import AlertPref
from harupum.notifications.schemas import (
    AlertPrefsSchema,
    DeliveryReceiptSchema,
    NotificationPageSchema,
    PushTokenSchema,
    UnreadCountSchema,
)

blueprint = ApiBlueprint("notifications", __name__)
alert_prefs_blueprint = ApiBlueprint("alertPrefs", __name__)


@blueprint.get("/notifications")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any]) -> Page[InboxRow]:
    """List the caller's inbox, newest first."""
    return inbox.list_notifications(get_current_member().id, **query)


@blueprint.get("/notifications/unread-count")
@require_member
@blueprint.response(200, UnreadCountSchema)
def get_unread_count() -> dict[str, int]:
    """Count the caller's notifications that are neither read nor expired."""
    return {"unread_count": inbox.count_unread_notifications(get_current_member().id)}


@blueprint.put("/notifications/read")
@require_member
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    """Mark the caller's whole inbox as read."""
    inbox.mark_all_read(get_current_member().id)


@blueprint.put("/notifications/<uuid:notification_id>/read")
@require_member
@blueprint.response(204)
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one notification as read. An id that is not in the caller's inbox changes nothing."""
    inbox.mark_read(get_current_member().id, notification_id)


@blueprint.get("/notifications/pending")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_pending_notifications(query: dict[str, Any]) -> Page[InboxRow]:
    """List what the app has yet to display, oldest first. Empty without a push token."""
    return inbox.list_pending_notifications(get_current_member().id, **query)


@blueprint.post("/notifications/delivered")
@require_member
@blueprint.arguments(DeliveryReceiptSchema)
@blueprint.response(204)
def mark_notifications_delivered(body: dict[str, Any]) -> None:
    """Remove notifications from the pending list."""
    inbox.mark_delivered(get_current_member().id, **body)


@blueprint.put("/push-token")
@require_member
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, Any]) -> None:
    """Register the caller's installation, replacing any earlier one."""
    push_tokens.replace_push_token(get_current_member().id, **body)


@blueprint.delete("/push-token")
@require_member
@blueprint.response(204)
def delete_push_token() -> None:
    """Stop delivery to the caller's installation. The inbox is unaffected."""
    push_tokens.delete_push_token(get_current_member().id)


@alert_prefs_blueprint.get("/alert-prefs")
@require_member
@alert_prefs_blueprint.response(200, AlertPrefsSchema)
def get_alert_prefs() -> AlertPref:
    """Return the caller's alert preferences, or the defaults."""
    return preferences.get_alert_pref(get_current_member().id)


@alert_prefs_blueprint.put("/alert-prefs")
@require_member
@alert_prefs_blueprint.arguments(AlertPrefsSchema)
@alert_prefs_blueprint.response(200, AlertPrefsSchema)
def update_alert_prefs(body: dict[str, Any]) -> AlertPref:
    """Replace the caller's alert preferences. Empty `regions` means every region."""
    return preferences.replace_alert_pref(get_current_member().id, body)
