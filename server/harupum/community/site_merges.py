"""Merging two sites that are one workplace."""

from uuid import UUID

from sqlalchemy import update

from harupum.accounts.models import User
from harupum.audit.service import record_moderator_action
from harupum.community.models import Post
from harupum.community.site_aggregates import rebuild_site_aggregates
from harupum.core.errors import ApiError
from harupum.core.extensions import db
from harupum.site_ratings.tallies import delete_aggregates
from harupum.sites.service import get_canonical_site, lock_sites_for_merge, redirect_site


def merge_sites(moderator: User, source_site_id: UUID, target_site_id: UUID) -> None:
    """Move the posts and names of the source site to the target site."""
    lock_sites_for_merge()
    source = get_canonical_site(source_site_id)
    target = get_canonical_site(target_site_id)
    if source is target:
        raise ApiError(409, "same_site", "siteId and targetSiteId refer to the same site.")

    redirect_site(source, target)
    db.session.execute(update(Post).where(Post.site_id == source.id).values(site_id=target.id))
    delete_aggregates(source.id)
    # The tallies cannot be added, because a member who reviewed both sites now counts once.
    rebuild_site_aggregates(target.id)

    details = {"sourceName": source.name, "targetName": target.name}
    record_moderator_action(moderator, "merge_sites", "site", target.id, details)
