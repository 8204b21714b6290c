"""Registration and login: the two operations that issue credentials."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from harupum.accounts.models import User
from harupum.accounts.nicknames import to_nickname_key
from harupum.accounts.recovery_codes import (
    generate_recovery_code,
    hash_recovery_code,
    normalize_recovery_code,
    verify_recovery_code,
)
from harupum.accounts.service import NicknameInUseError, find_member_by_nickname, lock_member
from harupum.accounts.sessions import create_session_token, revoke_sessions
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_today, get_utc_now

MINIMUM_AGE = 14
REGISTRATION_REPEAT_WINDOW = timedelta(hours=1)


@dataclass(frozen=True, repr=False)
class Credentials:
    access_token: str
    recovery_code: str
    user: User


def is_nickname_available(nickname: str, caller: User | None, idempotency_key: str | None) -> bool:
    """Whether `nickname` is free, is the caller's own, or was registered with `idempotency_key`."""
    owner = find_member_by_nickname(nickname)
    return owner is None or owner is caller or _can_resume_registration(owner, idempotency_key)


def register_member(
    nickname: str, birth_year: int, has_birthday_passed: bool, idempotency_key: str | None
) -> Credentials:
    """Create an account, or issue fresh credentials if this repeats its registration."""
    _verify_age(birth_year, has_birthday_passed)
    member = db.session.scalar(
        insert(User)
        .values(
            nickname=nickname,
            nickname_key=to_nickname_key(nickname),
            birth_year=birth_year,
            registration_key_hash=_hash_key(idempotency_key),
        )
        .on_conflict_do_nothing(index_elements=[User.nickname_key])
        .returning(User)
    )
    if member is None:
        member = _resume_registration(nickname, idempotency_key)
    recovery_code = generate_recovery_code()
    member.recovery_code_hash = hash_recovery_code(recovery_code)
    return Credentials(create_session_token(member), recovery_code, member)


def login_member(nickname: str, recovery_code: str) -> Credentials:
    """Start a session and revoke the earlier ones."""
    canonical_code = normalize_recovery_code(recovery_code)
    member = find_member_by_nickname(nickname)
    is_valid = verify_recovery_code(canonical_code, member.recovery_code_hash if member else None)
    if member is None or not is_valid:
        raise ApiError(401, "invalid_credentials", "The nickname or recoveryCode is incorrect.")
    lock_member(member.id)
    member.registration_key_hash = None
    revoke_sessions(member)
    return Credentials(create_session_token(member), canonical_code, member)


def _verify_age(birth_year: int, has_birthday_passed: bool) -> None:
    age = get_korea_today().year - birth_year - (0 if has_birthday_passed else 1)
    if age < MINIMUM_AGE:
        raise ApiError(422, "underage", f"Members must be at least {MINIMUM_AGE} years old.")


def _resume_registration(nickname: str, idempotency_key: str | None) -> User:
    member = find_member_by_nickname(nickname)
    if member is None or not _can_resume_registration(member, idempotency_key):
        raise NicknameInUseError
    revoke_sessions(lock_member(member.id))
    return member


def _can_resume_registration(member: User, idempotency_key: str | None) -> bool:
    return (
        idempotency_key is not None
        and member.registration_key_hash == _hash_key(idempotency_key)
        and get_utc_now() - member.created_at <= REGISTRATION_REPEAT_WINDOW
    )


def _hash_key(idempotency_key: str | None) -> str | None:
    """The key can obtain credentials, so only its hash is stored."""
    return hashlib.sha256(idempotency_key.encode()).hexdigest() if idempotency_key else None
