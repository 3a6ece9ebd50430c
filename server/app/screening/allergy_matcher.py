"""Compares medicines with one allergy or past reaction. The route is irrelevant."""

from collections.abc import Iterable, Iterator

from app.catalog.enums import SectionType
from app.screening.catalog_index import CatalogIndex
from app.screening.inputs import Section, Substance
from app.screening.matches import Match, create_section_match
from app.screening.medicines import ResolvedMedicine
from app.screening.resolution import ResolvedEntry
from app.screening.schemas import COLOR_RANKS, Color, FindingKind
from app.screening.wording import describe_ingredient


class AllergyMatcher:
    def __init__(self, entry: ResolvedEntry, index: CatalogIndex) -> None:
        self.index = index
        self.codes = entry.codes
        self.parent_class_codes = self._collect_allergen_classes(entry.codes)

    def match_medicine(self, medicine: ResolvedMedicine) -> list[Match]:
        """Return the most direct match of the worst color, if there is one."""
        matches = sorted(self._find_matches(medicine), key=lambda match: COLOR_RANKS[match.color])
        return matches[:1]

    def _find_matches(self, medicine: ResolvedMedicine) -> Iterator[Match]:
        """Yield matches from the most direct to the least."""
        for substance in medicine.substances:
            if substance.code in self.codes:
                yield self._match_ingredient(Color.RED, substance, None)
            for class_code in sorted(self.codes.intersection(substance.class_codes)):
                yield self._match_ingredient(Color.RED, substance, class_code)
        for section in medicine.sections:
            if section.allergen_codes and self._is_listed_in(section):
                is_contraindicated = section.type == SectionType.CONTRAINDICATION
                color = Color.RED if is_contraindicated else Color.ORANGE
                yield create_section_match(color, FindingKind.ALLERGY, section, self.index)
        for substance in medicine.substances:
            for class_code in sorted(self.parent_class_codes.intersection(substance.class_codes)):
                yield self._match_ingredient(Color.ORANGE, substance, class_code)

    def _is_listed_in(self, section: Section) -> bool:
        """Return whether `section` lists the allergen, its class, or a member of the allergen."""
        listed_codes = section.allergen_codes
        return not (
            self.codes.isdisjoint(listed_codes)
            and self.parent_class_codes.isdisjoint(listed_codes)
            and self.codes.isdisjoint(self._collect_allergen_classes(listed_codes))
        )

    def _collect_allergen_classes(self, codes: Iterable[str]) -> set[str]:
        substances = filter(None, map(self.index.substances_by_code.get, codes))
        class_codes = {code for substance in substances for code in substance.class_codes}
        return class_codes & self.index.allergen_class_codes

    def _match_ingredient(
        self, color: Color, substance: Substance, class_code: str | None
    ) -> Match:
        substance_class = self.index.terms_by_code[class_code] if class_code else None
        detail = describe_ingredient(substance, substance_class)
        return Match(color, FindingKind.ALLERGY, detail, f"substance:{substance.code}", substance)
