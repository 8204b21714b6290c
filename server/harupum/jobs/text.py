"""Cleans a source's text for storage."""

import html
import re
import unicodedata

MAX_TEXT_LENGTH = 200

# Control characters, format characters and lone surrogates.
_UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u200b-\u200f\ufeff\ud800-\udfff]")
_CONTACT_LABEL = r"(?:(?:담당자?|문의|연락처|전화|문자|tel)[ :.]*)"
_RANK = r"(?:(?:팀장|과장|부장|차장|실장|소장|반장|대리|주임)님?)"
_RANKED_NAME = rf"(?:[가-힣]{{1,3}} ?{_RANK})"
# A common surname and two syllables that do not end like a team or a trade (조립팀, 배관공).
_FULL_NAME = r"(?:[김이박최정강조윤장임한오서신권황안송류전홍][가-힣]{2}(?<![팀부반공직]))"
_PHONE_NUMBER = r"(?<![\d,])(?:\(?0[1-8]\d{0,2}[-.) ]{0,2}\d{3,4}[-. ]?|1[568]\d\d-)\d{4}(?!\d)"
_EMAIL_ADDRESS = r"[a-z\d._+-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+"
_CONTACT_INTRODUCTION = rf"{_CONTACT_LABEL}?{_RANKED_NAME}|{_CONTACT_LABEL}[가-힣]{{0,3}}"
_CONTACT_PATTERN = re.compile(
    rf"(?<![가-힣])담당자? ?: ?(?:{_RANKED_NAME}|{_FULL_NAME})(?![가-힣])"
    rf"|(?<=[(\[]){_CONTACT_LABEL}?{_FULL_NAME} ?{_RANK}(?=[)\]])"
    rf"|(?:(?<![가-힣])(?:{_CONTACT_INTRODUCTION}))?[ :☎☏]*(?:{_PHONE_NUMBER}|{_EMAIL_ADDRESS})",
    re.IGNORECASE,
)
_EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[][ ,/]*[)\]]")


def clean_text(text: str) -> str:
    """Decode HTML entities, remove contact persons, phone numbers and email addresses, and trim."""
    decoded_text = unicodedata.normalize("NFC", html.unescape(text))
    printable_text = " ".join(_UNPRINTABLE_PATTERN.sub(" ", decoded_text).split())
    public_text = _EMPTY_BRACKETS_PATTERN.sub(" ", _CONTACT_PATTERN.sub(" ", printable_text))
    return " ".join(public_text.split())[:MAX_TEXT_LENGTH]
