from datetime import timedelta

import pytest
import time_machine
from pydantic import SecretStr

from app.accounts.tokens import TOKEN_LIFETIMES, create_login_session
from app.core.clock import get_current_time
from tests.support.accounts import fetch_account, get_error, log_in, refresh_tokens

INVALID_TOKEN = (401, "invalidToken")


def travel_past_expiry(token_type):
    return time_machine.travel(
        get_current_time() + TOKEN_LIFETIMES[token_type] + timedelta(seconds=1)
    )


def test_missing_token_returns_401(client):
    assert get_error(client.get("/me")) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["", "a.b.c", "رمز"])
def test_malformed_refresh_token_returns_401(client, token):
    assert get_error(refresh_tokens(client, token)) == INVALID_TOKEN


def test_token_signed_with_another_key_returns_401(client, patient, session):
    tokens = create_login_session(session, patient.user, SecretStr("k" * 32))

    assert get_error(fetch_account(client, tokens.access_token)) == INVALID_TOKEN


def test_token_types_are_not_interchangeable(client, patient):
    assert get_error(fetch_account(client, patient.tokens.refresh_token)) == INVALID_TOKEN
    assert get_error(refresh_tokens(client, patient.tokens.access_token)) == INVALID_TOKEN


def test_expired_access_token_returns_401(patient):
    with travel_past_expiry("access"):
        assert get_error(patient.get("/me")) == INVALID_TOKEN


def test_expired_refresh_token_returns_401(client, patient):
    with travel_past_expiry("refresh"):
        assert get_error(refresh_tokens(client, patient.tokens.refresh_token)) == INVALID_TOKEN


def test_refresh_replaces_expired_access_token(client, patient):
    with travel_past_expiry("access"):
        tokens = refresh_tokens(client, patient.tokens.refresh_token).json()

        assert fetch_account(client, tokens["accessToken"]).status_code == 200


def test_refresh_can_be_retried_after_lost_response(client, patient):
    refresh_tokens(client, patient.tokens.refresh_token)

    tokens = refresh_tokens(client, patient.tokens.refresh_token).json()

    assert refresh_tokens(client, tokens["refreshToken"]).status_code == 200


def test_using_successor_invalidates_refresh_token(client, patient):
    successor = refresh_tokens(client, patient.tokens.refresh_token).json()["refreshToken"]

    refresh_tokens(client, successor)

    assert get_error(refresh_tokens(client, patient.tokens.refresh_token)) == INVALID_TOKEN


def test_logout_invalidates_both_tokens(client, patient):
    client.post("/auth/logout", json={"refreshToken": patient.tokens.refresh_token})

    assert get_error(patient.get("/me")) == INVALID_TOKEN
    assert get_error(refresh_tokens(client, patient.tokens.refresh_token)) == INVALID_TOKEN


def test_logout_keeps_other_devices_signed_in(client, patient):
    other_device = log_in(client, patient.user.email).json()

    client.post("/auth/logout", json={"refreshToken": other_device["refreshToken"]})

    assert patient.get("/me").status_code == 200
