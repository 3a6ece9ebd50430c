import pytest
from fastapi.testclient import TestClient

from app.accounts.models import AccountStatus, Role
from app.accounts.rate_limits import LOGIN_ACCOUNT_ADDRESS_LIMIT, LOGIN_ACCOUNT_LIMIT
from tests.support.accounts import build_signup, fetch_account, get_error, log_in

INACTIVE_STATUSES = [AccountStatus.PENDING, AccountStatus.REJECTED, AccountStatus.SUSPENDED]


def fail_logins(client, email, attempt_count):
    for _ in range(attempt_count):
        log_in(client, email, "incorrect")


def test_login_accepts_pasted_email(client, patient):
    response = log_in(client, f"\u200f {patient.user.email.upper()} ")

    assert response.json()["user"]["id"] == patient.user_id


def test_wrong_password_and_unknown_email_get_the_same_401(client, patient):
    wrong_password = log_in(client, patient.user.email, "incorrect")
    unknown_email = log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalidCredentials")
    assert unknown_email.json() == wrong_password.json()


def test_long_arabic_password_is_compared_in_full(client):
    signup = build_signup(password="س" * 40 + "ا")
    client.post("/auth/signup", json=signup)

    assert log_in(client, signup["email"], "س" * 40 + "ب").status_code == 401


@pytest.mark.parametrize("password", ["null \x00 character", " outer spaces ", "🔑" * 128])
def test_unusual_password_signs_in(client, password):
    signup = build_signup(password=password)
    client.post("/auth/signup", json=signup)

    assert log_in(client, signup["email"], password).status_code == 200


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_professional_signs_in_and_sees_status(client, create_client, status):
    login = log_in(client, create_client(Role.DOCTOR, status=status).user.email).json()

    assert fetch_account(client, login["accessToken"]).json()["status"] == status


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_professional_cannot_use_other_routes(create_client, status):
    response = create_client(Role.DOCTOR, status=status).get("/communications")

    assert get_error(response) == (403, "accountInactive")


def test_repeated_failures_return_429(client, patient):
    fail_logins(client, patient.user.email, LOGIN_ACCOUNT_ADDRESS_LIMIT.amount)

    assert get_error(log_in(client, patient.user.email)) == (429, "rateLimited")


def test_failures_from_one_address_do_not_lock_out_another(application, client, patient):
    fail_logins(client, patient.user.email, LOGIN_ACCOUNT_LIMIT.amount + 1)

    other_client = TestClient(application, client=("192.0.2.1", 50000))

    assert log_in(other_client, patient.user.email).status_code == 200


def test_login_clears_the_failure_count(client, patient):
    fail_logins(client, patient.user.email, LOGIN_ACCOUNT_ADDRESS_LIMIT.amount - 1)
    log_in(client, patient.user.email)

    assert log_in(client, patient.user.email).status_code == 200
