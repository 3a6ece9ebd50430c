from uuid import uuid4

import pytest

from app.accounts.models import Role
from tests.support.sharing import build_prescription, finalise_draft, save_draft, save_grant


@pytest.fixture
def product_id(get_product_id):
    return get_product_id("Panadol")


def list_ids(doctor, **parameters):
    return [item["id"] for item in doctor.get("/prescriptions", params=parameters).json()["items"]]


def test_draft_reopens_with_its_patient_and_products(patient, doctor, product_id):
    save_grant(patient, doctor)
    draft_id = save_draft(doctor, [product_id], patient, dose=" ٥٠٠ ملغ ")["id"]

    draft = doctor.get(f"/prescriptions/{draft_id}").json()

    item = draft["items"][0]
    assert (draft["status"], draft["patientName"]) == ("draft", "Test patient")
    assert (item["product"]["tradeName"], item["dose"]) == ("Panadol", "٥٠٠ ملغ")


def test_draft_has_no_color_that_could_become_stale(doctor, product_id):
    draft = save_draft(doctor, [product_id])

    assert (draft["color"], draft["result"]) == (None, None)


def test_saving_again_replaces_the_items_in_order(doctor, product_id, get_product_id):
    draft_id = save_draft(doctor, [product_id])["id"]
    product_ids = [get_product_id("Zocor"), get_product_id("Amoxil")]

    save_draft(doctor, product_ids, draft_id=draft_id)

    items = doctor.get(f"/prescriptions/{draft_id}").json()["items"]
    assert [item["productId"] for item in items] == product_ids


def test_unknown_product_returns_422(doctor):
    response = doctor.put(f"/prescriptions/{uuid4()}", json=build_prescription([str(uuid4())]))

    assert (response.status_code, response.json()["code"]) == (422, "unknownProduct")


def test_repeated_product_returns_422(doctor, product_id):
    response = doctor.put(f"/prescriptions/{uuid4()}", json=build_prescription([product_id] * 2))

    assert (response.status_code, response.json()["code"]) == (422, "validationFailed")


@pytest.mark.parametrize("dose", ["5\x00", "5" * 121])
def test_malformed_dose_returns_422(doctor, product_id, dose):
    body = build_prescription([product_id], dose=dose)

    assert doctor.put(f"/prescriptions/{uuid4()}", json=body).status_code == 422


def test_deletion_removes_the_draft_and_is_safe_to_retry(doctor, product_id):
    path = f"/prescriptions/{save_draft(doctor, [product_id])['id']}"

    status_codes = [doctor.delete(path).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert doctor.get(path).status_code == 404


def test_list_has_the_latest_change_first(doctor, product_id):
    first_draft, second_draft = save_draft(doctor, [product_id]), save_draft(doctor, [product_id])

    finalise_draft(doctor, first_draft)

    assert list_ids(doctor) == [first_draft["id"], second_draft["id"]]


def test_list_filters_by_patient(patient, doctor, product_id):
    save_grant(patient, doctor)
    draft = save_draft(doctor, [product_id], patient)
    save_draft(doctor, [product_id])

    assert list_ids(doctor, patientId=patient.user_id) == [draft["id"]]


def test_list_filters_by_status(doctor, product_id):
    draft = save_draft(doctor, [product_id])
    finalise_draft(doctor, save_draft(doctor, [product_id]))

    assert list_ids(doctor, status="draft") == [draft["id"]]


def test_another_professional_cannot_read_or_change_a_draft(doctor, create_client, product_id):
    draft = save_draft(doctor, [product_id])
    path, other_doctor = f"/prescriptions/{draft['id']}", create_client(Role.DOCTOR)

    read_response = other_doctor.get(path)
    other_draft = save_draft(other_doctor, [], draft_id=draft["id"])
    other_doctor.delete(path)

    assert (read_response.status_code, other_draft["items"]) == (404, [])
    assert doctor.get(path).json() == draft


def test_list_runs_a_constant_number_of_statements(
    doctor, create_client, product_id, count_statements
):
    def add_prescription():
        patient = create_client()
        save_grant(patient, doctor)
        finalise_draft(doctor, save_draft(doctor, [product_id], patient))

    add_prescription()
    expected_count = count_statements(lambda: list_ids(doctor))

    for _ in range(5):
        add_prescription()

    assert count_statements(lambda: list_ids(doctor)) == expected_count
