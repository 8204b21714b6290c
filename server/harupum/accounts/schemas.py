from typing import Any

from marshmallow import fields, pre_dump, validate

from harupum.accounts.models import User, UserRole, UserStatus
from harupum.accounts.nicknames import MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH, validate_nickname
from harupum.core.idempotency import HEADER_NAME
from harupum.core.schemas import CamelCaseSchema, PublicText, Text

MIN_BIRTH_YEAR = 1900
MAX_LOGIN_FIELD_LENGTH = 64


class NicknameInputSchema(CamelCaseSchema):
    nickname = PublicText(
        required=True,
        min_length=MIN_NICKNAME_LENGTH,
        max_length=MAX_NICKNAME_LENGTH,
        validate=validate_nickname,
    )


class RegistrationInputSchema(NicknameInputSchema):
    birth_year = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=MIN_BIRTH_YEAR)
    )
    has_birthday_passed = fields.Boolean(load_default=False)
    terms_accepted = fields.Boolean(required=True, validate=validate.Equal(True))


class RegistrationKeySchema(CamelCaseSchema):
    idempotency_key = fields.String(data_key=HEADER_NAME)


class LoginInputSchema(CamelCaseSchema):
    nickname = Text(required=True, max_length=MAX_LOGIN_FIELD_LENGTH)
    recovery_code = Text(required=True, max_length=MAX_LOGIN_FIELD_LENGTH)


class NicknameAvailabilitySchema(CamelCaseSchema):
    is_available = fields.Boolean(required=True)


class UserSchema(CamelCaseSchema):
    """The caller's own account."""

    nickname = fields.String(required=True)
    role = fields.Enum(UserRole, by_value=True, required=True)
    status = fields.Enum(UserStatus, by_value=True, required=True)
    suspended_until = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)

    @pre_dump
    def apply_suspension_expiry(self, user: User, **_kwargs: Any) -> dict[str, object]:
        return {
            "nickname": user.nickname,
            "role": user.role,
            "status": UserStatus.SUSPENDED if user.is_suspended else UserStatus.ACTIVE,
            "suspended_until": user.suspended_until if user.is_suspended else None,
            "created_at": user.created_at,
        }


class CredentialsSchema(CamelCaseSchema):
    access_token = fields.String(required=True)
    recovery_code = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
