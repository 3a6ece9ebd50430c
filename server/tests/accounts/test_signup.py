import pytest

from tests.support.accounts import build_signup, fetch_account, get_error


def test_patient_is_active_and_signed_in(client):
    login = client.post("/auth/signup", json=build_signup()).json()

    assert login["user"]["status"] == "active"
    assert fetch_account(client, login["accessToken"]).json() == login["user"]


@pytest.mark.parametrize("role", ["doctor", "pharmacist"])
def test_professional_is_pending_whatever_the_request_says(client, role):
    body = build_signup(role=role, licenceNo="MD-1", status="active")

    assert client.post("/auth/signup", json=body).json()["user"]["status"] == "pending"


def test_patient_licence_is_not_stored(client):
    response = client.post("/auth/signup", json=build_signup(licenceNo="MD-1"))

    assert response.json()["user"]["licenceNo"] is None


def test_email_is_taken_in_any_case(client, patient):
    response = client.post("/auth/signup", json=build_signup(email=patient.user.email.upper()))

    assert get_error(response) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"role": "editor"}, "role"),
        ({"role": "doctor"}, "licenceNo"),
        ({"role": "doctor", "licenceNo": " - "}, "licenceNo"),
        ({"email": "layla"}, "email"),
        ({"password": "1234567"}, "password"),
        ({"password": "x" * 129}, "password"),
        ({"displayName": "  "}, "displayName"),
        ({"timeZone": "Riyadh"}, "timeZone"),
    ],
)
def test_invalid_field_is_named_in_422(client, overrides, expected_field):
    response = client.post("/auth/signup", json=build_signup(**overrides))

    assert response.status_code == 422
    assert expected_field in response.json()["message"]


def test_account_update_changes_only_the_given_fields(patient):
    account = patient.get("/me").json()

    patient.patch("/me", json={"locale": "ar", "role": "editor"})

    assert patient.get("/me").json() == account | {"locale": "ar"}
