from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_moderator
from harupum.community.models import HiddenReason
from harupum.core.api import ApiBlueprint
from harupum.core.pagination import Page, PageQuerySchema
from harupum.moderation import audit_log, decisions, queue, schemas, suspensions

blueprint = ApiBlueprint("moderation", __name__)


@blueprint.get("/moderation/summary")
@require_moderator
@blueprint.response(200, schemas.ModerationSummarySchema)
def get_moderation_summary() -> dict[str, int]:
    """Return the number of cases that await a decision."""
    return {"open_case_count": queue.count_open_cases()}


@blueprint.get("/moderation/cases")
@require_moderator
@blueprint.arguments(schemas.CaseQuerySchema, location="query")
@blueprint.response(200, schemas.ModerationCasePageSchema)
def list_moderation_cases(query: dict[str, Any]) -> Page[Any]:
    """List one case per post or comment: open ones oldest first, upheld ones newest first."""
    return queue.list_cases(**query)


@blueprint.post("/moderation/hide")
@require_moderator
@blueprint.arguments(schemas.HideInputSchema)
@blueprint.response(204)
def hide_content(body: dict[str, Any]) -> None:
    """Hide any post or comment. A takedown stays open, with a decision due in 30 days."""
    decisions.hide_content(get_current_member(), reason=HiddenReason(body.pop("reason")), **body)


@blueprint.post("/moderation/keep-hidden")
@require_moderator
@blueprint.arguments(schemas.TargetInputSchema)
@blueprint.response(204)
def keep_content_hidden(body: dict[str, Any]) -> None:
    """Uphold the case of hidden content and resolve its reports."""
    decisions.keep_content_hidden(get_current_member(), **body)


@blueprint.post("/moderation/restore")
@require_moderator
@blueprint.arguments(schemas.TargetInputSchema)
@blueprint.response(204)
def restore_content(body: dict[str, Any]) -> None:
    """Make hidden content visible and resolve its reports."""
    decisions.restore_content(get_current_member(), **body)


@blueprint.post("/moderation/dismiss")
@require_moderator
@blueprint.arguments(schemas.TargetInputSchema)
@blueprint.response(204)
def dismiss_reports(body: dict[str, Any]) -> None:
    """Resolve the reports of visible or deleted content."""
    decisions.dismiss_reports(get_current_member(), **body)


@blueprint.post("/moderation/suspensions")
@require_moderator
@blueprint.arguments(schemas.SuspensionInputSchema)
@blueprint.response(201, schemas.SuspensionSchema)
def create_suspension(body: dict[str, Any]) -> object:
    """Suspend the author of a post or comment, replacing any current suspension."""
    return suspensions.suspend_author(get_current_member(), **body)


@blueprint.get("/moderation/suspensions")
@require_moderator
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.SuspensionPageSchema)
def list_suspensions(query: dict[str, Any]) -> Page[Any]:
    """List the suspensions in force, newest first."""
    return suspensions.list_current_suspensions(**query)


@blueprint.delete("/moderation/suspensions/<uuid:suspension_id>")
@require_moderator
@blueprint.response(204)
def delete_suspension(suspension_id: UUID) -> None:
    """Lift a suspension."""
    suspensions.lift_suspension(get_current_member(), suspension_id)


@blueprint.get("/moderation/audit-log")
@require_moderator
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.AuditEntryPageSchema)
def list_audit_entries(query: dict[str, Any]) -> Page[Any]:
    """List every moderator action, newest first."""
    return audit_log.list_audit_entries(**query)
