"""Job sources with invented listings. Every company name starts with 샘플 ("sample")."""

import random
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.jobs.pay import MINIMUM_HOURLY_WON_BY_YEAR, parse_pay
from harupum.jobs.sources.base import JobProvider, JobSource, SourceListing
from harupum.regions.catalog import CITIES, get_region

LISTING_COUNTS = {JobProvider.WORK24: 260, JobProvider.SARAMIN: 120, JobProvider.JOBABA: 60}

GYEONGGI_HUB_CODES = ["41110", "41220", "41270", "41390", "41460", "41500", "41570", "41590"]
OTHER_HUB_CODES = ["11530", "11560", "11680", "11710", "26440", "28200", "44130", "48120"]
COMPANY_STEMS = ["가온", "누리", "다온", "미래", "바른", "새봄", "으뜸", "푸른", "한결", "해솔"]
TITLE_SUFFIXES = ["모집", "급구", "(초보 가능)", "(통근버스 운행)", "단기 모집", "(식사 제공)"]


class Trade(NamedTuple):
    company_suffixes: list[str]
    roles: list[str]
    base_daily_won: int


TRADES = {
    Industry.CONSTRUCTION: Trade(
        ["건설", "토건"],
        ["아파트 현장 보통인부", "형틀 목수 조공", "철근공", "현장 신호수", "자재 정리 인력"],
        150_000,
    ),
    Industry.LOGISTICS: Trade(
        ["물류", "로지스"],
        ["물류센터 야간 상하차", "택배 분류 사원", "냉장 창고 피킹", "지게차 기사", "입출고 검수"],
        105_000,
    ),
    Industry.MANUFACTURING: Trade(
        ["산업", "테크"],
        ["식품 포장 사원", "자동차 부품 조립", "화장품 생산직", "CNC 가공 보조", "사출 검사원"],
        95_000,
    ),
    Industry.DELIVERY: Trade(
        ["배송", "익스프레스"],
        ["새벽 배송 기사", "음식 배달 라이더", "택배 기사", "식자재 배송 보조", "퀵서비스 기사"],
        120_000,
    ),
    Industry.CLEANING: Trade(
        ["크린", "환경"],
        ["빌딩 미화원", "입주 청소 인력", "재활용 선별원", "병원 청소원", "방역 보조"],
        90_000,
    ),
}


@dataclass
class FakeJobSource:
    provider: JobProvider
    listing_count: int
    supports_full_scan: bool = True

    def fetch_rows(self, since: datetime | None) -> Iterator[SourceListing]:
        """Yield the same listings on every run, dated relative to today."""
        generator = random.Random(self.provider)
        for index in range(self.listing_count):
            yield _create_listing(self.provider, index, generator)


def create_fake_job_sources() -> list[JobSource]:
    return [FakeJobSource(provider, count) for provider, count in LISTING_COUNTS.items()]


def _create_listing(provider: JobProvider, index: int, generator: random.Random) -> SourceListing:
    choose = generator.choice
    industry = choose(list(Industry))
    trade = TRADES[industry]
    region_codes = _choose_region_codes(provider, generator)
    city_names = "/".join(get_region(code).name for code in region_codes)
    today = get_korea_today()
    return SourceListing(
        source_id=f"sample-{index}",
        title=f"[{city_names}] {choose(trade.roles)} {choose(TITLE_SUFFIXES)}",
        company=f"샘플 {choose(COMPANY_STEMS)}{choose(trade.company_suffixes)}",
        industry=industry,
        region_codes=region_codes,
        pay=parse_pay(_choose_pay_text(trade, generator)),
        posted_on=today - timedelta(days=generator.randrange(14)),
        closes_on=choose([None, today + timedelta(days=generator.randrange(3, 45))]),
        url=f"https://example.com/sample-jobs/{provider}/{index}",
        employment_type=choose(["계약직", "아르바이트", "정규직"]),
        work_schedule=choose(["주5일근무", "주6일근무"]),
        career="경력무관",
        education="학력무관",
    )


def _choose_region_codes(provider: JobProvider, generator: random.Random) -> list[str]:
    if provider is JobProvider.JOBABA:
        return generator.sample(GYEONGGI_HUB_CODES, generator.choice([1, 1, 2]))
    if generator.random() < 0.6:
        return [generator.choice(GYEONGGI_HUB_CODES + OTHER_HUB_CODES)]
    return [generator.choice(CITIES).code]


def _choose_pay_text(trade: Trade, generator: random.Random) -> str:
    level = generator.randrange(8)
    return generator.choices(
        [
            f"일급 {trade.base_daily_won + level * 5_000}원",
            f"시급 {max(MINIMUM_HOURLY_WON_BY_YEAR.values()) + level * 300}원",
            f"월급 {230 + level * 10}만원 ~ {270 + level * 10}만원",
            "면접후 결정",
        ],
        weights=[4, 3, 3, 1],
    )[0]
