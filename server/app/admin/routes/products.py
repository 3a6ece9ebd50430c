from http import HTTPStatus
from uuid import UUID, uuid4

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
from app.admin.schemas import ProductRecord
from app.catalog.definitions import ProductDefinition
from app.catalog.identifiers import derive_registered_product_id
from app.catalog.models import Product
from app.core.dependencies import DatabaseSession
from app.core.schemas import Page

router = APIRouter(prefix="/products")


@router.get("")
def list_product_records(
    session: DatabaseSession, record_filter: ListFilter, q: NamePrefix = None
) -> Page[ProductRecord]:
    conditions = [match_name(Product, q)]
    order = [Product.trade_name]
    return list_records(session, Product, ProductRecord, record_filter, conditions, order)


@router.post("", status_code=HTTPStatus.CREATED)
def create_product_record(definition: ProductDefinition, session: DatabaseSession) -> ProductRecord:
    number = definition.register_number
    record_id = derive_registered_product_id(number) if number else uuid4()
    return ProductRecord.model_validate(create_record(session, Product, record_id, definition))


@router.get("/{id}")
def get_product_record(id: UUID, session: DatabaseSession) -> ProductRecord:
    return ProductRecord.model_validate(get_record(session, Product, id))


@router.put("/{id}")
def update_product_record(
    id: UUID,
    definition: ProductDefinition,
    session: DatabaseSession,
    remove_alerts: RemoveAlerts = False,
) -> ProductRecord:
    record = update_record(session, Product, id, definition, remove_alerts)
    return ProductRecord.model_validate(record)


@router.delete("/{id}")
def retire_product_record(id: UUID, session: DatabaseSession) -> ProductRecord:
    """It leaves search. Medications and prescriptions that have it are still screened."""
    return ProductRecord.model_validate(retire_record(session, Product, id))
