import codecs
import csv
import io

import pytest

from tests.support.records import create_timestamp, save_medication
from tests.support.reports import submit_report

EXPORT_PATH = "/admin/reaction-reports/export"


def fetch_rows(editor, **parameters):
    content = editor.get(EXPORT_PATH, params=parameters).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content, newline="")))


@pytest.mark.parametrize("path", ["/admin/reaction-reports", EXPORT_PATH])
def test_editor_sees_no_patient_identity(editor, patient, medication_id, path):
    report = submit_report(patient, medication_id)

    text = editor.get(path).text

    user = patient.user
    identifiers = [patient.user_id, user.email, user.display_name, medication_id, report["id"]]
    assert report["reference"] in text
    assert [identifier for identifier in identifiers if identifier in text] == []


def test_row_holds_the_report(editor, patient, medication_id):
    report = submit_report(patient, medication_id, onset="2026-03-14", serious=True)

    [row] = fetch_rows(editor)

    expected_cells = {
        "reference": report["reference"],
        "medicineName": "Augmentin",
        "substanceNames": "Amoxicillin + Clavulanic acid",
        "serious": "True",
        "outcome": "recovering",
        "onset": "2026-03-14",
        "onsetMonth": "2026-03",
    }
    assert {name: row[name] for name in expected_cells} == expected_cells


def test_export_starts_with_utf8_byte_order_mark(editor):
    assert editor.get(EXPORT_PATH).content.startswith(codecs.BOM_UTF8)


def test_arabic_quotes_and_line_breaks_stay_in_one_cell(editor, patient, medication_id):
    description = 'طفح "شديد", ثم;\r\n=حكة في الذراعين'
    submit_report(patient, medication_id, description=description)

    assert [row["description"] for row in fetch_rows(editor)] == [description]


@pytest.mark.parametrize("prefix", ["=", "+", "-", "@", "＝", "\u200f=", "\u200f ="])
def test_formula_like_cells_stay_text(editor, patient, prefix):
    text = f"{prefix}SUM(A1:A9)"
    submit_report(patient, save_medication(patient, freeName=text)["id"], description=text)

    [row] = fetch_rows(editor)

    assert (row["description"], row["medicineName"]) == (f"'{text}", f"'{text}")


def test_serious_filter_selects_serious_reports(editor, patient, medication_id):
    submit_report(patient, medication_id, serious=False)
    report = submit_report(patient, medication_id, serious=True)

    assert [row["reference"] for row in fetch_rows(editor, serious=True)] == [report["reference"]]


@pytest.mark.parametrize(("parameter", "expected_count"), [("since", 1), ("before", 0)])
def test_time_filter_applies_to_submission_time(
    editor, patient, medication_id, parameter, expected_count
):
    submit_report(patient, medication_id)

    assert len(fetch_rows(editor, **{parameter: create_timestamp(hours=-1)})) == expected_count
