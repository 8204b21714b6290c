"""The report queue as moderators read it. It never holds a reporter."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from harupum.community.models import ContentStatus
from harupum.community.targets import Target, find_targets
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.moderation.models import CaseStatus, ModerationCase, Report


@dataclass(frozen=True)
class ContentText:
    title: str | None
    body: str
    site_name: str | None


def list_cases(status: CaseStatus, cursor: str | None, limit: int) -> Page[dict[str, Any]]:
    """List open cases oldest first, or upheld cases newest first."""
    page = fetch_page(
        select(ModerationCase).where(ModerationCase.status == status),
        [ModerationCase.queued_at, ModerationCase.id],
        cursor,
        limit,
        descending=status is CaseStatus.UPHELD,
    )
    target_ids = [case.target_id for case in page.items]
    targets = find_targets(target_ids)
    reports = _group_unresolved_reports(target_ids)
    items = [
        _describe_case(case, targets[case.target_id], reports[case.target_id])
        for case in page.items
    ]
    return Page(items, page.next_cursor)


def count_open_cases(*conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(ModerationCase.status == CaseStatus.OPEN, *conditions)
    return db.session.scalars(statement).one()


def _group_unresolved_reports(target_ids: Sequence[UUID]) -> defaultdict[UUID, list[Report]]:
    statement = select(Report).where(Report.target_id.in_(target_ids), ~Report.resolved)
    reports_by_target_id = defaultdict(list)
    for report in db.session.scalars(statement.order_by(Report.created_at)):
        reports_by_target_id[report.target_id].append(report)
    return reports_by_target_id


def _describe_case(
    case: ModerationCase, target: Target, reports: Sequence[Report]
) -> dict[str, Any]:
    reason_counts = Counter(report.reason for report in reports).most_common()
    texts = (
        ContentText(report.reported_title, report.reported_body, report.reported_site_name)
        for report in reports
    )
    distinct_texts = list(dict.fromkeys(texts))
    description: dict[str, Any] = {
        "id": case.id,
        "status": case.status,
        "note": case.note,
        "queued_at": case.queued_at,
        "decision_due_at": case.decision_due_at,
        "target_type": target.target_type,
        "target_id": target.id,
        "post_id": target.post_id,
        "content_status": target.status,
        "hidden_reason": target.hidden_reason,
        "author_nickname": target.author.nickname,
        "is_author_suspended": target.author.is_suspended,
        "reason_counts": [{"reason": reason, "count": count} for reason, count in reason_counts],
        "reported_texts": distinct_texts,
    }
    current_text = ContentText(target.title, target.body, target.site_name)
    if target.status is not ContentStatus.DELETED and distinct_texts[-1:] != [current_text]:
        description["current_text"] = current_text
    return description
