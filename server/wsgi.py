"""The production entry of gunicorn and the `flask` command."""

from harupum.production import create_production_app

app = create_production_app("gevent")
