import struct
import zlib

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image, PngImagePlugin

from harupum.core.errors import ApiError
from harupum.images.encoding import ImageTooLargeError, InvalidImageError, reencode_image
from tests.support.images import decode_image, encode_image

FORMATS = ["JPEG", "PNG", "WEBP"]


def reencode_and_decode(content):
    return decode_image(reencode_image(content).full)


def create_png_with_declared_size(width, height):
    content = encode_image(image_format="PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + content[33:]


@pytest.mark.parametrize("image_format", FORMATS)
def test_accepted_format_becomes_jpeg(image_format):
    image = reencode_and_decode(encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize("image_format", FORMATS)
def test_orientation_is_applied(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert reencode_and_decode(encode_image(image_format=image_format, exif=exif)).size == (48, 64)


@pytest.mark.parametrize("image_format", FORMATS)
def test_no_metadata_survives(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "SECRET"
    png_text = PngImagePlugin.PngInfo()
    png_text.add_text("comment", "SECRET")
    metadata = dict.fromkeys(["comment", "xmp", "icc_profile"], b"SECRET")
    content = encode_image(image_format=image_format, exif=exif, pnginfo=png_text, **metadata)

    assert b"SECRET" in content
    assert b"SECRET" not in b"".join(reencode_image(content + b"SECRET"))


def test_large_image_is_downscaled_in_both_sizes():
    encoded_image = reencode_image(encode_image(Image.new("RGB", (4096, 2048))))

    assert decode_image(encoded_image.full).size == (2048, 1024)
    assert decode_image(encoded_image.thumbnail).size == (400, 200)


def test_narrow_image_keeps_one_pixel():
    assert reencode_and_decode(encode_image(Image.new("RGB", (1, 9000)))).size == (1, 2048)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("P", (128, 128, 128), "PNG", 128),
        ("1", 0, "PNG", 0),
        ("I;16", 32768, "PNG", 128),
        ("L", 128, "JPEG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_keeps_its_appearance_on_white(mode, color, image_format, expected_level):
    image = reencode_and_decode(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.getpixel((4, 4)) == pytest.approx((expected_level,) * 3, abs=3)


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000), (1, 40_000_000)])
def test_oversized_image_is_refused_from_its_header(size):
    with pytest.raises(ImageTooLargeError):
        reencode_image(create_png_with_declared_size(*size))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(image_format="GIF"), id="gif"),
        pytest.param(encode_image(Image.effect_noise((256, 256), 64))[:5000], id="truncated"),
    ],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidImageError):
        reencode_image(content)


@settings(deadline=None, derandomize=True)
@given(strategies.sampled_from(FORMATS), strategies.integers(0, 700), strategies.binary(max_size=4))
def test_corrupt_file_is_encoded_or_refused_with_422(image_format, offset, replacement):
    content = bytearray(encode_image(image_format=image_format))
    start = offset % len(content)
    content[start : start + len(replacement)] = replacement

    try:
        outcome = reencode_and_decode(bytes(content)).format
    except ApiError as error:
        outcome = error.status

    assert outcome in ("JPEG", 422)
