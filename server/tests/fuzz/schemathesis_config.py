"""The schemathesis configuration. Random ids alone would end almost every request at a 404."""

import json
from datetime import timedelta

from sqlalchemy import select

from harupum.accounts.sessions import create_session_token
from harupum.core.extensions import db
from harupum.core.korea_time import get_korea_today
from tests.support.factories import UserFactory

KNOWN_VALUE_PROBABILITY = 0.8
COLUMNS_BY_PARAMETER = {
    "path.announcement_id": ["announcements.id"],
    "path.block_id": ["blocks.id"],
    "path.comment_id": ["comments.id"],
    "path.file_name": ["post_images.file_name"],
    "path.image_name": ["essential_items.image_file_name"],
    "path.item_id": ["essential_items.id"],
    "path.job_id": ["job_listings.id"],
    "path.notice_id": ["incentive_notices.id"],
    "path.notification_id": ["notifications.id"],
    "path.post_id": ["posts.id"],
    "path.prize_id": ["draw_winners.id"],
    "path.site_id": ["sites.id"],
    "path.suspension_id": ["suspensions.id"],
    "path.week_id": ["draws.week_id"],
    "query.siteId": ["sites.id"],
    "query.weekId": ["draws.week_id"],
    "body.affiliateUrl": ["essential_items.affiliate_url"],
    "body.imageId": ["post_images.id"],
    "body.imageIds[*]": ["post_images.id"],
    "body.notificationIds[*]": ["notifications.id"],
    "body.postId": ["posts.id"],
    "body.targetId": ["posts.id", "comments.id"],
    "body.targetSiteId": ["sites.id"],
}
REGION_CODES = ["11", "41", "41500"]


def build_config(member):
    """Return TOML that signs in as `member` and mixes known values into the generated ones."""
    lines = [f"headers = {_format_headers(member)}"]
    for index, (parameter, values) in enumerate(_collect_known_values().items()):
        binding = f'{{ dictionary = "values_{index}", probability = {KNOWN_VALUE_PROBABILITY} }}'
        lines.append(f"dictionaries.values_{index}.values = {json.dumps(values)}")
        lines.append(f'parameters."{parameter}" = {binding}')
    # Another account is deleted, so that the session of `member` lasts for the whole run.
    lines += [
        "[[operations]]",
        'include-operation-id = "deleteMe"',
        f"headers = {_format_headers(UserFactory(role=member.role))}",
    ]
    return "\n".join(lines)


def _collect_known_values():
    stored_values = {
        parameter: [value for column in columns for value in _read_column(column)]
        for parameter, columns in COLUMNS_BY_PARAMETER.items()
    }
    return stored_values | {
        "query.region": REGION_CODES,
        "body.region": REGION_CODES,
        "body.regions[*]": REGION_CODES,
        "body.birthYear": [1985],
        "body.validDate": [str(get_korea_today() + timedelta(days=1))],
    }


def _read_column(qualified_name):
    table_name, column_name = qualified_name.split(".")
    return map(str, db.session.scalars(select(db.metadata.tables[table_name].c[column_name])))


def _format_headers(member):
    return f'{{ Authorization = "Bearer {create_session_token(member)}" }}'
