from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from sqlmodel import Session, col, select, update

from app.core.clock import get_current_time
from app.core.events import EventType, publish_event
from app.grants.models import AccessGrant, GrantStatus


def compute_end_of_day(day: date, time_zone: str) -> datetime:
    """Return the first instant after `day` in `time_zone`."""
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone))


def expire_grants(session: Session, *conditions: sa.ColumnElement[bool]) -> int:
    """Mark the overdue grants that match `conditions` as expired, and return their count."""
    key_columns = col(AccessGrant.patient_id), col(AccessGrant.id)
    # Locking in one order keeps the nightly job and concurrent reads from deadlocking.
    overdue_keys = (
        select(*key_columns)
        .where(
            AccessGrant.status == GrantStatus.ACTIVE,
            col(AccessGrant.ends_at) <= get_current_time(),
            *conditions,
        )
        .order_by(*key_columns)
        .with_for_update()
    )
    rows = session.exec(
        update(AccessGrant)
        .where(sa.tuple_(*key_columns).in_(overdue_keys))
        .values(status=GrantStatus.EXPIRED)
        .returning(col(AccessGrant.patient_id), col(AccessGrant.professional_id))
    ).all()
    publish_event(session, EventType.GRANTS, {row.patient_id for row in rows})
    publish_event(session, EventType.SHARED_PATIENTS, {row.professional_id for row in rows})
    return len(rows)
