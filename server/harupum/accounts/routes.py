from typing import Any

from harupum.accounts import registration, service
from harupum.accounts.auth import (
    allow_visitor,
    get_current_member,
    get_optional_member,
    require_active_member,
    require_member,
)
from harupum.accounts.models import User
from harupum.accounts.registration import Credentials
from harupum.accounts.schemas import (
    CredentialsSchema,
    LoginInputSchema,
    NicknameAvailabilitySchema,
    NicknameInputSchema,
    RegistrationInputSchema,
    RegistrationKeySchema,
    UserSchema,
)
from harupum.core.api import ApiBlueprint
from harupum.core.idempotency import document_idempotency_key, get_idempotency_key
from harupum.core.rate_limits import limit_per_address

blueprint = ApiBlueprint("accounts", __name__)


@blueprint.post("/auth/register")
@document_idempotency_key
@blueprint.arguments(RegistrationInputSchema)
@blueprint.response(201, CredentialsSchema)
@limit_per_address("30/hour")
def register_member(body: dict[str, Any]) -> Credentials:
    """Create an account. A repeat with the same key within an hour issues fresh credentials."""
    return registration.register_member(
        body["nickname"], body["birth_year"], body["has_birthday_passed"], get_idempotency_key()
    )


@blueprint.post("/auth/login")
@blueprint.arguments(LoginInputSchema)
@blueprint.response(200, CredentialsSchema)
@limit_per_address("10/minute")
def login_member(body: dict[str, str]) -> Credentials:
    """Start a session and revoke the earlier ones."""
    return registration.login_member(body["nickname"], body["recovery_code"])


@blueprint.get("/auth/nickname-availability")
@allow_visitor
@blueprint.arguments(NicknameInputSchema, location="query")
@blueprint.arguments(RegistrationKeySchema, location="headers")
@blueprint.response(200, NicknameAvailabilitySchema)
def check_nickname(query: dict[str, str], headers: dict[str, str]) -> dict[str, bool]:
    """Report whether the caller could take a nickname. The key is that of their registration."""
    is_available = registration.is_nickname_available(
        query["nickname"], get_optional_member(), headers.get("idempotency_key")
    )
    return {"is_available": is_available}


@blueprint.get("/me")
@require_member
@blueprint.response(200, UserSchema)
def get_me() -> User:
    """Return the caller's account."""
    return get_current_member()


@blueprint.patch("/me")
@require_active_member
@blueprint.arguments(NicknameInputSchema)
@blueprint.response(200, UserSchema)
def update_me(body: dict[str, str]) -> User:
    """Change the caller's nickname. The recovery code stays the same."""
    return service.change_nickname(get_current_member(), body["nickname"])
