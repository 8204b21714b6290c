"""The moderation package's part of account deletion."""

from uuid import UUID

from sqlalchemy import delete, select, update

from harupum.community.models import ContentStatus
from harupum.community.targets import find_targets
from harupum.core.extensions import db
from harupum.moderation.cases import close_case
from harupum.moderation.models import ModerationCase, Report, Suspension


def delete_member_moderation_records(member_id: UUID) -> None:
    """Unlink the member's reports and erase the reported copies of their deleted content."""
    db.session.execute(
        update(Report).where(Report.reporter_id == member_id).values(reporter_id=None)
    )
    db.session.execute(delete(Suspension).where(Suspension.member_id == member_id))
    target_ids = db.session.scalars(
        select(ModerationCase.target_id).where(ModerationCase.author_id == member_id)
    ).all()
    for target in find_targets(target_ids).values():
        if target.status is ContentStatus.DELETED:
            close_case(target)
