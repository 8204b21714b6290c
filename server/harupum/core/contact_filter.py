"""Detection of personal and landline phone numbers in public text.

Hotlines and 15xx, 16xx, 18xx and 080 business numbers identify no person, so no pattern covers
them. Every pattern and scan has a bounded length, which keeps the time linear in the text length.
"""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from typing import NamedTuple

_HANGUL_NUMERALS = "공일이삼사오육칠팔구"

# Other spellings of each numeral: lookalike letters, Chinese numerals and number words.
_NUMERAL_SPELLINGS = {
    "공": ("o", "ㅇ", "○", "영", "빵", "零", "\N{IDEOGRAPHIC NUMBER ZERO}", "제로", "zero"),
    "일": ("l", "i", "ㅣ", "一", "하나", "one"),
    "이": ("二", "둘", "two"),
    "삼": ("三", "셋", "three"),
    "사": ("四", "넷", "four"),
    "오": ("五", "다섯", "five"),
    "육": ("륙", "六", "여섯", "six"),
    "칠": ("七", "일곱", "seven"),
    "팔": ("八", "여덟", "eight"),
    "구": ("九", "아홉", "nine"),
}
_NUMERAL_BY_SPELLING = {
    unicodedata.normalize("NFKC", spelling): numeral
    for numeral, spellings in _NUMERAL_SPELLINGS.items()
    for spelling in spellings
}
_SPELLING = re.compile("|".join(sorted(_NUMERAL_BY_SPELLING, key=len, reverse=True)))
_LATIN_BY_HOMOGLYPH = str.maketrans(
    {
        "\N{CYRILLIC SMALL LETTER O}": "o",
        "\N{GREEK SMALL LETTER OMICRON}": "o",
        "\N{CYRILLIC SMALL LETTER BYELORUSSIAN-UKRAINIAN I}": "i",
        "\N{GREEK SMALL LETTER IOTA}": "i",
    }
)
_DIGIT_BY_NUMERAL = str.maketrans(_HANGUL_NUMERALS, "0123456789")

# Format characters, combining marks and the enclosing mark of keycap emoji.
_INVISIBLE_CATEGORIES = frozenset({"Cf", "Mn", "Me"})

_QUANTITY = re.compile(
    r"""
    (?<![0-9]) (?<![0-9][.,])
    (?:
        (?:19|20)[0-9]{2} [-./] [01]?[0-9] [-./] [0-3]?[0-9]    # 2027-01-08
      | [01]?[0-9] [./] [0-3][0-9] (?=[ ])                      # 1/08
      | [0-2]?[0-9] : [0-5][0-9]                                # 07:30
      | [0-9] \. [0-9]{1,2} (?!\.[0-9])                         # 1.5
      | [1-9][0-9]{0,2} (?:,[0-9]{3}){1,3}                      # 150,000
      | [1-9][0-9]{1,2} 000                                     # 150000
      | [0-9]{1,3} (?:명|개|층|만|시간|번(?!호|으로))           # 3명
    )
    (?![0-9])
    """,
    re.VERBOSE,
)

# A Hangul numeral is a token of its own because it may belong to an adjacent word (5678이에요).
_TOKEN = re.compile(rf"[0-9]+|[{_HANGUL_NUMERALS}]")
# Symbols, isolated jamo (ㅡ, ㅋ) and the words that stand for a hyphen in speech.
_SEPARATOR = re.compile(r"(?:[\W_\u1100-\u11ff]|에|의|국|다시){0,5}")

_MIN_DIGIT_COUNT = 9
_MAX_DIGIT_COUNT = 15
# 010, or 10 after the country code 82 with an optional international prefix.
_MOBILE_NUMBER = re.compile(r"(?:0|(?:00)?820?)10[0-9]{8}")
# The groups are the prefix, the exchange and the line number.
_OTHER_DOMESTIC_NUMBER = re.compile(
    r"""
    (
        01[16-9]                            # mobile prefixes issued before 010
      | 02 | 03[1-3] | 04[1-4] | 05[1-5] | 06[1-4]    # area codes
      | 070                                 # VoIP
      | 050[2-46-8] | 0505(?![0-9]{8})      # relay numbers; 0505 has three-digit exchanges
    )
    ([0-9]{3,4}) ([0-9]{4})
    """,
    re.VERBOSE,
)
_INTERNATIONAL_NUMBER = re.compile(r"(?<![0-9])\+ ?[1-9](?:[ .()-]{0,2}[0-9]){9,14}(?![0-9])")
# 앞자리 010 가운데 1234 뒷자리 5678
_MOBILE_NUMBER_SPLIT_BY_WORDS = re.compile(
    rf"""
    (?<![0-9]) (?:010|공일공)
    [^0-9]{{1,10}} [0-9{_HANGUL_NUMERALS}]{{4}}
    \W{{0,2}} [^\W0-9] [^0-9]{{0,9}} [0-9{_HANGUL_NUMERALS}]{{4}} (?![0-9])
    """,
    re.VERBOSE,
)
# 앞에 010 붙이고 1234-5678, unless the eight digits are a shift such as 0900-1800.
_MOBILE_NUMBER_AFTER_WORDS = re.compile(
    r"""
    (?<![0-9]) (?:010|공일공) [^0-9]{1,10}
    (?! [0-2][0-9][0-5]0 \W? [0-2][0-9][0-5]0 )
    [0-9]{4} \W? [0-9]{4} (?![0-9])
    """,
    re.VERBOSE,
)
_NUMBER_PATTERNS = (
    _INTERNATIONAL_NUMBER,
    _MOBILE_NUMBER_SPLIT_BY_WORDS,
    _MOBILE_NUMBER_AFTER_WORDS,
)


