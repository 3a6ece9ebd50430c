"""Compares one medicine with one profile entry."""

from collections.abc import Iterator
from typing import NamedTuple

from app.catalog.enums import SectionType
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind, ProfileSection
from app.screening.catalog_index import CatalogIndex
from app.screening.condition_codes import (
    is_descendant_code,
    list_code_lineage,
    remove_unspecified_suffix,
)
from app.screening.inputs import Section, Substance
from app.screening.medicines import ResolvedMedicine
from app.screening.resolution import ResolvedEntry
from app.screening.schemas import COLOR_RANKS, Color, Finding, FindingKind
from app.screening.wording import (
    Audience,
    Text,
    append_stage_note,
    describe_entry,
    describe_ingredient,
)

CONDITION_FINDING_KINDS = {
    SectionType.CONTRAINDICATION: FindingKind.CONTRAINDICATION,
    SectionType.WARNING: FindingKind.DRUG_DISEASE,
    SectionType.PRECAUTION: FindingKind.DRUG_DISEASE,
    SectionType.LAB_EFFECT: FindingKind.LAB,
}


class Match(NamedTuple):
    color: Color
    kind: FindingKind
    detail: Text
    rule_ref: str
    substance: Substance | None


def find_profile_findings(
    entry: ResolvedEntry, medicines: list[ResolvedMedicine], index: CatalogIndex, audience: Audience
) -> Iterator[Finding]:
    """Yield the findings of `entry` for each medicine, at the worst color that it reaches there."""
    is_allergy = entry.entry.kind in ALLERGY_KINDS
    matcher = _AllergyMatcher(entry, index) if is_allergy else _ConditionMatcher(entry, index)
    for medicine in medicines:
        matches = sorted(matcher.match_medicine(medicine), key=lambda m: COLOR_RANKS[m.color])
        for match in matches[:1] if is_allergy else matches:
            if match.color == matches[0].color:
                yield _create_finding(match, medicine, entry, audience)


class _AllergyMatcher:
    def __init__(self, entry: ResolvedEntry, index: CatalogIndex) -> None:
        self.index = index
        self.codes = entry.codes
        self.parent_class_codes = self.collect_allergen_classes(*entry.codes)

    def collect_allergen_classes(self, *codes: str) -> set[str]:
        substances = filter(None, map(self.index.substances_by_code.get, codes))
        class_codes = {code for substance in substances for code in substance.class_codes}
        return class_codes & self.index.allergen_class_codes

    def match_medicine(self, medicine: ResolvedMedicine) -> Iterator[Match]:
        """Yield matches in order of directness; the first of the worst color is shown."""
        for substance in medicine.substances:
            if substance.code in self.codes:
                yield self.match_ingredient(Color.RED, substance, None)
            for class_code in sorted(self.codes.intersection(substance.class_codes)):
                yield self.match_ingredient(Color.RED, substance, class_code)
        for section in medicine.sections:
            if section.allergen_codes and self.is_listed_allergen(section.allergen_codes):
                is_contraindicated = section.type == SectionType.CONTRAINDICATION
                color = Color.RED if is_contraindicated else Color.ORANGE
                yield _match_section(color, FindingKind.ALLERGY, section, self.index)
        for substance in medicine.substances:
            for class_code in sorted(self.parent_class_codes.intersection(substance.class_codes)):
                yield self.match_ingredient(Color.ORANGE, substance, class_code)

    def is_listed_allergen(self, allergen_codes: list[str]) -> bool:
        return bool(
            (self.codes | self.parent_class_codes).intersection(allergen_codes)
            or self.codes & self.collect_allergen_classes(*allergen_codes)
        )

    def match_ingredient(self, color: Color, substance: Substance, class_code: str | None) -> Match:
        substance_class = self.index.terms_by_code[class_code] if class_code else None
        detail = describe_ingredient(substance, substance_class)
        return Match(color, FindingKind.ALLERGY, detail, f"substance:{substance.code}", substance)


class _ConditionMatcher:
    def __init__(self, entry: ResolvedEntry, index: CatalogIndex) -> None:
        self.index = index
        self.is_history = entry.entry.kind == ProfileKind.HISTORY
        stated_codes = entry.codes | entry.implied_codes
        self.codes = {ancestor for code in stated_codes for ancestor in list_code_lineage(code)}
        # Codes that leave the stage or type open, such as N18 when N18.2 is not also stated.
        specified_codes = {remove_unspecified_suffix(code) for code in stated_codes}
        self.general_codes = {
            code
            for code in specified_codes
            if not any(is_descendant_code(other_code, code) for other_code in specified_codes)
        }
        self.narrower_codes = {
            term.code
            for term in index.terms_by_code.values()
            if not entry.codes.isdisjoint(term.implied_codes)
        }

    def match_medicine(self, medicine: ResolvedMedicine) -> Iterator[Match]:
        route = medicine.product.route if medicine.product else None
        for section in medicine.sections:
            applies_to_route = section.product_id or route in section.routes
            if applies_to_route and (match := self.match_section(section)):
                yield match

    def match_section(self, section: Section) -> Match | None:
        if not self.codes.isdisjoint(section.condition_codes):
            kind = CONDITION_FINDING_KINDS[section.type]
            applies_now = section.includes_history or not self.is_history
            is_red = kind == FindingKind.CONTRAINDICATION and applies_now
            return _match_section(Color.RED if is_red else Color.ORANGE, kind, section, self.index)
        if not self.codes.isdisjoint(section.risk_factor_tags):
            is_lab_effect = section.type == SectionType.LAB_EFFECT
            kind = FindingKind.LAB if is_lab_effect else FindingKind.RISK_FACTOR
            return _match_section(Color.ORANGE, kind, section, self.index)
        if any(map(self.is_narrower_code, section.condition_codes)):
            kind = CONDITION_FINDING_KINDS[section.type]
            match = _match_section(Color.ORANGE, kind, section, self.index)
            return match._replace(detail=append_stage_note(match.detail))
        return None

    def is_narrower_code(self, code: str) -> bool:
        return code in self.narrower_codes or not self.general_codes.isdisjoint(
            list_code_lineage(code)
        )


def _match_section(color: Color, kind: FindingKind, section: Section, index: CatalogIndex) -> Match:
    substance = index.substances_by_id[section.substance_id] if section.substance_id else None
    detail = Text(section.text_en, section.text_ar)
    return Match(color, kind, detail, f"section:{section.id}", substance)


def _create_finding(
    match: Match, medicine: ResolvedMedicine, entry: ResolvedEntry, audience: Audience
) -> Finding:
    reason = describe_entry(entry, audience)
    source_record = match.substance or medicine.product
    return Finding(
        id=f"{medicine.medicine.id}/{entry.entry.id}/{match.rule_ref}",
        subject_id=medicine.medicine.id,
        color=match.color,
        kind=match.kind,
        reason_en=reason.en,
        reason_ar=reason.ar,
        detail_en=match.detail.en,
        detail_ar=match.detail.ar,
        medicines=[medicine.describe_involvement(match.substance)] if match.substance else [],
        section=ProfileSection(entry.entry.kind),
        rule_ref=match.rule_ref,
        source=source_record.source_ref if source_record else None,
        is_reviewed=bool(match.substance and match.substance.reviewed_at),
    )
