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
from app.screening.condition_codes import list_code_lineage


@dataclass(frozen=True)
class KnownCodes:
    conditions: set[str]
    tags: set[str]
    allergens: set[str]
    classes: set[str]
    substances: set[str]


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
    if term.code in known.substances:
        yield f"code {term.code} already belongs to a substance"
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


def _find_unknown_codes(field_name: str, codes: list[str], *code_sets: set[str]) -> Iterator[str]:
    for code in codes:
        if not any(code in code_set for code_set in code_sets):
            yield f"{field_name} has unknown code {code}"
