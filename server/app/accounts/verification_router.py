from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col, select

from app.accounts.dependencies import Editor
from app.accounts.models import PROFESSIONAL_ROLES, AccountStatus, User
from app.accounts.schemas import (
    LicenceNo,
    ProfessionalAccount,
    RejectionRequest,
    normalize_licence_no,
)
from app.accounts.verification import change_professional_status, describe_professionals
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page
from app.mail.outbox import MailOutbox

router = APIRouter(prefix="/admin/professionals", tags=["admin"])


@router.get("")
def list_professional_accounts(
    _: Editor,
    session: DatabaseSession,
    page_range: Pagination,
    status: AccountStatus | None = None,
    licence_no: Annotated[LicenceNo | None, Query(alias="licenceNo")] = None,
) -> Page[ProfessionalAccount]:
    """Lists doctors and pharmacists, earliest sign-up first."""
    statement = select(User).where(col(User.role).in_(PROFESSIONAL_ROLES))
    if status is not None:
        statement = statement.where(User.status == status)
    if licence_no is not None:
        statement = statement.where(User.normalized_licence_no == normalize_licence_no(licence_no))
    statement = statement.order_by(col(User.created_at), col(User.id))
    users, total_count = fetch_page(session, statement, page_range)
    return Page(items=describe_professionals(session, users), total_count=total_count)


@router.post("/{id}/approve")
def approve_professional(
    id: UUID, _: Editor, session: DatabaseSession, outbox: MailOutbox
) -> ProfessionalAccount:
    """Activates a pending, rejected or suspended account."""
    return change_professional_status(session, outbox, id, AccountStatus.ACTIVE)


@router.post("/{id}/reject")
def reject_professional(
    id: UUID,
    _: Editor,
    session: DatabaseSession,
    outbox: MailOutbox,
    request: RejectionRequest | None = None,
) -> ProfessionalAccount:
    """Rejects a pending account."""
    reason = request.reason if request else None
    return change_professional_status(session, outbox, id, AccountStatus.REJECTED, reason)


@router.post("/{id}/suspend")
def suspend_professional(
    id: UUID, _: Editor, session: DatabaseSession, outbox: MailOutbox
) -> ProfessionalAccount:
    """Ends an active account's access, from its next request."""
    return change_professional_status(session, outbox, id, AccountStatus.SUSPENDED)
