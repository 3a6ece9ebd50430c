from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlmodel import Session, func, select

from app.core.schemas import ApiSchema

EVENT_CHANNEL = "tiryaq_events"


class EventType(StrEnum):
    """What a client should refetch. An event carries no health data."""

    ACCOUNT = "account"
    RECORDS = "records"
    GRANTS = "grants"
    SHARED_PATIENTS = "sharedPatients"
    CATALOG = "catalog"
    COMMUNICATIONS = "communications"


class Event(ApiSchema):
    type: EventType
    user_ids: list[UUID] | None


def publish_event(session: Session, event_type: EventType, user_ids: Iterable[UUID] | None) -> None:
    """Notify `user_ids`, or every user when it is None, once the transaction commits."""
    event = Event(type=event_type, user_ids=None if user_ids is None else list(user_ids))
    session.exec(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
