"""Reads named columns from a CSV file, as spreadsheets save it."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator, Mapping
from itertools import islice
from typing import NamedTuple

DELIMITERS = ",;\t"
MAXIMUM_HEADER_LINE_NUMBER = 20


class InvalidCsvError(ValueError):
    pass


class CsvRow(NamedTuple):
    number: int
    """As a spreadsheet shows it: the first row of the file is 1."""
    cells: dict[str, str]
    has_extra_cells: bool


def read_csv_rows(
    content: bytes, required_columns: Mapping[str, str], optional_columns: Mapping[str, str]
) -> Iterator[CsvRow]:
    """Yield the non-empty rows below the header. The mappings are from cell key to column title."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidCsvError('The file is not UTF-8 text: save it as "CSV UTF-8"') from error
    if "\x00" in text:
        raise InvalidCsvError('The file contains NUL bytes: save it as "CSV UTF-8"')

    lines = io.StringIO(unicodedata.normalize("NFC", text), newline="")
    row_number = 0
    try:
        row_number, delimiter, header = _find_header(lines, list(required_columns.values()))
        indexes = _index_columns(header, {**required_columns, **optional_columns})
        for values in csv.reader(lines, delimiter=delimiter, strict=True):
            row_number += 1
            if any(map(str.strip, values)):
                values += [""] * (len(header) - len(values))
                cells = {key: " ".join(values[index].split()) for key, index in indexes.items()}
                yield CsvRow(row_number, cells, any(map(str.strip, values[len(header) :])))
    except csv.Error as error:
        raise InvalidCsvError(f"Row {row_number + 1} is not valid CSV: {error}") from error


def _find_header(lines: Iterator[str], titles: list[str]) -> tuple[int, str, list[str]]:
    """Consume `lines` through the header. Return its row number, delimiter and normalized cells."""
    fewest_missing_titles = titles
    for row_number, line in enumerate(islice(lines, MAXIMUM_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            header = [
                _normalize_title(cell) for cell in next(csv.reader([line], delimiter=delimiter))
            ]
            missing_titles = [title for title in titles if _normalize_title(title) not in header]
            if not missing_titles:
                return row_number, delimiter, header
            fewest_missing_titles = min(fewest_missing_titles, missing_titles, key=len)
    raise InvalidCsvError(f"The header row lacks the columns {', '.join(fewest_missing_titles)}")


def _index_columns(header: list[str], columns: Mapping[str, str]) -> dict[str, int]:
    indexes = {}
    for key, title in columns.items():
        if header.count(_normalize_title(title)) > 1:
            raise InvalidCsvError(f"The header row has more than one column {title}")
        if _normalize_title(title) in header:
            indexes[key] = header.index(_normalize_title(title))
    return indexes


def _normalize_title(title: str) -> str:
    return re.sub(r"[\W_]", "", title.casefold())
