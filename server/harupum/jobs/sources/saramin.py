"""Adapter for the job-search API of Saramin (사람인)."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta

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
from harupum.regions.resolver import resolve_region_text

API_URL = "https://oapi.saramin.co.kr/job-search"
PAGE_SIZE = 110
DEADLINE_CLOSE_TYPE = "1"
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

# Construction, logistics, production and delivery have a job group. Cleaning has none, and a
# request takes one keyword.
SEARCHES = [
    {"job_mid_cd": "22"},
    {"job_mid_cd": "18"},
    {"job_mid_cd": "11"},
    {"job_mid_cd": "7"},
    {"keywords": "청소"},
    {"keywords": "미화"},
]
# The quota is 500 calls a day. Six searches of nine pages in eight runs use at most 432, which
# leaves enough for one manual run.
MAX_PAGES_PER_SEARCH = 9


class SaraminSource:
    provider = JobProvider.SARAMIN
    supports_full_scan = False

    def __init__(self, api_key: str, api_url: str = API_URL) -> None:
        self._client = SourceClient(api_url, "access-key", api_key)

    def fetch_rows(self, since: datetime | None) -> Iterator[SourceRow]:
        date_filter = {} if since is None else {"updated_min": str(int(since.timestamp()))}
        for search in SEARCHES:
            for page_index in range(MAX_PAGES_PER_SEARCH):
                total_count, rows = self._fetch_page(page_index, search | date_filter)
                yield from parse_rows(rows, _parse_row)
                if not rows or (page_index + 1) * PAGE_SIZE >= total_count:
                    break

    def _fetch_page(self, page_index: int, filters: dict[str, str]) -> tuple[int, list[object]]:
        """Return the total number of matches and the rows of one page. The first page is 0."""
        document = self._client.fetch_json(
            {"start": page_index, "count": PAGE_SIZE, "sort": "ud", **filters},
            media_type="application/json",
        )
        for error_path in [(), ("result",), ("error",)]:
            if error_code := get_json_text(document, *error_path, "code"):
                message = get_json_text(document, *error_path, "message")
                raise self._client.create_api_error(error_code, message)
        total_text = get_json_text(document, "jobs", "total")
        rows = get_json_value(document, "jobs", "job") or []
        if not total_text.isdecimal() or not isinstance(rows, list):
            raise JobSourceError("Response has no jobs object with a total and a job list")
        return int(total_text), rows


def _parse_row(row: object) -> SourceListing:
    position = get_json_value(row, "position")
    title = get_json_text(position, "title")
    has_deadline = get_json_text(row, "close-type", "code") == DEADLINE_CLOSE_TYPE
    return SourceListing(
        source_id=get_json_text(row, "id"),
        title=title,
        company=get_json_text(row, "company", "detail", "name"),
        industry=classify_listing(title, tags=get_json_text(position, "job-code", "name")),
        region_codes=resolve_region_text(get_json_text(position, "location", "name")),
        pay=parse_pay(get_json_text(row, "salary", "name")),
        posted_on=_parse_date(get_json_text(row, "posting-timestamp")),
        closes_on=_parse_date(get_json_text(row, "expiration-timestamp")) if has_deadline else None,
        url=get_json_text(row, "url"),
        is_active=get_json_text(row, "active") != "0",
        employment_type=get_json_text(position, "job-type", "name"),
        career=get_json_text(position, "experience-level", "name"),
        education=get_json_text(position, "required-education-level", "name"),
    )


def _parse_date(unix_seconds: str) -> date:
    return to_korea_date(UNIX_EPOCH + timedelta(seconds=int(unix_seconds)))
