from datetime import timedelta

import pytest

from harupum.core.korea_time import get_utc_now
from harupum.images.storage import store_image
from harupum.upload_cleanup import tasks
from tests.essentials.helpers import create_item
from tests.support.community import upload_image
from tests.support.factories import UserFactory
from tests.support.images import encode_image


@pytest.fixture
def earlier_member(app):
    return UserFactory(created_at=get_utc_now() - timedelta(days=1))


@pytest.fixture
def purge_after(app, settings, time_machine):
    """Return a function that runs the purge after `hours` and returns the remaining file names."""

    def purge_and_list_files(hours):
        time_machine.move_to(get_utc_now() + timedelta(hours=hours))
        tasks.purge_orphaned_files.delay()
        return {path.name for path in settings.upload_directory.rglob("*.jpg")}

    return purge_and_list_files


@pytest.mark.usefixtures("earlier_member")
def test_only_files_without_a_row_are_deleted(moderator_client, purge_after, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    urls = [upload_image(moderator_client)["url"], create_item(moderator_client)["imageUrl"]]
    store_image(encode_image())

    assert purge_after(hours=25) == {url.rpartition("/")[2] for url in urls}


@pytest.mark.usefixtures("earlier_member")
def test_recent_file_is_kept(purge_after):
    file_name = store_image(encode_image())

    assert purge_after(hours=23) == {file_name}


def test_empty_database_deletes_nothing(purge_after):
    file_name = store_image(encode_image())

    assert purge_after(hours=25) == {file_name}


def test_file_that_predates_the_first_account_is_kept(purge_after):
    file_name = store_image(encode_image())
    UserFactory(created_at=get_utc_now() + timedelta(minutes=1))

    assert purge_after(hours=25) == {file_name}
