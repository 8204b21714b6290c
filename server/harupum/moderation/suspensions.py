from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, func, select, union_all
from sqlalchemy.dialects.postgresql import insert

from harupum.accounts import service as accounts
from harupum.accounts.models import User, UserStatus
from harupum.audit.service import record_moderator_action
from harupum.community.models import TargetType
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.pagination import Page, fetch_page
from harupum.moderation.models import Suspension, SuspensionDuration
from harupum.moderation.target_checks import get_target, require_existing_author
from harupum.moderation.user_locks import lock_users
from harupum.notifications.models import ModerationOutcome
from harupum.notifications.service import notify_moderation_outcome

AUDIT_TARGET_TYPE = "suspension"

_PERIODS = {
    SuspensionDuration.ONE_DAY: timedelta(days=1),
    SuspensionDuration.SEVEN_DAYS: timedelta(days=7),
    SuspensionDuration.THIRTY_DAYS: timedelta(days=30),
    SuspensionDuration.INDEFINITE: None,
}
_SELECT_SUSPENSIONS = select(
    Suspension.id, Suspension.suspended_at, User.nickname, User.suspended_until
).join(User)


def suspend_author(
    moderator: User, target_type: TargetType, target_id: UUID, duration: SuspensionDuration
) -> Row[*tuple[Any, ...]]:
    """Suspend the author of the target from now on, replacing any current suspension."""
    [author] = lock_users(get_target(target_type, target_id).author.id)
    require_existing_author(author)
    if author.is_moderator:
        raise ApiError(409, "author_is_moderator", "The author of targetId is a moderator.")

    now = get_utc_now()
    period = _PERIODS[duration]
    accounts.suspend_member(author, until=now + period if period else None)
    db.session.execute(
        insert(Suspension)
        .values(member_id=author.id, suspended_at=now)
        .on_conflict_do_update(index_elements=[Suspension.member_id], set_={"suspended_at": now})
    )
    suspension = db.session.execute(_SELECT_SUSPENSIONS.where(User.id == author.id)).one()
    notify_moderation_outcome(member_id=author.id, outcome=ModerationOutcome.SUSPENDED)
    record_moderator_action(
        moderator, "suspend_member", AUDIT_TARGET_TYPE, suspension.id, {"duration": duration}
    )
    return suspension


def lift_suspension(moderator: User, suspension_id: UUID) -> None:
    """Lift the suspension. An unknown, expired or lifted one is left as it is."""
    suspension = db.session.get(Suspension, suspension_id)
    if suspension is None:
        return
    [member] = lock_users(suspension.member_id)
    if not member.is_suspended:
        return
    accounts.lift_suspension(member)
    notify_moderation_outcome(member_id=member.id, outcome=ModerationOutcome.SUSPENSION_LIFTED)
    record_moderator_action(moderator, "lift_suspension", AUDIT_TARGET_TYPE, suspension.id)


def list_current_suspensions(cursor: str | None, limit: int) -> Page[Any]:
    suspended_ids = select(User.id).where(User.status == UserStatus.SUSPENDED).correlate(None)
    member_ids = union_all(
        suspended_ids.where(User.suspended_until.is_(None)),
        suspended_ids.where(User.suspended_until > get_utc_now()),
    )
    # With a join in place of the array, the planner reads every lapsed suspension in order.
    statement = _SELECT_SUSPENSIONS.where(
        Suspension.member_id == any_(func.array(member_ids.scalar_subquery()))
    )
    return fetch_page(statement, [Suspension.suspended_at, Suspension.id], cursor, limit)


def find_nicknames(suspension_ids: list[UUID]) -> dict[UUID, str | None]:
    rows = db.session.execute(_SELECT_SUSPENSIONS.where(Suspension.id.in_(suspension_ids)))
    return {row.id: row.nickname for row in rows}
