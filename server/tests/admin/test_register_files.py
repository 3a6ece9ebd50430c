import pytest

from app.catalog.register import importer
from app.core.body_limit import MAXIMUM_UPLOAD_BYTES
from tests.support.catalog import (
    build_register,
    build_register_row,
    find_product,
    import_rows,
    upload_register,
)

ROW = build_register_row()
REGISTER = build_register(ROW)


@pytest.mark.parametrize(
    "content",
    [
        "\ufeff" + REGISTER,
        build_register(ROW, delimiter=";"),
        build_register(ROW, delimiter="\t"),
        REGISTER.replace("TradeName,", " trade name ,").replace("Strength,", "STRENGTH,"),
        REGISTER.replace("\r\n", "\r"),
        REGISTER.replace("\r\n", ",,\r\n,,,\r\n\r\n"),
        "Registered products\r\n\r\n" + REGISTER,
    ],
    ids=["bom", "semicolons", "tabs", "header-case", "cr", "empty-rows", "title-rows"],
)
def test_spreadsheet_variant_gives_the_same_product(editor, content):
    import_rows(editor, ROW)

    report = upload_register(editor, content).json()

    assert (report["unchangedCount"], report["rejectedCount"]) == (1, 0)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (REGISTER.encode("cp1256"), "CSV UTF-8"),
        (REGISTER.encode("utf-16"), "CSV UTF-8"),
        (REGISTER + "\x00", "NUL"),
        (build_register(), "no rows"),
        ("", "lacks the columns RegisterNumber"),
        (REGISTER.replace("AdministrationRoute", "Way"), "lacks the columns AdministrationRoute"),
        (REGISTER.replace("TradeNameArabic", "Trade Name"), "more than one column Trade Name"),
        (REGISTER + '900-2-21,"unterminated\r\n', "Row 3 is not valid CSV"),
    ],
    ids=[
        "cp1256",
        "utf-16",
        "nul",
        "header-only",
        "empty",
        "missing-column",
        "repeated-column",
        "open-quote",
    ],
)
def test_unreadable_file_returns_422_and_imports_nothing(editor, content, expected_message):
    response = upload_register(editor, content)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
    assert find_product(editor) is None


def test_too_many_rows_return_422(editor):
    content = REGISTER + "x\r\n" * importer.MAXIMUM_ROW_COUNT

    assert "more than 25000 rows" in upload_register(editor, content).json()["message"]


def test_file_over_the_size_limit_returns_413(editor):
    assert upload_register(editor, b"x" * (MAXIMUM_UPLOAD_BYTES + 1)).status_code == 413
