from uuid import UUID

from sqlalchemy import delete, func, select, text
from werkzeug.utils import secure_filename

from harupum.accounts.models import User
from harupum.audit.service import record_moderator_action
from harupum.community.models import PostImage
from harupum.core.errors import ApiError, NotFoundError
from harupum.core.extensions import db
from harupum.core.pagination import Page, fetch_page
from harupum.essentials.models import EssentialCategory, EssentialItem
from harupum.images.storage import delete_images_after_commit


def list_items(
    category: EssentialCategory | None, cursor: str | None, limit: int
) -> Page[EssentialItem]:
    statement = select(EssentialItem)
    if category is not None:
        statement = statement.where(EssentialItem.category == category)
    sort_columns = [EssentialItem.sort_order, EssentialItem.id]
    return fetch_page(statement, sort_columns, cursor, limit, descending=False)


def require_item_image(file_name: str) -> None:
    """Refuse with 404 unless an item owns the file. Post photos share the upload directory."""
    statement = select(EssentialItem.id).where(
        EssentialItem.image_file_name == secure_filename(file_name)
    )
    if db.session.scalar(statement) is None:
        raise NotFoundError("No essentials item has this image.")


def create_item(
    moderator: User, category: EssentialCategory, name: str, affiliate_url: str, image_id: UUID
) -> EssentialItem:
    _lock_items()
    item = EssentialItem(
        category=category,
        name=name,
        affiliate_url=affiliate_url,
        image_file_name=_claim_upload(moderator, image_id),
        sort_order=_get_next_sort_order(category),
    )
    db.session.add(item)
    db.session.flush()
    _record_action(moderator, "create_essential", item)
    return item


def update_item(
    moderator: User,
    item_id: UUID,
    category: EssentialCategory,
    name: str,
    affiliate_url: str,
    image_id: UUID | None = None,
) -> EssentialItem:
    _lock_items()
    item = _get_item(item_id)
    item.name = name
    item.affiliate_url = affiliate_url
    if category is not item.category:
        item.sort_order = _get_next_sort_order(category)
        item.category = category
    if image_id is not None:
        delete_images_after_commit([item.image_file_name])
        item.image_file_name = _claim_upload(moderator, image_id)
    _record_action(moderator, "update_essential", item)
    return item


def move_item(moderator: User, item_id: UUID, index: int) -> None:
    """Move the item to `index` within its category, or to the end if `index` is beyond it."""
    _lock_items()
    item = _get_item(item_id)
    statement = (
        select(EssentialItem)
        .where(EssentialItem.category == item.category, EssentialItem.id != item.id)
        .order_by(EssentialItem.sort_order)
    )
    ordered_items = list(db.session.scalars(statement))
    ordered_items.insert(index, item)
    for sort_order, ordered_item in enumerate(ordered_items):
        ordered_item.sort_order = sort_order
    _record_action(moderator, "move_essential", item)


def delete_item(moderator: User, item_id: UUID) -> None:
    _lock_items()
    item = db.session.get(EssentialItem, item_id)
    if item is None:
        return
    db.session.delete(item)
    delete_images_after_commit([item.image_file_name])
    _record_action(moderator, "delete_essential", item)


def _lock_items() -> None:
    """Serialize writes, because a sort order depends on the other rows. Reads do not wait."""
    db.session.execute(text("LOCK TABLE essential_items IN SHARE ROW EXCLUSIVE MODE"))


def _get_item(item_id: UUID) -> EssentialItem:
    item = db.session.get(EssentialItem, item_id)
    if item is None:
        raise NotFoundError(f"No essentials item has the id {item_id}.")
    return item


def _get_next_sort_order(category: EssentialCategory) -> int:
    last_sort_order = db.session.scalar(
        select(func.max(EssentialItem.sort_order)).where(EssentialItem.category == category)
    )
    return 0 if last_sort_order is None else last_sort_order + 1


def _claim_upload(moderator: User, image_id: UUID) -> str:
    """Take over the file of the moderator's unattached upload, which exempts it from the purge."""
    file_name = db.session.scalar(
        delete(PostImage)
        .where(
            PostImage.id == image_id,
            PostImage.uploader_id == moderator.id,
            PostImage.post_id.is_(None),
        )
        .returning(PostImage.file_name)
    )
    if file_name is None:
        message = "imageId is unknown, purged or already in use."
        raise ApiError(422, "image_not_found", message, {"imageId": [message]})
    return file_name


def _record_action(moderator: User, action: str, item: EssentialItem) -> None:
    record_moderator_action(moderator, action, "essential", item.id, {"name": item.name})
