"""The life cycle of a post's photos: upload, attachment, access and deletion."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from werkzeug.utils import secure_filename

from harupum.accounts.models import User
from harupum.accounts.service import lock_member
from harupum.community.access import can_read_hidden_post
from harupum.community.models import ContentStatus, Post, PostImage
from harupum.core.errors import ApiError, NotFoundError
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.images.encoding import reencode_image
from harupum.images.storage import delete_images_after_commit, store_encoded_image

IMAGE_PATH_PREFIX = "/images/"
UNATTACHED_RETENTION_PERIOD = timedelta(hours=24)


def create_image(uploader: User, content: bytes) -> PostImage:
    # Encoding comes first, so that it holds no database connection or lock.
    encoded_image = reencode_image(content)
    lock_member(uploader.id)
    image = PostImage(uploader_id=uploader.id, file_name=store_encoded_image(encoded_image))
    db.session.add(image)
    db.session.flush()
    return image


def get_image_url(image: PostImage) -> str:
    return IMAGE_PATH_PREFIX + image.file_name


def list_post_images(post: Post) -> Sequence[PostImage]:
    return db.session.scalars(
        select(PostImage).where(PostImage.post_id == post.id).order_by(PostImage.sort_order)
    ).all()


def replace_post_images(post: Post, image_ids: Sequence[UUID]) -> None:
    """Attach `image_ids` in order and delete the other images of `post`."""
    images = db.session.scalars(
        select(PostImage)
        .where(
            PostImage.id.in_(image_ids),
            PostImage.uploader_id == post.author_id,
            PostImage.post_id.is_(None) | (PostImage.post_id == post.id),
        )
        .with_for_update()
    ).all()
    if len(images) < len(image_ids):
        message = "imageIds holds an id that is unknown, purged or attached to another post."
        raise ApiError(422, "image_not_found", message, {"imageIds": [message]})
    for image in images:
        image.post_id = post.id
        image.sort_order = image_ids.index(image.id)
    _delete_images(PostImage.post_id == post.id, PostImage.id.not_in(image_ids))


def require_readable_image(viewer: User | None, file_name: str) -> None:
    """Refuse with 404 unless the photo is public or `viewer` is entitled to it."""
    image = db.session.scalar(
        select(PostImage).where(PostImage.file_name == secure_filename(file_name))
    )
    if image is None or not _can_read_image(viewer, image):
        raise NotFoundError("No image has this file name.")


def delete_post_images(post_ids: Sequence[UUID]) -> None:
    _delete_images(PostImage.post_id.in_(post_ids))


def delete_unattached_images(uploader_id: UUID) -> None:
    _delete_images(PostImage.post_id.is_(None), PostImage.uploader_id == uploader_id)


def delete_expired_unattached_images() -> None:
    cutoff = get_utc_now() - UNATTACHED_RETENTION_PERIOD
    _delete_images(PostImage.post_id.is_(None), PostImage.created_at < cutoff)


def _can_read_image(viewer: User | None, image: PostImage) -> bool:
    if image.post_id is None:
        return viewer is not None and viewer.id == image.uploader_id
    post = db.session.get_one(Post, image.post_id)
    return post.status is ContentStatus.VISIBLE or can_read_hidden_post(viewer, post)


def _delete_images(*conditions: ColumnElement[bool]) -> None:
    delete_images_after_commit(
        db.session.scalars(delete(PostImage).where(*conditions).returning(PostImage.file_name))
    )
