"""Runs schemathesis against openapi.json.

`FUZZ_SECONDS=240 pytest tests/fuzz -s` runs every phase for that long per role, with a new seed.
"""

import os
import subprocess
import sys

import pytest
from sqlalchemy import select

from dev.app import SERVER_DIRECTORY
from dev.seed import seed_empty_database
from harupum.accounts.models import User, UserRole, UserStatus
from harupum.core.extensions import db
from harupum.draws.models import DrawWinner
from tests.fuzz.schemathesis_config import build_config
from tests.moderation.helpers import send_block
from tests.support.community import create_comment, create_post, create_review, upload_image
from tests.support.factories import UserFactory

COMMON_FLAGS = [
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_schema_conformance",
    # Health checks depend on the machine's load.
    "--suppress-health-check=all",
    "--request-timeout=60",
    "--generation-database=none",
    "--generation-with-security-parameters=false",
]
SHORT_RUN_FLAGS = ["--seed=1", "--phases=fuzzing", "--max-examples=6"]
OWN_RESOURCE_COUNT = 10


def get_duration_flags():
    seconds = os.environ.get("FUZZ_SECONDS")
    return [f"--max-time={seconds}"] if seconds else SHORT_RUN_FLAGS


def find_prize_winner():
    """Only a winner gets data from the prize routes."""
    active_winners = select(User).join(DrawWinner).where(User.status == UserStatus.ACTIVE)
    return db.session.scalars(active_winners).first()


def create_own_resources(client, other_client):
    for _ in range(OWN_RESOURCE_COUNT):
        review = create_review(client)
        create_comment(client, review)
        create_comment(other_client, review)
        upload_image(client)
    send_block(client, create_post(other_client))


@pytest.mark.parametrize("role", UserRole)
def test_every_response_conforms_to_its_schema(create_client, live_server_url, tmp_path, role):
    seed_empty_database(has_sample_content=True)
    member = find_prize_winner()
    member.role = role
    client = create_client(member)
    create_own_resources(client, create_client(UserFactory()))
    (tmp_path / "schemathesis.toml").write_text(build_config(member))
    db.session.commit()
    command = [sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"]

    result = subprocess.run(
        [*command, f"--url={live_server_url}", *COMMON_FLAGS, *get_duration_flags()], cwd=tmp_path
    )

    assert result.returncode == 0
    assert client.get("/me").json["status"] == "active"
