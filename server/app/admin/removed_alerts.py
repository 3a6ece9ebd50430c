"""Describes the changes that can remove or lower an alert.

Retiring a substance, a product or a term is not among them: screening still uses retired ones.
"""

from collections.abc import Iterator

from pydantic.alias_generators import to_camel

from app.catalog.definitions import (
    Definition,
    ProductDefinition,
    RuleDefinition,
    SectionDefinition,
    SubstanceDefinition,
    TermDefinition,
)
from app.catalog.enums import SectionType, Severity
from app.catalog.models import (
    CatalogRecord,
    InteractionRule,
    Product,
    SafetySection,
    Substance,
    VocabularyTerm,
)
from app.catalog.names import NamedRecord, list_names, normalize_names

TRIGGER_FIELDS = ["condition_codes", "risk_factor_tags", "allergen_codes"]


def list_removed_alerts(record: CatalogRecord, definition: Definition | None) -> list[str]:
    """Compare `record` with its next `definition`, which is None for a retirement."""
    match record, definition:
        case InteractionRule(retired_at=None) as rule, RuleDefinition() | None as new_rule:
            return list(_compare_rule(rule, new_rule))
        case SafetySection(retired_at=None) as section, SectionDefinition() | None as new_section:
            return list(_compare_section(section, new_section))
        case Substance() as substance, SubstanceDefinition() as new_substance:
            return list(_compare_substance(substance, new_substance))
        case Product() as product, ProductDefinition() as new_product:
            return list(_compare_product(product, new_product))
        case VocabularyTerm() as term, TermDefinition() as new_term:
            return list(_compare_term(term, new_term))
    return []


def _compare_rule(rule: InteractionRule, definition: RuleDefinition | None) -> Iterator[str]:
    if rule.severity == Severity.MINOR:
        return
    if definition is None or (rule.code_a, rule.code_b) != (definition.code_a, definition.code_b):
        yield f"{rule.code_a} with {rule.code_b} loses a {rule.severity} rule"
        return
    severities = list(Severity)
    if severities.index(definition.severity) < severities.index(rule.severity):
        yield f"severity falls from {rule.severity} to {definition.severity}"
    yield from _find_lost_values(rule, definition, "routes_a", "routes_b")


def _compare_section(section: SafetySection, definition: SectionDefinition | None) -> Iterator[str]:
    triggers = [code for name in TRIGGER_FIELDS for code in getattr(section, name)]
    if not triggers:
        return
    if definition is None:
        yield f"the {section.type} no longer alerts for {', '.join(triggers)}"
        return
    if section.type == SectionType.CONTRAINDICATION and definition.type != section.type:
        yield f"type falls from contraindication to {definition.type}"
    if section.includes_history and not definition.includes_history:
        yield "includesHistory becomes false"
    yield from _find_lost_values(section, definition, "routes", *TRIGGER_FIELDS)


def _compare_substance(substance: Substance, definition: SubstanceDefinition) -> Iterator[str]:
    if definition.washout_days < substance.washout_days:
        yield f"washoutDays falls from {substance.washout_days} to {definition.washout_days}"
    if substance.is_usually_weekly and not definition.is_usually_weekly:
        yield "isUsuallyWeekly becomes false"
    yield from _find_lost_values(substance, definition, "class_codes")
    yield from _find_lost_names(
        substance, [definition.name_en, definition.name_ar, *definition.aliases]
    )


def _compare_term(term: VocabularyTerm, definition: TermDefinition) -> Iterator[str]:
    yield from _find_lost_values(term, definition, "implied_codes", "kinds")
    yield from _find_lost_names(
        term, [definition.name_en, definition.name_ar, *definition.synonyms]
    )


def _compare_product(product: Product, definition: ProductDefinition) -> Iterator[str]:
    if definition.route != product.route:
        yield f"route changes from {product.route} to {definition.route}"
    yield from _find_lost_values(product, definition, "substance_ids")


def _find_lost_names(record: NamedRecord, new_names: list[str]) -> Iterator[str]:
    """An uncoded profile entry resolves by name, so it stops matching when the name is removed."""
    remaining_names = normalize_names(new_names)
    lost_names = [
        name for name in list_names(record) if not normalize_names([name]) <= remaining_names
    ]
    if lost_names:
        yield f"entries typed as {', '.join(lost_names)} no longer match"


def _find_lost_values(record: CatalogRecord, definition: Definition, *names: str) -> Iterator[str]:
    for name in names:
        lost_values = set(getattr(record, name)) - set(getattr(definition, name))
        if lost_values:
            yield f"{to_camel(name)} loses {', '.join(sorted(map(str, lost_values)))}"
