"""The protocol that every job source implements, and the values that it yields."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol, TypeVar
from urllib.parse import urlsplit

from harupum.core.industry import Industry
from harupum.jobs.pay import Pay

# Jobaba's source id is the URL, so a URL must fit in a B-tree index entry.
MAX_IDENTIFIER_LENGTH = 600

Row = TypeVar("Row")


class JobProvider(StrEnum):
    WORK24 = "work24"
    SARAMIN = "saramin"
    JOBABA = "jobaba"


class JobSourceError(Exception):
    """A source could not be read to the end. The message holds no API key."""


@dataclass(frozen=True, slots=True, kw_only=True)
class SourceListing:
    source_id: str
    title: str
    company: str
    industry: Industry | None
    region_codes: list[str]
    pay: Pay
    posted_on: date
    closes_on: date | None
    url: str
    is_active: bool = True
    employment_type: str = ""
    work_schedule: str = ""
    career: str = ""
    education: str = ""

    def __post_init__(self) -> None:
        if not (self.source_id and self.title and self.company):
            raise ValueError("source_id, title and company must not be empty")
        for identifier in (self.source_id, self.url):
            if len(identifier) > MAX_IDENTIFIER_LENGTH or not identifier.isprintable():
                raise ValueError(
                    f"source_id or url is unprintable or over {MAX_IDENTIFIER_LENGTH} characters"
                )
        url_parts = urlsplit(self.url)
        if url_parts.scheme not in {"http", "https"} or not url_parts.hostname:
            raise ValueError("url must be an http or https URL")


@dataclass(frozen=True, slots=True)
class MalformedRow:
    reason: str


SourceRow = SourceListing | MalformedRow


class JobSource(Protocol):
    provider: JobProvider
    # Whether `fetch_rows(None)` yields every open listing, so that an absent one was withdrawn.
    supports_full_scan: bool

    def fetch_rows(self, since: datetime | None) -> Iterator[SourceRow]:
        """Yield rows newest first: those added after `since`, or as many as possible for None.

        Raises JobSourceError if the source fails, possibly after some rows.
        """


def parse_rows(
    rows: Iterable[Row], parse_row: Callable[[Row], SourceListing]
) -> Iterator[SourceRow]:
    """Apply `parse_row` to each row, yielding a MalformedRow where it rejects a value."""
    for row in rows:
        try:
            yield parse_row(row)
        except (ValueError, OverflowError) as error:
            yield MalformedRow(str(error))
