from collections import Counter
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.catalog.csv_files import CsvRow, InvalidCsvError, read_csv_rows
from app.catalog.definitions import ProductDefinition
from app.catalog.enums import AdministrationRoute, RecordOrigin
from app.catalog.identifiers import derive_registered_product_id
from app.catalog.locking import lock_catalog
from app.catalog.models import Product, Substance
from app.catalog.names import index_names
from app.catalog.placeholders import (
    IS_PLACEHOLDER,
    load_substance_ids_by_name,
    reconcile_placeholders,
)
from app.catalog.register.ingredients import resolve_ingredients
from app.catalog.register.routes import map_dose_form, map_route
from app.catalog.register.rows import (
    OPTIONAL_COLUMNS,
    REQUIRED_COLUMNS,
    InvalidRowError,
    RegisterRow,
    parse_row,
)
from app.catalog.register.schemas import (
    ImportOptions,
    ImportReport,
    RowProblem,
    UnresolvedSubstance,
)
from app.core.clock import get_current_time
from app.core.events import EventType, publish_event

MAXIMUM_ROW_COUNT = 25_000
BATCH_SIZE = 1000


def import_register(session: Session, content: bytes, options: ImportOptions) -> ImportReport:
    """Create or update one product per valid row. Raises `InvalidCsvError` before any write."""
    lock_catalog(session)
    plan = _ImportPlan(
        options,
        _load_registered_products(session),
        load_substance_ids_by_name(session),
        ImportReport(is_dry_run=options.dry_run),
    )
    rows = read_csv_rows(content, REQUIRED_COLUMNS, OPTIONAL_COLUMNS)
    row_count = 0
    for row_count, csv_row in enumerate(rows, start=1):
        if row_count > MAXIMUM_ROW_COUNT:
            raise InvalidCsvError(f"The file has more than {MAXIMUM_ROW_COUNT} rows: split it")
        plan.add_row(csv_row)
    if row_count == 0:
        raise InvalidCsvError("The file has no rows below its header")
    if plan.changed_products and not options.dry_run:
        _write_placeholders(session, plan.placeholders)
        _write_products(session, plan.changed_products)
        reconcile_placeholders(session)
        publish_event(session, EventType.CATALOG, None)
    return plan.create_report()


