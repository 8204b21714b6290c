"""The `flask jobs` commands."""

import click
from flask.cli import with_appcontext

from harupum.jobs.gateway import get_job_sources
from harupum.jobs.sync import SyncRun, sync_source


@click.command("sync")
@with_appcontext
def sync_jobs() -> None:
    """Fetch listings from every source whose API key is set."""
    sources = get_job_sources()
    if not sources:
        raise click.ClickException(
            "No job source is enabled. Set WORK24_API_KEY, SARAMIN_API_KEY or JOBABA_API_KEY."
        )
    failed_providers = []
    for source in sources:
        click.echo(f"{source.provider}: started")
        run = sync_source(source, _print_progress)
        if run is None:
            click.echo(f"{source.provider}: skipped, because another sync is running")
        elif run.error is None:
            click.echo(f"{source.provider}: finished")
        else:
            click.echo(f"{source.provider}: failed: {run.error}", err=True)
            failed_providers.append(source.provider)
    if failed_providers:
        raise click.ClickException(f"Failed sources: {', '.join(failed_providers)}.")


def _print_progress(run: SyncRun) -> None:
    click.echo(
        f"{run.provider}: {run.row_count} read, {run.stored_count} stored, "
        f"{run.dropped_count} dropped, {run.malformed_count} malformed"
    )
