from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session, select

from app.core.database import match_overlap
from app.core.events import EventType, publish_event
from app.grants.models import AccessGrant, match_active_grants
from app.profiles.kinds import ALL_SECTIONS, ProfileSection


def notify_grantees(
    session: Session, patient_id: UUID, sections: Iterable[ProfileSection] = ALL_SECTIONS
) -> None:
    """Notify the professionals who can read one of `sections`. An event reveals an edit."""
    statement = select(AccessGrant.professional_id).where(
        AccessGrant.patient_id == patient_id,
        match_active_grants(),
        match_overlap(AccessGrant.sections, map(str, sections)),
    )
    publish_event(session, EventType.SHARED_PATIENTS, session.exec(statement).all())
