import pytest
import time_machine

from app.accounts.password_reset import MAXIMUM_FAILED_ATTEMPTS, RESET_CODE_LIFETIME
from app.accounts.rate_limits import LOGIN_ACCOUNT_ADDRESS_LIMIT
from app.core.clock import get_current_time
from tests.support.accounts import (
    NEW_PASSWORD,
    confirm_reset,
    fetch_account,
    get_error,
    log_in,
    refresh_tokens,
    request_reset_code,
)

INVALID_CODE = (422, "invalidResetCode")
UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def email(patient):
    return patient.user.email


@pytest.fixture
def code(client, email, mailer):
    request_reset_code(client, email)
    return mailer.messages[-1].reset_code


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_reset_replaces_the_password(client, email, code):
    confirm_reset(client, email, code)

    assert log_in(client, email, NEW_PASSWORD).status_code == 200
    assert log_in(client, email).status_code == 401


def test_reset_signs_the_device_in(client, email, code):
    login = confirm_reset(client, email, code).json()

    assert fetch_account(client, login["accessToken"]).json()["email"] == email


def test_reset_ends_other_logins(client, patient, email, code):
    confirm_reset(client, email, code)

    assert patient.get("/me").status_code == 401
    assert refresh_tokens(client, patient.tokens.refresh_token).status_code == 401


def test_responses_do_not_reveal_whether_account_exists(client, email):
    known, unknown = (
        [request_reset_code(client, address).status_code for _ in range(4)]
        for address in (email, UNKNOWN_EMAIL)
    )

    assert known == unknown == [204, 204, 204, 429]


def test_unknown_email_gets_no_mail(client, mailer):
    request_reset_code(client, UNKNOWN_EMAIL)

    assert mailer.messages == []


def test_wrong_code_and_unknown_email_get_the_same_error(client, email, code):
    wrong_code = confirm_reset(client, email, create_wrong_code(code))
    unknown_email = confirm_reset(client, UNKNOWN_EMAIL, code)

    assert get_error(wrong_code) == INVALID_CODE
    assert unknown_email.json() == wrong_code.json()


def test_code_accepts_arabic_digits_and_spaces(client, email, code):
    typed_code = f"\u200f{code[:3]} {code[3:]} ".translate(
        str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")
    )

    assert confirm_reset(client, email, typed_code).status_code == 200


def test_code_works_once(client, email, code):
    confirm_reset(client, email, code)

    assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


def test_code_expires(client, email, code):
    with time_machine.travel(get_current_time() + RESET_CODE_LIFETIME):
        assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


def test_code_belongs_to_one_account(client, create_client, code):
    assert get_error(confirm_reset(client, create_client().user.email, code)) == INVALID_CODE


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAXIMUM_FAILED_ATTEMPTS - 1, 200), (MAXIMUM_FAILED_ATTEMPTS, 422)],
)
def test_code_has_limited_attempts(client, email, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_reset(client, email, create_wrong_code(code))

    assert confirm_reset(client, email, code).status_code == expected_status


def test_new_code_restores_the_attempts(client, email, code, mailer):
    for _ in range(MAXIMUM_FAILED_ATTEMPTS):
        confirm_reset(client, email, create_wrong_code(code))

    request_reset_code(client, email)

    assert confirm_reset(client, email, mailer.messages[-1].reset_code).status_code == 200


def test_new_code_invalidates_the_previous_one(client, email, code):
    request_reset_code(client, email)

    assert get_error(confirm_reset(client, email, code)) == INVALID_CODE


def test_short_password_does_not_consume_the_code(client, email, code):
    confirm_reset(client, email, code, "short")

    assert confirm_reset(client, email, code).status_code == 200


def test_reset_clears_the_login_failure_count(client, email, code):
    for _ in range(LOGIN_ACCOUNT_ADDRESS_LIMIT.amount):
        log_in(client, email, "incorrect")

    confirm_reset(client, email, code)

    assert log_in(client, email, NEW_PASSWORD).status_code == 200
