"""The production Celery entry with fake gateways, and per-minute schedules at two per second."""

from dev.app import create_fake_gateways
from harupum.draws.tasks import advance_draws
from harupum.incentives.tasks import send_incentive_alerts
from harupum.production import create_production_app

SCHEDULE_INTERVAL_SECONDS = 0.5

flask_app = create_production_app("threading")
flask_app.extensions["gateways"] = create_fake_gateways()
app = flask_app.extensions["celery"]
app.conf.beat_schedule = {
    task.name: app.conf.beat_schedule[task.name] | {"schedule": SCHEDULE_INTERVAL_SECONDS}
    for task in (advance_draws, send_incentive_alerts)
}
