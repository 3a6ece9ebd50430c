from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from app.accounts.dependencies import Patient
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page
from app.profiles.models import ProfileEntry
from app.profiles.schemas import ProfileEntryRequest, ProfileEntryResponse
from app.records.service import save_record, select_records

router = APIRouter(prefix="/profile-entries", tags=["profiles"])

PROFILE_ENTRY_LIMIT = 300


@router.get("")
def list_profile_entries(
    patient: Patient, session: DatabaseSession, page_range: Pagination
) -> Page[ProfileEntryResponse]:
    statement = select_records(ProfileEntry, patient.id).order_by(col(ProfileEntry.id))
    entries, total_count = fetch_page(session, statement, page_range)
    items = [ProfileEntryResponse.model_validate(entry) for entry in entries]
    return Page(items=items, total_count=total_count)


@router.put("/{id}")
def save_profile_entry(
    id: UUID, request: ProfileEntryRequest, patient: Patient, session: DatabaseSession
) -> ProfileEntryResponse:
    entry = ProfileEntry(id=id, patient_id=patient.id, **dict(request))
    stored_entry = save_record(session, entry, record_limit=PROFILE_ENTRY_LIMIT)
    return ProfileEntryResponse.model_validate(stored_entry)
