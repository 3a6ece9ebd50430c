"""Lists what a screening could not check."""

from app.profiles.kinds import ALLERGY_KINDS, ProfileSection
from app.screening.catalog_index import CatalogIndex
from app.screening.medicines import ResolvedMedicine
from app.screening.resolution import ResolvedEntry
from app.screening.schemas import GapReason, UnassessedInput
from app.screening.suggestions import suggest_concepts

SECTIONS_REQUIRED_FOR_GREEN = {
    ProfileSection.ALLERGY,
    ProfileSection.PAST_REACTION,
    ProfileSection.MEDICATIONS,
}


def list_section_gaps(shared_sections: frozenset[ProfileSection]) -> list[UnassessedInput]:
    return [
        UnassessedInput(
            reason=GapReason.SECTION_NOT_SHARED,
            prevents_green=section in SECTIONS_REQUIRED_FOR_GREEN,
            section=section,
        )
        for section in ProfileSection
        if section not in shared_sections
    ]


def list_entry_gaps(entries: list[ResolvedEntry], index: CatalogIndex) -> list[UnassessedInput]:
    return [
        UnassessedInput(
            reason=GapReason.UNRESOLVED_ENTRY,
            prevents_green=entry.kind in ALLERGY_KINDS,
            record_id=entry.id,
            section=ProfileSection(entry.kind),
            name_en=entry.label,
            name_ar=entry.label,
            suggestions=suggest_concepts(entry, index),
        )
        for entry in (resolved.entry for resolved in entries if not resolved.is_resolved)
    ]


def list_medicine_gaps(
    subject: ResolvedMedicine, compared_medicines: list[ResolvedMedicine]
) -> list[UnassessedInput]:
    gaps = [
        UnassessedInput(
            reason=GapReason.NO_CONTENT,
            prevents_green=True,
            name_en=substance.name_en,
            name_ar=substance.name_ar,
        )
        for substance in subject.unassessed_substances
    ]
    if not subject.substances:
        gaps.append(UnassessedInput(reason=GapReason.FREE_TEXT, prevents_green=True))
    return gaps + [
        UnassessedInput(
            reason=GapReason.OTHER_MEDICINE_UNASSESSED,
            prevents_green=False,
            record_id=other.medicine.id,
            section=None if other.is_subject else ProfileSection.MEDICATIONS,
            name_en=other.name,
            name_ar=other.name,
        )
        for other in compared_medicines
        if not other.is_assessed
    ]
