"""Checks on the post or comment by which a request names content or its author."""

from uuid import UUID

from harupum.accounts.models import User, UserStatus
from harupum.community.models import TargetType
from harupum.community.targets import Target, find_targets
from harupum.core.errors import ApiError, NotFoundError


def get_target(target_type: TargetType, target_id: UUID) -> Target:
    """Return content of any status without locking it."""
    target = find_targets([target_id]).get(target_id)
    if target is None or target.target_type is not target_type:
        raise NotFoundError(f"No {target_type} has the id {target_id}.")
    return target


def require_other_author(caller: User, author: User) -> None:
    if author.id == caller.id:
        raise ApiError(422, "own_content", "The caller is the author of targetId.")


def require_existing_author(author: User) -> None:
    if author.status is UserStatus.DELETED:
        raise ApiError(409, "author_deleted", "The author of targetId has deleted their account.")
