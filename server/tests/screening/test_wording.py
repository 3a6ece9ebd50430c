import pytest

from app.screening.wording import Audience
from tests.screening.builders import build_entry, build_medicine, run_screening


def test_reason_names_the_entry_in_both_languages():
    [finding] = run_screening(["propranolol"], build_entry("condition", "J45")).findings

    assert finding.reason_en == "In your profile: Asthma"
    assert finding.reason_ar == "في ملفك: \u2068الربو\u2069"


@pytest.mark.parametrize(
    ("label", "expected_name"),
    [
        ("بنسلين", "penicillins"),
        ("Augmentin 1g", "Augmentin 1g"),
        ("augmentin allergy", "Augmentin"),
        ("allergic to penicillin and warfarin", "penicillins, warfarin"),
    ],
)
def test_allergy_reason_names_the_allergen(label, expected_name):
    [finding] = run_screening(["amoxicillin"], build_entry("allergy", label=label)).findings

    assert finding.reason_en == f"You recorded an allergy to {expected_name}"


def test_professional_is_not_addressed_as_the_patient():
    entry = build_entry("allergy", "amoxicillin")

    [finding] = run_screening(["Augmentin"], entry, audience=Audience.PROFESSIONAL).findings

    assert finding.reason_en == "Recorded allergy to amoxicillin"


def test_interaction_reason_names_both_medicines():
    [finding] = run_screening(["Adol", "warfarin"]).findings

    assert finding.reason_en == "Adol may interact with warfarin"
    assert finding.reason_ar == "قد يتداخل \u2068Adol\u2069 مع \u2068warfarin\u2069"


def test_patient_sees_consequence_and_monitoring_but_no_precaution():
    details = run_screening(["Adol", "warfarin"]).findings[0].interaction

    assert (details.consequence_en, details.monitoring_en) == ("Consequence", "Monitoring")
    assert (details.precaution_en, details.precaution_ar) == (None, None)


def test_checked_sections_count_the_shared_inputs():
    result = run_screening(
        ["metformin"],
        build_entry("condition", "J45"),
        other_medications=[build_medicine("Adol")],
        withheld_sections=["riskFactor", "history", "familyHistory", "lifestyle", "pastReaction"],
    )

    counts = {item.section: item.record_count for item in result.checked_sections}
    assert counts == {"allergy": 0, "condition": 1, "medications": 1}


def test_result_without_a_patient_lists_no_checked_section():
    result = run_screening(["metformin"], has_patient=False)

    assert (result.has_patient, result.checked_sections) == (False, [])
