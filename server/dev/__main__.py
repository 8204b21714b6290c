"""The `python -m dev` commands."""

import json

import click

from dev.app import SERVER_DIRECTORY, create_development_app
from dev.serve import run_server
from harupum.core.settings import SettingsError


@click.group()
def commands() -> None:
    """Development commands of the Harupum server."""


@commands.command("serve")
@click.option("--host", envvar="API_HOST", default="127.0.0.1", show_envvar=True)
@click.option("--port", envvar="API_PORT", default=8000, show_envvar=True)
@click.option(
    "--temporary", is_flag=True, help="Drop the harupum_test* database at start and exit."
)
@click.option("--no-seed", is_flag=True, help="Create the test logins and no sample content.")
def serve_api(host: str, port: int, temporary: bool, no_seed: bool) -> None:
    """Run the API, a Celery worker and its scheduler."""
    try:
        run_server(host, port, is_temporary=temporary, has_sample_content=not no_seed)
    except SettingsError as error:
        raise click.ClickException(str(error)) from None


@commands.command("export-openapi")
def export_openapi() -> None:
    """Write openapi.json from the routes and schemas."""
    document = create_development_app().extensions["api"].spec.to_dict()
    text = json.dumps(document, ensure_ascii=False, indent=2, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{text}\n", encoding="utf-8")


commands()
