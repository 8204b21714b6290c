from typing import Any
from uuid import UUID

from harupum.accounts.auth import get_current_member, require_member, require_moderator
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.pagination import Page, PageQuerySchema
from harupum.incentives import alerts, service
from harupum.incentives.models import IncentiveNotice
from harupum.incentives.schemas import (
    IncentiveCriteriaSchema,
    IncentiveNoticeInputSchema,
    IncentiveNoticePageSchema,
    IncentiveNoticeSchema,
    IncentiveReachSchema,
    PublishedIncentivePageSchema,
    PublishedIncentiveSchema,
)

blueprint = ApiBlueprint("incentives", __name__)


@blueprint.get("/incentives")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, IncentiveNoticePageSchema)
def list_incentives(query: dict[str, Any]) -> Page[IncentiveNotice]:
    """List the valid notices, the soonest to expire first."""
    return service.list_valid_notices(**query)


@blueprint.get("/incentives/<uuid:notice_id>")
@require_member
@blueprint.response(200, IncentiveNoticeSchema)
def get_incentive(notice_id: UUID) -> IncentiveNotice:
    """Return one notice, including an expired or withdrawn one."""
    return service.get_notice(notice_id)


@blueprint.get("/incentives/history")
@require_moderator
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PublishedIncentivePageSchema)
def list_incentive_history(query: dict[str, Any]) -> Page[IncentiveNotice]:
    """List every notice with its recipient count, newest first."""
    return service.list_all_notices(**query)


@blueprint.get("/incentives/reach")
@require_moderator
@blueprint.arguments(IncentiveCriteriaSchema, location="query")
@blueprint.response(200, IncentiveReachSchema)
def get_incentive_reach(query: dict[str, Any]) -> dict[str, int]:
    """Count the members whom a notice with this region and amount would alert now."""
    return {"member_count": alerts.count_matching_members(**query)}


@blueprint.post("/incentives")
@require_moderator
@idempotent
@blueprint.arguments(IncentiveNoticeInputSchema)
@blueprint.response(201, PublishedIncentiveSchema)
def publish_incentive(body: dict[str, Any]) -> IncentiveNotice:
    """Publish a notice. The worker alerts the matching members after the commit."""
    return service.publish_notice(get_current_member(), body)


@blueprint.delete("/incentives/<uuid:notice_id>")
@require_moderator
@blueprint.response(204)
def withdraw_incentive(notice_id: UUID) -> None:
    """Remove a notice from the list and stop presenting its alert as new."""
    service.withdraw_notice(get_current_member(), notice_id)
