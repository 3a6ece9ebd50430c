from dataclasses import fields, replace

from hypothesis import given
from hypothesis import strategies as st

from app.profiles.kinds import ProfileKind, ProfileSection
from app.screening.inputs import Catalog
from app.screening.schemas import COLOR_RANKS
from tests.screening.builders import (
    CATALOG,
    NAMES,
    PRODUCTS,
    RULES,
    SUBSTANCES,
    TERMS,
    build_entry,
    build_medicine,
    run_screening,
)

trade_names = st.sampled_from([*(product.trade_name for product in PRODUCTS), "Herbal syrup"])
medicines = st.builds(
    build_medicine,
    trade_names,
    st.sampled_from([-100, 5]),
    st.sampled_from([None, 5, 40]),
) | st.builds(build_medicine, trade_names, end_day=st.integers(-40, 0))
codes = st.sampled_from([item.code for item in [*TERMS, *SUBSTANCES]])
labels = st.lists(st.sampled_from([name for name, _ in NAMES]) | st.text(), min_size=1, max_size=2)
valid_entries = [(kind, term.code) for term in TERMS for kind in term.kinds]
entries = st.sampled_from(valid_entries).map(lambda pair: build_entry(*pair)) | st.builds(
    build_entry,
    st.sampled_from(ProfileKind),
    st.none() | st.just("not-a-medicine") | codes,
    labels.map(", ".join),
)
medicine_lists = st.lists(medicines, min_size=2, max_size=6)
entry_lists = st.lists(entries, max_size=6)
section_sets = st.sets(st.sampled_from(ProfileSection))


def get_alert_ranks(result):
    return {
        item.subject_id: min(COLOR_RANKS[item.color], COLOR_RANKS["grey"])
        for item in result.assessments
    }


@given(medicine_lists, entry_lists, medicine_lists, st.randoms(use_true_random=True))
def test_input_order_never_changes_the_result(subjects, profile_entries, medications, random):
    def shuffle_items(items):
        return random.sample(items, len(items))

    catalog = Catalog(*(shuffle_items(getattr(CATALOG, field.name)) for field in fields(Catalog)))

    result = run_screening(
        shuffle_items(subjects),
        *shuffle_items(profile_entries),
        other_medications=shuffle_items(medications),
        catalog=catalog,
    )

    assert result == run_screening(subjects, *profile_entries, other_medications=medications)


@given(medicine_lists, entry_lists, st.lists(medicines, max_size=1), st.lists(entries, max_size=1))
def test_adding_an_input_never_clears_an_alert(
    subjects, profile_entries, new_subjects, new_entries
):
    ranks_before = get_alert_ranks(run_screening(subjects, *profile_entries))

    result = run_screening(subjects + new_subjects, *profile_entries, *new_entries)

    assert all(get_alert_ranks(result)[key] <= rank for key, rank in ranks_before.items())


@given(medicines, medicines)
def test_interactions_are_symmetric(first, second):
    def list_rule_matches(subject, other, catalog):
        findings = run_screening([subject], other_medications=[other], catalog=catalog).findings
        return sorted((finding.rule_ref, finding.color) for finding in findings)

    mirrored_rules = [
        rule._replace(
            code_a=rule.code_b, code_b=rule.code_a, routes_a=rule.routes_b, routes_b=rule.routes_a
        )
        for rule in RULES
    ]

    expected_matches = list_rule_matches(first, second, CATALOG)

    assert list_rule_matches(second, first, CATALOG) == expected_matches
    assert list_rule_matches(first, second, replace(CATALOG, rules=mirrored_rules)) == (
        expected_matches
    )


@given(st.text() | trade_names, medicine_lists, entry_lists, section_sets, st.booleans())
def test_free_text_is_never_green(name, subjects, profile_entries, withheld_sections, has_patient):
    free_text = replace(build_medicine("Herbal syrup"), free_name=name)

    result = run_screening(
        [free_text, *subjects],
        *profile_entries,
        withheld_sections=withheld_sections,
        has_patient=has_patient,
    )

    assert {item.subject_id: item.color for item in result.assessments}[free_text.id] == "grey"
    assert result.color != "green"


@given(medicine_lists, entry_lists, medicine_lists, section_sets)
def test_withheld_data_never_changes_the_result(subjects, profile_entries, medications, withheld):
    shared_entries = [entry for entry in profile_entries if entry.kind not in withheld]
    shared_medications = [] if "medications" in withheld else medications

    result = run_screening(
        subjects, *profile_entries, other_medications=medications, withheld_sections=withheld
    )

    assert result == run_screening(
        subjects, *shared_entries, other_medications=shared_medications, withheld_sections=withheld
    )
