from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, select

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


def require_medication(session: Session, patient_id: UUID, medication_id: UUID) -> Medication:
    """A tombstone counts, because a queued log or report can arrive after the deletion."""
    medication = session.get(Medication, {"patient_id": patient_id, "id": medication_id})
    if medication is None:
        message = f"medicationId {medication_id} does not exist"
        raise ApiError(ErrorCode.UNKNOWN_MEDICATION, message)
    return medication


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
    medication = require_medication(session, patient_id, request.medication_id)
    default_amount, default_unit = _load_default_dose(session, medication, dose_log_id)
    dose_log = DoseLog(id=dose_log_id, patient_id=patient_id, **dict(request))
    dose_log.dose_amount = request.dose_amount or default_amount
    dose_log.dose_unit = request.dose_unit or default_unit

    stored_log = save_record(
        session, dose_log, can_replace=lambda log, stored: not _takes_precedence(stored, log)
    )
    if _takes_precedence(dose_log, stored_log):
        dose_log.updated_at = stored_log.updated_at + timedelta(milliseconds=1)
        return save_record(session, dose_log)
    return stored_log


def _load_default_dose(
    session: Session, medication: Medication, dose_log_id: UUID
) -> tuple[float, str]:
    """Return the dose already logged, which editing the medication must not change."""
    statement = select(DoseLog.dose_amount, DoseLog.dose_unit).where(
        DoseLog.patient_id == medication.patient_id, DoseLog.id == dose_log_id
    )
    return session.exec(statement).first() or (medication.dose_amount, medication.dose_unit)


def _takes_precedence(dose_log: DoseLog, other_log: DoseLog) -> bool:
    """A taken or skipped dose wins over a miss or a snooze, whatever their `updated_at`.

    The miss or snooze comes from a device that had not yet seen the dose being recorded.
    """
    is_recorded = dose_log.status in (DoseStatus.TAKEN, DoseStatus.SKIPPED)
    is_snooze = other_log.status == DoseStatus.PENDING and other_log.snoozed_until is not None
    return is_recorded and (is_snooze or other_log.status == DoseStatus.MISSED)
