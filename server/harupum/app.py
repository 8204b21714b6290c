"""The application factory that the web server, the worker and the tests share."""

from pathlib import Path

from flask import Flask, Response
from flask.json.provider import DefaultJSONProvider
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from harupum.core.api import create_api
from harupum.core.background import init_celery
from harupum.core.errors import register_error_handlers
from harupum.core.extensions import db, jwt, mail
from harupum.core.rate_limits import init_rate_limits
from harupum.core.realtime import AsyncMode, init_realtime
from harupum.core.settings import Settings
from harupum.core.transactions import end_request_transaction
from harupum.gateways import Gateways
from harupum.registry import BLUEPRINTS, COMMAND_GROUPS, PERIODIC_TASKS

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 256 * 1024
POSTGRESQL_OPTIONS = (
    "-c timezone=UTC",
    # JIT compilation costs a request more than it saves.
    "-c jit=off",
    # At the default cost, a generic plan sorts all of a post's comments for one page.
    "-c random_page_cost=1.1",
)


class Utf8JsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False


def create_app(
    settings: Settings, gateways: Gateways, socket_async_mode: AsyncMode = "threading"
) -> Flask:
    """Build the application without opening a connection.

    `socket_async_mode` is "gevent" under gunicorn and "threading" in every other process.
    """
    app = Flask("harupum", static_folder=None)
    app.json = Utf8JsonProvider(app)
    app.extensions.update(settings=settings, gateways=gateways)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        JWT_SECRET_KEY=settings.jwt_secret_key,
        # Tokens are read only from the Authorization header, so they need no CSRF claim.
        JWT_TOKEN_LOCATION=["headers"],
        JWT_COOKIE_CSRF_PROTECT=False,
    )

    jwt.init_app(app)
    _init_database(app, settings)
    _init_mail(app, settings)
    init_rate_limits(app, settings)
    init_realtime(app, settings, socket_async_mode)
    init_celery(app, settings, PERIODIC_TASKS)

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.extensions["api"] = api
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)

    register_error_handlers(app)
    app.after_request(_add_security_headers)
    app.after_request(end_request_transaction)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def _init_database(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "hide_parameters": True,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "connect_args": {"connect_timeout": 5, "options": " ".join(POSTGRESQL_OPTIONS)},
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def _init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    mail.init_app(app)


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
