from uuid import uuid4

import pytest

from app.accounts.models import AccountStatus, Role, User
from app.grants import service
from tests.support.records import create_date
from tests.support.sharing import (
    build_grant,
    change_grant,
    make_grant_overdue,
    revoke_grant,
    save_grant,
)


def list_statuses(patient, **parameters):
    return [grant["status"] for grant in patient.get("/grants", params=parameters).json()["items"]]


def test_saved_grant_is_listed_with_its_professional(patient, doctor):
    grant = save_grant(patient, doctor, sections=["condition"], expiresAt=create_date(3))

    assert patient.get("/grants").json() == {"items": [grant], "totalCount": 1}
    assert grant["professional"] == {
        "id": doctor.user_id,
        "displayName": "Test doctor",
        "role": "doctor",
        "licenceNo": doctor.user.licence_no,
    }


def test_sections_are_deduplicated_and_ordered(patient, doctor):
    grant = save_grant(patient, doctor, sections=["medications", "allergy", "medications"])

    assert grant["sections"] == ["allergy", "medications"]


def test_replayed_creation_returns_the_same_grant(patient, doctor):
    grant = save_grant(patient, doctor)

    assert save_grant(patient, doctor, grant["id"]) == grant


def test_active_grant_can_be_changed(patient, doctor):
    grant = save_grant(patient, doctor, expiresAt=create_date(3))

    change_grant(patient, grant, sections=["allergy"], expiresAt=None)

    shared_patient = doctor.get(f"/patients/{patient.user_id}").json()
    assert (shared_patient["sections"], shared_patient["endsAt"]) == (["allergy"], None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"sections": []},
        {"sections": ["doseLogs"]},
        {"expiresAt": create_date(-2)},
        {"expiresAt": "9999-12-31"},
        {"status": "expired"},
    ],
)
def test_invalid_grant_returns_422_naming_the_field(patient, doctor, overrides):
    response = patient.put(f"/grants/{uuid4()}", json=build_grant(doctor, **overrides))

    assert response.status_code == 422
    assert next(iter(overrides)) in response.json()["message"]


@pytest.mark.parametrize(
    ("role", "status"),
    [
        (Role.DOCTOR, AccountStatus.PENDING),
        (Role.DOCTOR, AccountStatus.SUSPENDED),
        (Role.PATIENT, AccountStatus.ACTIVE),
        (Role.EDITOR, AccountStatus.ACTIVE),
    ],
)
def test_only_an_active_professional_can_be_a_grantee(patient, create_client, role, status):
    grantee = create_client(role, status=status)

    assert patient.put(f"/grants/{uuid4()}", json=build_grant(grantee)).status_code == 404


def test_second_active_grant_for_a_professional_returns_409(patient, doctor):
    save_grant(patient, doctor)

    response = patient.put(f"/grants/{uuid4()}", json=build_grant(doctor))

    assert (response.status_code, response.json()["code"]) == (409, "conflict")


def test_grant_cannot_move_to_another_professional(patient, doctor, create_client):
    grant = save_grant(patient, doctor)

    response = patient.put(f"/grants/{grant['id']}", json=build_grant(create_client(Role.DOCTOR)))

    assert response.status_code == 409


def test_active_grants_are_limited(patient, doctor, create_client, monkeypatch):
    monkeypatch.setattr(service, "ACTIVE_GRANT_LIMIT", 1)
    save_grant(patient, doctor)

    response = patient.put(f"/grants/{uuid4()}", json=build_grant(create_client(Role.DOCTOR)))

    assert response.json()["code"] == "limitExceeded"


def test_stale_request_does_not_revive_a_revoked_grant(patient, doctor):
    grant = save_grant(patient, doctor)
    revoke_grant(patient, grant)

    response = patient.put(f"/grants/{grant['id']}", json=grant)

    assert response.status_code == 409
    assert list_statuses(patient) == ["revoked"]


def test_revocation_that_overtakes_the_creation_wins(patient, doctor):
    grant_id = uuid4()
    save_grant(patient, doctor, grant_id, status="revoked")

    patient.put(f"/grants/{grant_id}", json=build_grant(doctor))

    assert doctor.get(f"/patients/{patient.user_id}").status_code == 403


def test_replayed_revocation_leaves_a_newer_grant_active(patient, doctor):
    first_grant = revoke_grant(patient, save_grant(patient, doctor))
    save_grant(patient, doctor)

    revoke_grant(patient, first_grant)

    assert list_statuses(patient) == ["active", "revoked"]


def test_grant_of_a_suspended_professional_can_be_revoked(patient, doctor, session):
    grant = save_grant(patient, doctor)
    session.get(User, doctor.user.id).status = AccountStatus.SUSPENDED
    session.flush()

    assert revoke_grant(patient, grant)["status"] == "revoked"


def test_overdue_grant_does_not_block_a_new_one(patient, doctor, session):
    make_grant_overdue(session, save_grant(patient, doctor))

    save_grant(patient, doctor)

    assert list_statuses(patient) == ["active", "expired"]


def test_list_filters_by_status(patient, doctor):
    revoke_grant(patient, save_grant(patient, doctor))
    save_grant(patient, doctor)

    assert list_statuses(patient, status="active") == ["active"]


def test_put_with_another_patients_grant_id_changes_and_reveals_nothing(
    patient, doctor, create_client
):
    grant = save_grant(patient, doctor)
    other_patient, other_doctor = create_client(), create_client(Role.DOCTOR)

    other_grant = save_grant(other_patient, other_doctor, grant["id"], status="revoked")

    assert other_grant["professionalId"] == other_doctor.user_id
    assert patient.get("/grants").json()["items"] == [grant]
