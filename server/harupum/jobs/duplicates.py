"""Recognizes the copies of a job that was reposted or that several sources list."""

import re
import unicodedata
from typing import Any

from sqlalchemy import Exists, SQLColumnExpression, exists, func, tuple_
from sqlalchemy.orm import aliased

from harupum.core.korea_time import get_korea_today
from harupum.jobs.models import JobListing
from harupum.sites.names import normalize_site_name

# Short enough that a title cut by Work24 at 30 characters keeps the key of the full title.
DUPLICATE_KEY_TITLE_LENGTH = 8

_Copy = aliased(JobListing, name="copies")


def build_duplicate_values(company: str, title: str) -> dict[str, Any]:
    """Return the JobListing column values by which copies are compared."""
    title_key = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", title).casefold())
    title_prefix = title_key[:DUPLICATE_KEY_TITLE_LENGTH]
    return {
        # All copies of one job share this key. Different jobs may share it too.
        "duplicate_key": f"{normalize_site_name(company)}:{title_prefix}",
        "title_key": title_key,
        "is_title_truncated": title.endswith("..."),
    }


def has_preferred_copy(**column_values: object) -> Exists:
    """Build the condition that an open copy with `column_values` takes a listing's place.

    A copy has the same company, the same title and all the listing's regions. A truncated title
    equals any title that it is a prefix of.
    """
    return exists().where(
        _Copy.duplicate_key == JobListing.duplicate_key,
        _Copy.expires_on >= get_korea_today(),
        _Copy.region_codes.contains(JobListing.region_codes),
        (_Copy.title_key == JobListing.title_key)
        | (JobListing.is_title_truncated & func.starts_with(_Copy.title_key, JobListing.title_key)),
        _build_precedence(_Copy) > _build_precedence(JobListing),
        *(getattr(_Copy, name) == value for name, value in column_values.items()),
    )


def _build_precedence(listing: type[JobListing]) -> SQLColumnExpression[Any]:
    """Rank copies of one job: the complete title, more regions, a stated pay, then the newest."""
    return tuple_(
        func.length(listing.title_key),
        func.cardinality(listing.region_codes),
        listing.pay_period.is_not(None),
        listing.posted_on,
        listing.id,
    )
