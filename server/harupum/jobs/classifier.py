"""Assigns a listing to one of the five industries, or to none."""

import csv
import re
from pathlib import Path

from harupum.core.industry import Industry

# A KECO code shorter than this names a group that mixes industries.
MIN_OCCUPATION_CODE_LENGTH = 4

# Office, care and kitchen jobs, whose titles often name one of the industries too.
_OTHER_JOB_PATTERN = re.compile(
    "사무(?!실|소)|영업(?!소|용)|설계|(?<!재)개발|기획|경리|회계|총무|마케팅|디자이너|"
    "연구원|엔지니어|상담|구매|무역|견적|공무|감리|배차|관리자|현장 ?소장|팀장|매니저|"
    "(?:생산|품질|안전|시공|공정) ?관리|간호|요양 ?보호사|조리사|주방 ?보조"
)

# The first match wins. Tasks come before workplaces, because a cleaner in a warehouse belongs to
# cleaning and a loader at a parcel depot to logistics.
_INDUSTRY_PATTERNS = [
    (industry, re.compile(pattern))
    for industry, pattern in [
        (Industry.CLEANING, "청소(?!년|기(?!사))|미화|방역|소독|세차|폐기물|재활용|쓰레기"),
        (Industry.LOGISTICS, "[상하]차|하역|입출고|피킹|패킹|분류|지게차"),
        (Industry.DELIVERY, "배송|배달|택배 ?기사|(?<!슬)라이더|퀵 ?서비스|집배"),
        (
            Industry.CONSTRUCTION,
            "보통 ?인부|잡부|철근|형틀|목수|미장|방수공|도배|타일공|배관|비계|조적|철거|굴[삭착]기",
        ),
        (Industry.MANUFACTURING, "생산|조립|용접|사출|(?<!익스)프레스|가공|도금|재봉|미싱"),
        (Industry.LOGISTICS, "물류|창고|화물"),
        (Industry.DELIVERY, "택배"),
        (Industry.CONSTRUCTION, "건설|건축|토목|공사 ?현장|신축"),
        (Industry.MANUFACTURING, "제조|공장|포장"),
    ]
]


def _load_industries_by_prefix() -> dict[str, Industry]:
    table_path = Path(__file__).parent / "data" / "occupation_codes.csv"
    with table_path.open(encoding="utf-8") as table_file:
        return {row["code_prefix"]: Industry(row["industry"]) for row in csv.DictReader(table_file)}


_INDUSTRIES_BY_PREFIX = _load_industries_by_prefix()


def classify_listing(title: str, *, occupation_code: str = "", tags: str = "") -> Industry | None:
    """Classify by the KECO 2025 `occupation_code` if it is specific, else by `title` or `tags`."""
    if len(occupation_code) >= MIN_OCCUPATION_CODE_LENGTH:
        return _classify_occupation_code(occupation_code)
    # Spaces stay, because joined words form new ones: 건설 계약직 would hold 설계.
    for text in (title, tags):
        if _OTHER_JOB_PATTERN.search(text):
            return None
        for industry, pattern in _INDUSTRY_PATTERNS:
            if pattern.search(text):
                return industry
    return None


def _classify_occupation_code(occupation_code: str) -> Industry | None:
    return _INDUSTRIES_BY_PREFIX.get(occupation_code) or _INDUSTRIES_BY_PREFIX.get(
        occupation_code[:MIN_OCCUPATION_CODE_LENGTH]
    )
