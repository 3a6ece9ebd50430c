from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from limits import parse
from sqlmodel import col, select

from app.accounts.dependencies import Patient, Professional
from app.accounts.models import User
from app.accounts.schemas import LicenceNo, normalize_licence_no
from app.core.dependencies import AppServices, ClientAddress, DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page, define_text
from app.grants.access import require_active_grant
from app.grants.expiry import expire_grants
from app.grants.models import AccessGrant, GrantStatus
from app.grants.patients import load_shared_patient, search_shared_patients
from app.grants.schemas import (
    GrantRequest,
    GrantResponse,
    ProfessionalSummary,
    SharedPatient,
    SharedPatientSummary,
)
from app.grants.service import create_grant_responses, require_active_professional, store_grant

router = APIRouter(tags=["sharing"])

LOOKUP_ACCOUNT_LIMIT = parse("30/15 minutes")
LOOKUP_ADDRESS_LIMIT = parse("600/hour")


@router.get("/professionals/lookup")
def find_professional(
    licence_no: Annotated[LicenceNo, Query(alias="licenceNo")],
    patient: Patient,
    session: DatabaseSession,
    services: AppServices,
    address: ClientAddress,
) -> ProfessionalSummary:
    """Finds the active doctor or pharmacist who holds exactly this licence number."""
    services.rate_limiter.record_attempt(LOOKUP_ACCOUNT_LIMIT, "lookup", str(patient.id))
    services.rate_limiter.record_attempt(LOOKUP_ADDRESS_LIMIT, "lookup", address)
    holds_licence = col(User.normalized_licence_no) == normalize_licence_no(licence_no)
    return ProfessionalSummary.model_validate(require_active_professional(session, holds_licence))


@router.get("/grants")
def list_grants(
    patient: Patient,
    session: DatabaseSession,
    page_range: Pagination,
    status: GrantStatus | None = None,
) -> Page[GrantResponse]:
    """Lists active grants first, then ended ones, each latest first."""
    is_owner = col(AccessGrant.patient_id) == patient.id
    expire_grants(session, is_owner)
    statement = select(AccessGrant).where(is_owner)
    if status is not None:
        statement = statement.where(AccessGrant.status == status)
    statement = statement.order_by(
        col(AccessGrant.status) != GrantStatus.ACTIVE,
        col(AccessGrant.created_at).desc(),
        col(AccessGrant.id),
    )
    grants, total_count = fetch_page(session, statement, page_range)
    return Page(items=create_grant_responses(session, grants), total_count=total_count)


@router.put("/grants/{id}")
def save_grant(
    id: UUID, request: GrantRequest, patient: Patient, session: DatabaseSession
) -> GrantResponse:
    """Creates, changes or revokes a grant. An ended grant never becomes active again."""
    return create_grant_responses(session, [store_grant(session, patient, id, request)])[0]


@router.get("/patients")
def list_patients(
    professional: Professional,
    session: DatabaseSession,
    page_range: Pagination,
    q: Annotated[str, define_text(120, min_length=0), Query()] = "",
) -> Page[SharedPatientSummary]:
    """Lists the patients who share with the caller and whose name contains each word of `q`."""
    return search_shared_patients(session, professional.id, q, page_range)


@router.get("/patients/{id}")
def get_patient(id: UUID, professional: Professional, session: DatabaseSession) -> SharedPatient:
    return load_shared_patient(session, require_active_grant(session, professional.id, id))
