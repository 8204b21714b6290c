"""Server settings, read once from the environment."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from flask import current_app
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY", "UPLOAD_DIRECTORY")
MIN_SECRET_LENGTH = 32


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


@dataclass(frozen=True, repr=False)
class Settings:
    database_url: URL
    database_pool_size: int
    redis_url: str
    jwt_secret_key: str
    upload_directory: Path
    trusted_proxy_count: int
    is_rate_limit_enabled: bool
    operator_name: str | None
    operator_email: str | None
    operator_filing_number: str | None
    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_username: str | None
    mail_password: str | None
    mail_default_sender: str | None
    work24_api_key: str | None
    saramin_api_key: str | None
    jobaba_api_key: str | None

    @property
    def redis_namespace(self) -> str:
        """The prefix of every Redis key and channel, so that deployments can share one Redis."""
        return str(self.database_url.database)


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Parse `environment`, in which an empty variable counts as unset."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    missing_names = [name for name in REQUIRED_VARIABLES if name not in variables]
    if missing_names:
        raise SettingsError(f"Missing required environment variables: {', '.join(missing_names)}.")
    if len(variables["JWT_SECRET_KEY"]) < MIN_SECRET_LENGTH:
        raise SettingsError(f"JWT_SECRET_KEY must have at least {MIN_SECRET_LENGTH} characters.")
    if not variables["REDIS_URL"].startswith(("redis://", "rediss://")):
        raise SettingsError("REDIS_URL must have the form redis://:password@host:port/0.")
    return Settings(
        database_url=_parse_database_url(variables["DATABASE_URL"]),
        database_pool_size=_read_integer(variables, "DATABASE_POOL_SIZE", default=10, minimum=2),
        redis_url=variables["REDIS_URL"],
        jwt_secret_key=variables["JWT_SECRET_KEY"],
        upload_directory=Path(variables["UPLOAD_DIRECTORY"]).resolve(),
        trusted_proxy_count=_read_integer(variables, "TRUSTED_PROXY_COUNT", default=0),
        is_rate_limit_enabled=_read_boolean(variables, "RATELIMIT_ENABLED", default=True),
        operator_name=variables.get("OPERATOR_NAME"),
        operator_email=variables.get("OPERATOR_EMAIL"),
        operator_filing_number=variables.get("OPERATOR_FILING_NUMBER"),
        mail_server=variables.get("MAIL_SERVER", "localhost"),
        mail_port=_read_integer(variables, "MAIL_PORT", default=587),
        mail_use_tls=_read_boolean(variables, "MAIL_USE_TLS", default=True),
        mail_username=variables.get("MAIL_USERNAME"),
        mail_password=variables.get("MAIL_PASSWORD"),
        mail_default_sender=variables.get("MAIL_DEFAULT_SENDER", variables.get("OPERATOR_EMAIL")),
        work24_api_key=variables.get("WORK24_API_KEY"),
        saramin_api_key=variables.get("SARAMIN_API_KEY"),
        jobaba_api_key=variables.get("JOBABA_API_KEY"),
    )


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def _parse_database_url(text: str) -> URL:
    message = "DATABASE_URL must have the form postgresql://user:password@host:port/database."
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        raise SettingsError(message) from None
    if url.get_backend_name() not in ("postgres", "postgresql") or not url.database:
        raise SettingsError(message)
    return url.set(drivername="postgresql+psycopg")


def _read_integer(
    variables: Mapping[str, str], name: str, *, default: int, minimum: int = 0
) -> int:
    text = variables.get(name, str(default))
    if not text.isdecimal() or int(text) < minimum:
        raise SettingsError(f"{name} must be an integer of at least {minimum}, not {text!r}.")
    return int(text)


def _read_boolean(variables: Mapping[str, str], name: str, *, default: bool) -> bool:
    text = variables.get(name, str(default)).lower()
    if text not in ("true", "1", "false", "0"):
        raise SettingsError(f"{name} must be true or false, not {text!r}.")
    return text in ("true", "1")
