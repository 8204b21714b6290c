import threading
import time
from concurrent.futures import ThreadPoolExecutor

from flask import current_app
from sqlalchemy import text

from harupum.core.extensions import db

TIMEOUT_SECONDS = 30


def start_in_transaction(function):
    """Call `function` in a new thread and transaction, commit, and return its future."""
    app = current_app._get_current_object()

    def run_and_commit():
        with app.app_context():
            result = function()
            db.session.commit()
            return result

    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(run_and_commit)
    executor.shutdown(wait=False)
    return future


def run_simultaneously(functions):
    """Start `functions` together, each in its own transaction, and return their results."""
    functions = list(functions)
    barrier = threading.Barrier(len(functions))
    # The threads must not load expired attributes through the test's session.
    for instance in list(db.session):
        db.session.get(type(instance), db.session.identity_key(instance=instance)[1])
    db.session.commit()

    def start_at_barrier(function):
        def wait_and_call():
            barrier.wait(TIMEOUT_SECONDS)
            return function()

        return start_in_transaction(wait_and_call)

    futures = [start_at_barrier(function) for function in functions]
    results = [future.result(TIMEOUT_SECONDS) for future in futures]
    db.session.expire_all()
    return results


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


def wait_until_blocked(connection=db.session):
    """Return when another transaction waits for a lock that `connection` holds."""
    query = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    wait_until(lambda: connection.scalar(query))
