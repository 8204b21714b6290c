"""Image files in `UPLOAD_DIRECTORY`, one subdirectory per size."""

import os
import secrets
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path

from flask import Response, send_from_directory
from werkzeug.utils import secure_filename

from harupum.core.settings import get_settings
from harupum.core.transactions import run_after_commit
from harupum.images.encoding import EncodedImage, reencode_image


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def store_image(content: bytes) -> str:
    """Re-encode `content`, write it in every size and return its random file name."""
    return store_encoded_image(reencode_image(content))


def store_encoded_image(encoded_image: EncodedImage) -> str:
    file_name = f"{secrets.token_hex(16)}.jpg"
    _write_file(_get_path(file_name, ImageSize.FULL), encoded_image.full)
    _write_file(_get_path(file_name, ImageSize.THUMBNAIL), encoded_image.thumbnail)
    return file_name


def send_image(file_name: str, size: ImageSize = ImageSize.FULL) -> Response:
    """Send a file that no shared cache stores and that a private cache must revalidate."""
    path = _get_path(file_name, size)
    response = send_from_directory(path.parent, path.name, mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, no-cache"
    return response


def delete_images_after_commit(file_names: Iterable[str]) -> None:
    paths = [_get_path(file_name, size) for file_name in file_names for size in ImageSize]

    def delete_files() -> None:
        for path in paths:
            path.unlink(missing_ok=True)

    run_after_commit(delete_files)


def _get_path(file_name: str, size: ImageSize) -> Path:
    return get_settings().upload_directory / size / secure_filename(file_name)


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
