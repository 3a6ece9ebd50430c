import pytest

from tests.screening.builders import (
    build_entry,
    get_colors,
    list_findings,
    list_gaps,
    run_screening,
)


def screen_allergy(trade_names, label, code=None):
    return run_screening(trade_names, build_entry("allergy", code, label))


@pytest.mark.parametrize(
    "label",
    [
        "PENICILLIN ",
        "البِنسلين",
        "اموكسيسيلين",
        "augmentin",
        "Augmentin 1g",
        "حبوب اموكسيسيلين ٥٠٠",
        "Amoxicillin (500 mg)",
        "I'm allergic to penicillin",
        "عندي حساسية من البنسلين",
        "حساسية للبنسلين",
    ],
)
def test_typed_label_resolves_by_exact_match(label):
    result = screen_allergy(["amoxicillin", "metformin"], label)

    assert get_colors(result) == {"amoxicillin": "red", "metformin": "green"}


@pytest.mark.parametrize(
    "label",
    [
        "penicillin, warfarin",
        "Penicillin AND warfarin",
        "penicillin/warfarin",
        "بنسلين و وارفارين",
        "بنسلين ووارفارين",
        "بنسلين، وارفارين",
        "حساسية من وارفارين والبنسلين",
    ],
)
def test_each_allergen_in_a_list_resolves(label):
    result = screen_allergy(["amoxicillin", "warfarin", "metformin"], label)

    assert get_colors(result) == {"amoxicillin": "red", "warfarin": "red", "metformin": "green"}


def test_list_with_an_unknown_item_keeps_its_findings_and_stays_unresolved():
    result = screen_allergy(["amoxicillin", "metformin"], "penicillin, that yellow pill")

    assert get_colors(result) == {"amoxicillin": "red", "metformin": "grey"}


def test_each_condition_in_a_list_resolves():
    entry = build_entry("condition", label="asthma and cirrhosis")

    result = run_screening(["propranolol", "metformin"], entry)

    assert set(get_colors(result).values()) == {"red"}


@pytest.mark.parametrize("label", ["500 mg", "allergy", "و", "...", "\u200f"])
def test_label_without_a_name_is_unresolved(label):
    assert screen_allergy(["metformin"], label).color == "grey"


@pytest.mark.parametrize("label", ["penicilin", "bad penicillin rash"])
def test_near_match_is_only_a_suggestion(label):
    result = screen_allergy(["amoxicillin"], label)

    assert result.color == "grey"
    assert [item.code for item in result.profile_gaps[0].suggestions] == ["penicillins"]


@pytest.mark.parametrize("label", ["penicillin warfarin", "penicilin, warfarin"])
def test_label_with_two_allergens_gets_no_suggestion_that_would_drop_one(label):
    assert screen_allergy(["metformin"], label).profile_gaps[0].suggestions == []


def test_not_a_medicine_resolves_an_allergy_outside_the_vocabulary():
    result = screen_allergy(["amoxicillin"], "Camel hair", "not-a-medicine")

    assert (result.color, list_gaps(result)) == ("green", [])


def test_not_a_medicine_does_not_hide_a_medicine():
    assert screen_allergy(["amoxicillin"], "Augmentin", "not-a-medicine").color == "red"


@pytest.mark.parametrize(
    "label", ["amoxicillin rash", "penicillin warfarin", "unlisted", "penicilin"]
)
def test_not_a_medicine_is_ignored_when_the_label_mentions_a_medicine(label):
    assert screen_allergy(["amoxicillin"], label, "not-a-medicine").color == "grey"


def test_code_does_not_hide_an_allergen_in_the_label():
    assert screen_allergy(["amoxicillin"], "penicillin", "latex").color == "red"


def test_unknown_subdivision_of_an_allergen_code_matches_the_allergen():
    assert screen_allergy(["amoxicillin"], "Entry", "penicillins.1").color == "red"


@pytest.mark.parametrize("code", ["N18", "anticoagulants", "unknown"])
def test_allergy_with_a_code_of_the_wrong_kind_is_unresolved(code):
    assert screen_allergy(["metformin"], "Entry", code).color == "grey"


def test_label_refines_a_code_that_is_absent_from_the_vocabulary():
    entry = build_entry("condition", "N18.9", "Kidney disease, stage 4")

    assert run_screening(["metformin"], entry).color == "red"


def test_allergy_to_a_substance_without_content_or_classes_is_unresolved():
    assert screen_allergy(["metformin"], "Entry", "unlisted").color == "grey"


def test_salt_resolves_to_the_base_substance():
    assert screen_allergy(["warfarin"], "warfarin sodium").color == "red"


def test_allergy_recorded_as_a_condition_is_screened_as_an_allergy():
    result = run_screening(["amoxicillin"], build_entry("condition", label="Penicillin allergy"))

    assert list_findings(result) == [("red", "allergy")]
    assert result.findings[0].section == "condition"


@pytest.mark.parametrize(
    ("kind", "label"), [("familyHistory", "Penicillin allergy"), ("history", "Amoxicillin")]
)
def test_other_mention_of_a_medicine_is_not_an_allergy(kind, label):
    assert run_screening(["amoxicillin"], build_entry(kind, label=label)).findings == []


def test_condition_recorded_as_a_past_reaction_matches_and_stays_unresolved():
    entry = build_entry("pastReaction", label="Angioedema")

    result = run_screening(["lisinopril", "metformin"], entry)

    assert get_colors(result) == {"lisinopril": "red", "metformin": "grey"}
