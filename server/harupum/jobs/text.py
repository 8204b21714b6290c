"""Cleans a source's text and derives the keys that identify one job across sources."""

import html
import re
import unicodedata

MAX_TEXT_LENGTH = 200
# Short enough that a title cut by Work24 at 30 characters keeps the key of the full title.
DUPLICATE_KEY_TITLE_LENGTH = 8

# Control characters, format characters and lone surrogates.
_UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u200b-\u200f\ufeff\ud800-\udfff]")
_CONTACT_LABEL = r"(?:(?:담당자?|문의|연락처|전화|문자|tel)[ :.]*)"
_CONTACT_PERSON = r"(?:[가-힣]{1,3} ?(?:팀장|과장|부장|차장|실장|소장|반장|대리|주임)님?)"
_PHONE_NUMBER = r"(?<![\d,])(?:\(?0\d{1,3}[-.) ]{0,2}\d{3,4}[-. ]?|1[568]\d\d-)\d{4}(?!\d)"
_CONTACT_PATTERN = re.compile(
    rf"(?<![가-힣])담당자? ?: ?(?:{_CONTACT_PERSON}|[가-힣]{{2,3}})(?![가-힣])"
    rf"|(?:(?<![가-힣])(?:{_CONTACT_LABEL}?{_CONTACT_PERSON}|{_CONTACT_LABEL}[가-힣]{{0,3}}))?"
    rf"[ :☎☏]*{_PHONE_NUMBER}",
    re.IGNORECASE,
)
_EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[][ ,/]*[)\]]")
_LEGAL_FORM_PATTERN = re.compile(r"\([주유사]\)|주식회사|유한회사")


def clean_text(text: str) -> str:
    """Decode HTML entities, remove phone numbers with their contact person, and trim."""
    decoded_text = unicodedata.normalize("NFC", html.unescape(text))
    printable_text = " ".join(_UNPRINTABLE_PATTERN.sub(" ", decoded_text).split())
    public_text = _EMPTY_BRACKETS_PATTERN.sub(" ", _CONTACT_PATTERN.sub(" ", printable_text))
    return " ".join(public_text.split())[:MAX_TEXT_LENGTH]


def is_title_truncated(title: str) -> bool:
    return title.endswith("...")


def build_comparison_key(text: str) -> str:
    """Reduce `text` to its lower-case letters and digits."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def build_duplicate_key(company: str, title: str) -> str:
    """Build a key that all copies of one job share. Different jobs may share it too."""
    company_name = _LEGAL_FORM_PATTERN.sub("", unicodedata.normalize("NFKC", company))
    company_key = build_comparison_key(company_name)[:MAX_TEXT_LENGTH]
    return f"{company_key}:{build_comparison_key(title)[:DUPLICATE_KEY_TITLE_LENGTH]}"
