from app.accounts.rate_limits import PASSWORD_CHECK_LIMIT
from tests.support.accounts import (
    NEW_PASSWORD,
    confirm_reset,
    fetch_account,
    get_error,
    log_in,
    request_reset_code,
)
from tests.support.clients import PASSWORD


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/me/password", json=body)


def test_change_replaces_the_password(client, patient):
    change_password(patient)

    assert log_in(client, patient.user.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, patient.user.email).status_code == 401


def test_change_ends_only_the_users_other_logins(client, patient, doctor):
    other_device = log_in(client, patient.user.email).json()

    change_password(patient)

    assert fetch_account(client, other_device["accessToken"]).status_code == 401
    assert (patient.get("/me").status_code, doctor.get("/me").status_code) == (200, 200)


def test_change_invalidates_reset_code(client, patient, mailer):
    request_reset_code(client, patient.user.email)

    change_password(patient)

    response = confirm_reset(client, patient.user.email, mailer.messages[0].reset_code)
    assert get_error(response) == (422, "invalidResetCode")


def test_incorrect_current_password_returns_403(patient):
    assert get_error(change_password(patient, "incorrect")) == (403, "incorrectPassword")


def test_repeated_incorrect_passwords_return_429(patient):
    for _ in range(PASSWORD_CHECK_LIMIT.amount):
        change_password(patient, "incorrect")

    assert get_error(change_password(patient)) == (429, "rateLimited")
