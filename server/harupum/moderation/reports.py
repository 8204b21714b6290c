"""A member's report and the automatic hiding that it can trigger."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.community.models import ContentStatus, HiddenReason, TargetType
from harupum.community.targets import Target, lock_target
from harupum.core.errors import ApiError, NotFoundError
from harupum.core.extensions import db
from harupum.core.operator_mail import mail_operator
from harupum.moderation.cases import get_or_create_case, hide_and_notify_author
from harupum.moderation.models import Report, ReportReason
from harupum.moderation.target_checks import require_other_author

AUTO_HIDE_REPORT_COUNT = 5


def report_content(
    reporter: User, target_type: TargetType, target_id: UUID, reason: ReportReason
) -> Report:
    """Store a report. The target's row lock makes simultaneous reports hide it exactly once."""
    lock_member(reporter.id)
    target = lock_target(target_type, target_id)
    if target.status is ContentStatus.DELETED:
        raise NotFoundError(f"The {target_type} {target_id} has been deleted.")
    require_other_author(reporter, target.author)

    report = _insert_report(reporter, target, reason)
    if not report.resolved:
        get_or_create_case(target)
        if _count_current_reporters(target) >= AUTO_HIDE_REPORT_COUNT:
            _hide_automatically(target)
    return report


def _insert_report(reporter: User, target: Target, reason: ReportReason) -> Report:
    report = Report(
        target_type=target.target_type, target_id=target.id, reporter_id=reporter.id, reason=reason
    )
    if target.status is ContentStatus.HIDDEN:
        # A report from an offline queue can arrive after the target was hidden.
        report.resolved = True
    else:
        report.reported_title = target.title
        report.reported_body = target.body
        report.reported_site_name = target.site_name
    db.session.add(report)
    try:
        db.session.flush()
    except IntegrityError:
        message = "The caller has already reported targetId."
        raise ApiError(409, "already_reported", message) from None
    return report


def _count_current_reporters(target: Target) -> int:
    """Leave out deleted accounts, so that signing up again gives no one a second report."""
    statement = select(func.count(Report.reporter_id)).where(
        Report.target_id == target.id, ~Report.resolved
    )
    return db.session.scalars(statement).one()


def _hide_automatically(target: Target) -> None:
    hide_and_notify_author(target, HiddenReason.REPORTS)
    # Mail passes through other providers, so it quotes neither the text nor a nickname.
    mail_operator(
        "신고로 숨겨진 글이 있어요 / Content hidden after reports",
        f"신고 {AUTO_HIDE_REPORT_COUNT}건이 모여 자동으로 숨겼어요. "
        "더보기 > 운영자 메뉴 > 신고함에서 확인해 주세요.\n\n"
        f"The {target.target_type} {target.id} was hidden after {AUTO_HIDE_REPORT_COUNT} reports. "
        "Review it in More > Operator > Report queue.",
    )
