from collections.abc import Mapping
from uuid import UUID

from harupum.accounts.models import User
from harupum.audit.models import AuditEntry
from harupum.core.extensions import db


def record_moderator_action(
    moderator: User,
    action: str,
    target_type: str,
    target_id: UUID | str | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Append an entry in the transaction of the action itself.

    `action` is a snake_case verb and noun, such as "hide_content". Every moderator can read
    `target_id` and the JSON values of `details`, so neither may hold a user id or a secret.
    """
    db.session.add(
        AuditEntry(
            moderator_id=moderator.id,
            action=action,
            target_type=target_type,
            target_id=None if target_id is None else str(target_id),
            details=dict(details or {}),
        )
    )
