import os

from flask import Flask

from harupum.app import create_app
from harupum.core.logs import configure_logging
from harupum.core.realtime import AsyncMode
from harupum.core.settings import load_settings
from harupum.gateways import create_gateways


def create_production_app(socket_async_mode: AsyncMode) -> Flask:
    """Build the application from the environment, with the real gateways."""
    configure_logging()
    settings = load_settings(os.environ)
    return create_app(settings, create_gateways(settings), socket_async_mode)
