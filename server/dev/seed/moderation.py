from datetime import timedelta
from uuid import UUID

from dev.seed.accounts import SeedMembers
from harupum.accounts.models import User
from harupum.community.comments import create_comment
from harupum.community.models import Board, HiddenReason, TargetType
from harupum.community.posts import create_post
from harupum.core.korea_time import get_utc_now
from harupum.moderation.decisions import hide_content
from harupum.moderation.models import ReportReason, SuspensionDuration
from harupum.moderation.reports import report_content
from harupum.moderation.suspensions import suspend_author

POST_AGE = timedelta(days=6)


def seed_moderation(members: SeedMembers) -> None:
    _seed_reported_content(members)
    _seed_takedown(members)
    _seed_suspension(members)


def _seed_reported_content(members: SeedMembers) -> None:
    author, commenter, *reporters = members.others[-5:]
    post_id = _create_post(
        author,
        "추천인 코드 넣으면 3만 원 줘요",
        "배달 앱 가입할 때 제 추천인 코드 넣어 주세요. 둘 다 3만 원씩 받아요. 선착순입니다.",
    )
    reasons = (ReportReason.SPAM, ReportReason.SPAM, ReportReason.OTHER)
    for reporter, reason in zip(reporters, reasons, strict=True):
        report_content(reporter, TargetType.POST, post_id, reason)
    comment = create_comment(commenter, post_id, "이런 거나 올리니까 평생 그러고 사는 거다")
    report_content(author, TargetType.COMMENT, comment["id"], ReportReason.ABUSE)


def _seed_takedown(members: SeedMembers) -> None:
    post_id = _create_post(
        members.others[3],
        "예시인력 소장 조심하세요",
        "수수료를 말도 없이 더 떼고, 따지니까 다음 날부터 일을 안 줍니다.",
    )
    note = "업체가 메일로 요청함. 작성자 의견 기다리는 중."
    hide_content(members.moderator, TargetType.POST, post_id, HiddenReason.TAKEDOWN, note)


def _seed_suspension(members: SeedMembers) -> None:
    post_id = _create_post(
        members.suspended,
        "하루 50만 원 보장",
        "통장만 빌려주면 당일 입금합니다.",
    )
    hide_content(members.moderator, TargetType.POST, post_id, HiddenReason.SPAM, note="")
    suspend_author(members.moderator, TargetType.POST, post_id, SuspensionDuration.INDEFINITE)


def _create_post(author: User, title: str, body: str) -> UUID:
    post = create_post(
        author, board=Board.FREE, title=title, body=body, created_at=get_utc_now() - POST_AGE
    )
    post_id: UUID = post["id"]
    return post_id
