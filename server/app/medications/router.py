from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col

from app.accounts.dependencies import Patient
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page, Timestamp
from app.medications.models import DoseLog, Medication
from app.medications.schemas import (
    DoseLogRequest,
    DoseLogResponse,
    MedicationRequest,
    MedicationResponse,
)
from app.medications.service import create_medication_responses, store_dose_log, store_medication
from app.records.service import select_records

router = APIRouter(tags=["medications"])


@router.get("/medications")
def list_medications(
    patient: Patient, session: DatabaseSession, page_range: Pagination
) -> Page[MedicationResponse]:
    statement = select_records(Medication, patient.id).order_by(col(Medication.id))
    medications, total_count = fetch_page(session, statement, page_range)
    return Page(items=create_medication_responses(session, medications), total_count=total_count)


@router.put("/medications/{id}")
def save_medication(
    id: UUID, request: MedicationRequest, patient: Patient, session: DatabaseSession
) -> MedicationResponse:
    medication = store_medication(session, patient.id, id, request)
    return create_medication_responses(session, [medication])[0]


@router.get("/dose-logs")
def list_dose_logs(
    patient: Patient,
    session: DatabaseSession,
    page_range: Pagination,
    since: Timestamp | None = None,
    before: Timestamp | None = None,
    medication_id: Annotated[UUID | None, Query(alias="medicationId")] = None,
) -> Page[DoseLogResponse]:
    """Lists the logs scheduled in [since, before), latest first."""
    statement = select_records(DoseLog, patient.id)
    if since is not None:
        statement = statement.where(DoseLog.scheduled_at >= since)
    if before is not None:
        statement = statement.where(DoseLog.scheduled_at < before)
    if medication_id is not None:
        statement = statement.where(DoseLog.medication_id == medication_id)
    statement = statement.order_by(col(DoseLog.scheduled_at).desc(), col(DoseLog.id))
    dose_logs, total_count = fetch_page(session, statement, page_range)
    items = [DoseLogResponse.model_validate(dose_log) for dose_log in dose_logs]
    return Page(items=items, total_count=total_count)


@router.put("/dose-logs/{id}")
def save_dose_log(
    id: UUID, request: DoseLogRequest, patient: Patient, session: DatabaseSession
) -> DoseLogResponse:
    return DoseLogResponse.model_validate(store_dose_log(session, patient.id, id, request))
