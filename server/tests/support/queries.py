from contextlib import contextmanager

from sqlalchemy import event, func, select

from harupum.core.extensions import db


@contextmanager
def record_queries():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))
