"""No edit removes an alert unless the editor confirms it."""

import pytest

from tests.support.catalog import (
    build_rule,
    build_term,
    create_record,
    find_record,
    put_record,
    screen_color,
)
from tests.support.records import save_entry

CONFIRMATION = {"removeAlerts": True}
SOURCE = {"sourceRef": "Label", "sourceVersion": "1"}


@pytest.fixture
def rule(editor):
    return create_record(editor, "rules", build_rule())


@pytest.fixture
def screen_rule_pair(doctor, get_product_id):
    return lambda: screen_color(doctor, get_product_id("Zyrtec"), get_product_id("Amoxil"))


def find_term(editor, code):
    terms = editor.get("/admin/vocabulary", params={"limit": 1000}).json()["items"]
    return next(term for term in terms if term["code"] == code)


def test_unconfirmed_retirement_keeps_the_rule(editor, rule, screen_rule_pair):
    response = editor.delete(f"/admin/rules/{rule['id']}")

    assert response.json()["code"] == "acknowledgementRequired"
    assert screen_rule_pair() == "red"


def test_confirmed_retirement_removes_the_rule(editor, rule, screen_rule_pair):
    editor.delete(f"/admin/rules/{rule['id']}", params=CONFIRMATION)

    assert screen_rule_pair() == "green"


@pytest.mark.parametrize(
    "changes", [{"severity": "minor"}, {"codeB": "warfarin"}, {"routesA": ["injection"]}]
)
def test_weakening_a_rule_requires_confirmation(editor, rule, changes):
    assert put_record(editor, "rules", rule, **changes).status_code == 409
    assert put_record(editor, "rules", rule, CONFIRMATION, **changes).status_code == 200


def test_strengthening_a_rule_requires_no_confirmation(editor, rule):
    assert put_record(editor, "rules", rule, severity="contraindicated").status_code == 200


@pytest.mark.parametrize(
    "changes", [{"conditionCodes": []}, {"type": "warning"}, {"routes": ["topical"]}]
)
def test_weakening_a_section_requires_confirmation(editor, section, changes):
    response = put_record(editor, "sections", section, **changes)

    assert response.json()["code"] == "acknowledgementRequired"


def test_retiring_a_section_names_its_triggers(editor, section):
    assert "J45" in editor.delete(f"/admin/sections/{section['id']}").json()["message"]


@pytest.mark.parametrize("changes", [{"classCodes": []}, {"washoutDays": 0}, {"aliases": []}])
def test_weakening_a_substance_requires_confirmation(editor, changes):
    fluoxetine = find_record(editor, "substances", q="fluoxetine")

    response = put_record(editor, "substances", fluoxetine, **changes)

    assert response.json()["code"] == "acknowledgementRequired"


def test_removing_an_ingredient_requires_confirmation(editor):
    product = find_record(editor, "products", q="augmentin")

    response = put_record(editor, "products", product, substanceIds=product["substanceIds"][1:])

    assert response.json()["code"] == "acknowledgementRequired"


def test_removing_an_implied_code_requires_confirmation(editor):
    response = put_record(editor, "vocabulary", find_term(editor, "I11.0"), impliedCodes=[])

    assert response.json()["code"] == "acknowledgementRequired"


def test_removing_the_weekly_flag_requires_confirmation(editor):
    methotrexate = find_record(editor, "substances", q="methotrexate")

    response = put_record(editor, "substances", methotrexate, isUsuallyWeekly=False)

    assert response.json()["code"] == "acknowledgementRequired"


@pytest.mark.parametrize("changes", [{"synonyms": []}, {"nameEn": "Reactive airway disease"}])
def test_removing_a_name_of_a_term_requires_confirmation(editor, changes):
    response = put_record(editor, "vocabulary", find_term(editor, "J45"), **changes)

    assert response.json()["code"] == "acknowledgementRequired"


def test_renaming_a_term_to_its_synonym_requires_no_confirmation(editor):
    term = find_term(editor, "J45")
    changes = {"nameEn": term["synonyms"][0], "synonyms": [term["nameEn"], *term["synonyms"][1:]]}

    assert put_record(editor, "vocabulary", term, **changes).status_code == 200


def test_route_without_sections_cannot_be_assessed(editor, substance):
    response = put_record(
        editor, "substances", substance, assessedAdministrationRoutes=["oral"], **SOURCE
    )

    assert response.status_code == 422
    assert "no section for its assessed route oral" in response.json()["message"]


def test_route_other_cannot_be_assessed(editor, substance):
    response = put_record(
        editor, "substances", substance, assessedAdministrationRoutes=["other"], **SOURCE
    )

    assert "route other" in response.json()["message"]


@pytest.mark.usefixtures("assessed_substance")
def test_last_section_of_an_assessed_route_cannot_be_retired(editor, section):
    response = editor.delete(f"/admin/sections/{section['id']}", params=CONFIRMATION)

    assert response.json()["code"] == "conflict"


def test_retired_substance_is_grey(editor, doctor, assessed_substance, product):
    editor.delete(f"/admin/substances/{assessed_substance['id']}")

    assert screen_color(doctor, product["id"]) == "grey"


def test_retired_substance_keeps_its_alerts(editor, patient, assessed_substance, product):
    save_entry(patient, kind="condition", label="Asthma", code="J45")

    editor.delete(f"/admin/substances/{assessed_substance['id']}")

    assert screen_color(patient, product["id"]) == "red"


@pytest.mark.parametrize("code", ["J45", "N18", "smoking", "penicillins", "anticoagulants"])
def test_term_in_use_cannot_be_retired(editor, code):
    response = editor.delete(f"/admin/vocabulary/{find_term(editor, code)['id']}")

    assert response.status_code == 409
    assert f"{code} is used by" in response.json()["message"]


def test_term_in_use_cannot_lose_all_its_kinds(editor):
    term = find_term(editor, "smoking")

    response = put_record(editor, "vocabulary", term, CONFIRMATION, kinds=[], quickPickKinds=[])

    assert response.json()["code"] == "conflict"


@pytest.mark.usefixtures("assessed_substance")
def test_retired_term_still_applies_to_existing_entries(editor, patient, product):
    body = build_term(code="Q99", category="condition", kinds=["condition"], impliedCodes=["J45"])
    term = create_record(editor, "vocabulary", body)
    save_entry(patient, kind="condition", label=term["nameEn"], code="Q99")

    response = editor.delete(f"/admin/vocabulary/{term['id']}")

    assert response.status_code == 200
    assert screen_color(patient, product["id"]) == "red"
