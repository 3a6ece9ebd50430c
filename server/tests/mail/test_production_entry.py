import runpy

import pytest
from pydantic import ValidationError

from app.accounts.models import AccountStatus, Role
from app.accounts.rate_limits import LOGIN_ACCOUNT_ADDRESS_LIMIT
from tests.support.accounts import log_in

pytestmark = pytest.mark.usefixtures("committed_writes")


def test_short_signing_key_prevents_startup_and_is_not_shown(environment, monkeypatch):
    signing_key = "k" * 31
    monkeypatch.setenv("SIGNING_KEY", signing_key)

    with pytest.raises(ValidationError, match="SIGNING_KEY must have at least 32 bytes") as error:
        runpy.run_module("app.main")

    assert signing_key not in str(error.value)


def test_sent_mail_route_is_absent(production_client):
    assert production_client.get("/dev/mail?recipient=layla@example.com").status_code == 404


def test_login_works_during_redis_outage(production_client, patient, redis_outage):
    assert log_in(production_client, patient.user.email).status_code == 200


def test_login_stays_limited_during_redis_outage(production_client, patient, redis_outage):
    for _ in range(LOGIN_ACCOUNT_ADDRESS_LIMIT.amount):
        log_in(production_client, patient.user.email, "incorrect")

    assert log_in(production_client, patient.user.email).status_code == 429


def test_approval_commits_during_redis_outage(
    production_client, editor, create_client, redis_outage
):
    applicant = create_client(Role.DOCTOR, status=AccountStatus.PENDING)

    response = production_client.post(
        f"/admin/professionals/{applicant.user_id}/approve", headers=editor.headers
    )

    assert (response.status_code, applicant.get("/me").json()["status"]) == (200, "active")