class _Token(NamedTuple):
    digits: str
    follows_separator: bool


class _Candidate(NamedTuple):
    digits: str
    separator_offsets: frozenset[int]


def contains_contact_details(text: str) -> bool:
    """Return whether `text` holds a personal or landline phone number, plain or disguised."""
    text = _mask_quantities(_unify_numerals(_normalize_characters(text)))
    if any(pattern.search(text) for pattern in _NUMBER_PATTERNS):
        return True
    return any(
        _is_domestic_number(candidate)
        for tokens in _split_token_sequences(text)
        for candidate in _list_candidates(tokens)
    )


def _normalize_characters(text: str) -> str:
    """Fold width and case, drop invisible characters and convert every digit to ASCII."""
    # NFC takes quadratic time on a run of combining marks, so they are removed first.
    composed = unicodedata.normalize("NFC", _remove_invisible_characters(text))
    # NFKC runs per character: over the whole text it would compose the jamo ㅇㅣ (01) into 이 (2).
    folded = "".join(unicodedata.normalize("NFKC", character) for character in composed)
    converted = "".join(
        str(unicodedata.digit(character, character))
        for character in _remove_invisible_characters(folded.lower())
    )
    return " ".join(converted.split())


def _remove_invisible_characters(text: str) -> str:
    return "".join(
        character
        for character in text
        if unicodedata.category(character) not in _INVISIBLE_CATEGORIES
        and not unicodedata.combining(character)
    )


def _unify_numerals(text: str) -> str:
    """Replace each lookalike letter and number word with its Hangul numeral."""
    text = text.translate(_LATIN_BY_HOMOGLYPH)
    return _SPELLING.sub(lambda match: _NUMERAL_BY_SPELLING[match.group()], text)


def _mask_quantities(text: str) -> str:
    """Replace dates, times, amounts and counts with a word, so that they join no digit sequence."""
    return _QUANTITY.sub("값", text)


def _split_token_sequences(text: str) -> Iterator[list[_Token]]:
    """Yield each sequence of numeric tokens that only separators divide."""
    tokens: list[_Token] = []
    previous_end = 0
    for match in _TOKEN.finditer(text):
        if not _SEPARATOR.fullmatch(text, previous_end, match.start()):
            yield tokens
            tokens = []
        digits = match.group().translate(_DIGIT_BY_NUMERAL)
        tokens.append(_Token(digits, follows_separator=match.start() > previous_end))
        previous_end = match.end()
    yield tokens


def _list_candidates(tokens: Sequence[_Token]) -> Iterator[_Candidate]:
    """Yield each range of consecutive `tokens` that has the length of a phone number."""
    for start_index in range(len(tokens)):
        digits = ""
        separator_offsets: frozenset[int] = frozenset()
        for token in tokens[start_index : start_index + _MAX_DIGIT_COUNT]:
            if digits and token.follows_separator:
                separator_offsets |= {len(digits)}
            digits += token.digits
            if len(digits) > _MAX_DIGIT_COUNT:
                break
            if len(digits) >= _MIN_DIGIT_COUNT:
                yield _Candidate(digits, separator_offsets)


def _is_domestic_number(candidate: _Candidate) -> bool:
    """Match `candidate` against the Korean numbering plan.

    An 010 number counts in any grouping. Other prefixes also begin lists of times and dates, so
    they count only when split at the boundaries of their parts or after every digit.
    """
    if _MOBILE_NUMBER.fullmatch(candidate.digits):
        return True
    match = _OTHER_DOMESTIC_NUMBER.fullmatch(candidate.digits)
    if match is None:
        return False
    is_split_at_parts = candidate.separator_offsets <= {match.end(1), match.end(2)}
    is_split_at_every_digit = len(candidate.separator_offsets) == len(candidate.digits) - 1
    return is_split_at_parts or is_split_at_every_digit
