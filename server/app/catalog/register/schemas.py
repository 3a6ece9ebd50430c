from pydantic import ConfigDict

from app.catalog.definitions import Name
from app.core.schemas import ApiSchema


class ImportOptions(ApiSchema):
    # A misspelled dryRun would otherwise write to the catalog.
    model_config = ConfigDict(extra="forbid", validate_by_name=False)

    dry_run: bool = False
    remove_alerts: bool = False
    """Accepts rows that remove a substance from a stored product or change its route."""
    source_ref: Name = "Saudi FDA register"
    source_version: Name = "undated"


class RowProblem(ApiSchema):
    row_number: int
    """As a spreadsheet shows it: the first row of the file is 1."""
    cause: str


class UnresolvedSubstance(ApiSchema):
    name: str
    product_count: int


class ImportReport(ApiSchema):
    is_dry_run: bool
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    preserved_count: int = 0
    """Rows whose product belongs to the starter catalog or was changed by an editor."""
    rejected_count: int = 0
    rejected_rows: list[RowProblem] = []
    unmapped_route_rows: list[RowProblem] = []
    """Accepted rows that have the route `other`, so that their products are not assessed."""
    unresolved_substances: list[UnresolvedSubstance] = []
    """Ingredients that match no name or alias, most frequent first."""
