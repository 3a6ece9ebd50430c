from uuid import UUID

from sqlmodel import Session, col, delete, select

from app.accounts.models import User
from app.core.events import EventType, publish_event
from app.grants.models import AccessGrant
from app.grants.notifications import notify_grantees
from app.prescriptions.models import Prescription
from app.reports.service import anonymize_reports


def delete_user(session: Session, user_id: UUID) -> None:
    """Delete the account. Foreign keys cascade to every row of the user's except reports."""
    # The lock blocks concurrent inserts that refer to the user, so none is missed below.
    session.exec(select(User.id).where(User.id == user_id).with_for_update())
    anonymize_reports(session, user_id)
    _notify_affected_users(session, user_id)
    session.exec(delete(User).where(col(User.id) == user_id))


def _notify_affected_users(session: Session, user_id: UUID) -> None:
    grantors = select(AccessGrant.patient_id).where(AccessGrant.professional_id == user_id)
    prescribers = select(Prescription.professional_id).where(Prescription.patient_id == user_id)
    publish_event(session, EventType.ACCOUNT, [user_id])
    publish_event(session, EventType.GRANTS, set(session.exec(grantors)))
    publish_event(session, EventType.PRESCRIPTIONS, set(session.exec(prescribers)))
    notify_grantees(session, user_id)
