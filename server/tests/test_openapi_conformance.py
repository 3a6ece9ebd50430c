"""Seeded Schemathesis runs against the development server, on a database of its own."""

import json
import subprocess
import sys
from pathlib import Path

import httpx2
import pytest

from dev.database import get_database_url
from dev.seed.accounts import ACCOUNTS_PATH
from tests.support.servers import (
    LOOPBACK_HOST,
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)

SERVER_DIRECTORY = Path(__file__).parents[1]
CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
PATH_PATTERNS = {
    "patient": "^/(?!admin|patients|prescriptions)",
    "doctor": "^/(patients|prescriptions|screen|communications)",
    "editor": "^/admin",
}


@pytest.fixture(scope="module")
def api_url():
    port = find_free_port()
    with pytest.MonkeyPatch.context() as environment:
        environment.setenv("API_PORT", str(port))
        environment.setenv("DATABASE_URL", get_database_url("_conformance"))
        with run_process([sys.executable, "-m", "dev", "--e2e"], SERVER_DIRECTORY):
            wait_until(lambda: is_port_open(port))
            yield f"http://{LOOPBACK_HOST}:{port}"


def fetch_access_token(api_url, role):
    account = next(item for item in json.loads(ACCOUNTS_PATH.read_bytes()) if item["role"] == role)
    response = httpx2.post(f"{api_url}/auth/login", json=account, trust_env=False)
    return response.json()["accessToken"]


@pytest.mark.parametrize("role", PATH_PATTERNS)
def test_generated_requests_get_only_documented_responses(api_url, role, tmp_path):
    command = [
        *[sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"],
        f"--url={api_url}",
        f"--header=Authorization: Bearer {fetch_access_token(api_url, role)}",
        f"--include-path-regex={PATH_PATTERNS[role]}",
        f"--checks={','.join(CHECKS)}",
        "--phases=fuzzing",
        "--seed=1",
        "--max-examples=20",
        "--suppress-health-check=all",
    ]

    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, check=False)

    assert result.returncode == 0, result.stdout
