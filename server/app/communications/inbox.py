"""Selects the communications of one patient or professional."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from fastapi import Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from app.accounts.models import Role, User
from app.catalog.models import Product, Substance
from app.communications.content import describe_communications
from app.communications.models import Communication, ReadReceipt
from app.communications.schemas import CommunicationPage, CommunicationResponse
from app.core.clock import get_current_date, get_current_time
from app.core.database import match_any, match_overlap
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.core.pagination import PageRange, fetch_page
from app.medications.models import Medication


class CurrentMedication(NamedTuple):
    id: UUID
    product_id: UUID
    substance_ids: Sequence[UUID]


def select_published_communications() -> SelectOfScalar[Communication]:
    return select(Communication).where(col(Communication.withdrawn_at).is_(None))


def load_inbox(
    session: Session, request: Request, user: User, page_range: PageRange
) -> CommunicationPage:
    statement = select_published_communications()
    medications = []
    if user.role == Role.PATIENT:
        medications = _load_current_medications(session, user)
        statement = statement.where(_match_medications(medications))

    latest_first = statement.order_by(col(Communication.published_at).desc(), col(Communication.id))
    communications, total_count = fetch_page(session, latest_first, page_range)
    contents = describe_communications(session, request, communications)
    read_times = _load_read_times(session, user, communications)
    items = [
        CommunicationResponse(
            **dict(content),
            read_at=read_times.get(communication.id),
            medication_ids=[item.id for item in medications if _applies_to(communication, item)],
        )
        for communication, content in zip(communications, contents, strict=True)
    ]
    unread_count = _count_unread(session, user, statement)
    return CommunicationPage(items=items, total_count=total_count, unread_count=unread_count)


def store_read_receipt(session: Session, user: User, communication_id: UUID) -> None:
    statement = select_published_communications().where(Communication.id == communication_id)
    if session.exec(statement).first() is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Communication {communication_id} is not published")
    session.exec(
        insert(ReadReceipt)
        .values(user_id=user.id, communication_id=communication_id, read_at=get_current_time())
        .on_conflict_do_nothing()
    )
    publish_event(session, EventType.COMMUNICATIONS, [user.id])


def _load_current_medications(session: Session, patient: User) -> list[CurrentMedication]:
    """Load the catalog medications that screening counts: until their washout period has ended."""
    washout_days = (
        select(func.max(Substance.washout_days))
        .where(col(Substance.id) == sa.any_(col(Product.substance_ids)))
        .scalar_subquery()
    )
    end_date = col(Medication.end_date)
    statement = (
        select(Medication.id, Product.id, Product.substance_ids)
        .join(Product)
        .where(
            Medication.patient_id == patient.id,
            col(Medication.deleted_at).is_(None),
            or_(end_date.is_(None), end_date + washout_days >= get_current_date(patient.time_zone)),
        )
        .order_by(col(Medication.id))
    )
    return [CurrentMedication(*row) for row in session.exec(statement)]


def _match_medications(medications: list[CurrentMedication]) -> sa.ColumnElement[bool]:
    product_ids = {item.product_id for item in medications}
    substance_ids = {substance_id for item in medications for substance_id in item.substance_ids}
    return or_(
        match_overlap(Communication.product_ids, product_ids),
        match_overlap(Communication.substance_ids, substance_ids),
    )


def _applies_to(communication: Communication, medication: CurrentMedication) -> bool:
    shares_substance = not set(communication.substance_ids).isdisjoint(medication.substance_ids)
    return shares_substance or medication.product_id in communication.product_ids


def _load_read_times(
    session: Session, user: User, communications: list[Communication]
) -> dict[UUID, datetime]:
    statement = select(ReadReceipt.communication_id, ReadReceipt.read_at).where(
        ReadReceipt.user_id == user.id,
        match_any(ReadReceipt.communication_id, [item.id for item in communications]),
    )
    return dict(session.exec(statement).all())


def _count_unread(session: Session, user: User, statement: SelectOfScalar[Communication]) -> int:
    is_read = sa.exists().where(
        col(ReadReceipt.user_id) == user.id, col(ReadReceipt.communication_id) == Communication.id
    )
    unread_communications = statement.where(~is_read).subquery()
    return session.exec(select(func.count()).select_from(unread_communications)).one()
