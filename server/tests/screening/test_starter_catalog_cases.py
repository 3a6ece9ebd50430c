"""Screening through the API, on the starter catalog."""

import pytest

from tests.support.records import create_date, create_timestamp, save_entry, save_medication


@pytest.fixture
def add_medication(patient, get_product_id):
    def add_medication(trade_name, **overrides):
        return save_medication(patient, productId=get_product_id(trade_name), **overrides)["id"]

    return add_medication


def get_assessment(patient, medication_id):
    result = patient.get("/assessments").json()
    assessment = next(item for item in result["assessments"] if item["subjectId"] == medication_id)
    findings = [
        finding
        for finding in result["findings"]
        if medication_id in (finding["subjectId"], finding["otherSubjectId"])
    ]
    return assessment | {"findings": findings}


def test_amoxicillin_allergy_makes_augmentin_red_and_is_named(patient, add_medication):
    save_entry(patient, label="Amoxicillin", code="amoxicillin")

    assessment = get_assessment(patient, add_medication("Augmentin"))

    assert assessment["color"] == "red"
    assert assessment["findings"][0]["reasonEn"] == "You recorded an allergy to amoxicillin"


@pytest.mark.parametrize(
    "label",
    ["بنسلين", "PENICILLIN ", "البِنسلين", "حساسية من البنسلين", "penicillin allergy", "Augmentin"],
)
def test_typed_allergy_makes_amoxicillin_red(patient, add_medication, label):
    save_entry(patient, label=label)

    assert get_assessment(patient, add_medication("Amoxil"))["color"] == "red"


def test_misspelled_allergy_is_grey_with_a_suggestion(patient, add_medication):
    save_entry(patient, label="penicilin")

    assessment = get_assessment(patient, add_medication("Amoxil"))

    assert assessment["color"] == "grey"
    assert assessment["unassessedInputs"][0]["suggestions"][0]["code"] == "penicillins"


def test_penicillin_allergy_makes_cefuroxime_orange(patient, add_medication):
    save_entry(patient, code="penicillins")

    assert get_assessment(patient, add_medication("Zinnat"))["color"] == "orange"


def test_deleting_an_allergy_recomputes_the_color(patient, add_medication):
    medication_id = add_medication("Amoxil")
    entry = save_entry(patient, code="penicillins")
    color_with_allergy = get_assessment(patient, medication_id)["color"]

    save_entry(patient, entry["id"], deletedAt=create_timestamp())

    assert (color_with_allergy, get_assessment(patient, medication_id)["color"]) == ("red", "green")


def test_selegiline_is_red_two_weeks_after_fluoxetine(patient, add_medication):
    add_medication("Prozac", endDate=create_date(-14))

    selegiline_id = patient.get("/products?q=selegiline").json()["items"][0]["id"]
    medication = save_medication(patient, productId=selegiline_id, startDate=create_date())

    assert get_assessment(patient, medication["id"])["color"] == "red"


def test_both_paracetamol_products_carry_the_warfarin_finding(patient, add_medication):
    warfarin_id = add_medication("Coumadin")
    paracetamol_ids = {add_medication("Panadol"), add_medication("Adol")}

    findings = get_assessment(patient, warfarin_id)["findings"]

    involved_ids = {medicine["subjectId"] for item in findings for medicine in item["medicines"]}
    assert involved_ids == {warfarin_id, *paracetamol_ids}


@pytest.mark.parametrize(
    ("kind", "expected_color"), [("familyHistory", "green"), ("condition", "red")]
)
def test_only_the_patients_own_asthma_contraindicates_propranolol(
    patient, add_medication, kind, expected_color
):
    save_entry(patient, kind=kind, label="Asthma")

    assert get_assessment(patient, add_medication("Inderal"))["color"] == expected_color


@pytest.mark.parametrize("label", ["حامل", "kidney disease", "liver disease", "أنيميا الفول"])
def test_condition_and_risk_factor_give_the_same_colors(create_client, get_product_id, label):
    product_ids = [get_product_id(name) for name in ("Zestril", "Glucophage", "Lipitor", "Daonil")]
    colors_by_kind = {}

    for kind in ("condition", "riskFactor"):
        patient = create_client()
        save_entry(patient, kind=kind, label=label)
        body = {"patientId": patient.user_id, "productIds": product_ids}
        findings = patient.post("/screen", json=body).json()["findings"]
        colors_by_kind[kind] = [
            (item["ruleRef"], item["color"]) for item in findings if item["section"] == kind
        ]

    assert colors_by_kind["condition"]
    assert sorted(colors_by_kind["condition"]) == sorted(colors_by_kind["riskFactor"])


def test_statement_count_is_independent_of_input_size(patient, add_medication, count_statements):
    save_entry(patient, label="penicillin")
    add_medication("Coumadin")
    small_count = count_statements(lambda: patient.get("/assessments"))
    for trade_name in ("Panadol", "Zestril", "Klacid", "Zocor", "Augmentin"):
        add_medication(trade_name)
        save_entry(patient, label=trade_name)

    assert count_statements(lambda: patient.get("/assessments")) == small_count
