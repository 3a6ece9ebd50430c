from dataclasses import replace

import pytest
import sqlalchemy as sa

from app.core.database import create_session_factory


@pytest.fixture
def disconnect_database(application, services, tmp_path):
    """Point the application at a socket directory in which no server listens."""
    engine = sa.create_engine("postgresql+psycopg://", connect_args={"host": str(tmp_path)})
    application.state.services = replace(services, create_session=create_session_factory(engine))


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_succeeds_without_a_token(client, path):
    assert client.get(path).json() == {"status": "ok"}


@pytest.mark.usefixtures("disconnect_database")
def test_health_succeeds_without_the_database(client):
    assert client.get("/health").status_code == 200


@pytest.mark.usefixtures("disconnect_database")
def test_readiness_returns_503_without_the_database(client):
    response = client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
