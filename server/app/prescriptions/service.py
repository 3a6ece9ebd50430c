from typing import Any
from uuid import UUID

from sqlmodel import Session

from app.accounts.models import User
from app.accounts.service import lock_user
from app.catalog.products import require_product_summaries
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.grants.access import require_active_grant
from app.prescriptions.models import Prescription, PrescriptionStatus
from app.prescriptions.schemas import (
    FinalisationRequest,
    PrescriptionItem,
    PrescriptionItemRequest,
    PrescriptionRequest,
)
from app.screening.schemas import Color, ScreeningResult
from app.screening.service import screen_products, screen_products_for_patient
from app.screening.wording import Audience


def require_prescription(
    session: Session, professional: User, prescription_id: UUID
) -> Prescription:
    prescription = _find_prescription(session, professional, prescription_id)
    if prescription is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The prescription does not exist")
    return prescription


def store_draft(
    session: Session, professional: User, prescription_id: UUID, request: PrescriptionRequest
) -> Prescription:
    lock_user(session, professional)
    if request.patient_id is not None:
        require_active_grant(session, professional.id, request.patient_id)
    draft = _find_draft(session, professional, prescription_id) or Prescription(
        professional_id=professional.id, id=prescription_id
    )
    draft.items = _serialize_items(session, request.items)
    draft.patient_id = request.patient_id
    draft.updated_at = get_current_time()
    session.add(draft)
    publish_event(session, EventType.PRESCRIPTIONS, [professional.id])
    return draft


def delete_draft(session: Session, professional: User, prescription_id: UUID) -> None:
    lock_user(session, professional)
    if draft := _find_draft(session, professional, prescription_id):
        session.delete(draft)
        publish_event(session, EventType.PRESCRIPTIONS, [professional.id])


def finalise_draft(
    session: Session, doctor: User, prescription_id: UUID, request: FinalisationRequest
) -> Prescription:
    """Screen the draft again and freeze it. A retry returns the frozen prescription unchanged."""
    lock_user(session, doctor)
    prescription = require_prescription(session, doctor, prescription_id)
    if request.updated_at not in (None, prescription.updated_at):
        raise ApiError(ErrorCode.CONFLICT, "The draft has changed since updatedAt")
    if prescription.status == PrescriptionStatus.FINAL:
        return prescription

    items = [PrescriptionItemRequest.model_validate(item) for item in prescription.items]
    _check_items_complete(items)
    result = _screen_items(session, prescription, items)
    _check_acknowledgements(result, request.acknowledged_finding_ids)

    prescription.items = _serialize_items(session, items)
    prescription.result = result.model_dump(mode="json")
    prescription.status = PrescriptionStatus.FINAL
    prescription.finalised_at = result.assessed_at
    publish_event(session, EventType.PRESCRIPTIONS, [doctor.id])
    return prescription


def _find_prescription(
    session: Session, professional: User, prescription_id: UUID
) -> Prescription | None:
    return session.get(Prescription, {"professional_id": professional.id, "id": prescription_id})


def _find_draft(session: Session, professional: User, prescription_id: UUID) -> Prescription | None:
    prescription = _find_prescription(session, professional, prescription_id)
    if prescription is not None and prescription.status == PrescriptionStatus.FINAL:
        raise ApiError(ErrorCode.PRESCRIPTION_FINAL, "A final prescription cannot change")
    return prescription


def _serialize_items(
    session: Session, items: list[PrescriptionItemRequest]
) -> list[dict[str, Any]]:
    products = require_product_summaries(session, [item.product_id for item in items])
    return [
        PrescriptionItem(**dict(item), product=products[item.product_id]).model_dump(mode="json")
        for item in items
    ]


def _check_items_complete(items: list[PrescriptionItemRequest]) -> None:
    if not items:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "items: must not be empty")
    for index, item in enumerate(items):
        if not item.dose or not item.frequency:
            message = f"items.{index}: dose and frequency are required"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message)


def _screen_items(
    session: Session, prescription: Prescription, items: list[PrescriptionItemRequest]
) -> ScreeningResult:
    product_ids = [item.product_id for item in items]
    if prescription.patient_id is None:
        return screen_products(session, product_ids, Audience.PROFESSIONAL)
    patient, grant = require_active_grant(
        session, prescription.professional_id, prescription.patient_id
    )
    return screen_products_for_patient(
        session, product_ids, patient, grant.shared_sections, Audience.PROFESSIONAL
    )


def _check_acknowledgements(result: ScreeningResult, acknowledged_finding_ids: list[str]) -> None:
    red_finding_ids = {finding.id for finding in result.findings if finding.color == Color.RED}
    if missing_ids := red_finding_ids.difference(acknowledged_finding_ids):
        message = f"acknowledgedFindingIds lacks {len(missing_ids)} of the red findings"
        raise ApiError(ErrorCode.ACKNOWLEDGEMENT_REQUIRED, message)
