"""Which fields a post has on each board."""

from collections.abc import Mapping

from harupum.community.models import Board
from harupum.core.schemas import to_camel_case
from harupum.site_ratings.models import ReviewMetric

REVIEW_FIELDS = ("site_name", "industry", *(metric.value for metric in ReviewMetric))

_ALLOWED_FIELDS = {Board.REVIEW: REVIEW_FIELDS, Board.QNA: ("site_name",)}
_REQUIRED_FIELDS = {Board.REVIEW: ("site_name", "industry", "rating")}


def find_board_errors(board: Board, values: Mapping[str, object]) -> dict[str, list[str]]:
    """Return messages, by camelCase field name, for the values that `board` lacks or forbids."""
    errors = {}
    for name in REVIEW_FIELDS:
        is_present = values.get(name) is not None
        if is_present and name not in _ALLOWED_FIELDS.get(board, ()):
            errors[to_camel_case(name)] = [f"Not allowed on the {board} board."]
        if not is_present and name in _REQUIRED_FIELDS.get(board, ()):
            errors[to_camel_case(name)] = [f"Required on the {board} board."]
    return errors
