from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session, col, select

from app.accounts.dependencies import Editor
from app.communications.content import describe_communications
from app.communications.documents import get_document_path, store_document
from app.communications.models import Communication
from app.communications.publishing import (
    insert_communication,
    lock_communication,
    mark_withdrawn,
    revise_communication,
)
from app.communications.schemas import EditorCommunication, PublicationForm, RevisionForm
from app.core.dependencies import AppServices, DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page

router = APIRouter(prefix="/admin/communications", tags=["admin"])


@router.get("")
def list_all_communications(
    _: Editor, request: Request, session: DatabaseSession, page_range: Pagination
) -> Page[EditorCommunication]:
    """Lists published and withdrawn communications, latest first."""
    statement = select(Communication).order_by(
        col(Communication.published_at).desc(), col(Communication.id)
    )
    communications, total_count = fetch_page(session, statement, page_range)
    return Page(items=_create_responses(session, request, communications), total_count=total_count)


@router.post("")
async def publish_communication(
    form: Annotated[PublicationForm, File()],
    _: Editor,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> EditorCommunication:
    async with store_document(services.settings.upload_directory, form.document) as document_id:
        communication = await run_in_threadpool(insert_communication, session, form, document_id)
        return await run_in_threadpool(_commit_communication, session, request, communication)


@router.put("/{id}")
async def update_communication(
    id: UUID,
    form: Annotated[RevisionForm, File()],
    _: Editor,
    request: Request,
    session: DatabaseSession,
    services: AppServices,
) -> EditorCommunication:
    upload_directory = services.settings.upload_directory
    communication = await run_in_threadpool(lock_communication, session, id)
    previous_document_id = communication.document_id
    async with store_document(upload_directory, form.document) as document_id:
        await run_in_threadpool(revise_communication, session, communication, form, document_id)
        response = await run_in_threadpool(_commit_communication, session, request, communication)
    if previous_document_id and previous_document_id != communication.document_id:
        get_document_path(upload_directory, previous_document_id).unlink(missing_ok=True)
    return response


@router.post("/{id}/withdraw")
def withdraw_communication(
    id: UUID, _: Editor, request: Request, session: DatabaseSession
) -> EditorCommunication:
    """Removes the communication from every list, and stops serving its document."""
    communication = lock_communication(session, id)
    mark_withdrawn(session, communication)
    return _create_responses(session, request, [communication])[0]


def _commit_communication(
    session: Session, request: Request, communication: Communication
) -> EditorCommunication:
    """Commit before the route returns, so that a failed commit still removes the new document."""
    response = _create_responses(session, request, [communication])[0]
    session.commit()
    return response


def _create_responses(
    session: Session, request: Request, communications: list[Communication]
) -> list[EditorCommunication]:
    contents = describe_communications(session, request, communications)
    return [
        EditorCommunication(**dict(content), withdrawn_at=communication.withdrawn_at)
        for communication, content in zip(communications, contents, strict=True)
    ]
