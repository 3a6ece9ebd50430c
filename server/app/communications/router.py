from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from app.accounts.dependencies import PatientOrProfessional
from app.communications.documents import get_document_path
from app.communications.inbox import load_inbox, select_published_communications, store_read_receipt
from app.communications.models import Communication
from app.communications.schemas import CommunicationPage
from app.core.dependencies import AppServices, DatabaseSession
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import Pagination

router = APIRouter(tags=["communications"])

# With no-cache a browser revalidates, so it stops showing a withdrawn document.
DOCUMENT_HEADERS = {"Cache-Control": "no-cache", "X-Content-Type-Options": "nosniff"}


@router.get("/communications")
def list_communications(
    user: PatientOrProfessional, request: Request, session: DatabaseSession, page_range: Pagination
) -> CommunicationPage:
    """Lists, latest first, those that apply to a patient's medications; all for a professional."""
    return load_inbox(session, request, user, page_range)


@router.put("/communications/{id}/read", status_code=HTTPStatus.NO_CONTENT)
def mark_communication_read(
    id: UUID, user: PatientOrProfessional, session: DatabaseSession
) -> None:
    """Repeating the request keeps the first `readAt`."""
    store_read_receipt(session, user, id)


@router.get(
    "/documents/{id}.pdf",
    response_class=FileResponse,
    responses={200: {"content": {"application/pdf": {}}}},
)
def get_document(id: UUID, session: DatabaseSession, services: AppServices) -> FileResponse:
    """Serves the PDF of a published communication. It is public, so a browser needs no token."""
    statement = select_published_communications().where(Communication.document_id == id)
    path = get_document_path(services.settings.upload_directory, id)
    if session.exec(statement).first() is None or not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, f"Document {id} is not published")
    return FileResponse(path, media_type="application/pdf", headers=DOCUMENT_HEADERS)
