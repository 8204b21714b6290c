"""Recovery codes: 80 random bits in Crockford's Base32, as four groups of four characters."""

import re
import secrets
import unicodedata

from passlib.context import CryptContext

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 16
GROUP_LENGTH = 4

_DIGITS_BY_LOOK_ALIKE = str.maketrans("OIL", "011")
# The code is random, so more rounds would only block the gevent worker for longer.
_hash_context = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__default_rounds=2000)


def generate_recovery_code() -> str:
    return normalize_recovery_code("".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH)))


def normalize_recovery_code(text: str) -> str:
    """Return the canonical `XXXX-XXXX-XXXX-XXXX` form of `text` in any case, width and spacing."""
    characters = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text)).upper()
    characters = characters.translate(_DIGITS_BY_LOOK_ALIKE)
    return "-".join(
        characters[index : index + GROUP_LENGTH]
        for index in range(0, len(characters), GROUP_LENGTH)
    )


def hash_recovery_code(recovery_code: str) -> str:
    return _hash_context.hash(recovery_code)


def verify_recovery_code(recovery_code: str, code_hash: str | None) -> bool:
    """Compare in constant time. A null `code_hash` takes as long and never matches."""
    return _hash_context.verify(recovery_code, code_hash)
