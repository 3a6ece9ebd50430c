import csv
import io
import unicodedata
from collections.abc import Iterable

from pydantic import JsonValue
from pydantic.alias_generators import to_camel

from app.reports.models import ReactionReport
from app.reports.schemas import EditorReactionReport

COLUMN_NAMES = [to_camel(field_name) for field_name in EditorReactionReport.model_fields]
FORMULA_PREFIXES = ("=", "+", "-", "@")


def export_reports(reports: Iterable[ReactionReport]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_NAMES)
    for report in reports:
        values = EditorReactionReport.model_validate(report).model_dump(mode="json").values()
        writer.writerow(escape_formula(_format_cell(value)) for value in values)
    # Without the byte order mark, Excel decodes the file in a legacy code page and garbles Arabic.
    return output.getvalue().encode("utf-8-sig")


def escape_formula(cell: str) -> str:
    """Prefix an apostrophe to a `cell` that a spreadsheet could evaluate."""
    # Spreadsheets can skip leading invisible characters, and accept full-width operators.
    visible_text = "".join(filter(str.isprintable, unicodedata.normalize("NFKC", cell))).lstrip()
    return f"'{cell}" if visible_text.startswith(FORMULA_PREFIXES) else cell


def _format_cell(value: JsonValue) -> str:
    if isinstance(value, list):
        return " + ".join(map(str, value))
    return "" if value is None else str(value)
