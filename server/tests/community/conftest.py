import pytest

from tests.support.community import create_post


@pytest.fixture
def post(member_client):
    """The response body of a free-board post by `member`."""
    return create_post(member_client)
