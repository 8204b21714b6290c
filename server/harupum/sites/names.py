"""The identity of a site name, which is independent of how the name is spelled."""

import re
import unicodedata

# NFKC has already expanded ㈜ to (주). 유 and 유한회사 mark a limited company.
_COMPANY_FORM = re.compile(r"\((?:주|유)\)|^주\)|주식회사|유한회사")
_IGNORED_CHARACTER = re.compile(r"[\W_\u115f\u1160]")


def normalize_site_name(name: str) -> str:
    """Return the key that all spellings of `name` share, or "" if it names nothing.

    Spacing, letter case, character width, punctuation and the company form do not affect the key.
    """
    folded_name = "".join(unicodedata.normalize("NFKC", name).casefold().split())
    return _IGNORED_CHARACTER.sub("", _COMPANY_FORM.sub("", folded_name))
