"""The development entry: default settings, fake gateways and CORS for the browser preview."""

import logging
import os
from collections.abc import Mapping
from pathlib import Path
from urllib.parse import urlsplit

from flask import Flask
from flask_cors import CORS

from dev.fake_job_sources import create_fake_job_sources
from dev.fake_lottery import FakeLotteryClient
from dev.fake_mail import FakeMailSender
from harupum.app import create_app
from harupum.core.logs import configure_logging
from harupum.core.realtime import AsyncMode
from harupum.core.settings import Settings, load_settings
from harupum.gateways import Gateways

SERVER_DIRECTORY = Path(__file__).parent.parent
LOCAL_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"
DEFAULT_VARIABLES = {
    "DATABASE_URL": "postgresql:///harupum_dev",
    "DATABASE_POOL_SIZE": "4",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "JWT_SECRET_KEY": "development-only-secret-not-for-production",
    "OPERATOR_NAME": "하루품 운영팀",
    "OPERATOR_EMAIL": "operator@harupum.example",
    "OPERATOR_FILING_NUMBER": "J0000000000000",
}


def load_development_settings(environment: Mapping[str, str] = os.environ) -> Settings:
    variables = DEFAULT_VARIABLES | {name: value for name, value in environment.items() if value}
    database_name = urlsplit(variables["DATABASE_URL"]).path.lstrip("/")
    variables.setdefault("UPLOAD_DIRECTORY", str(SERVER_DIRECTORY / ".data" / database_name))
    return load_settings(variables)


def create_fake_gateways() -> Gateways:
    return Gateways(create_fake_job_sources(), FakeLotteryClient(), FakeMailSender())


def create_development_app(socket_async_mode: AsyncMode = "threading") -> Flask:
    configure_logging(logging.WARNING)
    app = create_app(load_development_settings(), create_fake_gateways(), socket_async_mode)
    CORS(app, origins=[LOCAL_ORIGIN_PATTERN], expose_headers=["Retry-After"], max_age=600)
    return app
