import pytest

from app.catalog.register import importer
from tests.support.catalog import (
    build_register,
    build_register_row,
    build_substance,
    create_record,
    find_product,
    find_record,
    import_rows,
    put_record,
    screen_color,
    upload_register,
)
from tests.support.communications import publish_communication
from tests.support.records import save_entry, save_medication

ROW = build_register_row()
REGISTER = build_register(ROW)


@pytest.fixture
def import_product(editor):
    def import_product(**overrides):
        assert import_rows(editor, build_register_row(**overrides))["rejectedRows"] == []
        return find_product(editor)

    return import_product


def list_substance_names(product):
    return [substance["nameEn"] for substance in product["substances"]]


def test_row_becomes_an_assessed_product(import_product):
    product = import_product()

    assert (product["tradeName"], product["strength"]) == ("TESTAMOX FORTE 500MG CAPS", "500 mg")
    assert (product["doseForm"], product["route"]) == ("capsule", "oral")
    assert product["isAssessed"]


@pytest.mark.parametrize(
    ("scientific_name", "expected_names", "is_assessed"),
    [
        ("AMOXICILLIN (AS TRIHYDRATE)", ["Amoxicillin"], True),
        ("ACETAMINOPHEN (PARACETAMOL)", ["Paracetamol"], True),
        ("VALSARTAN , AMLODIPINE", ["Valsartan", "Amlodipine"], True),
        ("VALSARTAN/AMLODIPINE", ["Valsartan", "Amlodipine"], True),
        ("AMOXICILLIN, NOVELINE", ["Amoxicillin", "Noveline"], False),
        ("AMOXICILLIN NOVELATE", ["Amoxicillin novelate"], False),
        ("ATENOLOL (WITH NOVELINE)", ["Atenolol", "Atenolol (with noveline)"], False),
        ("CO-X (ATENOLOL, NOVELINE)", ["Atenolol", "Co-x (atenolol, noveline)"], False),
        ("ANTIGEN TYPE 1,2,3", ["Antigen type 1,2,3"], False),
    ],
)
def test_no_ingredient_is_dropped_or_guessed(
    import_product, scientific_name, expected_names, is_assessed
):
    product = import_product(ScientificName=scientific_name)

    assert list_substance_names(product) == expected_names
    assert product["isAssessed"] == is_assessed


@pytest.mark.parametrize(
    ("route", "form", "expected_route"),
    [
        ("INTRAMUSCULAR, INTRAVENOUS", "POWDER, FOR SOLUTION", "injection"),
        ("Auricular (OTIC)", "Ear drops, solution", "otic"),
        ("Topical", "PATCH", "transdermal"),
        ("INTRATHECAL", "Solution", "other"),
        ("ORAL, RECTAL", "Solution", "other"),
        ("", "Tablet", "other"),
        ("Oral", "lyophilisate for solution for infusion", "other"),
        ("Topical", "ear-eye drops, solution", "other"),
    ],
)
def test_route_is_other_unless_certain(import_product, route, form, expected_route):
    product = import_product(
        TradeName="TESTAMOX", AdministrationRoute=route, PharmaceuticalForm=form
    )

    assert product["route"] == expected_route


def test_report_lists_unresolved_substances_and_unmapped_routes(editor):
    row = build_register_row(ScientificName="NOVELINE", AdministrationRoute="Dental")

    report = import_rows(editor, row)

    assert report["unresolvedSubstances"] == [{"name": "Noveline", "productCount": 1}]
    assert [problem["rowNumber"] for problem in report["unmappedRouteRows"]] == [2]


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"RegisterNumber": "900-1-21"}, "also in row 2"),
        ({"RegisterNumber": "N.A"}, "has no digit"),
        ({"RegisterNumber": "1.6E+09"}, "format the column as text"),
        ({"ScientificName": " , "}, "Scientific Name is empty"),
        ({"TradeName": "X" * 201}, "tradeName"),
        ({"Strength": "500, 125"}, "more values than"),
        ({"TradeName": "TESTAMOX+5ML SOLV.LIDOCAINE"}, "mentions lidocaine"),
        ({"AuthorizationStatus": "Pending"}, "Pending"),
    ],
)
def test_invalid_row_is_rejected_with_its_number_and_cause(editor, overrides, expected_cause):
    invalid_row = build_register_row(RegisterNumber="900-2-21") | overrides

    report = import_rows(editor, ROW, invalid_row)

    assert (report["createdCount"], report["rejectedCount"]) == (1, 1)
    assert report["rejectedRows"][0]["rowNumber"] == 3
    assert expected_cause in report["rejectedRows"][0]["cause"]


def test_row_with_an_unquoted_comma_is_rejected(editor):
    content = REGISTER.replace("AMOXICILLIN TRIHYDRATE", "AMOXICILLIN,CLAVULANIC ACID")

    assert "more cells" in upload_register(editor, content).json()["rejectedRows"][0]["cause"]


def test_dry_run_reports_the_same_and_writes_nothing(editor):
    report = import_rows(editor, ROW, dryRun=True)

    assert find_product(editor) is None
    assert report | {"isDryRun": False} == import_rows(editor, ROW)


def test_misspelled_dry_run_returns_422(editor):
    assert upload_register(editor, REGISTER, dry_run=True).status_code == 422


def test_second_import_changes_nothing(editor):
    row = build_register_row(ScientificName="NOVELINE", AuthorizationStatus="Suspended")
    import_rows(editor, row)

    report = import_rows(editor, row)

    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 1)


def test_decomposed_arabic_letters_are_the_same_name(editor):
    import_rows(editor, build_register_row(TradeNameArabic="\u0623موكس"))

    report = import_rows(editor, build_register_row(TradeNameArabic="\u0627\u0654موكس"))

    assert report["unchangedCount"] == 1