@dataclass
class _ImportPlan:
    options: ImportOptions
    stored_products: dict[str, sa.RowMapping]
    substance_ids_by_name: dict[str, UUID]
    report: ImportReport
    changed_products: list[dict[str, Any]] = field(default_factory=list)
    placeholders: dict[UUID, Substance] = field(default_factory=dict)
    placeholder_counts: Counter[UUID] = field(default_factory=Counter)
    row_numbers: dict[str, int] = field(default_factory=dict)

    def add_row(self, csv_row: CsvRow) -> None:
        try:
            self.add_product(csv_row.number, parse_row(csv_row))
        except InvalidRowError as error:
            self.report.rejected_count += 1
            self.report.rejected_rows.append(
                RowProblem(row_number=csv_row.number, cause=str(error))
            )

    def add_product(self, row_number: int, row: RegisterRow) -> None:
        key = _normalize_register_number(row.register_number)
        if self.row_numbers.setdefault(key, row_number) != row_number:
            raise InvalidRowError(
                f"RegisterNumber '{row.register_number}' is also in row {self.row_numbers[key]}"
            )
        stored = self.stored_products.get(key)
        if stored and _is_curated(stored):
            self.report.preserved_count += 1
            return

        ingredients = resolve_ingredients(row, self.substance_ids_by_name)
        register_number = stored["register_number"] if stored else row.register_number
        definition = self.define_product(row, register_number, ingredients.substance_ids)
        if stored:
            self.check_removed_alerts(stored, definition)
            definition.name_ar = definition.name_ar or stored["name_ar"]
        for placeholder in ingredients.placeholders:
            self.placeholders.setdefault(placeholder.id, placeholder)
        self.placeholder_counts.update({item.id for item in ingredients.placeholders})
        if definition.route == AdministrationRoute.OTHER:
            cause = f"AdministrationRoute '{row.route}' with PharmaceuticalForm '{row.form}'"
            self.report.unmapped_route_rows.append(RowProblem(row_number=row_number, cause=cause))

        values = {
            "id": derive_registered_product_id(register_number),
            "origin": RecordOrigin.REGISTER,
            "retired_at": _get_retirement_time(row, stored),
            **dict(definition),
        }
        if stored is None:
            self.report.created_count += 1
        elif dict(stored) != values:
            self.report.updated_count += 1
        else:
            self.report.unchanged_count += 1
            return
        self.changed_products.append(values)

    def define_product(
        self, row: RegisterRow, register_number: str, substance_ids: list[UUID]
    ) -> ProductDefinition:
        route = map_route(row)
        try:
            return ProductDefinition(
                trade_name=row.trade_name,
                name_ar=row.trade_name_ar or None,
                substance_ids=substance_ids,
                strength=row.format_strength(),
                dose_form=map_dose_form(row, route),
                route=route,
                register_number=register_number,
                source_ref=self.options.source_ref,
                source_version=self.options.source_version,
            )
        except ValidationError as error:
            problem = error.errors()[0]
            field_name = to_camel(str(problem["loc"][0]))
            raise InvalidRowError(f"{field_name}: {problem['msg']}") from error

    def check_removed_alerts(self, stored: sa.RowMapping, definition: ProductDefinition) -> None:
        """Patients' lists refer to the stored product, so a mistyped row can clear their alerts."""
        if self.options.remove_alerts:
            return
        lost_ids = set(stored["substance_ids"]).difference(definition.substance_ids)
        if lost_ids and not lost_ids.isdisjoint(self.substance_ids_by_name.values()):
            change = "Scientific Name omits a substance of the stored product"
        elif stored["route"] not in (definition.route, AdministrationRoute.OTHER):
            change = f"The route changes from {stored['route']} to {definition.route}"
        else:
            return
        raise InvalidRowError(f"{change}: correct the row, or import it with removeAlerts=true")

    def create_report(self) -> ImportReport:
        self.report.unresolved_substances = [
            UnresolvedSubstance(name=self.placeholders[key].name_en, product_count=product_count)
            for key, product_count in self.placeholder_counts.most_common()
        ]
        return self.report


def _normalize_register_number(register_number: str) -> str:
    """A spreadsheet removes the leading zeros of a number."""
    return register_number.lstrip("0")


def _is_curated(product: sa.RowMapping) -> bool:
    """A retired starter product has left the starter files, so the register may take it over."""
    if product["origin"] == RecordOrigin.STARTER:
        return product["retired_at"] is None
    return bool(product["origin"] == RecordOrigin.EDITOR)


def _get_retirement_time(row: RegisterRow, stored: sa.RowMapping | None) -> datetime | None:
    stored_time = stored["retired_at"] if stored else None
    if not row.status:
        return stored_time
    return (stored_time or get_current_time()) if row.is_retired else None


def _load_registered_products(session: Session) -> dict[str, sa.RowMapping]:
    statement = sa.select(Product.__table__).where(col(Product.register_number).is_not(None))
    products = session.connection().execute(statement).mappings()
    return {_normalize_register_number(item["register_number"]): item for item in products}


def _write_placeholders(session: Session, placeholders: dict[UUID, Substance]) -> None:
    stored_ids = set(session.exec(select(Substance.id).where(IS_PLACEHOLDER)))
    new_placeholders = [item for item in placeholders.values() if item.id not in stored_ids]
    session.add_all(new_placeholders)
    index_names(session, new_placeholders)


def _write_products(session: Session, products: list[dict[str, Any]]) -> None:
    statement = insert(Product)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"], set_={name: statement.excluded[name] for name in products[0]}
    ).returning(Product)
    for start_index in range(0, len(products), BATCH_SIZE):
        batch = products[start_index : start_index + BATCH_SIZE]
        options = {"populate_existing": True, "render_nulls": True}
        index_names(session, session.scalars(upsert, batch, execution_options=options).all())
