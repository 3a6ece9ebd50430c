from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.admin.parameters import ListFilter, NamePrefix, RemoveAlerts
from app.admin.records import (
    create_record,
    get_record,
    list_records,
    match_name,
    retire_record,
    update_record,
)
from app.admin.schemas import SubstanceRecord
from app.catalog.definitions import SubstanceDefinition
from app.catalog.identifiers import derive_substance_id
from app.catalog.models import Substance
from app.core.dependencies import DatabaseSession
from app.core.schemas import Page

router = APIRouter(prefix="/substances")


@router.get("")
def list_substances(
    session: DatabaseSession, record_filter: ListFilter, q: NamePrefix = None
) -> Page[SubstanceRecord]:
    conditions = [match_name(Substance, q)]
    order = [Substance.name_en]
    return list_records(session, Substance, SubstanceRecord, record_filter, conditions, order)


@router.post("", status_code=HTTPStatus.CREATED)
def create_substance(definition: SubstanceDefinition, session: DatabaseSession) -> SubstanceRecord:
    record_id = derive_substance_id(definition.code)
    return SubstanceRecord.model_validate(create_record(session, Substance, record_id, definition))


@router.get("/{id}")
def get_substance(id: UUID, session: DatabaseSession) -> SubstanceRecord:
    return SubstanceRecord.model_validate(get_record(session, Substance, id))


@router.put("/{id}")
def update_substance(
    id: UUID,
    definition: SubstanceDefinition,
    session: DatabaseSession,
    remove_alerts: RemoveAlerts = False,
) -> SubstanceRecord:
    record = update_record(session, Substance, id, definition, remove_alerts)
    return SubstanceRecord.model_validate(record)


@router.delete("/{id}")
def retire_substance(id: UUID, session: DatabaseSession) -> SubstanceRecord:
    """Its products become not assessed. Its sections and rules still alert."""
    return SubstanceRecord.model_validate(retire_record(session, Substance, id))
