"""Receiving an image as the multipart field `file`."""

from functools import wraps
from typing import Any

from flask import request
from flask_smorest.fields import Upload
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from harupum.core.api import View
from harupum.core.extensions import db
from harupum.core.schemas import CamelCaseSchema

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class ImageUploadSchema(CamelCaseSchema):
    file = Upload(required=True)


def receive_upload(view: View) -> View:
    """Read an image-sized request body. Place it directly below the access decorator."""

    @wraps(view)
    def read_body_and_run(*args: Any, **kwargs: Any) -> Any:
        # Ending the transaction of the member lookup returns its connection to the pool
        # for as long as a slow phone takes to send the body.
        db.session.commit()
        request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
        request.get_data(cache=False, parse_form_data=True)
        return view(*args, **kwargs)

    return read_body_and_run


def read_upload(file: FileStorage) -> bytes:
    content = file.stream.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        raise RequestEntityTooLarge(f"file exceeds {MAX_IMAGE_BYTES} bytes.")
    return content
