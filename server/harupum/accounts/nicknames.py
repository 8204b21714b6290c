"""Nickname rules: length, characters, reserved words and the uniqueness key."""

import unicodedata

from marshmallow import ValidationError

MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 12
RESERVED_WORDS = ("운영자", "관리자", "admin", "moderator")

# Unicode classes these as letters or marks, but they draw nothing and could disguise a nickname.
_INVISIBLE_NAME_PARTS = ("FILLER", "VARIATION SELECTOR", "GRAPHEME JOINER", "VOWEL INHERENT")


def to_nickname_key(nickname: str) -> str:
    """Return the form under which two nicknames count as the same."""
    return unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", nickname).casefold())


def validate_nickname(nickname: str) -> None:
    starts_with_mark = unicodedata.category(nickname[0]).startswith("M")
    if starts_with_mark or not all(map(_is_allowed_character, nickname)):
        raise ValidationError("Must contain only letters, digits and underscores.")
    key_without_underscores = to_nickname_key(nickname).replace("_", "")
    if any(word in key_without_underscores for word in RESERVED_WORDS):
        raise ValidationError(f"Must not contain a reserved word: {', '.join(RESERVED_WORDS)}.")


def _is_allowed_character(character: str) -> bool:
    if any(part in unicodedata.name(character, "") for part in _INVISIBLE_NAME_PARTS):
        return False
    # Thai, Khmer and Devanagari write their vowels as combining marks (Mn, Mc).
    return character == "_" or unicodedata.category(character).startswith(("L", "Nd", "Mn", "Mc"))
