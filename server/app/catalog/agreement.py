"""Measures how far screening agrees with a CSV of reference pairs."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlmodel import Session, col, func, select

from app.catalog.csv_files import CsvRow, InvalidCsvError, read_csv_rows
from app.catalog.enums import AdministrationRoute, DoseForm, RecordOrigin
from app.catalog.models import Product, Substance
from app.catalog.placeholders import load_substance_ids_by_name
from app.core.text import normalize_text
from app.screening.schemas import Color
from app.screening.service import screen_products
from app.screening.wording import Audience

UNSTATED_SEVERITY = "unstated"
ALERT_COLORS = {Color.RED, Color.ORANGE}
EXPECTED_COLORS_BY_SEVERITY = {
    "contraindicated": ALERT_COLORS,
    "critical": ALERT_COLORS,
    "major": ALERT_COLORS,
    "significant": ALERT_COLORS,
    "moderate": ALERT_COLORS,
    UNSTATED_SEVERITY: ALERT_COLORS,
    "minor": {Color.GREEN},
    "none": {Color.GREEN},
}


@dataclass(frozen=True)
class PairResult:
    row_number: int
    codes: tuple[str, str]
    severity: str
    color: Color
    is_agreement: bool


@dataclass
class AgreementReport:
    results: list[PairResult] = field(default_factory=list)
    skipped_row_count: int = 0


def measure_agreement(session: Session, content: bytes, *, require_red: bool) -> AgreementReport:
    """Screen each distinct pair of assessed substances. The database is left unchanged."""
    report = AgreementReport()
    ids_by_name = load_substance_ids_by_name(session)
    screened_pairs = set()
    with session.begin_nested() as savepoint:
        products = _create_products(session)
        columns = {"drug_a": "drug_a", "drug_b": "drug_b"}
        for row in read_csv_rows(content, columns, {"severity": "severity"}):
            substance_ids = {ids_by_name.get(normalize_text(row.cells[key])) for key in columns}
            pair = [products[key] for key in substance_ids if key is not None and key in products]
            pair_key = (frozenset(substance_ids), _read_severity(row))
            if len(pair) < 2 or pair_key in screened_pairs:
                report.skipped_row_count += 1
                continue
            screened_pairs.add(pair_key)
            report.results.append(_screen_pair(session, row, pair, require_red))
        savepoint.rollback()
    return report


def format_report(report: AgreementReport) -> Iterator[str]:
    results_by_severity = defaultdict(list)
    for result in report.results:
        results_by_severity[result.severity].append(result)
        if not result.is_agreement:
            pair = " + ".join(result.codes)
            yield f"Row {result.row_number}: {pair} ({result.severity}) is {result.color}"
    for severity, results in sorted(results_by_severity.items()):
        agreement_count = sum(result.is_agreement for result in results)
        color_counts = Counter(result.color for result in results)
        colors = ", ".join(f"{color_counts[color]} {color}" for color in Color)
        share = agreement_count / len(results)
        yield f"Severity {severity}: {agreement_count}/{len(results)} agree, {share:.1%} ({colors})"
    yield f"Skipped rows (repeated, or not two assessed substances): {report.skipped_row_count}"


def _create_products(session: Session) -> dict[UUID, Product]:
    """Create a product of each substance alone, since some are sold only in combinations."""
    substances = select(Substance).where(
        col(Substance.retired_at).is_(None),
        func.cardinality(Substance.assessed_administration_routes) > 0,
    )
    products = {
        substance.id: Product(
            id=uuid4(),
            origin=RecordOrigin.EDITOR,
            trade_name=substance.code,
            substance_ids=[substance.id],
            strength="",
            dose_form=DoseForm.OTHER,
            # Systemic routes are declared first.
            route=next(
                route
                for route in AdministrationRoute
                if route in substance.assessed_administration_routes
            ),
            source_ref="",
            source_version="",
        )
        for substance in session.exec(substances)
    }
    session.add_all(products.values())
    session.flush()
    return products


def _read_severity(row: CsvRow) -> str:
    severity = row.cells.get("severity", "").casefold() or UNSTATED_SEVERITY
    if severity not in EXPECTED_COLORS_BY_SEVERITY:
        severities = ", ".join(EXPECTED_COLORS_BY_SEVERITY)
        raise InvalidCsvError(f"Row {row.number}: severity '{severity}' is not one of {severities}")
    return severity


def _screen_pair(
    session: Session, row: CsvRow, pair: list[Product], require_red: bool
) -> PairResult:
    severity = _read_severity(row)
    expected_colors = EXPECTED_COLORS_BY_SEVERITY[severity]
    if require_red:
        expected_colors = expected_colors - {Color.ORANGE}
    color = screen_products(session, [product.id for product in pair], Audience.PROFESSIONAL).color
    first_code, second_code = sorted(product.trade_name for product in pair)
    codes = (first_code, second_code)
    return PairResult(row.number, codes, severity, color, color in expected_colors)
