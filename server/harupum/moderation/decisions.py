"""A moderator's decisions on a post or comment."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from harupum.accounts.models import User
from harupum.audit.service import record_moderator_action
from harupum.community.models import ContentStatus, HiddenReason, TargetType
from harupum.community.targets import Target, hide_target, lock_target
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.moderation import cases
from harupum.moderation.models import CaseStatus, Report

# The longest temporary block that 정보통신망법 §44-2 allows.
TAKEDOWN_DECISION_PERIOD = timedelta(days=30)


class ContentStateChangedError(ApiError):
    """The decision was made on an outdated view of the target."""

    def __init__(self, target: Target) -> None:
        message = f"The {target.target_type} {target.id} is {target.status}."
        super().__init__(409, "content_state_changed", message)


def hide_content(
    moderator: User, target_type: TargetType, target_id: UUID, reason: HiddenReason, note: str
) -> None:
    """Hide the target. A takedown is provisional and stays in the queue; any other is final."""
    target = lock_target(target_type, target_id)
    cases.hide_and_notify_author(target, reason)
    case = cases.get_or_create_case(target)
    case.note = note or case.note
    if reason is HiddenReason.TAKEDOWN:
        cases.defer_case(case, TAKEDOWN_DECISION_PERIOD)
    else:
        cases.uphold_case(case)
    _record_decision(moderator, f"hide_{target_type}", target, reason=reason, note=note)


def keep_content_hidden(moderator: User, target_type: TargetType, target_id: UUID) -> None:
    """Make an automatic hiding or a takedown final. A repeat has no effect."""
    target = _lock_hidden_target(target_type, target_id)
    case = cases.get_or_create_case(target)
    if case.status is CaseStatus.UPHELD:
        return
    if target.hidden_reason is HiddenReason.REPORTS:
        hide_target(target, _get_most_reported_reason(target))
    cases.uphold_case(case)
    _record_decision(moderator, f"keep_{target_type}_hidden", target)


def restore_content(moderator: User, target_type: TargetType, target_id: UUID) -> None:
    target = _lock_hidden_target(target_type, target_id)
    cases.restore_and_notify_author(target)
    cases.close_case(target)
    _record_decision(moderator, f"restore_{target_type}", target)


def dismiss_reports(moderator: User, target_type: TargetType, target_id: UUID) -> None:
    """Close the case of visible or deleted content, which stays as it is."""
    target = lock_target(target_type, target_id)
    if target.status is ContentStatus.HIDDEN:
        raise ContentStateChangedError(target)
    if cases.find_case(target) is None:
        return
    cases.close_case(target)
    _record_decision(moderator, "dismiss_reports", target)


def _lock_hidden_target(target_type: TargetType, target_id: UUID) -> Target:
    target = lock_target(target_type, target_id)
    if target.status is not ContentStatus.HIDDEN:
        raise ContentStateChangedError(target)
    return target


def _get_most_reported_reason(target: Target) -> HiddenReason:
    statement = select(func.mode().within_group(Report.reason)).where(
        Report.target_id == target.id, ~Report.resolved
    )
    return HiddenReason(db.session.scalars(statement).one())


def _record_decision(moderator: User, action: str, target: Target, **details: str) -> None:
    details["postId"] = str(target.post_id)
    record_moderator_action(moderator, action, target.target_type, target.id, details)
