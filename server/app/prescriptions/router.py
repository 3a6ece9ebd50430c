from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlmodel import col, func, select

from app.accounts.dependencies import Professional, require_role
from app.accounts.models import Role, User
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page
from app.grants.access import require_active_grant
from app.prescriptions.models import Prescription, PrescriptionStatus
from app.prescriptions.responses import create_prescription_responses
from app.prescriptions.schemas import (
    FinalisationRequest,
    PrescriptionRequest,
    PrescriptionResponse,
    PrescriptionSummary,
)
from app.prescriptions.service import (
    delete_draft,
    finalise_draft,
    require_prescription,
    store_draft,
)

router = APIRouter(prefix="/prescriptions", tags=["prescriptions"])

Doctor = Annotated[User, Depends(require_role(Role.DOCTOR))]


@router.get("")
def list_prescriptions(
    professional: Professional,
    session: DatabaseSession,
    page_range: Pagination,
    patient_id: Annotated[UUID | None, Query(alias="patientId")] = None,
    status: PrescriptionStatus | None = None,
) -> Page[PrescriptionSummary]:
    """Lists the caller's prescriptions, the most recently saved or finalised first."""
    statement = select(Prescription).where(Prescription.professional_id == professional.id)
    if patient_id is not None:
        require_active_grant(session, professional.id, patient_id)
        statement = statement.where(Prescription.patient_id == patient_id)
    if status is not None:
        statement = statement.where(Prescription.status == status)
    changed_at = func.coalesce(Prescription.finalised_at, Prescription.updated_at)
    statement = statement.order_by(changed_at.desc(), col(Prescription.id))
    prescriptions, total_count = fetch_page(session, statement, page_range)
    responses = create_prescription_responses(session, professional.id, prescriptions)
    items = [PrescriptionSummary(**dict(response)) for response in responses]
    return Page(items=items, total_count=total_count)


@router.get("/{id}")
def get_prescription(
    id: UUID, professional: Professional, session: DatabaseSession
) -> PrescriptionResponse:
    prescription = require_prescription(session, professional, id)
    return create_prescription_responses(session, professional.id, [prescription])[0]


@router.put("/{id}")
def save_prescription(
    id: UUID, request: PrescriptionRequest, professional: Professional, session: DatabaseSession
) -> PrescriptionResponse:
    """Creates or replaces a draft."""
    draft = store_draft(session, professional, id, request)
    return create_prescription_responses(session, professional.id, [draft])[0]


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_prescription(id: UUID, professional: Professional, session: DatabaseSession) -> None:
    """Deletes a draft. It succeeds for an unknown ID too, so a retry is safe."""
    delete_draft(session, professional, id)


@router.post("/{id}/finalise")
def finalise_prescription(
    id: UUID, request: FinalisationRequest, doctor: Doctor, session: DatabaseSession
) -> PrescriptionResponse:
    """Screens the draft again, then freezes its items and the result. A retry is safe."""
    prescription = finalise_draft(session, doctor, id, request)
    return create_prescription_responses(session, doctor.id, [prescription])[0]
