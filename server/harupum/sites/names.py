"""The identity of a site name, which is independent of how the name is spelled."""

import re
import unicodedata

# NFKC has already expanded ㈜ to (주). 유 and 유한회사 mark a limited company.
_COMPANY_FORM = re.compile(r"\(\s*[주유]\s*\)|^주\s*\)|(?:주\s*식|유\s*한)\s*회\s*사")
# Unicode classes the Hangul fillers and ㆍ, which Korean keypads offer as a middle dot, as letters.
_IGNORED_CHARACTER = re.compile(r"[\W_\u115f\u1160\u119e]")


def normalize_site_name(name: str) -> str:
    """Return the key that all spellings of `name` share, or "" if it names nothing.

    Spacing, letter case, character width, punctuation and the company form do not affect the key.
    """
    return "".join(split_site_name(name))


def split_site_name(name: str) -> list[str]:
    """Return the normalized, non-empty words of `name`."""
    folded_name = _COMPANY_FORM.sub(" ", unicodedata.normalize("NFKC", name).casefold())
    return _IGNORED_CHARACTER.sub(" ", folded_name).split()
