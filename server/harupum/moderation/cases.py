"""State changes that reports and moderator decisions share. Each needs a locked target."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from harupum.community.models import ContentStatus, HiddenReason, TargetType
from harupum.community.targets import Target, hide_target, restore_target
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.moderation.models import CaseStatus, ModerationCase, Report
from harupum.notifications.models import ModerationOutcome
from harupum.notifications.service import notify_moderation_outcome

_HIDDEN_OUTCOMES = {
    TargetType.POST: ModerationOutcome.POST_HIDDEN,
    TargetType.COMMENT: ModerationOutcome.COMMENT_HIDDEN,
}
_RESTORED_OUTCOMES = {
    TargetType.POST: ModerationOutcome.POST_RESTORED,
    TargetType.COMMENT: ModerationOutcome.COMMENT_RESTORED,
}


def find_case(target: Target) -> ModerationCase | None:
    return db.session.scalar(select(ModerationCase).where(ModerationCase.target_id == target.id))


def get_or_create_case(target: Target) -> ModerationCase:
    case = find_case(target)
    if case is None:
        case = ModerationCase(target_id=target.id, author_id=target.author.id, note="")
        db.session.add(case)
    return case


def defer_case(case: ModerationCase, period: timedelta) -> None:
    """Queue the case for a decision within `period`. A repeat does not extend the deadline."""
    now = get_utc_now()
    if case.status is CaseStatus.UPHELD:
        case.status = CaseStatus.OPEN
        case.queued_at = now
    case.decision_due_at = case.decision_due_at or now + period


def uphold_case(case: ModerationCase) -> None:
    case.status = CaseStatus.UPHELD
    case.queued_at = get_utc_now()
    case.decision_due_at = None
    _resolve_reports(case.target_id)


def close_case(target: Target) -> None:
    db.session.execute(delete(ModerationCase).where(ModerationCase.target_id == target.id))
    _resolve_reports(target.id)


def hide_and_notify_author(target: Target, reason: HiddenReason) -> None:
    hide_target(target, reason)
    if target.status is ContentStatus.VISIBLE:
        _notify_author(target, _HIDDEN_OUTCOMES[target.target_type])


def restore_and_notify_author(target: Target) -> None:
    restore_target(target)
    _notify_author(target, _RESTORED_OUTCOMES[target.target_type])


def _notify_author(target: Target, outcome: ModerationOutcome) -> None:
    notify_moderation_outcome(member_id=target.author.id, outcome=outcome, post_id=target.post_id)


def _resolve_reports(target_id: UUID) -> None:
    db.session.execute(
        update(Report)
        .where(Report.target_id == target_id, ~Report.resolved)
        .values(resolved=True, reported_title=None, reported_body="", reported_site_name=None)
    )
