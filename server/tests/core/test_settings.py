import pytest

from harupum.core.settings import SettingsError, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgres://harupum:password@database.example/harupum",
    "REDIS_URL": "redis://redis.example",
    "JWT_SECRET_KEY": "s" * 32,
    "UPLOAD_DIRECTORY": "/srv/uploads",
}


def test_every_missing_variable_is_named():
    with pytest.raises(SettingsError, match="DATABASE_URL, REDIS_URL, JWT_SECRET_KEY, UPLOAD_DIR"):
        load_settings({"REDIS_URL": " "})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", "short"),
        ("DATABASE_URL", "sqlite:///harupum.db"),
        ("DATABASE_URL", "harupum"),
        ("DATABASE_POOL_SIZE", "0"),
        ("REDIS_URL", "redis.example:6379"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("RATELIMIT_ENABLED", "maybe"),
    ],
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(SettingsError, match=name):
        load_settings(ENVIRONMENT | {name: value})


def test_defaults_limit_rates_and_trust_no_proxy():
    settings = load_settings(ENVIRONMENT)

    assert (settings.is_rate_limit_enabled, settings.trusted_proxy_count) == (True, 0)
