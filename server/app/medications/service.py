from uuid import UUID

from sqlmodel import Session

from app.catalog.products import load_product_summaries, require_product_summaries
from app.core.errors import ApiError, ErrorCode
from app.medications.models import DoseLog, DoseStatus, Medication
from app.medications.schemas import DoseLogRequest, MedicationRequest, MedicationResponse
from app.records.service import save_record

MEDICATION_LIMIT = 300


def store_medication(
    session: Session, patient_id: UUID, medication_id: UUID, request: MedicationRequest
) -> Medication:
    if request.product_id is not None:
        require_product_summaries(session, [request.product_id])
    medication = Medication(id=medication_id, patient_id=patient_id, **dict(request))
    medication.previous_schedules = [
        schedule.model_dump(mode="json") for schedule in request.previous_schedules
    ]
    return save_record(session, medication, record_limit=MEDICATION_LIMIT)


def create_medication_responses(
    session: Session, medications: list[Medication]
) -> list[MedicationResponse]:
    product_ids = [medication.product_id for medication in medications if medication.product_id]
    products = load_product_summaries(session, product_ids)
    return [
        MedicationResponse(
            **medication.model_dump(),
            product=products[medication.product_id] if medication.product_id else None,
        )
        for medication in medications
    ]


def store_dose_log(
    session: Session, patient_id: UUID, dose_log_id: UUID, request: DoseLogRequest
) -> DoseLog:
    medication = session.get(Medication, {"patient_id": patient_id, "id": request.medication_id})
    if medication is None:
        message = f"medicationId {request.medication_id} does not exist"
        raise ApiError(ErrorCode.UNKNOWN_MEDICATION, message)
    dose_log = DoseLog(id=dose_log_id, patient_id=patient_id, **dict(request))
    dose_log.dose_amount = request.dose_amount or medication.dose_amount
    dose_log.dose_unit = request.dose_unit or medication.dose_unit
    return save_record(session, dose_log, can_replace=_can_replace_dose_log)


def _can_replace_dose_log(dose_log: DoseLog, stored_log: DoseLog) -> bool:
    """Reject a miss or a snooze from a device that has not yet seen the dose being recorded."""
    is_recorded = stored_log.status in (DoseStatus.TAKEN, DoseStatus.SKIPPED)
    is_snooze = dose_log.status == DoseStatus.PENDING and dose_log.snoozed_until is not None
    return not (is_recorded and (is_snooze or dose_log.status == DoseStatus.MISSED))
