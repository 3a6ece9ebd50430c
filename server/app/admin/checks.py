"""Checks of the catalog as it stands after an editor's uncommitted write."""

from collections.abc import Iterator

from sqlmodel import Session, col, or_, select

from app.catalog.definitions import (
    RuleDefinition,
    SectionDefinition,
    SubstanceDefinition,
    TermDefinition,
)
from app.catalog.models import (
    CatalogName,
    CatalogRecord,
    InteractionRule,
    Product,
    SafetySection,
    Substance,
    VocabularyTerm,
)
from app.catalog.names import list_names, normalize_names
from app.catalog.placeholders import IS_PLACEHOLDER
from app.catalog.references import (
    KnownCodes,
    find_rule_problems,
    find_section_problems,
    find_substance_problems,
    find_term_problems,
)
from app.catalog.stored_references import (
    find_stored_conflicts,
    find_uncovered_routes,
    load_known_codes,
)
from app.core.database import match_any, match_overlap

MAXIMUM_LISTED_DEPENDENTS = 10


def find_record_problems(session: Session, record: CatalogRecord) -> list[str]:
    """Return the validation errors of `record` itself."""
    known_codes = load_known_codes(session)
    problems: list[str] = []
    if isinstance(record, VocabularyTerm):
        problems += find_term_problems(TermDefinition.model_validate(record), known_codes)
        problems += sorted(find_stored_conflicts(session))
    elif isinstance(record, Substance):
        problems += find_substance_problems(SubstanceDefinition.model_validate(record), known_codes)
        problems += find_uncovered_routes(session, record)
        problems += sorted(find_stored_conflicts(session))
    elif isinstance(record, Product):
        problems += _find_product_problems(session, record)
    elif isinstance(record, SafetySection):
        problems += find_section_problems(SectionDefinition.model_validate(record), known_codes)
    elif isinstance(record, InteractionRule):
        problems += find_rule_problems(RuleDefinition.model_validate(record), known_codes)
        problems += _find_empty_classes(
            session, {record.code_a, record.code_b} & known_codes.classes
        )
    return problems


def find_dependents(session: Session, record: CatalogRecord, previous: KnownCodes) -> list[str]:
    """Return the other records that the write of `record` leaves invalid."""
    if isinstance(record, SafetySection) and record.substance_id:
        return list(find_uncovered_routes(session, session.get_one(Substance, record.substance_id)))
    if isinstance(record, VocabularyTerm):
        dependents = [
            f"{record.code} is used by {dependent}"
            for dependent in _find_term_dependents(session, record, previous)
        ]
        return dependents[:MAXIMUM_LISTED_DEPENDENTS]
    return []


def _find_product_problems(session: Session, product: Product) -> Iterator[str]:
    known_ids = select(Substance.id).where(match_any(Substance.id, product.substance_ids))
    for substance_id in sorted(set(product.substance_ids).difference(session.exec(known_ids))):
        yield f"substanceIds has unknown ID {substance_id}"

    other_substance_names = (
        select(CatalogName.name, Substance.code)
        .join(Substance, col(Substance.id) == CatalogName.owner_id)
        .where(
            match_any(CatalogName.name, normalize_names(list_names(product))),
            CatalogName.is_full_name,
            ~match_any(Substance.id, product.substance_ids),
            ~IS_PLACEHOLDER,
        )
    )
    for name, code in session.exec(other_substance_names):
        yield f"name '{name}' belongs to {code}, which is not in substanceIds"


def _find_empty_classes(session: Session, class_codes: set[str]) -> Iterator[str]:
    for code in sorted(class_codes):
        members = select(Substance.id).where(match_overlap(Substance.class_codes, [code]))
        if session.exec(members.limit(1)).first() is None:
            yield f"class {code} has no members, so the rule can never match"


def _find_term_dependents(
    session: Session, term: VocabularyTerm, previous: KnownCodes
) -> Iterator[str]:
    current = load_known_codes(session)
    retired_codes = {term.code} if term.retired_at else set()
    trigger_codes = retired_codes | (previous.triggers - current.triggers)

    sections = select(SafetySection.id).where(
        col(SafetySection.retired_at).is_(None),
        or_(
            match_overlap(SafetySection.condition_codes, trigger_codes),
            match_overlap(SafetySection.risk_factor_tags, trigger_codes),
            match_overlap(SafetySection.allergen_codes, trigger_codes),
        ),
    )
    terms = select(VocabularyTerm.code).where(
        col(VocabularyTerm.retired_at).is_(None),
        match_overlap(VocabularyTerm.implied_codes, trigger_codes),
    )
    members = select(Substance.code).where(match_overlap(Substance.class_codes, retired_codes))
    rules = select(InteractionRule.id).where(
        col(InteractionRule.retired_at).is_(None),
        or_(
            match_any(InteractionRule.code_a, retired_codes),
            match_any(InteractionRule.code_b, retired_codes),
        ),
    )
    yield from (f"term {code}" for code in session.exec(terms).all())
    yield from (f"substance {code}" for code in session.exec(members).all())
    yield from (f"section {section_id}" for section_id in session.exec(sections).all())
    yield from (f"rule {rule_id}" for rule_id in session.exec(rules).all())
