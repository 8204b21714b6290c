"""Adapter for Gyeonggi's Jobaba (잡아바) listings on Gyeonggi Data Dream."""

import math
from collections.abc import Iterator
from datetime import date, datetime, timedelta

from harupum.core.korea_time import to_korea_date
from harupum.jobs.classifier import classify_listing
from harupum.jobs.pay import parse_pay
from harupum.jobs.sources.base import (
    JobProvider,
    JobSourceError,
    SourceListing,
    SourceRow,
    parse_rows,
)
from harupum.jobs.sources.client import SourceClient, get_json_text, get_json_value
from harupum.regions.resolver import resolve_region_code, resolve_region_text

DATASET_NAME = "GGJOBABARECRUSTM"
API_URL = f"https://openapi.gg.go.kr/{DATASET_NAME}"
PAGE_SIZE = 1_000
SUCCESS_CODE = "INFO-000"
NO_RESULTS_CODE = "INFO-200"
OPEN_ENDED_DATE = "20700101"
# A row can be appended some days after its application period starts.
PUBLICATION_DELAY = timedelta(days=3)


class JobabaSource:
    provider = JobProvider.JOBABA
    supports_full_scan = True

    def __init__(self, api_key: str, api_url: str = API_URL) -> None:
        self._client = SourceClient(api_url, "KEY", api_key)

    def fetch_rows(self, since: datetime | None) -> Iterator[SourceRow]:
        """Read from the last page backwards, because the data set lists its oldest rows first."""
        cutoff_date = date.min if since is None else to_korea_date(since) - PUBLICATION_DELAY
        total_count, _ = self._fetch_page(1, page_size=1)
        row_count = 0
        for page_number in range(math.ceil(total_count / PAGE_SIZE), 0, -1):
            _, raw_rows = self._fetch_page(page_number, PAGE_SIZE)
            if not raw_rows:
                raise JobSourceError(f"Page {page_number} is empty with a total of {total_count}")
            rows = list(parse_rows(reversed(raw_rows), _parse_row))
            yield from rows
            row_count += len(rows)
            posting_dates = [row.posted_on for row in rows if isinstance(row, SourceListing)]
            if posting_dates and max(posting_dates) < cutoff_date:
                return
        if row_count < total_count:
            raise JobSourceError(f"The pages hold {row_count} rows with a total of {total_count}")

    def _fetch_page(self, page_number: int, page_size: int) -> tuple[int, list[object]]:
        """Return the total number of rows and the rows of one page. The first page is 1."""
        document = self._client.fetch_json(
            {"Type": "json", "pIndex": page_number, "pSize": page_size}
        )
        head = get_json_value(document, DATASET_NAME, 0, "head")
        result = get_json_value(document, "RESULT") or get_json_value(head, 1, "RESULT")
        result_code = get_json_text(result, "CODE")
        if result_code == NO_RESULTS_CODE:
            return 0, []
        if result_code and result_code != SUCCESS_CODE:
            raise self._client.create_api_error(result_code, get_json_text(result, "MESSAGE"))
        total_text = get_json_text(head, 0, "list_total_count")
        rows = get_json_value(document, DATASET_NAME, 1, "row")
        if not total_text.isdecimal() or not isinstance(rows, list):
            raise JobSourceError("Response has no list_total_count and row list")
        return int(total_text), rows


def _parse_row(row: object) -> SourceListing:
    url = get_json_text(row, "URL")
    title = get_json_text(row, "PBANC_CONT")
    closing_text = get_json_text(row, "RCPT_END_DE")
    is_open_ended = closing_text in {"", OPEN_ENDED_DATE}
    return SourceListing(
        source_id=url,
        title=title,
        company=get_json_text(row, "ENTRPRS_NM"),
        industry=classify_listing(title, occupation_code=get_json_text(row, "RECRUT_FIELD_CD_NM")),
        region_codes=_resolve_regions(row),
        pay=parse_pay(get_json_text(row, "SALARY_COND")),
        posted_on=date.fromisoformat(get_json_text(row, "RCPT_BGNG_DE")),
        closes_on=None if is_open_ended else date.fromisoformat(closing_text),
        url=url,
        employment_type=get_json_text(row, "PBANC_FORM_DIV"),
        career=get_json_text(row, "CAREER_DIV"),
        education=get_json_text(row, "ACDMCR_DIV"),
    )


def _resolve_regions(row: object) -> list[str]:
    """Prefer the region codes, which Jobaba writes without their fifth digit, to the names."""
    short_codes = get_json_text(row, "WORK_REGION_CD_CONT").split(",")
    return [
        code for short_code in short_codes for code in resolve_region_code(f"{short_code.strip()}0")
    ] or resolve_region_text(get_json_text(row, "WORK_REGION_CONT"))
