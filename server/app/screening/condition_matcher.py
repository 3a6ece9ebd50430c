"""Compares medicines with one condition, history, risk-factor, lifestyle or family entry."""

from app.catalog.enums import SectionType
from app.profiles.kinds import ProfileKind
from app.screening.catalog_index import CatalogIndex
from app.screening.condition_codes import (
    is_descendant_code,
    list_code_lineage,
    remove_unspecified_suffix,
)
from app.screening.inputs import Section
from app.screening.matches import Match, create_section_match
from app.screening.medicines import ResolvedMedicine
from app.screening.resolution import ResolvedEntry
from app.screening.schemas import Color, FindingKind
from app.screening.wording import append_stage_note

FINDING_KIND_BY_SECTION_TYPE = {
    SectionType.CONTRAINDICATION: FindingKind.CONTRAINDICATION,
    SectionType.WARNING: FindingKind.DRUG_DISEASE,
    SectionType.PRECAUTION: FindingKind.DRUG_DISEASE,
    SectionType.LAB_EFFECT: FindingKind.LAB,
}


class ConditionMatcher:
    def __init__(self, entry: ResolvedEntry, index: CatalogIndex) -> None:
        self.index = index
        self.is_history = entry.kind == ProfileKind.HISTORY
        stated_codes = entry.codes | entry.implied_codes
        self.certain_codes = {code for item in stated_codes for code in list_code_lineage(item)}
        self.possible_codes = _collect_possible_codes(entry, index)
        self.matching_codes = self.certain_codes | self.possible_codes

    def match_medicine(self, medicine: ResolvedMedicine) -> list[Match]:
        """Return the red matches, or else the orange ones."""
        sections = {
            section.id: section
            for code in self.matching_codes.intersection(medicine.sections_by_trigger)
            for section in medicine.sections_by_trigger[code]
        }
        matches = [
            match for section in sections.values() if (match := self._match_section(section))
        ]
        return [match for match in matches if match.color == Color.RED] or matches

    def _match_section(self, section: Section) -> Match | None:
        if not self.certain_codes.isdisjoint(section.condition_codes):
            kind = FINDING_KIND_BY_SECTION_TYPE[section.type]
            applies_now = section.includes_history or not self.is_history
            is_red = kind == FindingKind.CONTRAINDICATION and applies_now
            color = Color.RED if is_red else Color.ORANGE
            return create_section_match(color, kind, section, self.index)
        if not self.certain_codes.isdisjoint(section.risk_factor_tags):
            is_lab_effect = section.type == SectionType.LAB_EFFECT
            kind = FindingKind.LAB if is_lab_effect else FindingKind.RISK_FACTOR
            return create_section_match(Color.ORANGE, kind, section, self.index)
        if not self.possible_codes.isdisjoint(section.condition_codes):
            kind = FINDING_KIND_BY_SECTION_TYPE[section.type]
            match = create_section_match(Color.ORANGE, kind, section, self.index)
            return match._replace(detail=append_stage_note(match.detail))
        return None


def _collect_possible_codes(entry: ResolvedEntry, index: CatalogIndex) -> set[str]:
    """Return the stages and types that `entry` leaves open: N18.4 for N18, K74 for K76.9."""
    stated_codes = {remove_unspecified_suffix(code) for code in entry.codes | entry.implied_codes}
    possible_codes: set[str] = set()
    for code in stated_codes:
        if not any(is_descendant_code(other_code, code) for other_code in stated_codes):
            possible_codes |= index.trigger_codes_by_ancestor.get(code, set())
    for code in entry.codes:
        possible_codes |= index.type_codes_by_code.get(code, set())
    return possible_codes
