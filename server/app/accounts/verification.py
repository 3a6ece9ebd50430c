from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from app.accounts.models import PROFESSIONAL_ROLES, AccountStatus, User
from app.accounts.schemas import ProfessionalAccount
from app.core.clock import get_current_time
from app.core.database import match_any
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.mail.models import MailType, OutboxMail
from app.mail.outbox import Outbox

DECISION_MAIL_LIFETIME = timedelta(days=3)

SOURCE_STATUSES = {
    AccountStatus.ACTIVE: {AccountStatus.PENDING, AccountStatus.REJECTED, AccountStatus.SUSPENDED},
    AccountStatus.REJECTED: {AccountStatus.PENDING},
    AccountStatus.SUSPENDED: {AccountStatus.ACTIVE},
}
MAIL_TYPES = {AccountStatus.ACTIVE: MailType.APPROVAL, AccountStatus.REJECTED: MailType.REJECTION}


def change_professional_status(
    session: Session,
    outbox: Outbox,
    user_id: UUID,
    status: AccountStatus,
    rejection_reason: str | None = None,
) -> ProfessionalAccount:
    """Apply an editor's decision. Repeating a decision changes nothing and sends no mail."""
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.role not in PROFESSIONAL_ROLES:
        raise ApiError(ErrorCode.NOT_FOUND, f"Professional {user_id} does not exist")
    if user.status != status:
        _set_status(session, user, status)
        publish_event(session, EventType.ACCOUNT, [user.id])
        if mail_type := MAIL_TYPES.get(status):
            outbox.add_mail(
                OutboxMail(
                    user_id=user.id,
                    type=mail_type,
                    rejection_reason=rejection_reason,
                    expires_at=get_current_time() + DECISION_MAIL_LIFETIME,
                )
            )
    return describe_professionals(session, [user])[0]


def describe_professionals(session: Session, users: list[User]) -> list[ProfessionalAccount]:
    licence_nos = [user.normalized_licence_no for user in users]
    statement = select(User.normalized_licence_no).where(
        col(User.status) == AccountStatus.ACTIVE,
        match_any(User.__table__.c.normalized_licence_no, licence_nos),
    )
    active_licence_nos = set(session.exec(statement))
    return [
        ProfessionalAccount(
            **user.model_dump(),
            is_licence_taken=user.status != AccountStatus.ACTIVE
            and user.normalized_licence_no in active_licence_nos,
        )
        for user in users
    ]


def _set_status(session: Session, user: User, status: AccountStatus) -> None:
    if user.status not in SOURCE_STATUSES[status]:
        raise ApiError(ErrorCode.CONFLICT, f"status cannot change from {user.status} to {status}")
    conflict_message = f"licenceNo {user.licence_no} belongs to another active professional"
    user.status = status
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(ErrorCode.LICENCE_TAKEN, conflict_message) from error
