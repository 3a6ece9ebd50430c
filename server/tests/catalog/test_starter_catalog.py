import shutil

import pytest
from sqlmodel import delete, select

from app.catalog.models import (
    CatalogName,
    InteractionRule,
    Product,
    SafetySection,
    Substance,
    VocabularyTerm,
)
from app.catalog.starter.loader import InvalidCatalogError, load_starter_catalog
from app.catalog.starter.reader import CONTENT_DIRECTORY, read_starter_catalog
from app.catalog.starter.validation import find_catalog_problems
from tests.support.catalog import (
    build_register_row,
    build_rule,
    build_section,
    build_substance,
    create_record,
    find_product,
    find_record,
    import_rows,
    put_record,
)

CONFIRMATION = {"removeAlerts": True}
MODELS = [CatalogName, SafetySection, InteractionRule, Product, Substance, VocabularyTerm]


@pytest.fixture
def content_directory(tmp_path):
    return shutil.copytree(CONTENT_DIRECTORY, tmp_path / "content")


def replace_text(path, old_text, new_text):
    path.write_text(path.read_text().replace(old_text, new_text, 1))


def append_class(content_directory):
    with (content_directory / "classes.yaml").open("a") as file:
        file.write(
            "- {code: test-class, nameEn: Test class, nameAr: فئة اختبار, isAllergen: true,\n"
            "   members: [warfarin]}\n"
        )


def read_tables(session):
    tables = [model.__table__ for model in MODELS]
    connection = session.connection()
    return [connection.execute(item.select().order_by(*item.primary_key)).all() for item in tables]


def clear_catalog(session):
    for model in MODELS:
        session.exec(delete(model))


def test_starter_catalog_has_no_problems():
    assert find_catalog_problems(read_starter_catalog(CONTENT_DIRECTORY)) == []


def test_starter_catalog_has_150_assessed_substances(session):
    routes = session.exec(select(Substance.assessed_administration_routes))

    assert sum(map(bool, routes)) == 150


def test_second_load_changes_nothing(session):
    expected_tables = read_tables(session)

    load_starter_catalog(session)

    assert read_tables(session) == expected_tables


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("conditionCodes: [", "conditionCodes: [Q99.9, ", "unknown code Q99.9"),
        ("conditionCodes:", "conditionCode:", "conditionCode"),
        ("aliases: [", "aliases: [acetaminophen, ", "name 'acetaminophen'"),
        ("Routes: [oral", "Routes: [otic, oral", "no section for its assessed route otic"),
    ],
)
def test_invalid_file_fails_the_load_by_name(
    session, content_directory, old_text, new_text, expected_message
):
    replace_text(content_directory / "substances/warfarin.yaml", old_text, new_text)

    with pytest.raises(InvalidCatalogError, match=rf"(?s)warfarin\.yaml: .*{expected_message}"):
        load_starter_catalog(session, content_directory)


def test_load_retires_a_product_that_left_the_files(session, editor, content_directory):
    path = content_directory / "substances/cetirizine.yaml"
    lines = path.read_text().splitlines()
    path.write_text("\n".join(line for line in lines if "tradeName: Zyrtec" not in line))

    load_starter_catalog(session, content_directory)

    assert find_product(editor, "zyrtec") is None


def test_load_keeps_every_change_by_an_editor(session, editor):
    changes_by_collection = {
        "substances": {"washoutDays": 400},
        "products": {"strength": "7 mg"},
        "sections": {"textEn": "Edited."},
        "rules": {"monitoringEn": "Edited."},
        "vocabulary": {"nameEn": "Edited"},
    }
    for collection, changes in changes_by_collection.items():
        record = find_record(editor, collection)
        response = put_record(editor, collection, record, CONFIRMATION, **changes)
        assert response.status_code == 200
    editor.delete(f"/admin/products/{find_record(editor, 'products', q='zyrtec')['id']}")
    expected_tables = read_tables(session)

    load_starter_catalog(session)

    assert read_tables(session) == expected_tables


def test_load_fails_when_a_name_belongs_to_a_substance_of_an_editor(
    session, editor, content_directory
):
    create_record(editor, "substances", build_substance())
    replace_text(
        content_directory / "substances/warfarin.yaml", "aliases: [", "aliases: [testamine, "
    )

    with pytest.raises(InvalidCatalogError, match="both testamine and warfarin"):
        load_starter_catalog(session, content_directory)


def test_load_fails_when_it_leaves_an_edited_substance_without_sections(
    session, editor, content_directory
):
    put_record(editor, "substances", find_record(editor, "substances", q="diclofenac"))
    path = content_directory / "substances/diclofenac.yaml"
    path.write_text(path.read_text().replace("topical", "otic"))

    with pytest.raises(InvalidCatalogError, match="no section for its assessed route topical"):
        load_starter_catalog(session, content_directory)


def test_load_adds_an_edited_substance_to_a_new_class(session, editor, content_directory):
    put_record(editor, "substances", find_record(editor, "substances", q="warfarin"))
    append_class(content_directory)

    load_starter_catalog(session, content_directory)

    assert "test-class" in find_record(editor, "substances", q="warfarin")["classCodes"]


def test_load_reports_a_class_that_an_editor_removed(session, editor):
    warfarin = find_record(editor, "substances", q="warfarin")
    class_codes = [code for code in warfarin["classCodes"] if code != "anticoagulants"]
    put_record(editor, "substances", warfarin, CONFIRMATION, classCodes=class_codes)

    warnings = load_starter_catalog(session)

    assert warnings == ["warfarin was edited and lacks the classes anticoagulants"]


def test_load_fails_when_it_removes_the_class_of_an_editors_rule(
    session, editor, content_directory
):
    append_class(content_directory)
    load_starter_catalog(session, content_directory)
    create_record(editor, "rules", build_rule(codeA="test-class"))

    with pytest.raises(InvalidCatalogError, match="codeA has unknown code test-class"):
        load_starter_catalog(session)


def test_load_fails_when_it_removes_the_trigger_of_an_editors_section(
    session, editor, content_directory
):
    append_class(content_directory)
    load_starter_catalog(session, content_directory)
    substance_id = find_record(editor, "substances", q="cetirizine")["id"]
    section = build_section(substanceId=substance_id, allergenCodes=["test-class"])
    create_record(editor, "sections", section)

    with pytest.raises(InvalidCatalogError, match="allergenCodes has unknown code test-class"):
        load_starter_catalog(session)


def test_load_before_or_after_an_import_gives_the_same_catalog(session, editor):
    starter_number = session.exec(
        select(Product.register_number).order_by(Product.register_number)
    ).first()
    rows = [
        build_register_row(),
        build_register_row(RegisterNumber="900-2-21", ScientificName="IODINE, NOVELINE"),
        build_register_row(RegisterNumber=starter_number),
    ]
    import_rows(editor, *rows)
    expected_tables = read_tables(session)
    clear_catalog(session)

    import_rows(editor, *rows)
    load_starter_catalog(session)

    assert read_tables(session) == expected_tables
