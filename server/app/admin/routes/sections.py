from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from app.admin.parameters import ListFilter, RemoveAlerts
from app.admin.records import (
    create_record,
    get_record,
    list_records,
    retire_record,
    update_record,
)
from app.admin.schemas import SectionRecord
from app.catalog.definitions import SectionDefinition
from app.catalog.models import SafetySection
from app.core.dependencies import DatabaseSession
from app.core.schemas import Page

router = APIRouter(prefix="/sections")


@router.get("")
def list_sections(
    session: DatabaseSession,
    record_filter: ListFilter,
    substance_id: Annotated[UUID | None, Query(alias="substanceId")] = None,
    product_id: Annotated[UUID | None, Query(alias="productId")] = None,
) -> Page[SectionRecord]:
    conditions = []
    if substance_id:
        conditions.append(SafetySection.substance_id == substance_id)
    if product_id:
        conditions.append(SafetySection.product_id == product_id)
    order = [SafetySection.substance_id, SafetySection.product_id, SafetySection.position]
    return list_records(session, SafetySection, SectionRecord, record_filter, conditions, order)


@router.post("", status_code=HTTPStatus.CREATED)
def create_section(definition: SectionDefinition, session: DatabaseSession) -> SectionRecord:
    return SectionRecord.model_validate(create_record(session, SafetySection, uuid4(), definition))


@router.get("/{id}")
def get_section(id: UUID, session: DatabaseSession) -> SectionRecord:
    return SectionRecord.model_validate(get_record(session, SafetySection, id))


@router.put("/{id}")
def update_section(
    id: UUID,
    definition: SectionDefinition,
    session: DatabaseSession,
    remove_alerts: RemoveAlerts = False,
) -> SectionRecord:
    record = update_record(session, SafetySection, id, definition, remove_alerts)
    return SectionRecord.model_validate(record)


@router.delete("/{id}")
def retire_section(
    id: UUID, session: DatabaseSession, remove_alerts: RemoveAlerts = False
) -> SectionRecord:
    return SectionRecord.model_validate(retire_record(session, SafetySection, id, remove_alerts))
