from datetime import timedelta

from harupum.announcements.models import Announcement
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now


def seed_announcements() -> None:
    db.session.add(
        Announcement(
            title="하루품을 열었어요",
            body="가 본 현장의 후기를 남겨 주세요. 내일 그 현장에 가는 동료에게 큰 도움이 돼요.",
            created_at=get_utc_now() - timedelta(days=60),
        )
    )
