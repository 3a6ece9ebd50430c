from uuid import uuid4

import pytest

from tests.support.records import create_date, create_timestamp, save_entry, save_medication


def test_screen_without_a_patient_compares_the_products(doctor, get_product_id):
    product_ids = [get_product_id("Coumadin"), get_product_id("Brufen")]

    result = doctor.post("/screen", json={"productIds": product_ids}).json()

    assert (result["color"], result["hasPatient"]) == ("red", False)
    assert result["findings"][0]["interaction"]["precautionEn"]


def test_screen_without_a_patient_ignores_the_callers_profile(patient, get_product_id):
    save_entry(patient, code="penicillins")

    result = patient.post("/screen", json={"productIds": [get_product_id("Amoxil")]}).json()

    assert (result["findings"], result["hasPatient"]) == ([], False)


def test_repeated_product_is_assessed_once(doctor, get_product_id):
    result = doctor.post("/screen", json={"productIds": [get_product_id("Amoxil")] * 2}).json()

    assert (len(result["assessments"]), result["findings"]) == (1, [])


def test_rule_on_the_second_substance_of_a_combination_is_found(doctor, get_product_id):
    product_ids = [get_product_id("Co-Diovan"), get_product_id("Lanoxin")]

    findings = doctor.post("/screen", json={"productIds": product_ids}).json()["findings"]

    names = {medicine["substanceNameEn"] for item in findings for medicine in item["medicines"]}
    assert "Hydrochlorothiazide" in names


def test_unknown_product_is_rejected_instead_of_skipped(doctor, get_product_id):
    response = doctor.post("/screen", json={"productIds": [get_product_id("Amoxil"), str(uuid4())]})

    assert (response.status_code, response.json()["code"]) == (422, "unknownProduct")


@pytest.mark.parametrize("product_count", [0, 101])
def test_product_count_out_of_range_names_the_field(doctor, product_count):
    response = doctor.post("/screen", json={"productIds": [str(uuid4())] * product_count})

    assert response.status_code == 422
    assert "productIds" in response.json()["message"]


@pytest.mark.parametrize("role", ["patient", "doctor"])
def test_patient_id_without_a_grant_returns_403(patient, create_client, get_product_id, role):
    body = {"patientId": patient.user_id, "productIds": [get_product_id("Amoxil")]}

    assert create_client(role).post("/screen", json=body).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_color"),
    [
        ({"frequency": "asNeeded", "times": []}, "red"),
        ({"startDate": create_date(30)}, "red"),
        ({"active": False, "updatedAt": create_timestamp(days=-3)}, "green"),
        ({"deletedAt": create_timestamp()}, "green"),
    ],
    ids=["as needed", "future", "stopped", "deleted"],
)
def test_medication_state_decides_whether_it_counts(
    patient, get_product_id, overrides, expected_color
):
    save_medication(patient, productId=get_product_id("Coumadin"))
    save_medication(patient, productId=get_product_id("Brufen"), **overrides)

    assert patient.get("/assessments").json()["color"] == expected_color


def test_adding_an_allergy_recomputes_the_color(patient, get_product_id):
    save_medication(patient, productId=get_product_id("Amoxil"))
    color_before = patient.get("/assessments").json()["color"]

    save_entry(patient, label="بنسلين وسلفا")

    assert (color_before, patient.get("/assessments").json()["color"]) == ("green", "red")


@pytest.mark.parametrize(("code", "expected_color"), [("N18.9", "orange"), ("E11.9", "green")])
def test_unspecified_icd_code_resolves(patient, get_product_id, code, expected_color):
    save_medication(patient, productId=get_product_id("Glucophage"))
    save_entry(patient, kind="condition", label="From my discharge letter", code=code)

    result = patient.get("/assessments").json()

    assert (result["color"], result["profileGaps"]) == (expected_color, [])


def test_assessments_list_the_version_of_each_input(patient):
    records = [save_entry(patient), save_medication(patient)]

    input_versions = patient.get("/assessments").json()["inputVersions"]

    assert input_versions == {record["id"]: record["updatedAt"] for record in records}
