from harupum.accounts.auth import get_current_member, require_active_member, require_member
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import idempotent
from harupum.tickets import service
from harupum.tickets.schemas import TicketWeekSchema
from harupum.tickets.service import TicketWeek

blueprint = ApiBlueprint("tickets", __name__)


@blueprint.get("/tickets/week")
@require_member
@blueprint.response(200, TicketWeekSchema)
def get_ticket_week() -> TicketWeek:
    """Return the caller's ticket count for the open week and today's progress."""
    return service.get_ticket_week(get_current_member().id)


@blueprint.post("/checkin")
@require_active_member
@idempotent
@blueprint.response(201, TicketWeekSchema)
def create_checkin() -> TicketWeek:
    """Grant the check-in ticket of the current Korea date."""
    return service.check_in(get_current_member().id)
