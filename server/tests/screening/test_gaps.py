from dataclasses import replace

import pytest

from tests.screening.builders import (
    CATALOG,
    NOW,
    SUBSTANCES,
    build_entry,
    build_medicine,
    get_colors,
    list_gaps,
    run_screening,
)


def test_fully_checked_medicine_is_green_without_gaps():
    result = run_screening(["metformin"])

    assert (result.color, list_gaps(result)) == ("green", [])


def test_free_text_is_grey():
    result = run_screening(["Herbal syrup"])

    assert (result.color, list_gaps(result)) == ("grey", [("freeText", True)])


@pytest.mark.parametrize("trade_name", ["unlisted", "Partly listed", "Naproxen gel"])
def test_substance_without_content_for_the_route_is_grey(trade_name):
    result = run_screening([trade_name])

    assert (result.color, list_gaps(result)) == ("grey", [("noContent", True)])


def test_retired_substance_is_grey():
    catalog = replace(CATALOG, substances=[item._replace(retired_at=NOW) for item in SUBSTANCES])

    assert run_screening(["metformin"], catalog=catalog).color == "grey"


@pytest.mark.parametrize("kind", ["allergy", "pastReaction"])
def test_unresolved_allergy_is_grey_and_identified(kind):
    entry = build_entry(kind, label="That yellow pill")

    [assessment] = run_screening(["metformin"], entry).assessments

    [gap] = assessment.unassessed_inputs
    assert (assessment.color, gap.record_id, gap.name_en) == ("grey", entry.id, entry.label)


@pytest.mark.parametrize("section", ["allergy", "pastReaction", "medications"])
def test_withheld_required_section_is_grey(section):
    result = run_screening(["metformin"], withheld_sections=[section])

    assert (result.color, list_gaps(result)) == ("grey", [("sectionNotShared", True)])


def test_red_and_orange_stand_despite_a_gap():
    result = run_screening(["warfarin", "naproxen", "Adol"], withheld_sections=["allergy"])

    assert get_colors(result) == {"warfarin": "red", "naproxen": "red", "Adol": "orange"}


def test_minor_interaction_does_not_turn_grey_into_green():
    result = run_screening(["metformin", "propranolol"], withheld_sections=["allergy"])

    assert result.color == "grey"


@pytest.mark.parametrize("other_name", ["Herbal syrup", "unlisted"])
def test_unassessed_other_medicine_leaves_a_partly_checked_green(other_name):
    result = run_screening(["metformin"], other_medications=[build_medicine(other_name)])

    assert (result.color, list_gaps(result)) == ("green", [("otherMedicineUnassessed", False)])


def test_ended_free_text_medicine_is_not_a_gap():
    assert list_gaps(run_screening(["Adol", build_medicine("Herbal syrup", end_day=-1)])) == []


@pytest.mark.parametrize("kind", ["condition", "riskFactor", "history", "lifestyle"])
def test_other_unresolved_entry_leaves_a_partly_checked_green(kind):
    result = run_screening(["metformin"], build_entry(kind))

    assert (result.color, list_gaps(result)) == ("green", [("unresolvedEntry", False)])


def test_other_withheld_section_leaves_a_partly_checked_green():
    entry = build_entry("condition", "N18.4")

    result = run_screening(["metformin"], entry, withheld_sections=["condition"])

    assert (result.color, list_gaps(result)) == ("green", [("sectionNotShared", False)])


@pytest.mark.parametrize(
    ("trade_names", "expected_color"),
    [
        (["warfarin", "naproxen", "Adol", "unlisted"], "red"),
        (["warfarin", "Adol", "unlisted"], "orange"),
        (["warfarin", "unlisted"], "grey"),
        ([], "grey"),
    ],
)
def test_list_color_is_the_worst_of_red_orange_grey_green(trade_names, expected_color):
    assert run_screening(trade_names).color == expected_color
