"""The patient's side of sharing."""

from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, select

from app.accounts.models import PROFESSIONAL_ROLES, AccountStatus, User
from app.accounts.service import lock_user
from app.core.clock import get_current_date
from app.core.database import match_any
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.grants.expiry import compute_end_of_day, expire_grants
from app.grants.models import AccessGrant, GrantStatus
from app.grants.schemas import GrantRequest, GrantResponse, ProfessionalSummary

ACTIVE_GRANT_LIMIT = 100


def require_active_professional(session: Session, condition: sa.ColumnElement[bool]) -> User:
    statement = select(User).where(
        condition, User.status == AccountStatus.ACTIVE, col(User.role).in_(PROFESSIONAL_ROLES)
    )
    professional = session.exec(statement).first()
    if professional is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No active doctor or pharmacist matches")
    return professional


def store_grant(
    session: Session, patient: User, grant_id: UUID, request: GrantRequest
) -> AccessGrant:
    """Create, change or revoke a grant. An ended grant is permanent: sharing again needs a new ID.

    A revocation of an unknown `grant_id` is stored too, since it can arrive before the creation.
    """
    lock_user(session, patient)
    expire_grants(session, col(AccessGrant.patient_id) == patient.id)
    grant = session.get(AccessGrant, {"patient_id": patient.id, "id": grant_id})
    had_access = grant is not None and grant.status == GrantStatus.ACTIVE

    if grant is None:
        grant = _create_grant(session, patient, grant_id, request)
    if request.status == GrantStatus.ACTIVE:
        _update_grant(grant, request, patient.time_zone)
    elif had_access:
        grant.status = GrantStatus.REVOKED
    session.add(grant)

    publish_event(session, EventType.GRANTS, [patient.id])
    if had_access or grant.status == GrantStatus.ACTIVE:
        publish_event(session, EventType.SHARED_PATIENTS, [grant.professional_id])
    return grant


def create_grant_responses(session: Session, grants: list[AccessGrant]) -> list[GrantResponse]:
    professional_ids = {grant.professional_id for grant in grants}
    professionals = {
        user.id: ProfessionalSummary.model_validate(user)
        for user in session.exec(select(User).where(match_any(User.id, professional_ids)))
    }
    return [
        GrantResponse(**grant.model_dump(), professional=professionals[grant.professional_id])
        for grant in grants
    ]


def _create_grant(
    session: Session, patient: User, grant_id: UUID, request: GrantRequest
) -> AccessGrant:
    require_active_professional(session, col(User.id) == request.professional_id)
    if request.status == GrantStatus.ACTIVE:
        _check_new_grantee(session, patient.id, request.professional_id)
    return AccessGrant(
        id=grant_id,
        patient_id=patient.id,
        professional_id=request.professional_id,
        status=request.status,
    )


def _check_new_grantee(session: Session, patient_id: UUID, professional_id: UUID) -> None:
    statement = select(AccessGrant.professional_id).where(
        AccessGrant.patient_id == patient_id, AccessGrant.status == GrantStatus.ACTIVE
    )
    grantee_ids = session.exec(statement).all()
    if professional_id in grantee_ids:
        raise ApiError(ErrorCode.CONFLICT, "professionalId already has an active grant")
    if len(grantee_ids) >= ACTIVE_GRANT_LIMIT:
        message = f"A patient can have at most {ACTIVE_GRANT_LIMIT} active grants"
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)


def _update_grant(grant: AccessGrant, request: GrantRequest, time_zone: str) -> None:
    if grant.status != GrantStatus.ACTIVE:
        raise ApiError(ErrorCode.CONFLICT, f"The grant is {grant.status}; use a new ID")
    if grant.professional_id != request.professional_id:
        raise ApiError(ErrorCode.CONFLICT, "The professionalId of a grant cannot change")
    if request.expires_at and request.expires_at < get_current_date(time_zone):
        message = f"expiresAt: must be today or later in {time_zone}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message)
    grant.sections = [section.value for section in request.sections]
    grant.expires_at = request.expires_at
    grant.ends_at = (
        compute_end_of_day(request.expires_at, time_zone) if request.expires_at else None
    )
