from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "gray")).save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
