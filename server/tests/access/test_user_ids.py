"""No response may hold a user id."""

import re

import pytest

from tests.access.route_table import ACCESS_BY_ROUTE
from tests.access.user_ids import contains_user_id
from tests.moderation.helpers import send_report

# An identifier in a response must be listed here, which asserts that it identifies no user.
SCHEMAS_WITH_OWN_ID = {
    "Announcement",
    "AuditEntry",
    "Block",
    "Comment",
    "CreatedComment",
    "CreatedPost",
    "EssentialItem",
    "IncentiveNotice",
    "Job",
    "ModerationCase",
    "Notification",
    "Post",
    "PostSummary",
    "Prize",
    "PublishedIncentive",
    "Report",
    "Site",
    "SiteDetail",
    "Suspension",
    "UploadedImage",
}
REFERENCE_FIELDS = {
    "imageIds",
    "noticeId",
    "postId",
    "siteId",
    "sourceId",
    "targetId",
    "ticketId",
    "weekId",
}
IDENTIFIER_NAME = re.compile(r"(^id|_id|Id)s?$")


def list_fields(document, node, schema_name=None):
    """Yield `(schema name, field name, field schema)` for every field reachable from `node`."""
    if isinstance(node, list):
        for child in node:
            yield from list_fields(document, child, schema_name)
    elif isinstance(node, dict) and "$ref" in node:
        *_, section, name = node["$ref"].split("/")
        yield from list_fields(document, document["components"][section][name], name)
    elif isinstance(node, dict):
        for field_name, field in node.get("properties", {}).items():
            yield schema_name, field_name, field
        yield from list_fields(document, list(node.values()), schema_name)


def find_unlisted_identifiers(document):
    responses = [
        operation["responses"]
        for path_item in document["paths"].values()
        for method, operation in path_item.items()
        if method != "parameters"
    ]
    return {
        f"{schema_name}.{field_name}"
        for schema_name, field_name, field in list_fields(document, responses)
        if IDENTIFIER_NAME.search(field_name) or field.get("items", field).get("format") == "uuid"
        if field_name not in REFERENCE_FIELDS
        if not (field_name == "id" and schema_name in SCHEMAS_WITH_OWN_ID)
    }


@pytest.fixture
def document(app):
    """A copy of the OpenAPI document."""
    return app.json.loads(app.json.dumps(app.extensions["api"].spec.to_dict()))


def test_no_response_schema_exposes_user_id(document):
    assert find_unlisted_identifiers(document) == set()


@pytest.mark.parametrize(
    ("schema_name", "field_name", "field"),
    [
        ("User", "id", {"type": "string"}),
        ("PostSummary", "authorId", {"type": "string"}),
        ("DrawWinner", "owner", {"type": "string", "format": "uuid"}),
    ],
)
def test_schema_check_detects_added_user_id(document, schema_name, field_name, field):
    document["components"]["schemas"][schema_name]["properties"][field_name] = field

    assert find_unlisted_identifiers(document) == {f"{schema_name}.{field_name}"}


def test_no_get_response_holds_user_id(
    path_parameters, member_client, other_member_client, moderator_client
):
    requests = [route.format_map(path_parameters).split() for route in ACCESS_BY_ROUTE]
    send_report(other_member_client, {"id": path_parameters["post_id"]})

    leaking_paths = [
        path
        for method, path in requests
        for client in (member_client, moderator_client)
        if method == "GET" and contains_user_id(client.get(path, buffered=True))
    ]

    assert leaking_paths == []
