"""The columns of the Saudi FDA register, and the checks of a row that need no catalog."""

import re
from dataclasses import dataclass

from app.catalog.csv_files import CsvRow

REQUIRED_COLUMNS = {
    "register_number": "RegisterNumber",
    "trade_name": "Trade Name",
    "scientific_name": "Scientific Name",
    "strength": "Strength",
    "strength_unit": "StrengthUnit",
    "form": "PharmaceuticalForm",
    "route": "AdministrationRoute",
}
OPTIONAL_COLUMNS = {
    "trade_name_ar": "Trade Name Arabic",
    "scientific_name_ar": "Scientific Name Arabic",
    "status": "Authorization Status",
}
MAXIMUM_CELL_LENGTH = 2000
CURRENT_STATUSES = ["valid"]
RETIRED_STATUSES = ["suspended", "withdrawn", "cancelled", "revoked", "expired"]
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[\d.,]+E\+\d+", re.IGNORECASE)


class InvalidRowError(ValueError):
    pass


@dataclass(frozen=True)
class RegisterRow:
    register_number: str
    trade_name: str
    scientific_name: str
    strength: str
    strength_unit: str
    form: str
    route: str
    trade_name_ar: str = ""
    scientific_name_ar: str = ""
    status: str = ""

    @property
    def is_retired(self) -> bool:
        return self.status.casefold() in RETIRED_STATUSES

    def list_strength_values(self) -> list[str]:
        return [value.strip() for value in self.strength.split(",") if value.strip()]

    def format_strength(self) -> str:
        """Write "500, 125" with the unit "mg" as "500 mg/125 mg"."""
        values = self.list_strength_values()
        unit = self.strength_unit.replace("µg", "mcg")
        # "/" would be ambiguous beside a unit such as mg/ml, and unreadable in a long list.
        if "/" in unit or len(values) > 3:
            return f"{', '.join(values)} {unit}".strip() if values else ""
        return "/".join(f"{value} {unit}".strip().replace(" %", "%") for value in values)


def parse_row(csv_row: CsvRow) -> RegisterRow:
    if csv_row.has_extra_cells:
        raise InvalidRowError(
            "The row has more cells than the header: quote cells that have commas"
        )
    if any(len(cell) > MAXIMUM_CELL_LENGTH for cell in csv_row.cells.values()):
        raise InvalidRowError(f"A cell exceeds {MAXIMUM_CELL_LENGTH} characters")
    for key in ["register_number", "trade_name", "scientific_name"]:
        if not any(map(str.isalnum, csv_row.cells[key])):
            raise InvalidRowError(f"{REQUIRED_COLUMNS[key]} is empty")

    row = RegisterRow(**csv_row.cells)
    if not any(map(str.isdigit, row.register_number)):
        raise InvalidRowError(f"RegisterNumber '{row.register_number}' has no digit")
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(row.register_number):
        raise InvalidRowError(
            f"RegisterNumber '{row.register_number}' was rounded: format the column as text"
        )
    statuses = CURRENT_STATUSES + RETIRED_STATUSES
    if row.status and row.status.casefold() not in statuses:
        raise InvalidRowError(
            f"Authorization Status '{row.status}' is not one of {', '.join(statuses)}"
        )
    return row
