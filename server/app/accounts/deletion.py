from sqlmodel import Session, col, delete

from app.accounts.models import User
from app.accounts.service import lock_user
from app.core.events import EventType, publish_event
from app.reports.service import anonymize_reports


def delete_user(session: Session, user: User) -> None:
    """Delete the account. Foreign keys cascade to every row of the user's except reports."""
    lock_user(session, user)
    anonymize_reports(session, user.id)
    publish_event(session, EventType.ACCOUNT, [user.id])
    session.exec(delete(User).where(col(User.id) == user.id))
