from uuid import uuid4

import pytest
import sqlalchemy as sa

from app.accounts.models import Role
from tests.support.catalog import (
    build_product,
    build_rule,
    build_section,
    build_substance,
    build_term,
    create_record,
    find_product,
    find_record,
    put_record,
    screen_color,
)
from tests.support.records import save_entry, save_medication

COLLECTIONS = ["substances", "products", "sections", "rules", "vocabulary"]


@pytest.mark.parametrize("role", [Role.PATIENT, Role.DOCTOR, Role.PHARMACIST])
def test_every_admin_route_refuses_other_roles(application, create_client, role):
    client = create_client(role)
    operations = [
        (method, path.format_map({"id": uuid4()}))
        for path, methods in application.openapi()["paths"].items()
        if path.startswith(tuple(f"/admin/{name}" for name in [*COLLECTIONS, "register-imports"]))
        for method in methods
    ]

    status_codes = {client.request(method, path).status_code for method, path in operations}

    assert status_codes == {403}


@pytest.mark.parametrize("path", ["/profile-entries", "/medications", "/assessments", "/patients"])
def test_editor_cannot_read_patient_data(editor, path):
    assert editor.get(path).status_code == 403


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_saving_a_starter_record_makes_the_editor_its_origin(editor, collection):
    record = find_record(editor, collection)

    put_record(editor, collection, record)

    assert editor.get(f"/admin/{collection}/{record['id']}").json() == record | {"origin": "editor"}


@pytest.mark.parametrize("collection", COLLECTIONS)
@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_unknown_id_returns_404(editor, method, collection):
    assert editor.request(method, f"/admin/{collection}/{uuid4()}").status_code == 404


def test_write_publishes_the_catalog_event(editor, connection):
    statements = []
    sa.event.listen(connection, "before_cursor_execute", lambda *call: statements.append(call[2:4]))

    create_record(editor, "rules", build_rule())

    assert any("pg_notify" in sql and "catalog" in str(values) for sql, values in statements)


def test_new_rule_reaches_the_next_screening(editor, doctor, get_product_id):
    product_ids = [get_product_id("Zyrtec"), get_product_id("Amoxil")]
    assert screen_color(doctor, *product_ids) == "green"

    create_record(editor, "rules", build_rule())

    assert screen_color(doctor, *product_ids) == "red"


def test_product_of_a_new_substance_is_grey(doctor, product):
    assert screen_color(doctor, product["id"]) == "grey"


@pytest.mark.usefixtures("assessed_substance")
def test_new_section_alerts_for_its_trigger(patient, product):
    assert screen_color(patient, product["id"]) == "green"

    save_entry(patient, kind="condition", label="Asthma", code="J45")

    assert screen_color(patient, product["id"]) == "red"


def test_renamed_product_is_found_by_its_new_name_only(editor, product):
    put_record(editor, "products", product, tradeName="Renamol")

    assert find_product(editor, "renamol")["id"] == product["id"]
    assert find_product(editor, "testol") is None


def test_retired_product_leaves_search_but_is_still_screened(editor, patient, product):
    save_medication(patient, productId=product["id"])
    save_entry(patient, label="Testol")

    editor.delete(f"/admin/products/{product['id']}")

    assert find_product(patient, "testol") is None
    assert patient.get("/assessments").json()["color"] == "red"
    assert patient.get(f"/products/{product['id']}").status_code == 200


def test_retired_record_is_listed_on_request(editor, product):
    editor.delete(f"/admin/products/{product['id']}")

    assert editor.get("/admin/products", params={"q": "testol"}).json()["items"] == []
    assert find_record(editor, "products", isRetired=True)["id"] == product["id"]


def test_update_restores_a_retired_record(editor, product):
    editor.delete(f"/admin/products/{product['id']}")

    assert put_record(editor, "products", product).json()["retiredAt"] is None


def test_section_change_clears_the_review_of_its_substance(editor, substance, section):
    put_record(editor, "substances", substance, reviewedAt="2027-01-01T00:00:00Z")

    put_record(editor, "sections", section, textEn="New text.")

    assert editor.get(f"/admin/substances/{substance['id']}").json()["reviewedAt"] is None


@pytest.mark.parametrize(
    ("collection", "body", "expected_text"),
    [
        ("substances", build_substance(classCodes=["no-such-class"]), "no-such-class"),
        ("substances", build_substance(code="penicillins"), "code penicillins"),
        ("substances", build_substance(code="latex"), "code latex"),
        ("substances", build_substance(aliases=["ACETAMINOPHEN"]), "paracetamol"),
        ("substances", build_substance(nameAr="اموكسيسيلين"), "amoxicillin"),
        ("substances", build_substance(washoutDay=3), "washoutDay"),
        ("vocabulary", build_term(code="warfarin"), "code warfarin"),
        ("vocabulary", build_term(synonyms=["Asthma"]), "J45"),
        ("vocabulary", build_term(impliedCodes=["Q99.9"]), "Q99.9"),
        ("rules", build_rule(codeB="no-such-substance"), "no-such-substance"),
        ("rules", build_rule(codeB="latex"), "latex"),
        ("rules", build_rule(codeB="cetirizine"), "can never match"),
        ("products", build_product([str(uuid4())]), "substanceIds has unknown ID"),
        ("sections", build_section(substanceId=str(uuid4())), "substanceId"),
        ("sections", build_section(productId=str(uuid4())), "productId"),
    ],
)
def test_invalid_record_is_rejected_by_name(editor, collection, body, expected_text):
    response = editor.post(f"/admin/{collection}", json=body)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]
    assert editor.get(f"/admin/{collection}", params={"origin": "editor"}).json()["items"] == []


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"conditionCodes": ["Q99.9"]}, "Q99.9"),
        ({"riskFactorTags": ["age-99"]}, "age-99"),
        ({"allergenCodes": ["smoking"]}, "smoking"),
        ({"type": "storage", "conditionCodes": ["J45"]}, "J45 can never match"),
    ],
)
def test_trigger_that_can_never_match_is_rejected(editor, substance, fields, expected_text):
    body = build_section(substanceId=substance["id"], **fields)

    response = editor.post("/admin/sections", json=body)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


def test_rule_on_a_class_without_members_is_rejected(editor):
    create_record(
        editor, "vocabulary", build_term(code="empty", category="substanceClass", kinds=[])
    )

    response = editor.post("/admin/rules", json=build_rule(codeB="empty"))

    assert "class empty has no members" in response.json()["message"]


def test_product_named_after_a_substance_that_it_lacks_is_rejected(editor, substance):
    body = build_product([substance["id"]], tradeName="Warfarin")

    assert "belongs to warfarin" in editor.post("/admin/products", json=body).json()["message"]


def test_existing_code_returns_409(editor):
    assert (
        editor.post("/admin/substances", json=build_substance(code="warfarin")).status_code == 409
    )


def test_code_cannot_change(editor, substance):
    response = put_record(editor, "substances", substance, code="other-code")

    assert response.status_code == 422
    assert "code cannot change" in response.json()["message"]
