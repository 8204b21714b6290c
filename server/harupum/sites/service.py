"""Resolving names and ids to canonical sites."""

from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from harupum.core.errors import NotFoundError
from harupum.core.extensions import db
from harupum.sites.models import Site
from harupum.sites.names import normalize_site_name

_MERGE_LOCK_KEY = func.hashtext("site_merge")


def block_site_merges() -> None:
    """Keep every canonical id valid until the transaction ends. Call it before locking a post."""
    db.session.execute(select(func.pg_advisory_xact_lock_shared(_MERGE_LOCK_KEY)))


def lock_sites_for_merge() -> None:
    """Wait for the transactions that called `block_site_merges`, and exclude new ones."""
    db.session.execute(select(func.pg_advisory_xact_lock(_MERGE_LOCK_KEY)))


def get_or_create_site_id(name: str) -> UUID:
    """Return the id of the canonical site that `name` spells."""
    block_site_merges()
    name_key = normalize_site_name(name)
    new_id = uuid4()
    db.session.execute(
        insert(Site)
        .values(id=new_id, canonical_id=new_id, name=" ".join(name.split()), name_key=name_key)
        .on_conflict_do_nothing()
    )
    return db.session.scalars(select(Site.canonical_id).where(Site.name_key == name_key)).one()


def get_canonical_site(site_id: UUID) -> Site:
    site = db.session.get(Site, site_id)
    if site is None:
        raise NotFoundError(f"No site has the id {site_id}.")
    return db.session.get_one(Site, site.canonical_id)


def redirect_site(source: Site, target: Site) -> None:
    """Make `source` and its aliases into aliases of `target`."""
    db.session.execute(
        update(Site).where(Site.canonical_id == source.id).values(canonical_id=target.id)
    )
