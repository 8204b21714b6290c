import pytest

from harupum.jobs.classifier import classify_listing


@pytest.mark.parametrize(
    ("occupation_code", "expected_industry"),
    [
        ("706000", "construction"),
        ("624500", "logistics"),
        ("028407", "logistics"),
        ("890003", "manufacturing"),
        ("624200", "delivery"),
        ("561400", "cleaning"),
        pytest.param("028401", None, id="sibling of a six-digit prefix"),
        pytest.param("624400", None, id="loading in KECO 2018, ship crew now"),
        pytest.param("550101", None, id="care worker"),
    ],
)
def test_occupation_code_decides_whatever_the_title_says(occupation_code, expected_industry):
    assert classify_listing("물류센터 직원", occupation_code=occupation_code) == expected_industry


@pytest.mark.parametrize(
    ("title", "expected_industry"), [("법무사 사무장 모집", None), ("새벽 배송 기사", "delivery")]
)
def test_three_digit_group_code_defers_to_the_title(title, expected_industry):
    assert classify_listing(title, occupation_code="624") == expected_industry


@pytest.mark.parametrize(
    ("title", "expected_industry"),
    [
        ("재개발 현장 철거 인력", "construction"),
        ("물류창고 신축 현장 형틀 목수", "construction"),
        ("택배 상하차 야간", "logistics"),
        ("물류센터 단기 사원", "logistics"),
        ("물류센터 배송 기사", "delivery"),
        ("물류센터 미화원", "cleaning"),
        ("사무실 청소", "cleaning"),
        ("청소기 조립 사원", "manufacturing"),
        ("택배 상차 단기", "logistics"),
        pytest.param("건설 계약직 모집", "construction", id="설계 across two words"),
        pytest.param("배송 기사 무경력 가능", "delivery", id="사무 across two words"),
        pytest.param("홀 서빙 식사 제공 장기 근무", None, id="공장 across two words"),
        ("주방 보조 및 포장", None),
        ("청소년 지도사", None),
        ("물류 기획 담당", None),
        ("생산 관리 경력직", None),
        ("건설회사 경리", None),
    ],
)
def test_classifies_by_title_without_a_code(title, expected_industry):
    assert classify_listing(title) == expected_industry


@pytest.mark.parametrize(
    ("title", "tags", "expected_industry"),
    [
        ("주간 사원 모집", "입출고,검수", "logistics"),
        ("주간 사원 모집", "물류관리,무역사무", None),
        ("해외 영업 담당", "물류관리", None),
    ],
)
def test_tags_decide_only_when_the_title_does_not(title, tags, expected_industry):
    assert classify_listing(title, tags=tags) == expected_industry
