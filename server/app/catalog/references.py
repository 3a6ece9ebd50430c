"""Checks that every code in a definition exists and can match a profile or a medicine."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from app.catalog.definitions import (
    RuleDefinition,
    SectionDefinition,
    SubstanceDefinition,
    TermDefinition,
)
from app.catalog.enums import TermCategory
from app.catalog.names import normalize_names
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind
from app.screening.condition_codes import list_code_lineage

Concept = TermDefinition | SubstanceDefinition


@dataclass(frozen=True)
class KnownCodes:
    conditions: set[str]
    tags: set[str]
    allergens: set[str]
    classes: set[str]
    substances: set[str]

    @property
    def triggers(self) -> set[str]:
        return self.conditions | self.tags | self.allergens


def collect_known_codes(terms: Iterable[TermDefinition], substance_codes: set[str]) -> KnownCodes:
    known_codes = KnownCodes(set(), set(), set(substance_codes), set(), substance_codes)
    for term in terms:
        if term.category == TermCategory.SUBSTANCE_CLASS:
            known_codes.classes.add(term.code)
        if not term.kinds:
            continue
        if term.category == TermCategory.CONDITION:
            known_codes.conditions.update(list_code_lineage(term.code))
        elif term.category == TermCategory.TAG:
            known_codes.tags.add(term.code)
        else:
            known_codes.allergens.add(term.code)
    return known_codes


def find_term_problems(term: TermDefinition, known: KnownCodes) -> Iterator[str]:
    yield from _find_unknown_codes("impliedCodes", term.implied_codes, known.conditions, known.tags)


def find_substance_problems(substance: SubstanceDefinition, known: KnownCodes) -> Iterator[str]:
    yield from _find_unknown_codes("classCodes", substance.class_codes, known.classes)


def find_section_problems(section: SectionDefinition, known: KnownCodes) -> Iterator[str]:
    yield from _find_unknown_codes("conditionCodes", section.condition_codes, known.conditions)
    yield from _find_unknown_codes("riskFactorTags", section.risk_factor_tags, known.tags)
    yield from _find_unknown_codes("allergenCodes", section.allergen_codes, known.allergens)


def find_rule_problems(rule: RuleDefinition, known: KnownCodes) -> Iterator[str]:
    yield from _find_unknown_codes("codeA", [rule.code_a], known.substances, known.classes)
    yield from _find_unknown_codes("codeB", [rule.code_b], known.substances, known.classes)
    if rule.code_a == rule.code_b and rule.code_a in known.substances:
        yield f"a rule that pairs substance {rule.code_a} with itself can never match"


def find_concept_conflicts(concepts: Iterable[Concept]) -> Iterator[tuple[Concept, str]]:
    """Yield each concept that has the code or a name of an earlier one, with the message."""
    codes: set[str] = set()
    codes_by_scoped_name: dict[tuple[str, str], str] = {}
    for concept in concepts:
        if concept.code in codes:
            yield concept, f"code {concept.code} belongs to both a term and a substance"
        codes.add(concept.code)
        for name in normalize_names(_list_resolvable_names(concept)):
            code = codes_by_scoped_name.setdefault((_get_name_scope(concept), name), concept.code)
            if code != concept.code:
                yield concept, f"name '{name}' belongs to both {code} and {concept.code}"


def find_route_problems(
    substance: SubstanceDefinition, sections: Iterable[SectionDefinition]
) -> Iterator[str]:
    """An assessed route without sections would be green with nothing checked."""
    covered_routes = {route for section in sections for route in section.routes}
    for route in substance.assessed_administration_routes:
        if route not in covered_routes:
            yield f"{substance.code} has no section for its assessed route {route}"


def _list_resolvable_names(concept: Concept) -> list[str]:
    if isinstance(concept, SubstanceDefinition):
        return [concept.name_en, concept.name_ar, *concept.aliases]
    return [concept.name_en, concept.name_ar, *concept.synonyms] if concept.kinds else []


def _get_name_scope(concept: Concept) -> str:
    if isinstance(concept, SubstanceDefinition) or ALLERGY_KINDS.intersection(concept.kinds):
        return "allergy"
    return "family" if ProfileKind.FAMILY_HISTORY in concept.kinds else "patient"


def _find_unknown_codes(field_name: str, codes: list[str], *code_sets: set[str]) -> Iterator[str]:
    for code in codes:
        if not any(code in code_set for code_set in code_sets):
            yield f"{field_name} has unknown code {code}"
