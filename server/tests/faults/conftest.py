import sys

import pytest
from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from harupum.core.settings import load_settings
from tests.faults.api_client import ApiClient
from tests.faults.write_load import WriteLoad
from tests.support.private_deployment import run_private_deployment

LOG_TAIL_LENGTH = 4000


@pytest.fixture(scope="module")
def deployment():
    with run_private_deployment() as private_deployment:
        yield private_deployment


@pytest.fixture(scope="module")
def api(deployment):
    return ApiClient(deployment.api_url)


@pytest.fixture
def processes(deployment):
    """The processes by name. pytest shows the end of each log after a failure."""
    yield deployment.processes
    for name, process in deployment.processes.items():
        sys.stderr.write(f"--- {name}\n{process.read_log()[-LOG_TAIL_LENGTH:]}\n")


@pytest.fixture
def session(deployment):
    engine = create_engine(load_settings(deployment.environment).database_url, poolclass=NullPool)
    with Session(engine, expire_on_commit=False) as database_session:
        yield database_session


@pytest.fixture
def write_load(api, session):
    load = WriteLoad(api, session)
    try:
        load.wait_for_progress()
        yield load
    finally:
        load.stop()
