from uuid import UUID

from sqlmodel import Session

from app.grants.access import PatientAccess, load_active_grants
from app.prescriptions.models import Prescription
from app.prescriptions.redaction import redact_result
from app.prescriptions.schemas import PrescriptionResponse
from app.screening.schemas import ScreeningResult


def create_prescription_responses(
    session: Session, professional_id: UUID, prescriptions: list[Prescription]
) -> list[PrescriptionResponse]:
    """Describe `prescriptions` as far as each patient's current grant allows."""
    patient_ids = {item.patient_id for item in prescriptions if item.patient_id}
    access_by_patient_id = load_active_grants(session, professional_id, patient_ids)
    return [
        _create_response(
            item, access_by_patient_id.get(item.patient_id) if item.patient_id else None
        )
        for item in prescriptions
    ]


def _create_response(
    prescription: Prescription, access: PatientAccess | None
) -> PrescriptionResponse:
    has_access_ended = prescription.patient_id is not None and access is None
    result = None
    if prescription.result is not None and not has_access_ended:
        shared_sections = access.grant.shared_sections if access else frozenset()
        result = redact_result(ScreeningResult.model_validate(prescription.result), shared_sections)
    assessments = result.assessments if result else []
    return PrescriptionResponse(
        **prescription.model_dump(exclude={"professional_id", "result"}),
        patient_name=access.patient.display_name if access else None,
        has_access_ended=has_access_ended,
        color=result.color if result else None,
        is_partly_checked=any(assessment.unassessed_inputs for assessment in assessments),
        result=result,
    )
