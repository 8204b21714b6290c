import unicodedata

import pytest
from marshmallow import ValidationError

from harupum.core.schemas import PublicText, Text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("\ufeff 현장\u3000\n", "현장"),
        (unicodedata.normalize("NFD", "현장"), "현장"),
        ("😀😀", "😀😀"),
    ],
)
def test_length_is_counted_in_code_points_after_trimming_and_nfc(text, expected):
    assert Text(min_length=2, max_length=2).deserialize(text) == expected


@pytest.mark.parametrize(
    "text",
    ["   ", "가나다라", "a\x00b", "a\ud800", "a" + "\u0301\u0316" * 60_000],
    ids=lambda text: ascii(text[:4]),
)
def test_blank_oversized_or_unstorable_text_is_refused(text):
    with pytest.raises(ValidationError):
        Text(max_length=3).deserialize(text)


def test_public_text_refuses_a_phone_number():
    with pytest.raises(ValidationError, match="Remove contact details"):
        PublicText(max_length=30).deserialize("연락 주세요 010-1234-5678")
