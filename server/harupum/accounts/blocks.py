from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, func, select, true

from harupum.accounts.models import Block

MemberIdExpression = UUID | SQLColumnExpression[Any]


def is_not_blocked(
    viewer_id: MemberIdExpression | None, author_id: MemberIdExpression
) -> ColumnElement[bool]:
    """Return the SQL condition that `viewer_id` has not blocked `author_id`.

    Either may be a value, a column or a bind parameter. A null `viewer_id` blocks no one.
    """
    block = select(false()).where(Block.user_id == viewer_id, Block.blocked_id == author_id)
    # One index probe per row. NOT EXISTS compares each row with every block of the viewer, and
    # with IS NULL the planner expects so few rows that it sorts them instead of using an index.
    return func.coalesce(block.scalar_subquery(), true())
