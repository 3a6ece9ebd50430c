import pytest
import sqlalchemy as sa

from app.accounts.models import AccountStatus, Role
from app.core.clock import get_current_time
from app.mail.models import MailType, OutboxMail
from tests.support.accounts import (
    build_signup,
    delete_account,
    get_error,
    log_in,
    refresh_tokens,
    request_reset_code,
)
from tests.support.communications import publish_communication
from tests.support.records import create_timestamp, save_dose_log, save_entry, save_medication
from tests.support.reports import submit_report
from tests.support.sharing import finalise_draft, save_draft, save_grant

NAME = "Rawan Al-Zahrani"


@pytest.fixture
def patient(create_client):
    return create_client(Role.PATIENT, display_name=NAME)


@pytest.fixture
def report(client, session, patient, doctor, editor, get_product_id):
    """A report, from a patient and a doctor who have rows in every table that refers to users."""
    product_id = get_product_id("Augmentin")
    medication_id = save_medication(patient, productId=product_id)["id"]
    save_entry(patient, note=f"{NAME} as a child")
    save_entry(patient, note=NAME, deletedAt=create_timestamp())
    save_dose_log(patient, medication_id)
    save_grant(patient, doctor)
    finalise_draft(doctor, save_draft(doctor, [product_id], patient))
    communication_id = publish_communication(editor, productIds=[product_id])["id"]
    for user_client in (patient, doctor):
        user_client.put(f"/communications/{communication_id}/read")
        request_reset_code(client, user_client.user.email)
        session.add(
            OutboxMail(
                user_id=user_client.user.id, type=MailType.APPROVAL, expires_at=get_current_time()
            )
        )
        session.flush()
    return submit_report(patient, medication_id, description=f"{NAME}: a rash", onset="2026-03-14")


def find_tables_containing(connection, texts):
    query = 'SELECT 1 FROM "{}" AS item WHERE CAST(item AS text) ILIKE ANY(:patterns) LIMIT 1'
    parameters = {"patterns": [f"%{text}%" for text in texts]}
    return {
        table_name
        for table_name in sa.inspect(connection).get_table_names()
        if connection.scalar(sa.text(query.format(table_name)), parameters)
    }


def list_identifiers(user):
    return [str(user.id), user.email, user.display_name]


def test_fixture_fills_every_table_that_refers_to_users(connection, patient, report):
    foreign_keys_by_table = sa.inspect(connection).get_multi_foreign_keys()

    referring_tables = {
        table_name
        for (_, table_name), foreign_keys in foreign_keys_by_table.items()
        if any(foreign_key["referred_table"] == "users" for foreign_key in foreign_keys)
    }

    assert referring_tables <= find_tables_containing(connection, [patient.user_id])


def test_no_table_identifies_deleted_patient(connection, patient, report):
    delete_account(patient)

    identifiers = [*list_identifiers(patient.user), report["id"], report["medicationId"]]
    assert find_tables_containing(connection, identifiers) == set()


def test_no_table_identifies_deleted_professional(connection, doctor, report):
    delete_account(doctor)

    identifiers = [*list_identifiers(doctor.user), doctor.user.licence_no]
    assert find_tables_containing(connection, identifiers) == set()


def test_report_loses_only_description_and_onset_day(patient, editor, report):
    [stored_report] = editor.get("/admin/reaction-reports").json()["items"]

    delete_account(patient)

    expected_report = stored_report | {"description": None, "onset": None, "onsetMonth": "2026-03"}
    assert editor.get("/admin/reaction-reports").json()["items"] == [expected_report]


def test_anonymous_report_is_exported(patient, editor, report):
    delete_account(patient)

    assert report["reference"] in editor.get("/admin/reaction-reports/export").text


def test_professional_deletion_keeps_the_patients_data(patient, doctor, report):
    delete_account(doctor)

    assert patient.get("/medications").json()["totalCount"] == 1
    assert patient.get("/reaction-reports").json()["items"] == [report]


def test_incorrect_password_keeps_the_account(patient):
    response = delete_account(patient, "incorrect")

    assert get_error(response) == (403, "incorrectPassword")
    assert patient.get("/me").status_code == 200


@pytest.mark.parametrize("status", list(AccountStatus))
def test_professional_of_any_status_can_delete_account(create_client, status):
    assert delete_account(create_client(Role.PHARMACIST, status=status)).status_code == 204


def test_other_device_learns_of_deletion_on_refresh(client, patient):
    other_device = log_in(client, patient.user.email).json()

    delete_account(patient)

    response = refresh_tokens(client, other_device["refreshToken"])
    assert get_error(response) == (401, "accountDeleted")


def test_email_can_sign_up_again(client, patient):
    delete_account(patient)

    response = client.post("/auth/signup", json=build_signup(email=patient.user.email))

    assert response.status_code == 200
