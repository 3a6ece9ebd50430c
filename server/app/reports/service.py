from uuid import UUID

from sqlmodel import Session, col, func, select, update

from app.accounts.models import User
from app.accounts.service import lock_user
from app.core.errors import ApiError, ErrorCode
from app.medications.service import create_medication_responses, require_medication
from app.reports.models import ReactionReport
from app.reports.schemas import ReactionReportRequest

REPORT_LIMIT = 1000


def store_report(
    session: Session, patient: User, report_id: UUID, request: ReactionReportRequest
) -> ReactionReport:
    """Store the report, or return the one already stored as `report_id`."""
    lock_user(session, patient)
    statement = select(ReactionReport).where(
        ReactionReport.patient_id == patient.id, ReactionReport.id == report_id
    )
    if stored_report := session.exec(statement).first():
        return stored_report

    _check_report_limit(session, patient.id)
    report = _create_report(session, patient.id, report_id, request)
    session.add(report)
    session.flush()
    return report


def anonymize_reports(session: Session, patient_id: UUID) -> None:
    session.exec(
        update(ReactionReport)
        .where(col(ReactionReport.patient_id) == patient_id)
        .values(patient_id=None, id=None, medication_id=None, description=None, onset=None)
    )


def _check_report_limit(session: Session, patient_id: UUID) -> None:
    statement = select(func.count()).where(ReactionReport.patient_id == patient_id)
    if session.exec(statement).one() >= REPORT_LIMIT:
        message = f"A patient can have at most {REPORT_LIMIT} reaction reports"
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)


def _create_report(
    session: Session, patient_id: UUID, report_id: UUID, request: ReactionReportRequest
) -> ReactionReport:
    medication = require_medication(session, patient_id, request.medication_id)
    product = create_medication_responses(session, [medication])[0].product
    return ReactionReport(
        **dict(request),
        patient_id=patient_id,
        id=report_id,
        product_id=medication.product_id,
        medicine_name=product.trade_name if product else medication.free_name or "",
        strength=product.strength if product else None,
        substance_names=[substance.name_en for substance in product.substances] if product else [],
        onset_month=f"{request.onset:%Y-%m}",
    )
