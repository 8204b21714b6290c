"""One transaction per request, and side effects that wait for its commit."""

import logging
from collections.abc import Callable

from flask import Response
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from harupum.core.extensions import db

logger = logging.getLogger(__name__)

_HOOKS_KEY = "after_commit_hooks"
_IS_COMMITTED_KEY = "is_committed"


def run_after_commit(hook: Callable[[], object]) -> None:
    """Call `hook` after the current transaction commits; a rollback discards it.

    `hook` cannot use the session. Its exceptions are logged, because the commit has succeeded.
    """
    db.session.info.setdefault(_HOOKS_KEY, []).append(hook)


def end_request_transaction(response: Response) -> Response:
    """Commit before a successful response is sent, and roll back before an error response."""
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response


@event.listens_for(db.session, "after_commit")
def _record_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[_IS_COMMITTED_KEY] = True


# Unlike "after_commit", this event fires once the connection is back in the pool.
@event.listens_for(db.session, "after_transaction_end")
def _run_or_discard_hooks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    hooks = session.info.pop(_HOOKS_KEY, ())
    if not session.info.pop(_IS_COMMITTED_KEY, False):
        return
    for hook in hooks:
        try:
            hook()
        except Exception:
            logger.exception("An after-commit hook failed.")
