from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query
from sqlmodel import or_

from app.admin.parameters import ListFilter, RemoveAlerts
from app.admin.records import (
    create_record,
    get_record,
    list_records,
    retire_record,
    update_record,
)
from app.admin.schemas import RuleRecord
from app.catalog.definitions import RuleDefinition, Slug
from app.catalog.models import InteractionRule
from app.core.dependencies import DatabaseSession
from app.core.schemas import Page

router = APIRouter(prefix="/rules")


@router.get("")
def list_rules(
    session: DatabaseSession,
    record_filter: ListFilter,
    code: Annotated[Slug | None, Query(description="The code of either side.")] = None,
) -> Page[RuleRecord]:
    conditions = (
        [or_(InteractionRule.code_a == code, InteractionRule.code_b == code)] if code else []
    )
    order = [InteractionRule.code_a, InteractionRule.code_b]
    return list_records(session, InteractionRule, RuleRecord, record_filter, conditions, order)


@router.post("", status_code=HTTPStatus.CREATED)
def create_rule(definition: RuleDefinition, session: DatabaseSession) -> RuleRecord:
    return RuleRecord.model_validate(create_record(session, InteractionRule, uuid4(), definition))


@router.get("/{id}")
def get_rule(id: UUID, session: DatabaseSession) -> RuleRecord:
    return RuleRecord.model_validate(get_record(session, InteractionRule, id))


@router.put("/{id}")
def update_rule(
    id: UUID,
    definition: RuleDefinition,
    session: DatabaseSession,
    remove_alerts: RemoveAlerts = False,
) -> RuleRecord:
    record = update_record(session, InteractionRule, id, definition, remove_alerts)
    return RuleRecord.model_validate(record)


@router.delete("/{id}")
def retire_rule(
    id: UUID, session: DatabaseSession, remove_alerts: RemoveAlerts = False
) -> RuleRecord:
    return RuleRecord.model_validate(retire_record(session, InteractionRule, id, remove_alerts))
