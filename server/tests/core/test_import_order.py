import re
from pathlib import Path

import pytest

import harupum

SOURCE_DIRECTORY = Path(harupum.__file__).parent
PACKAGE_ORDER = [
    "core",
    "accounts",
    "audit",
    "regions",
    "images",
    "notifications",
    "tickets",
    "sites",
    "site_ratings",
    "community",
    "draws",
    "jobs",
    "incentives",
    "essentials",
    "announcements",
    "moderation",
    "account_deletion",
    "upload_cleanup",
]


def find_imports(directory, module_pattern):
    pattern = re.compile(rf"^\s*(?:from|import) {module_pattern}\b", re.MULTILINE)
    return {
        name
        for path in directory.rglob("*.py")
        for name in pattern.findall(path.read_text("utf-8"))
    }


@pytest.mark.parametrize(
    "package", sorted(path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py"))
)
def test_package_imports_only_earlier_packages(package):
    allowed_packages = set(PACKAGE_ORDER[: PACKAGE_ORDER.index(package) + 1])

    assert find_imports(SOURCE_DIRECTORY / package, r"harupum\.(\w+)") <= allowed_packages


def test_production_code_imports_no_development_code():
    assert find_imports(SOURCE_DIRECTORY, "(dev|tests|benchmarks)") == set()
