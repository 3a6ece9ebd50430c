from fastapi import APIRouter

from app.accounts.dependencies import Patient, PatientOrProfessional
from app.accounts.models import Role
from app.core.dependencies import DatabaseSession
from app.grants.access import require_active_grant
from app.profiles.kinds import ALL_SECTIONS
from app.screening.schemas import PatientAssessments, ScreeningRequest, ScreeningResult
from app.screening.service import assess_medications, screen_products, screen_products_for_patient
from app.screening.wording import Audience

router = APIRouter(tags=["screening"])


@router.post("/screen")
def run_screening(
    request: ScreeningRequest, user: PatientOrProfessional, session: DatabaseSession
) -> ScreeningResult:
    """Each `subjectId` is a product ID, or the ID of one of the patient's medications."""
    audience = Audience.PATIENT if user.role == Role.PATIENT else Audience.PROFESSIONAL
    if request.patient_id is None:
        return screen_products(session, request.product_ids, audience)
    if user.role == Role.PATIENT and request.patient_id == user.id:
        patient, sections = user, ALL_SECTIONS
    else:
        patient, grant = require_active_grant(session, user.id, request.patient_id)
        sections = grant.shared_sections
    return screen_products_for_patient(session, request.product_ids, patient, sections, audience)


@router.get("/assessments")
def get_assessments(patient: Patient, session: DatabaseSession) -> PatientAssessments:
    """Each `subjectId` is a medication ID."""
    return assess_medications(session, patient)
