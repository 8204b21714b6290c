import jwt
import pytest

from harupum.accounts.sessions import create_session_token, decode_session_token


def get_feed_status(client, authorization):
    return client.get("/posts", headers={"Authorization": authorization}).status_code


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "a=b", "a b", "é.é.é"])
def test_malformed_token_is_refused_on_a_public_route(visitor_client, token):
    assert get_feed_status(visitor_client, f"Bearer {token}") == 401


@pytest.mark.parametrize(("key", "algorithm"), [(b"another-key" * 4, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(visitor_client, member, key, algorithm):
    claims = decode_session_token(create_session_token(member))

    assert get_feed_status(visitor_client, f"Bearer {jwt.encode(claims, key, algorithm)}") == 401


def test_another_authorization_scheme_counts_as_a_visitor(visitor_client):
    assert get_feed_status(visitor_client, "Basic YTpi") == 200
