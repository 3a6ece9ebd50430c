"""The read and write operations that every kind of catalog record shares."""

from typing import Any, TypeVar
from uuid import UUID

import sqlalchemy as sa
from pydantic.alias_generators import to_camel
from sqlmodel import Session, col, select, update

from app.admin.checks import find_dependents, find_record_problems
from app.admin.parameters import RecordFilter
from app.admin.removed_alerts import list_removed_alerts
from app.admin.schemas import RecordMetadata
from app.catalog.definitions import Definition
from app.catalog.enums import RecordOrigin
from app.catalog.locking import lock_catalog
from app.catalog.models import (
    CatalogName,
    CatalogRecord,
    Product,
    SafetySection,
    Substance,
)
from app.catalog.names import NamedRecord, index_names, match_name_prefix
from app.catalog.placeholders import reconcile_placeholders
from app.catalog.references import KnownCodes
from app.catalog.stored_references import load_known_codes
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.core.pagination import fetch_page
from app.core.schemas import Page
from app.core.text import normalize_text

RecordT = TypeVar("RecordT", bound=CatalogRecord)
ResponseT = TypeVar("ResponseT", bound=RecordMetadata)

# IDs are derived from codes and register numbers, and profile entries store codes.
IMMUTABLE_FIELDS = {"code", "category", "register_number", "substance_id", "product_id"}


def list_records(
    session: Session,
    model: type[CatalogRecord],
    response_type: type[ResponseT],
    record_filter: RecordFilter,
    conditions: list[Any],
    order: list[Any],
) -> Page[ResponseT]:
    statement = select(model).where(
        col(model.retired_at).is_not(None) == record_filter.is_retired, *conditions
    )
    if record_filter.origin:
        statement = statement.where(model.origin == record_filter.origin)
    ordered_statement = statement.order_by(*order, col(model.id))
    records, total_count = fetch_page(session, ordered_statement, record_filter.page_range)
    items = [response_type.model_validate(record) for record in records]
    return Page(items=items, total_count=total_count)


def match_name(model: type[CatalogRecord], prefix: str | None) -> sa.ColumnElement[bool]:
    if prefix is None:
        return sa.true()
    owner_ids = select(CatalogName.owner_id).where(match_name_prefix(normalize_text(prefix)))
    return col(model.id).in_(owner_ids)


def get_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {record_id} does not exist")
    return record


def create_record(
    session: Session, model: type[RecordT], record_id: UUID, definition: Definition
) -> RecordT:
    lock_catalog(session)
    if session.get(model, record_id):
        message = f"{model.__name__} {record_id} already has this code or registerNumber"
        raise ApiError(ErrorCode.CONFLICT, message)
    record = model(id=record_id, origin=RecordOrigin.EDITOR, **dict(definition))
    previous_codes = load_known_codes(session)
    _save_record(session, record, previous_codes)
    return record


def update_record(
    session: Session,
    model: type[RecordT],
    record_id: UUID,
    definition: Definition,
    can_remove_alerts: bool,
) -> RecordT:
    """Replace the record's fields. A retired record becomes current again."""
    record = _get_editable_record(session, model, record_id)
    for name, value in definition:
        if name in IMMUTABLE_FIELDS and value != getattr(record, name):
            message = f"{to_camel(name)} cannot change from {getattr(record, name)} to {value}"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message)
    removed_alerts = list_removed_alerts(record, definition)
    previous_codes = load_known_codes(session)
    record.sqlmodel_update({**dict(definition), "retired_at": None})
    _save_record(session, record, previous_codes)
    _require_confirmation(removed_alerts, can_remove_alerts)
    return record


def retire_record(
    session: Session, model: type[RecordT], record_id: UUID, can_remove_alerts: bool = False
) -> RecordT:
    record = _get_editable_record(session, model, record_id)
    removed_alerts = list_removed_alerts(record, None)
    previous_codes = load_known_codes(session)
    record.retired_at = record.retired_at or get_current_time()
    _save_record(session, record, previous_codes)
    _require_confirmation(removed_alerts, can_remove_alerts)
    return record


def _get_editable_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    lock_catalog(session)
    record = get_record(session, model, record_id)
    if isinstance(record, Substance) and record.origin == RecordOrigin.REGISTER:
        raise ApiError(
            ErrorCode.CONFLICT,
            f"'{record.name_en}' is a register placeholder: create a substance with this name, "
            "or add it to the aliases of one",
        )
    return record


def _save_record(session: Session, record: CatalogRecord, previous_codes: KnownCodes) -> None:
    """Write `record`, then check the resulting catalog. An error rolls the transaction back."""
    if isinstance(record, SafetySection):
        _require_owner(session, record)
    record.origin = RecordOrigin.EDITOR
    session.add(record)
    session.flush()
    if record.retired_at is None and (problems := find_record_problems(session, record)):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "; ".join(problems))
    if dependents := find_dependents(session, record, previous_codes):
        raise ApiError(ErrorCode.CONFLICT, "; ".join(dependents))

    if isinstance(record, NamedRecord):
        index_names(session, [record])
        reconcile_placeholders(session)
    if isinstance(record, SafetySection):
        # `reviewed_at` applied to the previous sections.
        owner = update(Substance).where(col(Substance.id) == record.substance_id)
        session.exec(owner.values(reviewed_at=None))
    publish_event(session, EventType.CATALOG, None)


def _require_owner(session: Session, section: SafetySection) -> None:
    if section.product_id and not session.get(Product, section.product_id):
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"productId {section.product_id} is unknown")
    if section.substance_id:
        substance = session.get(Substance, section.substance_id)
        if substance is None or substance.origin == RecordOrigin.REGISTER:
            message = f"substanceId {section.substance_id} is unknown or a register placeholder"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message)


def _require_confirmation(removed_alerts: list[str], can_remove_alerts: bool) -> None:
    if removed_alerts and not can_remove_alerts:
        raise ApiError(
            ErrorCode.ACKNOWLEDGEMENT_REQUIRED,
            f"The change can remove alerts: {'; '.join(removed_alerts)}. "
            "Repeat the request with removeAlerts=true to confirm it",
        )