def test_changed_row_updates_its_product(editor, import_product):
    product = import_product()

    report = import_rows(editor, build_register_row(Strength="250"))

    assert report["updatedCount"] == 1
    assert find_product(editor) == product | {"strength": "250 mg"}


@pytest.mark.parametrize(
    "overrides",
    [
        {"ScientificName": "CEFALEXIN"},
        {"ScientificName": "AMOXICILIN TRIHYDRATE"},
        {"AdministrationRoute": "Vaginal"},
    ],
)
def test_row_that_removes_alerts_leaves_its_product_unchanged(editor, import_product, overrides):
    product = import_product()

    report = import_rows(editor, build_register_row(**overrides))

    assert "removeAlerts=true" in report["rejectedRows"][0]["cause"]
    assert find_product(editor) == product


def test_confirmed_row_replaces_a_substance(editor, import_product):
    import_product()

    import_rows(editor, build_register_row(ScientificName="CEFALEXIN"), removeAlerts=True)

    assert list_substance_names(find_product(editor)) == ["Cefalexin"]


def test_corrected_spelling_requires_no_confirmation(import_product):
    import_product(ScientificName="AMOXICILIN TRIHYDRATE", AdministrationRoute="Orl")

    assert import_product()["isAssessed"]


def test_row_without_an_arabic_name_keeps_the_stored_name(editor, import_product):
    import_product()

    import_product(TradeNameArabic="")

    assert find_product(editor, "تستاموكس") is not None


def test_register_number_without_its_leading_zero_is_the_same_product(editor):
    import_rows(editor, build_register_row(RegisterNumber="0900121"))

    assert import_rows(editor, build_register_row(RegisterNumber="900121"))["unchangedCount"] == 1


def test_suspended_product_is_not_searchable(import_product):
    import_product()

    assert import_product(AuthorizationStatus="Suspended") is None


def test_starter_product_keeps_its_curated_fields(editor):
    products = editor.get("/admin/products", params={"q": "augmentin"}).json()["items"]
    product = next(product for product in products if product["registerNumber"])

    report = import_rows(editor, build_register_row(RegisterNumber=product["registerNumber"]))

    assert report["preservedCount"] == 1
    assert editor.get(f"/admin/products/{product['id']}").json() == product


def test_import_keeps_a_change_by_an_editor(editor, import_product):
    import_product()
    put_record(editor, "products", find_record(editor, "products", q="testamox"), strength="1 g")

    assert import_product()["strength"] == "1 g"


def test_failure_after_the_first_write_imports_nothing(editor, monkeypatch):
    def raise_error(session):
        raise RuntimeError

    monkeypatch.setattr(importer, "reconcile_placeholders", raise_error)

    with pytest.raises(RuntimeError):
        upload_register(editor, REGISTER)

    assert find_product(editor) is None


@pytest.mark.parametrize("label", ["Testamox", "testamox forte", "تستاموكس"])
def test_allergy_to_an_imported_brand_resolves(import_product, patient, get_product_id, label):
    import_product()

    save_entry(patient, label=label)

    assert screen_color(patient, get_product_id("Augmentin")) == "red"


@pytest.mark.parametrize(
    ("label", "overrides"),
    [
        ("Iodine", {"ScientificName": "IODINE"}),
        ("Aspirin", {"TradeName": "ASPIRIN 400 WITH C", "ScientificName": "ASPIRIN, NOVELINE"}),
    ],
)
def test_import_leaves_a_typed_allergy_resolved(
    import_product, patient, get_product_id, label, overrides
):
    save_entry(patient, label=label)

    import_product(**overrides)

    assert screen_color(patient, get_product_id("Amoxil")) == "green"


def test_editing_an_imported_product_leaves_a_typed_allergy_resolved(
    editor, patient, get_product_id
):
    save_entry(patient, label="Aspirin")
    row = build_register_row(TradeName="ASPIRIN 400 WITH C", ScientificName="ASPIRIN, NOVELINE")
    import_rows(editor, row)

    put_record(editor, "products", find_record(editor, "products", origin="register"))

    assert screen_color(patient, get_product_id("Amoxil")) == "green"


def test_new_alias_replaces_the_placeholder(editor, import_product):
    import_product(ScientificName="AMOXICILLIN NOVELATE")
    substance = find_record(editor, "substances", q="amoxicillin", origin="starter")

    put_record(
        editor, "substances", substance, aliases=[*substance["aliases"], "amoxicillin novelate"]
    )

    assert list_substance_names(find_product(editor)) == ["Amoxicillin"]
    assert editor.get("/admin/substances", params={"origin": "register"}).json()["items"] == []


def test_new_substance_replaces_the_placeholder(editor, import_product):
    import_product(ScientificName="TESTAMINE")

    substance = create_record(editor, "substances", build_substance())

    assert find_product(editor)["substances"][0]["id"] == substance["id"]


def test_communication_follows_the_replacement_of_its_placeholder(editor, patient, import_product):
    product = import_product(ScientificName="TESTAMINE")
    save_medication(patient, productId=product["id"])
    publish_communication(editor, substanceIds=[product["substances"][0]["id"]])

    substance = create_record(editor, "substances", build_substance())

    communication = patient.get("/communications").json()["items"][0]
    assert communication["substances"][0]["id"] == substance["id"]


def test_placeholder_cannot_be_edited(editor, import_product):
    import_product(ScientificName="NOVELINE")

    response = put_record(editor, "substances", find_record(editor, "substances", q="noveline"))

    assert response.status_code == 409
