from unittest.mock import Mock

from harupum.core.extensions import db
from harupum.core.operator_mail import mail_operator
from harupum.core.transactions import run_after_commit
from harupum.tickets import service as ticket_service
from harupum.tickets.models import Ticket
from tests.support.queries import count_rows


def test_hook_runs_once_after_the_outermost_commit(app):
    hook = Mock()
    with db.session.begin_nested():
        run_after_commit(hook)
    hook.assert_not_called()

    db.session.commit()
    db.session.commit()

    hook.assert_called_once()


def test_hook_runs_after_the_connection_is_released(member):
    connection_counts = []
    member.birth_year = 1980
    run_after_commit(lambda: connection_counts.append(db.engine.pool.checkedout()))

    db.session.commit()

    assert connection_counts == [0]


def test_rollback_discards_hooks(member):
    hook = Mock()
    member.birth_year = 1980
    run_after_commit(hook)

    db.session.rollback()
    db.session.commit()

    hook.assert_not_called()


def test_failed_hook_does_not_fail_the_commit_or_later_hooks(app):
    later_hook = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(later_hook)

    db.session.commit()

    later_hook.assert_called_once()


def test_failed_request_keeps_none_of_its_writes(member_client, monkeypatch):
    monkeypatch.setattr(ticket_service, "get_ticket_week", Mock(side_effect=RuntimeError))

    member_client.post("/checkin")

    assert count_rows(Ticket) == 0


def test_operator_mail_has_a_single_line_subject(sent_mails, settings):
    mail_operator("First\r\nBcc: second", "Body")

    db.session.commit()

    assert sent_mails == [(settings.operator_email, "[Harupum] First Bcc: second", "Body")]
