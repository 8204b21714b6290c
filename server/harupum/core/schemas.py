"""The base schema, the text fields and the error schema."""

import re
import unicodedata
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from harupum.core.contact_filter import contains_contact_details

CONTACT_DETAILS_MESSAGE = "Remove contact details."

# The characters that JavaScript's `trim` removes, so that the app counts the same length.
_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
_MAX_CODE_POINTS_PER_COMPOSITION = 4


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON names and ignores unknown input fields."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = to_camel_case(field_obj.data_key or field_name)


class Text(fields.String):
    """Input text: trimmed, in NFC, measured in code points and storable in PostgreSQL."""

    def __init__(self, *, max_length: int, min_length: int = 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_length = max_length
        self.validate_length = validate.Length(min=min_length, max=max_length)
        self.validators.insert(0, self.validate_length)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip(_WHITESPACE)
        if _UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain NUL or a lone surrogate.")
        # Normalization is quadratic in a run of combining marks, so oversized text skips it.
        if len(text) <= self.max_length * _MAX_CODE_POINTS_PER_COMPOSITION:
            text = unicodedata.normalize("NFC", text)
        return self.validate_length(text)


class PublicText(Text):
    """Text that other people will read. It must pass the contact filter."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if contains_contact_details(text):
            raise ValidationError(CONTACT_DETAILS_MESSAGE)
        return text


class ErrorResponseSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
