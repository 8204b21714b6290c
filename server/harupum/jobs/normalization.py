"""Decides whether a source's listing is published, and converts it to column values."""

from datetime import date, timedelta
from typing import Any

from harupum.core.contact_filter import contains_contact_details
from harupum.jobs.duplicates import build_duplicate_values
from harupum.jobs.pay import is_below_minimum_wage
from harupum.jobs.sources.base import SourceListing
from harupum.jobs.text import clean_text
from harupum.regions.catalog import roll_up_district

# Work24 gives its own until-filled listings the same lifetime.
OPEN_ENDED_LIFETIME = timedelta(days=60)


def build_listing_values(listing: SourceListing, today: date) -> dict[str, Any] | None:
    """Return the JobListing column values of `listing`, or None if it must be dropped."""
    # A future date would keep the listing at the top of every list.
    posted_on = min(listing.posted_on, today)
    expires_on = listing.closes_on or posted_on + OPEN_ENDED_LIFETIME
    is_closed = not listing.is_active or expires_on < today
    if is_closed or listing.industry is None or is_below_minimum_wage(listing.pay, posted_on):
        return None

    title, company, pay_text = map(clean_text, (listing.title, listing.company, listing.pay.text))
    # `clean_text` removes plain phone numbers; a disguised one can only be detected.
    if not (title and company) or any(map(contains_contact_details, (title, company, pay_text))):
        return None

    return {
        "source_id": listing.source_id,
        "title": title,
        "company": company,
        "industry": listing.industry,
        "region_codes": list(dict.fromkeys(map(roll_up_district, listing.region_codes))),
        "pay_text": pay_text,
        "pay_period": listing.pay.period,
        "pay_min_won": listing.pay.min_won,
        "pay_max_won": listing.pay.max_won,
        "employment_type": clean_text(listing.employment_type) or None,
        "work_schedule": clean_text(listing.work_schedule) or None,
        "career": clean_text(listing.career) or None,
        "education": clean_text(listing.education) or None,
        "url": listing.url,
        "posted_on": posted_on,
        "closes_on": listing.closes_on,
        "expires_on": expires_on,
        **build_duplicate_values(company, title),
    }
