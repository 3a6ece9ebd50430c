import re
from uuid import uuid4

import pytest

from app.reports import service
from tests.support.records import create_date, create_timestamp, save_medication
from tests.support.reports import build_report, submit_report


def test_report_is_submitted_with_readable_reference(patient, medication_id):
    report = submit_report(patient, medication_id)

    assert report["status"] == "submitted"
    assert re.fullmatch(r"TQ-\d{4}-\d{6}", report["reference"])


def test_replay_returns_the_stored_report(patient, medication_id):
    report = submit_report(patient, medication_id)

    replayed_report = submit_report(patient, medication_id, report["id"])

    assert replayed_report == report
    assert patient.get("/reaction-reports").json() == {"items": [report], "totalCount": 1}


def test_submitted_report_is_immutable(patient, medication_id):
    report = submit_report(patient, medication_id, serious=True)

    assert submit_report(patient, medication_id, report["id"], serious=False) == report


def test_report_accepts_deleted_medication(patient, get_product_id):
    product_id = get_product_id("Augmentin")
    medication = save_medication(patient, productId=product_id, deletedAt=create_timestamp())

    report = submit_report(patient, medication["id"])

    assert (report["medicineName"], report["productId"]) == ("Augmentin", product_id)


def test_report_keeps_medicine_after_medication_is_edited(patient, medication_id):
    submit_report(patient, medication_id)

    save_medication(patient, medication_id, freeName="Tea", updatedAt=create_timestamp(seconds=1))

    assert patient.get("/reaction-reports").json()["items"][0]["medicineName"] == "Augmentin"


def test_report_names_free_text_medication(patient):
    medication = save_medication(patient, freeName="شراب أعشاب")

    report = submit_report(patient, medication["id"])

    assert (report["medicineName"], report["productId"]) == ("شراب أعشاب", None)


def test_other_patients_medication_is_unknown(create_client, medication_id):
    response = create_client().put(f"/reaction-reports/{uuid4()}", json=build_report(medication_id))

    assert (response.status_code, response.json()["code"]) == (422, "unknownMedication")


def test_other_patients_report_id_creates_separate_report(patient, create_client, medication_id):
    report = submit_report(patient, medication_id)
    other_patient = create_client()

    other_report = submit_report(other_patient, save_medication(other_patient)["id"], report["id"])

    assert other_report["reference"] != report["reference"]
    assert patient.get("/reaction-reports").json()["items"] == [report]


def test_list_has_latest_report_first(patient, medication_id):
    reports = [submit_report(patient, medication_id) for _ in range(3)]

    assert patient.get("/reaction-reports").json()["items"] == reports[::-1]


@pytest.mark.parametrize("length", [10, 2000])
def test_description_at_length_limit_is_accepted(patient, medication_id, length):
    report = submit_report(patient, medication_id, description="ح" * length)

    assert report["description"] == "ح" * length


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("description", "x" * 9),
        ("description", "x" * 2001),
        ("description", "rash" + " " * 10),
        ("description", "an itchy \x00 rash"),
        ("onset", create_date(2)),
        ("onset", "0001-01-01"),
        ("outcome", "better"),
        ("serious", None),
    ],
)
def test_invalid_field_is_named_in_422(patient, medication_id, field_name, value):
    body = build_report(medication_id, **{field_name: value})

    response = patient.put(f"/reaction-reports/{uuid4()}", json=body)

    assert response.status_code == 422
    assert response.json()["message"].startswith(field_name)


def test_report_over_the_limit_is_refused(patient, medication_id, monkeypatch):
    monkeypatch.setattr(service, "REPORT_LIMIT", 1)
    submit_report(patient, medication_id)

    response = patient.put(f"/reaction-reports/{uuid4()}", json=build_report(medication_id))

    assert response.json()["code"] == "limitExceeded"
