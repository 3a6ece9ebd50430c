from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from app.admin.parameters import ListFilter, NamePrefix, RemoveAlerts
from app.admin.records import (
    create_record,
    get_record,
    list_records,
    match_name,
    retire_record,
    update_record,
)
from app.admin.schemas import TermRecord
from app.catalog.definitions import TermDefinition
from app.catalog.enums import TermCategory
from app.catalog.identifiers import derive_term_id
from app.catalog.models import VocabularyTerm
from app.core.dependencies import DatabaseSession
from app.core.schemas import Page

router = APIRouter(prefix="/vocabulary")


@router.get("")
def list_terms(
    session: DatabaseSession,
    record_filter: ListFilter,
    q: NamePrefix = None,
    category: TermCategory | None = None,
) -> Page[TermRecord]:
    conditions = [match_name(VocabularyTerm, q)]
    if category:
        conditions.append(col(VocabularyTerm.category) == category)
    order = [VocabularyTerm.code]
    return list_records(session, VocabularyTerm, TermRecord, record_filter, conditions, order)


@router.post("", status_code=HTTPStatus.CREATED)
def create_term(definition: TermDefinition, session: DatabaseSession) -> TermRecord:
    record_id = derive_term_id(definition.code)
    return TermRecord.model_validate(create_record(session, VocabularyTerm, record_id, definition))


@router.get("/{id}")
def get_term(id: UUID, session: DatabaseSession) -> TermRecord:
    return TermRecord.model_validate(get_record(session, VocabularyTerm, id))


@router.put("/{id}")
def update_term(
    id: UUID,
    definition: TermDefinition,
    session: DatabaseSession,
    remove_alerts: RemoveAlerts = False,
) -> TermRecord:
    record = update_record(session, VocabularyTerm, id, definition, remove_alerts)
    return TermRecord.model_validate(record)


@router.delete("/{id}")
def retire_term(id: UUID, session: DatabaseSession) -> TermRecord:
    """It leaves the picker. Profile entries that have it are still screened."""
    return TermRecord.model_validate(retire_record(session, VocabularyTerm, id))
