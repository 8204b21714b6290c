"""A file is written before its row commits and deleted after it, so a crash can orphan it."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import islice
from pathlib import Path

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import func, select

from harupum.accounts.models import User
from harupum.community.models import PostImage
from harupum.core.background import PeriodicTask
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.settings import get_settings
from harupum.essentials.models import EssentialItem
from harupum.images.storage import ImageSize

FILE_NAME_COLUMNS = (PostImage.file_name, EssentialItem.image_file_name)
MIN_FILE_AGE = timedelta(hours=24)
BATCH_SIZE = 1000


@shared_task
def purge_orphaned_files() -> None:
    # A file that predates the first account belongs to another database, such as one that has
    # yet to be restored.
    first_registration_at = db.session.scalar(select(func.min(User.created_at)))
    if first_registration_at is None:
        return
    paths = _find_files_written_between(first_registration_at, get_utc_now() - MIN_FILE_AGE)
    while batch := list(islice(paths, BATCH_SIZE)):
        referenced_names = _find_referenced_names([path.name for path in batch])
        for path in batch:
            if path.name not in referenced_names:
                path.unlink(missing_ok=True)


def _find_files_written_between(start: datetime, end: datetime) -> Iterator[Path]:
    for size in ImageSize:
        for path in (get_settings().upload_directory / size).glob("*.jpg"):
            try:
                modification_time = path.stat().st_mtime
            except FileNotFoundError:
                continue
            if start.timestamp() <= modification_time < end.timestamp():
                yield path


def _find_referenced_names(file_names: list[str]) -> set[str]:
    return {
        file_name
        for column in FILE_NAME_COLUMNS
        for file_name in db.session.scalars(select(column).where(column.in_(file_names)))
    }


PERIODIC_TASKS = [PeriodicTask(purge_orphaned_files, crontab(hour=3, minute=20))]
