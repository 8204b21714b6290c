"""Statements that select the canonical ids of the sites that a text refers to."""

from itertools import accumulate
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, false, select, union
from sqlalchemy.orm import aliased

from harupum.core.text_search import match_keyword
from harupum.sites.models import Site
from harupum.sites.names import normalize_site_name, split_site_name

MIN_COMPANY_KEY_LENGTH = 2
# A shorter company name occurs by chance inside unrelated names: 대성 in 현대성우.
MIN_INFIX_COMPANY_KEY_LENGTH = 4

_NamedSite = aliased(Site, name="named_sites")


def select_keyword_site_ids(keyword: str) -> Select[UUID]:
    """Select the sites with a name, current or merged, that holds every word of `keyword`."""
    word_keys = " ".join(split_site_name(keyword))
    condition = match_keyword(_NamedSite.search_text, word_keys) if word_keys else false()
    return select(_NamedSite.canonical_id).where(condition)


def select_company_site_ids(company: str) -> CompoundSelect[UUID]:
    """Select the sites named after `company`, and those named exactly as its leading words."""
    leading_keys = list(accumulate(split_site_name(company)))
    site_ids = select(_NamedSite.canonical_id)
    return union(
        site_ids.where(_contains_company_key(normalize_site_name(company))),
        site_ids.where(_NamedSite.name_key.in_(leading_keys)),
    )


def _contains_company_key(company_key: str) -> ColumnElement[bool]:
    if len(company_key) < MIN_COMPANY_KEY_LENGTH:
        return false()
    contains_key = match_keyword(_NamedSite.search_text, company_key)
    if len(company_key) < MIN_INFIX_COMPANY_KEY_LENGTH:
        return contains_key & _NamedSite.name_key.startswith(company_key, autoescape=True)
    return contains_key
