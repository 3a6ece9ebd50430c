from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlmodel import select

from app.accounts.models import Role
from app.grants.expiry import compute_end_of_day, expire_grants
from app.grants.models import AccessGrant
from tests.support.records import create_date
from tests.support.sharing import make_grant_overdue, revoke_grant, save_grant


def load_status(session, patient):
    statement = select(AccessGrant.status).where(AccessGrant.patient_id == patient.user.id)
    return session.exec(statement).one()


@pytest.mark.parametrize(
    ("time_zone", "midnight"),
    [
        ("Asia/Riyadh", datetime(2027, 3, 1, 21, tzinfo=UTC)),
        ("America/Los_Angeles", datetime(2027, 3, 2, 8, tzinfo=UTC)),
    ],
)
def test_access_lasts_to_the_end_of_the_patients_day(create_client, time_zone, midnight):
    with time_machine.travel(midnight.timestamp() - 1, tick=False) as clock:
        patient, doctor = create_client(time_zone=time_zone), create_client(Role.DOCTOR)
        save_grant(patient, doctor, expiresAt="2027-03-01")

        response_before = doctor.get(f"/patients/{patient.user_id}")
        clock.shift(1)
        response_after = doctor.get(f"/patients/{patient.user_id}")

    assert (response_before.status_code, response_after.status_code) == (200, 403)


def test_day_ends_at_the_clock_change_when_midnight_does_not_exist():
    end_of_day = compute_end_of_day(date(2027, 4, 29), "Africa/Cairo")

    assert end_of_day.astimezone(UTC) == datetime(2027, 4, 29, 22, tzinfo=UTC)


@pytest.mark.parametrize("path", ["/patients", "/patients/{id}", "/prescriptions?patientId={id}"])
def test_read_by_the_professional_stores_the_expiry(patient, doctor, session, path):
    make_grant_overdue(session, save_grant(patient, doctor))

    doctor.get(path.format(id=patient.user_id))

    assert load_status(session, patient) == "expired"


def test_read_by_the_patient_shows_the_expiry(patient, doctor, session):
    make_grant_overdue(session, save_grant(patient, doctor))

    assert patient.get("/grants").json()["items"][0]["status"] == "expired"


def test_expired_grant_cannot_be_extended(patient, doctor, session):
    grant = save_grant(patient, doctor)
    make_grant_overdue(session, grant)

    response = patient.put(f"/grants/{grant['id']}", json=grant | {"expiresAt": create_date(5)})

    assert response.status_code == 409


def test_nightly_job_expires_only_overdue_active_grants(create_client, doctor, session):
    patients = [create_client() for _ in range(4)]
    make_grant_overdue(session, save_grant(patients[0], doctor))
    make_grant_overdue(session, revoke_grant(patients[1], save_grant(patients[1], doctor)))
    save_grant(patients[2], doctor, expiresAt=create_date(1))
    save_grant(patients[3], doctor)

    expired_count = expire_grants(session)

    statuses = [load_status(session, patient) for patient in patients]
    assert (expired_count, statuses) == (1, ["expired", "revoked", "active", "active"])
