from typing import Any
from uuid import UUID

from sqlmodel import Session, col, delete

from app.catalog.products import require_product_summaries
from app.communications.content import load_substance_summaries
from app.communications.models import Communication, ReadReceipt
from app.communications.schemas import CommunicationForm, PublicationForm, RevisionForm
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event

TEXT_FIELD_NAMES = {"type", "title_en", "title_ar", "summary_en", "summary_ar"}


def insert_communication(
    session: Session, form: PublicationForm, document_id: UUID | None
) -> Communication:
    _check_targets_exist(session, form)
    communication = Communication(**_get_column_values(form, document_id))
    session.add(communication)
    publish_event(session, EventType.COMMUNICATIONS, None)
    return communication


def revise_communication(
    session: Session, communication: Communication, form: RevisionForm, document_id: UUID | None
) -> None:
    if communication.withdrawn_at is not None:
        raise ApiError(ErrorCode.CONFLICT, f"Communication {communication.id} is withdrawn")
    _check_targets_exist(session, form)
    communication.sqlmodel_update(_get_column_values(form, document_id))
    communication.updated_at = get_current_time()
    if form.mark_unread:
        session.exec(
            delete(ReadReceipt).where(col(ReadReceipt.communication_id) == communication.id)
        )
    publish_event(session, EventType.COMMUNICATIONS, None)


def mark_withdrawn(session: Session, communication: Communication) -> None:
    if communication.withdrawn_at is None:
        communication.withdrawn_at = get_current_time()
        publish_event(session, EventType.COMMUNICATIONS, None)


def lock_communication(session: Session, communication_id: UUID) -> Communication:
    communication = session.get(Communication, communication_id, with_for_update=True)
    if communication is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Communication {communication_id} does not exist")
    return communication


def _get_column_values(form: CommunicationForm, document_id: UUID | None) -> dict[str, Any]:
    values = form.model_dump(include=TEXT_FIELD_NAMES, by_alias=False)
    values["product_ids"] = list(dict.fromkeys(form.product_ids))
    values["substance_ids"] = list(dict.fromkeys(form.substance_ids))
    if form.link_url or document_id:
        values["link_url"] = str(form.link_url) if form.link_url else None
        values["document_id"] = document_id
    return values


def _check_targets_exist(session: Session, form: CommunicationForm) -> None:
    require_product_summaries(session, form.product_ids)
    substances = load_substance_summaries(session, form.substance_ids)
    if unknown_ids := set(form.substance_ids).difference(substances):
        message = f"substanceIds: {min(unknown_ids)} does not exist"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message)
