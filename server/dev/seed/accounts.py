import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from harupum.accounts.models import User, UserRole
from harupum.accounts.nicknames import to_nickname_key
from harupum.accounts.recovery_codes import hash_recovery_code
from harupum.accounts.service import suspend_member
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now

TEST_LOGINS_PATH = Path(__file__).parents[3] / "dev" / "testLogins.json"
ACCOUNT_AGE = timedelta(days=120)
SAMPLE_NICKNAMES = (
    "상하차3년차",
    "철근김반장",
    "야간조올빼미",
    "평택숙노",
    "지게차꿈나무",
    "오늘도무사히",
    "배달의고수",
    "믹스커피한잔",
    "주말알바생",
    "반짝청소여사",
    "목수아저씨",
    "초보일꾼",
)


@dataclass(frozen=True)
class SeedMembers:
    """The three test logins, and members who only author sample content."""

    member: User
    suspended: User
    moderator: User
    others: list[User]


def create_test_logins() -> dict[str, User]:
    """Return the created accounts by their `kind`."""
    users_by_kind = {}
    for login in json.loads(TEST_LOGINS_PATH.read_text(encoding="utf-8")):
        user = _create_user(login["nickname"])
        user.recovery_code_hash = hash_recovery_code(login["recoveryCode"])
        users_by_kind[login["kind"]] = user
    users_by_kind["moderator"].role = UserRole.MODERATOR
    suspend_member(users_by_kind["suspended"], until=None)
    return users_by_kind


def create_sample_members(test_logins: dict[str, User]) -> SeedMembers:
    return SeedMembers(**test_logins, others=[_create_user(name) for name in SAMPLE_NICKNAMES])


def _create_user(nickname: str) -> User:
    user = User(
        nickname=nickname,
        nickname_key=to_nickname_key(nickname),
        birth_year=1985,
        created_at=get_utc_now() - ACCOUNT_AGE,
    )
    db.session.add(user)
    db.session.flush()
    return user
