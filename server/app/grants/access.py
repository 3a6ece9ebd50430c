"""Decides what a professional may read of a patient."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, col, select

from app.accounts.models import User
from app.core.database import match_any
from app.core.errors import ApiError, ErrorCode
from app.grants.expiry import expire_grants
from app.grants.models import AccessGrant, match_active_grants


class PatientAccess(NamedTuple):
    patient: User
    grant: AccessGrant


def require_active_grant(
    session: Session, professional_id: UUID, patient_id: UUID
) -> PatientAccess:
    """Guard a read of a patient's data. Call it before any write: a refusal commits.

    Unknown and ungranted patients get the same error, so that it confirms no account.
    """
    access = load_active_grants(session, professional_id, [patient_id]).get(patient_id)
    if access is None:
        # The error would otherwise roll back the change of status to expired.
        session.commit()
        raise ApiError(ErrorCode.ACCESS_ENDED, "There is no active grant for patientId")
    return access


def load_active_grants(
    session: Session, professional_id: UUID, patient_ids: Iterable[UUID]
) -> dict[UUID, PatientAccess]:
    """Return the access by patient ID, leaving out the patients who have no active grant."""
    conditions = [
        col(AccessGrant.professional_id) == professional_id,
        match_any(AccessGrant.patient_id, patient_ids),
    ]
    expire_grants(session, *conditions)
    statement = (
        select(User, AccessGrant)
        .join(AccessGrant, col(AccessGrant.patient_id) == User.id)
        .where(match_active_grants(), *conditions)
    )
    return {patient.id: PatientAccess(patient, grant) for patient, grant in session.exec(statement)}
