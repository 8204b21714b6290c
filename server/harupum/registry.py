"""The blueprints, commands and periodic tasks of every package."""

import pkgutil
from importlib import import_module

import harupum
from harupum.accounts.commands import commands as account_commands
from harupum.core.api import ApiBlueprint

_MODULES = [
    import_module(module.name)
    for module in pkgutil.walk_packages(harupum.__path__, "harupum.")
    if module.name.count(".") > 1
]

BLUEPRINTS = list(
    dict.fromkeys(
        value
        for module in _MODULES
        for value in vars(module).values()
        if type(value) is ApiBlueprint
    )
)
COMMAND_GROUPS = [account_commands]
PERIODIC_TASKS = [task for module in _MODULES for task in getattr(module, "PERIODIC_TASKS", [])]
