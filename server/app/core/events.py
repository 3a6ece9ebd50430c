from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlmodel import Session, func, select

from app.core.schemas import ApiSchema

EVENT_CHANNEL = "tiryaq_events"
# The key in `Session.info` of the login session that made the request.
LOGIN_SESSION_INFO_KEY = "login_session_id"
# A NOTIFY payload must be under 8000 bytes, and each user ID takes 39.
MAXIMUM_USER_IDS_PER_EVENT = 190


class EventType(StrEnum):
    """What a client should refetch. An event carries no health data."""

    ACCOUNT = "account"
    RECORDS = "records"
    GRANTS = "grants"
    SHARED_PATIENTS = "sharedPatients"
    PRESCRIPTIONS = "prescriptions"
    CATALOG = "catalog"
    COMMUNICATIONS = "communications"


class Event(ApiSchema):
    type: EventType
    user_ids: list[UUID] | None
    excluded_login_session_id: UUID | None = None


def publish_event(session: Session, event_type: EventType, user_ids: Iterable[UUID] | None) -> None:
    """Notify `user_ids`, or every user when it is None, once the transaction commits."""
    for batch in [None] if user_ids is None else _split_user_ids(list(user_ids)):
        _send_notification(session, Event(type=event_type, user_ids=batch))


def publish_records_event(session: Session, patient_id: UUID) -> None:
    """Notify the patient's other devices. The one that made the edit has nothing to pull."""
    event = Event(
        type=EventType.RECORDS,
        user_ids=[patient_id],
        excluded_login_session_id=session.info.get(LOGIN_SESSION_INFO_KEY),
    )
    _send_notification(session, event)


def _send_notification(session: Session, event: Event) -> None:
    session.exec(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))


def _split_user_ids(user_ids: list[UUID]) -> list[list[UUID]]:
    return [
        user_ids[index : index + MAXIMUM_USER_IDS_PER_EVENT]
        for index in range(0, len(user_ids), MAXIMUM_USER_IDS_PER_EVENT)
    ]
