import pytest

from tests.support.community import create_review
from tests.support.factories import UserFactory


@pytest.fixture
def add_review(create_client):
    """Return a function that creates a review by a new member."""
    return lambda **fields: create_review(create_client(UserFactory()), **fields)


@pytest.fixture
def get_site(visitor_client):
    """Return a function that fetches the site page of a post."""
    return lambda post: visitor_client.get(f"/sites/{post['siteId']}").json
