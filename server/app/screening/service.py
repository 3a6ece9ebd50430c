from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session

from app.accounts.models import User
from app.catalog.products import check_products_exist
from app.core.clock import get_current_date, get_current_time
from app.medications.models import Medication
from app.profiles.kinds import ALL_SECTIONS, ProfileSection
from app.records.service import select_records
from app.screening.engine import screen_medicines
from app.screening.inputs import Medicine, Profile
from app.screening.repository import load_catalog, load_entries
from app.screening.schemas import PatientAssessments, ScreeningResult
from app.screening.wording import Audience


def screen_products(
    session: Session, product_ids: list[UUID], audience: Audience
) -> ScreeningResult:
    """Compare the products with each other only."""
    return _run_screening(session, _create_subjects(product_ids), None, audience, "UTC")


def screen_products_for_patient(
    session: Session,
    product_ids: list[UUID],
    patient: User,
    sections: frozenset[ProfileSection],
    audience: Audience,
) -> ScreeningResult:
    """Compare the products with each other and with the given `sections` of the patient's data."""
    medications = _load_medications(session, patient, sections)
    entries = load_entries(session, patient.id, sections)
    profile = Profile(sections, entries, _convert_medications(medications))
    return _run_screening(
        session, _create_subjects(product_ids), profile, audience, patient.time_zone
    )


def assess_medications(
    session: Session,
    patient: User,
    sections: frozenset[ProfileSection] = ALL_SECTIONS,
    audience: Audience = Audience.PATIENT,
) -> PatientAssessments:
    """Assess the patient's own list, using only `sections`."""
    medications = _load_medications(session, patient, sections)
    entries = load_entries(session, patient.id, sections)
    subjects = _convert_medications(medications)
    result = _run_screening(
        session, subjects, Profile(sections, entries), audience, patient.time_zone
    )
    input_versions = {entry.id: entry.updated_at for entry in entries}
    input_versions |= {medication.id: medication.updated_at for medication in medications}
    return PatientAssessments(**dict(result), input_versions=input_versions)


def _run_screening(
    session: Session,
    subjects: list[Medicine],
    profile: Profile | None,
    audience: Audience,
    time_zone: str,
) -> ScreeningResult:
    medicines = subjects + (profile.other_medications if profile else [])
    product_ids = {medicine.product_id for medicine in medicines if medicine.product_id}
    catalog = load_catalog(session, product_ids, profile.entries if profile else [])
    check_products_exist(product_ids, (product.id for product in catalog.products))
    return screen_medicines(
        subjects,
        profile,
        catalog,
        audience=audience,
        today=get_current_date(time_zone),
        assessed_at=get_current_time(),
    )


def _load_medications(
    session: Session, patient: User, sections: frozenset[ProfileSection]
) -> list[Medication]:
    if ProfileSection.MEDICATIONS not in sections:
        return []
    return list(session.exec(select_records(Medication, patient.id)))


def _create_subjects(product_ids: Iterable[UUID]) -> list[Medicine]:
    return [Medicine(id=product_id, product_id=product_id) for product_id in set(product_ids)]


def _convert_medications(medications: list[Medication]) -> list[Medicine]:
    return [
        Medicine(item.id, item.product_id, item.free_name, item.start_date, item.end_date)
        for item in medications
    ]
