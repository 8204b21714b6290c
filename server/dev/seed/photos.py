"""Drawings that stand in for members' photos."""

from io import BytesIO
from itertools import product
from random import Random

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

WIDTH, HEIGHT = 1200, 900


def draw_photo(subject: str) -> bytes:
    """Return a JPEG of `subject`: "warehouse", "building" or "meal"."""
    image = Image.new("RGB", (WIDTH, HEIGHT))
    _DRAW_FUNCTIONS[subject](Draw(image))
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


def _draw_warehouse(canvas: ImageDraw) -> None:
    generator = Random(1)
    canvas.rectangle((0, 0, WIDTH, HEIGHT), "#dfe3e6")
    canvas.rectangle((0, 740, WIDTH, HEIGHT), "#7f9489")
    canvas.rectangle((0, 820, WIDTH, 836), "#f0c93d")
    for shelf_y, box_x in product((290, 510, 730), range(60, WIDTH - 100, 122)):
        top = shelf_y - generator.randrange(80, 170)
        color = generator.choice(["#c79a63", "#b98a55", "#d6ae7b"])
        canvas.rectangle((box_x, top, box_x + 102, shelf_y), color, "#8d673c", 3)
        canvas.rectangle((box_x + 42, top, box_x + 60, top + 34), "#ecdcbd")
        canvas.rectangle((box_x - 20, shelf_y, box_x + 122, shelf_y + 20), "#e2762d")
    for column_x in range(40, WIDTH, 366):
        canvas.rectangle((column_x, 70, column_x + 20, 770), "#2f5c94")


def _draw_building(canvas: ImageDraw) -> None:
    for y in range(HEIGHT):
        canvas.line((0, y, WIDTH, y), (135 + y * 120 // HEIGHT, 175, 220 - y * 110 // HEIGHT))
    canvas.ellipse((70, 610, 220, 760), "#fff0c2")
    for floor_y, column_x in product(range(380, 800, 84), range(260, 740, 96)):
        canvas.rectangle((column_x, floor_y, column_x + 104, floor_y + 92), None, "#4d535c", 14)
    for y in range(140, 800, 44):
        canvas.line((900, y, 944, y, 900, y + 44, 900, y), "#c9452f", 6)
    canvas.line((944, 140, 944, 800), "#c9452f", 6)
    canvas.line((430, 160, 1110, 160, 922, 70, 430, 160), "#c9452f", 8)
    canvas.line((540, 160, 540, 290), "#33373d", 4)
    canvas.rectangle((460, 290, 620, 312), "#33373d")
    canvas.rectangle((0, 800, WIDTH, HEIGHT), "#3c3a38")


def _draw_meal(canvas: ImageDraw) -> None:
    generator = Random(2)
    canvas.rectangle((0, 0, WIDTH, HEIGHT), "#b58d62")
    canvas.rounded_rectangle((80, 80, 1120, 820), 60, "#cfd4d8", "#9aa1a7", 8)
    for left, color in ((130, "#c8402a"), (455, "#4f8a3d"), (780, "#96451f")):
        canvas.rounded_rectangle((left, 130, left + 290, 370), 40, "#b6bcc2")
        for _ in range(40):
            x, y = left + generator.randrange(25, 205), generator.randrange(160, 305)
            canvas.ellipse((x, y, x + 60, y + 36), color, "#5a3a20")
    for left, color in ((160, "#fbf8ef"), (660, "#b07a35")):
        canvas.ellipse((left, 405, left + 380, 785), color, "#b6bcc2", 28)


_DRAW_FUNCTIONS = {"warehouse": _draw_warehouse, "building": _draw_building, "meal": _draw_meal}
