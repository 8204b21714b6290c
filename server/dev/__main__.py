"""The `python -m dev` commands."""

import json

import click

from dev.app import SERVER_DIRECTORY, create_development_app
from dev.fake_lottery import FakeLotteryClient
from dev.serve import run_server
from harupum.core.extensions import db
from harupum.core.korea_time import get_utc_now
from harupum.core.settings import SettingsError
from harupum.draws.closing import close_draw, create_missing_draws
from harupum.draws.lottery import LotteryResult
from harupum.draws.queries import get_draw
from harupum.draws.settlement import settle_draw
from harupum.tickets.week_lock import get_open_week
from harupum.tickets.weeks import DrawWeek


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


@commands.command("settle-draw")
@click.option("--result", type=int, nargs=7, help="Six winning numbers and the bonus.")
@click.option("--close-only", is_flag=True, help="Leave the settlement to the operator's screen.")
def settle_current_draw(result: tuple[int, ...] | None, close_only: bool) -> None:
    """Close and settle the open week now. Later tickets count toward the next week."""
    with create_development_app().app_context():
        week = get_open_week(get_utc_now())
        lottery_result = _choose_lottery_result(week, result)
        create_missing_draws()
        close_draw(week)
        if not close_only:
            settle_draw(week.id, lottery_result)
            db.session.commit()
        draw = get_draw(week.id)
        click.echo(f"{draw.week_id} is {draw.status} with {draw.ticket_count} tickets.")


def _choose_lottery_result(week: DrawWeek, numbers: tuple[int, ...] | None) -> LotteryResult:
    if numbers is None:
        return FakeLotteryClient().fetch_result(week.lottery_round, week.closing_date)
    try:
        return LotteryResult(numbers[:-1], numbers[-1])
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="--result") from None


commands()
