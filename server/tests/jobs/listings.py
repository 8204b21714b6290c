"""Builds listings and stores them through a real sync."""

from dataclasses import dataclass, field
from datetime import timedelta
from itertools import count

from harupum.core.industry import Industry
from harupum.core.korea_time import get_korea_today
from harupum.jobs.pay import parse_pay
from harupum.jobs.sources.base import JobProvider, SourceListing
from harupum.jobs.sync import sync_source

SEOUL, SEOCHO = "11000", "11650"
GYEONGGI, SUWON, YEONGTONG, OSAN, ICHEON = "41000", "41110", "41117", "41370", "41500"

_listing_numbers = count(1)


@dataclass
class FakeSource:
    """Yields `rows` in order, and raises any exception among them."""

    rows: list
    provider: JobProvider = JobProvider.WORK24
    supports_full_scan: bool = True
    since_arguments: list = field(default_factory=list)

    def fetch_rows(self, since):
        self.since_arguments.append(since)
        for row in self.rows:
            if isinstance(row, Exception):
                raise row
            yield row


def build_listing(source_id=None, *, pay="시급 12000원", age_days=0, **overrides):
    number = next(_listing_numbers)
    defaults = {
        "source_id": source_id or str(number),
        "title": f"{number}번 창고 사원",
        "company": "가온유통",
        "industry": Industry.LOGISTICS,
        "region_codes": [SUWON],
        "pay": parse_pay(pay),
        "posted_on": get_korea_today() - timedelta(days=age_days),
        "closes_on": None,
        "url": f"https://jobs.example/{number}",
    }
    return SourceListing(**defaults | overrides)


def sync_rows(*rows, **source_options):
    return sync_source(FakeSource(list(rows), **source_options))


def list_source_ids(client, **query):
    """Return the `sourceId` of every job on every page of GET /jobs."""
    source_ids = []
    while True:
        page = client.get("/jobs", query_string=query).json
        source_ids += [job["sourceId"] for job in page["items"]]
        if page["nextCursor"] is None:
            return source_ids
        query["cursor"] = page["nextCursor"]
