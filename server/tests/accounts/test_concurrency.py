from functools import partial

import pytest

from app.accounts.models import AccountStatus, Role, User
from app.accounts.service import check_password
from tests.support.accounts import apply_decision, confirm_reset, request_reset_code
from tests.support.clients import PASSWORD
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("committed_writes")


def test_concurrent_resets_use_the_code_once(client, patient, mailer):
    request_reset_code(client, patient.user.email)
    reset = partial(confirm_reset, client, patient.user.email, mailer.messages[0].reset_code)

    responses = run_concurrently([reset] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_concurrent_approvals_activate_one_licence_holder(editor, create_client):
    applicants = [
        create_client(Role.DOCTOR, status=AccountStatus.PENDING, normalized_licence_no="md1")
        for _ in range(3)
    ]

    responses = run_concurrently(
        [partial(apply_decision, editor, applicant, "approve") for applicant in applicants]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_password_reset_during_login_fails_the_check(client, patient, mailer, session):
    user_before_reset = session.get(User, patient.user.id)
    request_reset_code(client, patient.user.email)

    confirm_reset(client, patient.user.email, mailer.messages[0].reset_code)

    assert not check_password(session, user_before_reset, PASSWORD)
