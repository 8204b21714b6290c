import pytest

from benchmarks.support.community_data import insert_community_rows, insert_site_aggregates
from benchmarks.support.job_data import insert_job_listings


@pytest.fixture
def benchmark_data(app):
    """A small version of the benchmarks' data set."""
    insert_community_rows(5_000)
    insert_site_aggregates()
    insert_job_listings(200)
