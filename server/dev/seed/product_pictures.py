"""Flat product pictures for the sample essentials."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

DrawProduct = Callable[[ImageDraw, str], None]

_CANVAS_SIZE = 1000
_BACKGROUND = "#F1F3F5"
_DARK = "#2B2F36"
_LIGHT = "#FFFFFF"
_REFLECTIVE = "#D5DAE0"


def render_picture(draw_product: DrawProduct, color: str) -> bytes:
    """Return a PNG of the product, drawn at double size and reduced for antialiasing."""
    image = Image.new("RGB", (_CANVAS_SIZE, _CANVAS_SIZE), _BACKGROUND)
    draw_product(Draw(image), color)
    stream = BytesIO()
    image.reduce(2).save(stream, "PNG")
    return stream.getvalue()


def draw_boot(canvas: ImageDraw, color: str) -> None:
    canvas.rounded_rectangle((190, 250, 470, 700), 40, fill=color)
    canvas.polygon([(460, 330), (540, 470), (720, 530), (720, 700), (400, 700)], fill=color)
    canvas.pieslice((560, 525, 850, 875), 270, 360, fill=_DARK)
    canvas.rounded_rectangle((175, 230, 485, 300), 35, fill=_DARK)
    canvas.rounded_rectangle((170, 685, 860, 755), 25, fill=_DARK)
    for left in range(200, 820, 90):
        canvas.rectangle((left, 750, left + 55, 778), fill=_DARK)
    for x, y in [(455, 365), (485, 420), (525, 475), (585, 503)]:
        canvas.line((x, y, x - 50, y + 38), fill=_LIGHT, width=14)


def draw_insoles(canvas: ImageDraw, color: str) -> None:
    for left in (235, 535):
        canvas.ellipse((left, 170, left + 230, 560), fill=color)
        canvas.rounded_rectangle((left + 30, 400, left + 200, 830), 85, fill=color)
        canvas.ellipse((left + 65, 670, left + 165, 790), fill=_LIGHT)


def draw_glove(canvas: ImageDraw, color: str) -> None:
    for index, top in enumerate((230, 180, 210, 290)):
        left = 350 + index * 92
        canvas.rounded_rectangle((left, top, left + 82, 560), 41, fill=color)
    canvas.rounded_rectangle((350, 430, 708, 730), 70, fill=color)
    canvas.line((400, 660, 270, 490), fill=color, width=90)
    canvas.circle((270, 490), 45, fill=color)
    canvas.rounded_rectangle((385, 700, 675, 830), 20, fill=_REFLECTIVE)
    canvas.rectangle((385, 800, 675, 830), fill=_DARK)


def draw_vest(canvas: ImageDraw, color: str) -> None:
    left_half = [(320, 190), (410, 190), (495, 420), (495, 810), (240, 810), (240, 480), (320, 380)]
    canvas.polygon(left_half, fill=color)
    canvas.polygon([(_CANVAS_SIZE - x, y) for x, y in left_half], fill=color)
    for top in (550, 680):
        canvas.rectangle((240, top, 760, top + 55), fill=_REFLECTIVE)
    canvas.line((500, 420, 500, 810), fill=_DARK, width=14)


def draw_trousers(canvas: ImageDraw, color: str) -> None:
    outline = [(340, 180), (660, 180), (720, 830), (550, 830), (500, 400), (450, 830), (280, 830)]
    canvas.polygon(outline, fill=color)
    canvas.rectangle((337, 170, 663, 225), fill=_DARK)
    for left in (335, 575):
        canvas.rounded_rectangle((left, 450, left + 90, 570), 12, outline=_REFLECTIVE, width=10)


def draw_sleeves(canvas: ImageDraw, color: str) -> None:
    for left in (260, 540):
        outline = [(left, 190), (left + 200, 190), (left + 160, 810), (left + 40, 810)]
        canvas.polygon(outline, fill=color)
        canvas.rounded_rectangle((left - 5, 175, left + 205, 235), 15, fill=_DARK)
        canvas.rounded_rectangle((left + 33, 780, left + 167, 825), 15, fill=_DARK)


def draw_bottle(canvas: ImageDraw, color: str) -> None:
    canvas.rounded_rectangle((420, 160, 580, 290), 25, fill=_DARK)
    canvas.rounded_rectangle((350, 270, 650, 840), 80, fill=color)
    canvas.rectangle((350, 480, 650, 620), fill=_LIGHT)


def draw_helmet(canvas: ImageDraw, color: str) -> None:
    canvas.pieslice((220, 290, 780, 930), 180, 360, fill=color)
    canvas.rounded_rectangle((455, 265, 545, 500), 30, fill=color, outline=_LIGHT, width=10)
    canvas.arc((330, 470, 670, 790), 0, 180, fill=_DARK, width=20)
    canvas.rounded_rectangle((160, 590, 840, 660), 35, fill=color)
