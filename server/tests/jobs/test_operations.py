"""The operator's view of a sync: the settings, the command, the task and the status route."""

from dataclasses import replace

import pytest

from harupum.jobs.gateway import create_job_sources
from harupum.jobs.sources.base import JobProvider, JobSourceError, MalformedRow
from harupum.jobs.sources.work24 import Work24Source
from harupum.jobs.tasks import sync_job_sources
from tests.jobs.listings import FakeSource, build_listing, list_source_ids
from tests.jobs.source_responses import API_KEY, build_work24_message

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def mixed_sources(gateways):
    """Enable a failing Work24 source and a working Jobaba source."""
    gateways.job_sources = [
        FakeSource([JobSourceError("API error 002")]),
        FakeSource([build_listing("a"), MalformedRow("invalid date")], JobProvider.JOBABA),
    ]


@pytest.mark.parametrize("provider", list(JobProvider))
def test_source_is_enabled_by_its_key(settings, provider):
    api_keys = {f"{name}_api_key": API_KEY if name == provider else None for name in JobProvider}

    sources = create_job_sources(replace(settings, **api_keys))

    assert [source.provider for source in sources] == [provider]


def test_task_is_scheduled(app):
    assert sync_job_sources.name in app.extensions["celery"].conf.beat_schedule


@pytest.mark.usefixtures("mixed_sources")
def test_failing_source_does_not_stop_the_next(visitor_client):
    sync_job_sources.delay()

    assert list_source_ids(visitor_client) == ["a"]


@pytest.mark.usefixtures("mixed_sources")
def test_command_prints_progress_and_fails_if_a_source_did(app):
    result = app.test_cli_runner().invoke(args=["jobs", "sync"])

    assert result.exit_code == 1
    assert "work24: failed: API error 002" in result.output
    assert "jobaba: 2 read, 1 stored, 0 dropped, 1 malformed" in result.output


def test_command_names_the_settings_when_no_source_is_enabled(app, gateways):
    gateways.job_sources = []

    result = app.test_cli_runner().invoke(args=["jobs", "sync"])

    assert (result.exit_code, "WORK24_API_KEY" in result.output) == (1, True)


@pytest.mark.usefixtures("mixed_sources")
def test_moderator_sees_the_last_run_of_each_source(moderator_client):
    sync_job_sources.delay()

    work24, saramin, jobaba = moderator_client.get("/job-sources").json["items"]

    assert work24["lastRun"]["error"] == "API error 002"
    assert saramin == {"provider": "saramin", "isEnabled": False}
    assert jobaba["lastRun"] == {
        "startedAt": "2027-01-08T03:00:00+00:00",
        "error": None,
        "lastSuccessAt": "2027-01-08T03:00:00+00:00",
        "consecutiveFailureCount": 0,
        "storedCount": 1,
        "droppedCount": 0,
        "malformedCount": 1,
    }


def test_member_cannot_see_the_sources(member_client):
    assert member_client.get("/job-sources").status_code == 403


def test_key_reaches_no_log_mail_or_response(
    gateways, http_mock, caplog, sent_mails, moderator_client
):
    mock_url = "https://work24.invalid/list"
    http_mock.get(mock_url, body=build_work24_message("002", f"{API_KEY}: invalid"))
    gateways.job_sources = [Work24Source(API_KEY, mock_url)]

    for _ in range(3):
        sync_job_sources.delay()

    for output in [caplog.text, sent_mails[0].body, moderator_client.get("/job-sources").text]:
        assert "API error 002" in output
        assert API_KEY not in output
