import pytest

from app.screening.wording import Audience
from tests.screening.builders import (
    add_rule,
    build_medicine,
    get_colors,
    list_findings,
    run_screening,
)


@pytest.mark.parametrize(
    ("severity", "expected_color"),
    [("contraindicated", "red"), ("major", "red"), ("moderate", "orange"), ("minor", "green")],
)
def test_severity_sets_the_color(severity, expected_color):
    catalog = add_rule("amoxicillin", "metformin", severity)

    result = run_screening(["amoxicillin", "metformin"], catalog=catalog)

    assert list_findings(result) == [(expected_color, "interaction")]
    assert result.color == expected_color


def test_same_substance_in_two_medicines_is_orange():
    assert list_findings(run_screening(["paracetamol", "Adol"])) == [("orange", "warning")]


def test_change_of_strength_within_the_washout_is_not_a_duplicate():
    medicines = [build_medicine("fluoxetine", end_day=-1), build_medicine("fluoxetine", 0)]

    assert run_screening(medicines).findings == []


def test_rule_matches_through_classes():
    assert run_screening(["naproxen", "warfarin"]).color == "red"


def test_rule_matches_the_second_substance_of_a_combination():
    assert run_screening(["Combination", "lisinopril"]).color == "orange"


def test_pair_inside_one_product_is_skipped():
    catalog = add_rule("paracetamol", "ibuprofen", "major")

    assert run_screening(["Combination"], catalog=catalog).findings == []


def test_substance_pair_has_one_finding_at_the_worst_severity():
    result = run_screening(["Combination", "warfarin"])

    assert [finding.interaction.severity for finding in result.findings] == ["major", "moderate"]


def test_substance_pair_in_both_products_has_one_finding():
    catalog = add_rule("paracetamol", "ibuprofen", "major")

    result = run_screening(["Combination", "Other combination"], catalog=catalog)

    assert list_findings(result).count(("red", "interaction")) == 1


def test_finding_colors_both_medicines_and_no_others():
    result = run_screening(["warfarin", "naproxen", "metformin"])

    assert get_colors(result) == {"warfarin": "red", "naproxen": "red", "metformin": "green"}


def test_finding_holds_the_medicines_substances_and_rule_texts():
    result = run_screening(["Adol", "warfarin"], audience=Audience.PROFESSIONAL)

    [finding] = result.findings
    names = [(item.name, item.substance_name_en) for item in finding.medicines]
    assert names == [("Adol", "Paracetamol"), ("warfarin", "Warfarin")]
    assert all(dict(finding.interaction).values())
    assert finding.source == "Source"


def test_subject_is_compared_with_the_patients_medications():
    result = run_screening(["naproxen"], other_medications=[build_medicine("warfarin")])

    assert (result.color, result.findings[0].section) == ("red", "medications")


def test_pair_without_a_subject_is_not_reported():
    medications = [build_medicine("warfarin"), build_medicine("naproxen")]

    assert run_screening(["metformin"], other_medications=medications).findings == []


@pytest.mark.parametrize(("end_day", "expected_color"), [(-35, "red"), (-36, "green")])
def test_medication_counts_until_the_last_washout_day(end_day, expected_color):
    result = run_screening([build_medicine("fluoxetine", end_day=end_day), "selegiline"])

    assert result.color == expected_color


@pytest.mark.parametrize(
    ("warfarin_days", "naproxen_days", "expected_color"),
    [
        pytest.param((-9, None), (30, None), "red", id="future overlap"),
        pytest.param((-9, 0), (0, None), "red", id="overlap today only"),
        pytest.param((-9, 5), (6, None), "green", id="consecutive"),
        pytest.param((-9, -1), (-9, None), "green", id="past overlap"),
    ],
)
def test_pair_needs_an_overlap_today_or_later(warfarin_days, naproxen_days, expected_color):
    warfarin = build_medicine("warfarin", *warfarin_days)

    result = run_screening([warfarin, build_medicine("naproxen", *naproxen_days)])

    assert result.color == expected_color


def test_rule_skips_a_route_that_is_not_systemic():
    assert run_screening(["Ibuprofen gel", "warfarin"]).findings == []


def test_rule_applies_to_a_route_that_it_names():
    assert run_screening(["Ibuprofen gel", "lisinopril"]).color == "orange"
