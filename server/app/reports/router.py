from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col, select

from app.accounts.dependencies import Patient
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page
from app.reports.models import ReactionReport
from app.reports.schemas import ReactionReportRequest, ReactionReportResponse
from app.reports.service import store_report

router = APIRouter(prefix="/reaction-reports", tags=["reports"])


@router.put("/{id}")
def submit_reaction_report(
    id: UUID, request: ReactionReportRequest, patient: Patient, session: DatabaseSession
) -> ReactionReportResponse:
    """Stores the report once. A replay returns the stored report and its reference."""
    return ReactionReportResponse.model_validate(store_report(session, patient, id, request))


@router.get("")
def list_reaction_reports(
    patient: Patient, session: DatabaseSession, page_range: Pagination
) -> Page[ReactionReportResponse]:
    """Lists the caller's reports, latest first."""
    statement = (
        select(ReactionReport)
        .where(ReactionReport.patient_id == patient.id)
        .order_by(col(ReactionReport.serial_number).desc())
    )
    reports, total_count = fetch_page(session, statement, page_range)
    items = [ReactionReportResponse.model_validate(report) for report in reports]
    return Page(items=items, total_count=total_count)
