from typing import Any

from harupum.account_deletion.schemas import AccountDeletionQuerySchema
from harupum.account_deletion.service import delete_account
from harupum.accounts.auth import get_current_member, require_member
from harupum.core.api import ApiBlueprint

blueprint = ApiBlueprint("accountDeletion", __name__)


@blueprint.delete("/me")
@require_member
@blueprint.arguments(AccountDeletionQuerySchema, location="query")
@blueprint.response(204)
def delete_me(query: dict[str, Any]) -> None:
    """Delete the caller's account. Content that remains has a null `authorNickname`."""
    delete_account(get_current_member().id, **query)
