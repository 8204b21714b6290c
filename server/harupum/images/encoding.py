"""Turns an untrusted upload into upright JPEG files without metadata."""

import struct
from contextlib import closing
from io import BytesIO
from threading import Lock
from typing import NamedTuple

import gevent
from PIL import Image, ImageOps

from harupum.core.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 50_000_000
# Pillow allocates per row, so an image that is one pixel wide needs its own bound.
MAX_INPUT_SIDE = 30_000
MAX_OUTPUT_SIDE = 2048
MAX_THUMBNAIL_SIDE = 400
JPEG_QUALITY = 82

_DECODER_ERRORS = (OSError, EOFError, SyntaxError, ValueError, TypeError, struct.error)
# Decoding 50 megapixels takes hundreds of megabytes, so a process decodes one image at a time.
_decoder_lock = Lock()


class EncodedImage(NamedTuple):
    full: bytes
    thumbnail: bytes


class InvalidImageError(ApiError):
    def __init__(self) -> None:
        message = "file must be a complete JPEG, PNG or WebP image."
        super().__init__(422, "invalid_image", message, {"file": [message]})


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file exceeds {MAX_INPUT_PIXELS} pixels or {MAX_INPUT_SIDE} pixels on a side."
        super().__init__(422, "image_too_large", message, {"file": [message]})


def reencode_image(content: bytes) -> EncodedImage:
    """Re-encode `content`. An oversized image is refused from its header, before any decoding."""
    # Pillow releases the GIL, so native threads keep the worker's event loop responsive.
    # The functions return their errors, because gevent prints every exception of a pool thread.
    thread_pool = gevent.get_hub().threadpool
    image: Image.Image | ApiError = thread_pool.apply(_read_header, [content])
    if isinstance(image, ApiError):
        raise image
    with _decoder_lock, closing(image):
        encoded_image: EncodedImage | ApiError = thread_pool.apply(_encode_sizes, [image])
    if isinstance(encoded_image, ApiError):
        raise encoded_image
    return encoded_image


def _read_header(content: bytes) -> Image.Image | ApiError:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    except Image.DecompressionBombError:
        return ImageTooLargeError()
    except _DECODER_ERRORS:
        return InvalidImageError()
    if image.width * image.height > MAX_INPUT_PIXELS or max(image.size) > MAX_INPUT_SIDE:
        return ImageTooLargeError()
    return image


def _encode_sizes(image: Image.Image) -> EncodedImage | ApiError:
    try:
        pixels = _decode_pixels(image)
    except _DECODER_ERRORS:
        return InvalidImageError()
    return EncodedImage(_encode_jpeg(pixels), _encode_jpeg(_downscale(pixels, MAX_THUMBNAIL_SIDE)))


def _decode_pixels(image: Image.Image) -> Image.Image:
    """Return a downscaled, upright RGB copy on white, which inherits no metadata."""
    image.draft(None, _fit_size(image, MAX_OUTPUT_SIDE))
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256).convert("L")
    if image.mode not in ("RGB", "RGBA"):
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image = ImageOps.exif_transpose(_downscale(image, MAX_OUTPUT_SIDE))
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def _downscale(image: Image.Image, max_side: int) -> Image.Image:
    return image.resize(_fit_size(image, max_side), reducing_gap=2)


def _fit_size(image: Image.Image, max_side: int) -> tuple[int, int]:
    ratio = min(1, max_side / max(image.size))
    return max(1, round(image.width * ratio)), max(1, round(image.height * ratio))


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
