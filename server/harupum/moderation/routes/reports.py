from typing import Any

from harupum.accounts.auth import get_current_member, require_active_member
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.core.rate_limits import limit_per_member
from harupum.moderation.models import Report
from harupum.moderation.reports import report_content
from harupum.moderation.schemas import ReportInputSchema, ReportSchema

blueprint = ApiBlueprint("reports", __name__)


@blueprint.post("/reports")
@require_active_member
@idempotent
@blueprint.arguments(ReportInputSchema)
@blueprint.response(201, ReportSchema)
@limit_per_member("20/day")
def create_report(body: dict[str, Any]) -> Report:
    """Report another member's post or comment, once. The fifth unresolved report hides it."""
    return report_content(get_current_member(), **body)
