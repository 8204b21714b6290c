"""Adapter for the listing API of Work24 (고용24), the national public employment service."""

import math
import re
from collections.abc import Iterator
from datetime import date, datetime
from urllib.parse import urlencode
from xml.etree.ElementTree import Element

from defusedxml import ElementTree

from harupum.jobs.classifier import classify_listing
from harupum.jobs.pay import Pay, create_pay, parse_pay
from harupum.jobs.sources.base import (
    JobProvider,
    JobSourceError,
    SourceListing,
    SourceRow,
    parse_rows,
)
from harupum.jobs.sources.client import SourceClient
from harupum.regions.resolver import resolve_region_code, resolve_region_text

API_URL = "https://www.work24.go.kr/cm/openApi/call/wk/callOpenApiSvcInfo210L01.do"
LISTING_PAGE_URL = "https://m.work24.go.kr/wk/a/b/1500/empDetailAuthView.do"
PAGE_SIZE = 100
MAX_PAGE_NUMBER = 1_000
NO_RESULTS_CODE = "006"

EMPLOYMENT_TYPES = {
    "10": "기간의 정함이 없는 근로계약",
    "11": "기간의 정함이 없는 근로계약(시간제)",
    "20": "기간의 정함이 있는 근로계약",
    "21": "기간의 정함이 있는 근로계약(시간제)",
}


class Work24Source:
    provider = JobProvider.WORK24
    supports_full_scan = True

    def __init__(self, api_key: str, api_url: str = API_URL) -> None:
        self._client = SourceClient(api_url, "authKey", api_key)

    def fetch_rows(self, since: datetime | None) -> Iterator[SourceRow]:
        # A full scan runs daily, so the last three days always include `since`.
        date_filter = {} if since is None else {"regDate": "D-3"}
        row_count = previous_total_count = 0
        for page_number in range(1, MAX_PAGE_NUMBER + 1):
            total_count, rows = self._fetch_page(page_number, date_filter)
            if not rows:
                # Listings that close during a scan can empty the last page, but no earlier one.
                if (remaining_count := previous_total_count - row_count) > PAGE_SIZE:
                    raise JobSourceError(
                        f"Page {page_number} is empty with {remaining_count} rows remaining"
                    )
                total_count = row_count
            closed_count = previous_total_count - total_count
            yield from self._fetch_shifted_rows(page_number, closed_count, date_filter)
            yield from parse_rows(rows, _parse_row)
            row_count += len(rows)
            if row_count >= total_count:
                return
            previous_total_count = total_count
        raise JobSourceError(f"Results exceed the API's limit of {MAX_PAGE_NUMBER} pages")

    def _fetch_shifted_rows(
        self, page_number: int, closed_count: int, filters: dict[str, str]
    ) -> Iterator[SourceRow]:
        """Reread the pages before `page_number` into which closed listings moved unread rows.

        A full scan would otherwise delete those rows as withdrawn.
        """
        first_page_number = max(1, page_number - math.ceil(closed_count / PAGE_SIZE))
        for earlier_page_number in range(first_page_number, page_number):
            _, rows = self._fetch_page(earlier_page_number, filters)
            yield from parse_rows(rows, _parse_row)

    def _fetch_page(self, page_number: int, filters: dict[str, str]) -> tuple[int, list[Element]]:
        """Return the total number of matches and the rows of one page."""
        body = self._client.fetch_body(
            {
                "callTp": "L",
                "returnType": "XML",
                "startPage": page_number,
                "display": PAGE_SIZE,
                **filters,
            }
        )
        try:
            root = ElementTree.fromstring(body.strip())
        except (ElementTree.ParseError, ValueError):
            raise JobSourceError("Response body is not XML") from None

        message_code = _get_text(root, "messageCd")
        if message_code == NO_RESULTS_CODE:
            return 0, []
        if message_code or root.find("error") is not None:
            message = _get_text(root, "message") or _get_text(root, "error")
            raise self._client.create_api_error(message_code, message)
        total_text = _get_text(root, "total")
        if root.tag != "wantedRoot" or not total_text.isdecimal():
            raise JobSourceError("Response has no wantedRoot element with a total")
        return int(total_text), root.findall("wanted")


def _parse_row(row: Element) -> SourceListing:
    source_id = _get_text(row, "wantedAuthNo")
    title = _get_text(row, "title")
    # 채용시까지 ("until filled") may precede the date or replace it.
    closing_text = _get_text(row, "closeDt").removeprefix("채용시까지").strip()
    return SourceListing(
        source_id=source_id,
        title=title,
        company=_get_text(row, "company"),
        industry=classify_listing(title, occupation_code=_get_text(row, "jobsCd")),
        region_codes=_resolve_regions(row),
        pay=_parse_salary(row),
        posted_on=_parse_date(_get_text(row, "regDt")),
        closes_on=_parse_date(closing_text) if closing_text else None,
        url=_get_text(row, "wantedMobileInfoUrl")
        or _get_text(row, "wantedInfoUrl")
        or _build_listing_url(source_id),
        employment_type=EMPLOYMENT_TYPES.get(_get_text(row, "empTpCd"), ""),
        work_schedule=_get_text(row, "holidayTpNm"),
        career=_get_text(row, "career"),
        education=_get_text(row, "minEdubg"),
    )


def _resolve_regions(row: Element) -> list[str]:
    """Prefer the road code. The name selects among the successors of a region that was split."""
    road_codes = resolve_region_code(_get_text(row, "strtnmCd")[:5])
    name_codes = resolve_region_text(_get_text(row, "region"))
    return [code for code in road_codes if code in name_codes] or road_codes or name_codes


def _parse_salary(row: Element) -> Pay:
    """Prefer minSal and maxSal to the amounts in `sal`, which can omit the upper bound."""
    pay = parse_pay(f"{_get_text(row, 'salTpNm')} {_get_text(row, 'sal')}".strip())
    min_won = int(_get_text(row, "minSal") or 0)
    if pay.period is None or not min_won:
        return pay
    return create_pay(pay.text, pay.period, min_won, int(_get_text(row, "maxSal") or 0))


def _parse_date(text: str) -> date:
    """Parse yy-MM-dd, or the same with a four-digit year."""
    return date.fromisoformat(f"20{text}" if re.match(r"\d\d-", text) else text)


def _build_listing_url(source_id: str) -> str:
    parameters = {
        "wantedAuthNo": source_id,
        "infoTypeCd": "VALIDATION",
        "infoTypeGroup": "tb_workinfoworknet",
    }
    return f"{LISTING_PAGE_URL}?{urlencode(parameters)}"


def _get_text(element: Element, tag: str) -> str:
    return element.findtext(tag, default="").strip()
