import pytest

from tests.moderation.helpers import create_reporters, send_reports
from tests.support.community import create_post


@pytest.fixture
def post(member_client):
    return create_post(member_client)


@pytest.fixture
def reporters(create_client):
    """Clients of five members."""
    return create_reporters(create_client)


@pytest.fixture
def auto_hidden_post(post, reporters):
    send_reports(reporters, post)
    return post
