"""The production entry of `celery --app worker worker` and `celery --app worker beat`."""

from harupum.production import create_production_app

app = create_production_app("threading").extensions["celery"]
