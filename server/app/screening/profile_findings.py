"""Compares medicines with one profile entry."""

from collections.abc import Iterator

from app.profiles.kinds import ALLERGY_KINDS, ProfileSection
from app.screening.allergy_matcher import AllergyMatcher
from app.screening.catalog_index import CatalogIndex
from app.screening.condition_matcher import ConditionMatcher
from app.screening.inputs import Entry
from app.screening.matches import Match
from app.screening.medicines import ResolvedMedicine
from app.screening.resolution import ResolvedEntry
from app.screening.schemas import Finding
from app.screening.wording import Audience, Text, describe_entry


def find_profile_findings(
    entry: ResolvedEntry, medicines: list[ResolvedMedicine], index: CatalogIndex, audience: Audience
) -> Iterator[Finding]:
    """Yield the findings of `entry` for each medicine, at the worst color that it reaches there."""
    is_allergy = entry.kind in ALLERGY_KINDS
    matcher = AllergyMatcher(entry, index) if is_allergy else ConditionMatcher(entry, index)
    reason = describe_entry(entry, audience)
    for medicine in medicines:
        for match in matcher.match_medicine(medicine):
            yield _create_finding(match, medicine, entry.entry, reason)


def _create_finding(
    match: Match, medicine: ResolvedMedicine, entry: Entry, reason: Text
) -> Finding:
    source_record = match.substance or medicine.product
    return Finding(
        id=f"{medicine.medicine.id}/{entry.id}/{match.rule_ref}",
        subject_id=medicine.medicine.id,
        color=match.color,
        kind=match.kind,
        reason_en=reason.en,
        reason_ar=reason.ar,
        detail_en=match.detail.en,
        detail_ar=match.detail.ar,
        medicines=[medicine.describe_involvement(match.substance)] if match.substance else [],
        section=ProfileSection(entry.kind),
        rule_ref=match.rule_ref,
        source=source_record.source_ref if source_record else None,
        is_reviewed=bool(match.substance and match.substance.reviewed_at),
    )
