from dataclasses import replace

import pytest

from tests.screening.builders import (
    CATALOG,
    build_entry,
    build_section,
    derive_id,
    get_colors,
    list_findings,
    run_screening,
)


@pytest.mark.parametrize("kind", ["allergy", "pastReaction"])
@pytest.mark.parametrize("code", ["ibuprofen", "nsaids"])
def test_allergy_to_a_substance_or_its_class_is_red(kind, code):
    result = run_screening(["Combination"], build_entry(kind, code))

    assert list_findings(result) == [("red", "allergy")]


def test_allergy_within_a_contraindicated_class_is_red():
    result = run_screening(["amoxicillin"], build_entry("allergy", "ampicillin"))

    assert list_findings(result) == [("red", "allergy")]


def test_allergy_within_a_class_without_a_contraindication_is_orange():
    result = run_screening(["naproxen"], build_entry("allergy", "ibuprofen"))

    assert list_findings(result) == [("orange", "allergy")]


@pytest.mark.parametrize("code", ["penicillins", "amoxicillin"])
def test_cross_reactive_allergy_is_orange(code):
    result = run_screening(["cefuroxime"], build_entry("allergy", code))

    assert list_findings(result) == [("orange", "allergy")]


def test_allergy_applies_to_every_route():
    assert run_screening(["Ibuprofen gel"], build_entry("allergy", "nsaids")).color == "red"


def test_unrelated_allergy_is_green():
    assert run_screening(["paracetamol"], build_entry("allergy", "penicillins")).color == "green"


def test_contraindicated_condition_is_red():
    result = run_screening(["propranolol"], build_entry("condition", "J45"))

    assert list_findings(result) == [("red", "contraindication")]


@pytest.mark.parametrize("code", ["N18", "I50"], ids=["warning", "precaution"])
def test_warning_or_precaution_with_a_condition_is_orange(code):
    result = run_screening(["ibuprofen"], build_entry("condition", code))

    assert list_findings(result) == [("orange", "drugDisease")]


def test_matched_lab_effect_is_orange():
    result = run_screening(["lisinopril"], build_entry("condition", "N18"))

    assert list_findings(result) == [("orange", "lab")]


@pytest.mark.parametrize(
    ("kind", "code"),
    [("riskFactor", "elderly"), ("lifestyle", "alcohol"), ("familyHistory", "family-bleeding")],
)
def test_matched_tag_is_orange(kind, code):
    result = run_screening(["warfarin"], build_entry(kind, code))

    assert list_findings(result) == [("orange", "riskFactor")]


def test_specific_code_matches_its_ancestor():
    assert run_screening(["ibuprofen"], build_entry("condition", "N18.4")).color == "orange"


@pytest.mark.parametrize("code", ["N18", "N18.9", "N18.6", "K76.9"])
def test_general_code_against_a_specific_contraindication_depends_on_the_stage(code):
    result = run_screening(["metformin"], build_entry("condition", code))

    assert list_findings(result) == [("orange", "contraindication")]
    assert "depends on the stage" in result.findings[0].detail_en
    assert "يعتمد على مرحلة" in result.findings[0].detail_ar


def test_other_stage_does_not_match_a_specific_contraindication():
    assert run_screening(["metformin"], build_entry("condition", "N18.2")).color == "green"


def test_complication_is_not_a_possible_type_of_a_condition():
    assert run_screening(["propranolol"], build_entry("condition", "I50")).color == "green"


def test_disease_is_not_a_possible_type_of_a_lifestyle_tag():
    assert run_screening(["fluoxetine"], build_entry("lifestyle", "alcohol")).color == "green"


def test_implied_code_matches():
    assert run_screening(["ibuprofen"], build_entry("condition", "I11.0")).color == "orange"


def test_condition_recorded_as_a_risk_factor_gives_the_same_finding():
    result = run_screening(["metformin"], build_entry("riskFactor", "N18.4"))

    assert list_findings(result) == [("red", "contraindication")]


@pytest.mark.parametrize("code", [None, "family-asthma", "J45"])
def test_family_history_is_never_the_patients_condition(code):
    result = run_screening(["propranolol"], build_entry("familyHistory", code, "Asthma"))

    assert result.findings == []


def test_history_of_a_contraindicated_condition_is_orange():
    assert run_screening(["propranolol"], build_entry("history", "J45")).color == "orange"


def test_history_is_red_where_the_label_contraindicates_a_history():
    assert run_screening(["lisinopril"], build_entry("history", "T78.3")).color == "red"


def test_unmatched_warnings_and_general_lab_effects_are_not_findings():
    assert run_screening(["metformin"], build_entry("condition", "J45")).findings == []


def test_section_applies_only_to_its_routes():
    result = run_screening(["ibuprofen", "Ibuprofen gel"], build_entry("condition", "N18"))

    assert list_findings(result).count(("orange", "drugDisease")) == 1


def test_product_section_applies_only_to_that_product():
    owner = {"substance_id": None, "product_id": derive_id("product", "Adol")}
    section = build_section("paracetamol", "contraindication", condition_codes=["J45"], **owner)
    catalog = replace(CATALOG, sections=[section])

    result = run_screening(
        ["Adol", "paracetamol"], build_entry("condition", "J45"), catalog=catalog
    )

    assert get_colors(result) == {"Adol": "red", "paracetamol": "orange"}
