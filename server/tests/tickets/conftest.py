import pytest


@pytest.fixture(autouse=True)
def freeze_clock(set_korea_time):
    set_korea_time("2027-01-05 12:00")
