import pytest

from harupum.jobs.text import MAX_TEXT_LENGTH, clean_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("상하차 &amp; 분류 &#40;야간&#41;", "상하차 & 분류 (야간)"),
        (" 포장\x00 \n사원\ud800 ", "포장 사원"),
        ("철근공 모집 010-0000-1234", "철근공 모집"),
        ("철근공 모집 (문의: 031)000-1234)", "철근공 모집"),
        ("철근공 모집 [김가나 반장 01000001234] 숙식 제공", "철근공 모집 숙식 제공"),
        ("철근공 모집 담당 김가나 ☎ 010.0000.1234", "철근공 모집"),
        ("철근공 모집 (담당자: 김가나)", "철근공 모집"),
        ("철근공 모집 (김가나 반장)", "철근공 모집"),
        ("철근공 모집 문의: hr@gaon.example", "철근공 모집"),
        ("배송 기사 모집 1588-0000", "배송 기사 모집"),
    ],
)
def test_removes_markup_and_contact_details(text, expected_text):
    assert clean_text(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "연봉 30000000원 ~ 35000000원",
        "검수 담당자 모집",
        "담당: 입출고",
        "경력직 (조립팀 반장)",
        "09:00~18:00 2027-01-08 시작",
        "주간 (07:00) 0700-1600",
    ],
)
def test_keeps_pay_dates_and_job_titles(text):
    assert clean_text(text) == text


def test_limits_the_length():
    assert len(clean_text("가" * 5_000)) == MAX_TEXT_LENGTH
