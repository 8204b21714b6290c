"""The blueprints, commands, periodic tasks and socket handlers of every package."""

# Importing a sockets module registers its handlers.
import harupum.accounts.sockets
import harupum.community.sockets  # noqa: F401
from harupum.account_deletion import routes as account_deletion_routes
from harupum.accounts import routes as account_routes
from harupum.accounts.commands import commands as account_commands
from harupum.announcements import routes as announcement_routes
from harupum.community import tasks as community_tasks
from harupum.community.routes import comments, images, posts, site_merges
from harupum.core import routes as core_routes
from harupum.core import tasks as core_tasks
from harupum.draws import routes as draw_routes
from harupum.draws import tasks as draw_tasks
from harupum.essentials import routes as essential_routes
from harupum.incentives import routes as incentive_routes
from harupum.incentives import tasks as incentive_tasks
from harupum.jobs import routes as job_routes
from harupum.jobs import tasks as job_tasks
from harupum.moderation import tasks as moderation_tasks
from harupum.moderation.routes import blocks, moderation, reports
from harupum.notifications import routes as notification_routes
from harupum.notifications import tasks as notification_tasks
from harupum.regions import routes as region_routes
from harupum.site_ratings import routes as site_routes
from harupum.tickets import routes as ticket_routes
from harupum.upload_cleanup import tasks as upload_cleanup_tasks

BLUEPRINTS = [
    core_routes.blueprint,
    account_routes.blueprint,
    region_routes.blueprint,
    notification_routes.blueprint,
    notification_routes.alert_prefs_blueprint,
    ticket_routes.blueprint,
    site_routes.blueprint,
    images.blueprint,
    posts.blueprint,
    comments.blueprint,
    site_merges.blueprint,
    draw_routes.blueprint,
    job_routes.blueprint,
    incentive_routes.blueprint,
    essential_routes.blueprint,
    announcement_routes.blueprint,
    reports.blueprint,
    blocks.blueprint,
    moderation.blueprint,
    account_deletion_routes.blueprint,
]

COMMAND_GROUPS = [account_commands]

PERIODIC_TASKS = [
    *core_tasks.PERIODIC_TASKS,
    *notification_tasks.PERIODIC_TASKS,
    *community_tasks.PERIODIC_TASKS,
    *draw_tasks.PERIODIC_TASKS,
    *job_tasks.PERIODIC_TASKS,
    *incentive_tasks.PERIODIC_TASKS,
    *moderation_tasks.PERIODIC_TASKS,
    *upload_cleanup_tasks.PERIODIC_TASKS,
]
