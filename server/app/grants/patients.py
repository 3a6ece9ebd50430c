"""The professional's side of sharing."""

from uuid import UUID

from sqlmodel import Session, col, select

from app.accounts.models import User
from app.core.pagination import PageRange
from app.core.schemas import Page
from app.core.text import list_name_variants, normalize_text
from app.grants.access import PatientAccess
from app.grants.expiry import expire_grants
from app.grants.models import AccessGrant, match_active_grants
from app.grants.schemas import SharedPatient, SharedPatientSummary
from app.medications.models import Medication
from app.medications.service import create_medication_responses
from app.profiles.kinds import ProfileKind, ProfileSection
from app.profiles.models import ProfileEntry
from app.profiles.schemas import ProfileEntryResponse
from app.records.service import select_records
from app.screening.service import assess_medications
from app.screening.wording import Audience


def search_shared_patients(
    session: Session, professional_id: UUID, query: str, page_range: PageRange
) -> Page[SharedPatientSummary]:
    """List by name. Matching runs here because SQL has no equivalent of `normalize_text`."""
    is_grantee = col(AccessGrant.professional_id) == professional_id
    expire_grants(session, is_grantee)
    statement = (
        select(User.id, User.display_name)
        .add_columns(
            col(AccessGrant.sections), col(AccessGrant.expires_at), col(AccessGrant.ends_at)
        )
        .join(AccessGrant, col(AccessGrant.patient_id) == User.id)
        .where(is_grantee, match_active_grants())
    )
    rows = session.connection().execute(statement).all()
    names = {row.id: normalize_text(row.display_name) for row in rows}
    query_variants = list_name_variants(query) or {""}
    matches = sorted(
        (row for row in rows if _matches_query(names[row.id], query_variants)),
        key=lambda row: (names[row.id], row.id),
    )
    page_rows = matches[page_range.offset : page_range.offset + page_range.limit]
    items = [SharedPatientSummary(**row._asdict()) for row in page_rows]
    return Page(items=items, total_count=len(matches))


def load_shared_patient(session: Session, access: PatientAccess) -> SharedPatient:
    patient, grant = access
    sections = grant.shared_sections
    return SharedPatient(
        id=patient.id,
        display_name=patient.display_name,
        sections=grant.sections,
        expires_at=grant.expires_at,
        ends_at=grant.ends_at,
        entries=[
            ProfileEntryResponse.model_validate(entry)
            for entry in _load_entries(session, patient.id, sections)
        ],
        medications=create_medication_responses(
            session, _load_medications(session, patient.id, sections)
        ),
        assessments=assess_medications(session, patient, sections, Audience.PROFESSIONAL),
    )


def _matches_query(normalized_name: str, query_variants: set[str]) -> bool:
    # Compound names are written both with and without a space: عبد الله and عبدالله.
    joined_name = normalized_name.replace(" ", "")
    return any(all(word in joined_name for word in query.split()) for query in query_variants)


def _load_entries(
    session: Session, patient_id: UUID, sections: frozenset[ProfileSection]
) -> list[ProfileEntry]:
    kinds = [kind for kind in ProfileKind if ProfileSection(kind) in sections]
    statement = select_records(ProfileEntry, patient_id).where(col(ProfileEntry.kind).in_(kinds))
    return list(session.exec(statement.order_by(col(ProfileEntry.label), col(ProfileEntry.id))))


def _load_medications(
    session: Session, patient_id: UUID, sections: frozenset[ProfileSection]
) -> list[Medication]:
    if ProfileSection.MEDICATIONS not in sections:
        return []
    return list(session.exec(select_records(Medication, patient_id).order_by(col(Medication.id))))
