"""Runs the checks of `app.catalog.references` on stored records."""

from collections.abc import Iterator
from typing import Any

from sqlmodel import Session, col, select

from app.catalog.definitions import SectionDefinition, SubstanceDefinition, TermDefinition
from app.catalog.models import SafetySection, Substance, VocabularyTerm
from app.catalog.placeholders import IS_PLACEHOLDER
from app.catalog.references import (
    Concept,
    KnownCodes,
    collect_known_codes,
    find_concept_conflicts,
    find_route_problems,
)


def load_known_codes(session: Session) -> KnownCodes:
    """Retired substances are included, because their products are still screened."""
    terms = _load_terms(session, col(VocabularyTerm.retired_at).is_(None))
    substance_codes = session.exec(select(Substance.code).where(~IS_PLACEHOLDER))
    return collect_known_codes(terms, set(substance_codes))


def find_stored_conflicts(session: Session) -> set[str]:
    """Retired rows are included, because existing profile entries still resolve to them."""
    substances = session.exec(select(Substance).where(~IS_PLACEHOLDER).order_by(Substance.code))
    concepts: list[Concept] = [
        *_load_terms(session),
        *map(SubstanceDefinition.model_validate, substances),
    ]
    return {problem for _, problem in find_concept_conflicts(concepts)}


def find_uncovered_routes(session: Session, substance: Substance) -> Iterator[str]:
    sections = select(SafetySection).where(
        SafetySection.substance_id == substance.id, col(SafetySection.retired_at).is_(None)
    )
    return find_route_problems(
        SubstanceDefinition.model_validate(substance),
        [SectionDefinition.model_validate(section) for section in session.exec(sections)],
    )


def _load_terms(session: Session, *conditions: Any) -> list[TermDefinition]:
    terms = session.exec(select(VocabularyTerm).where(*conditions).order_by(VocabularyTerm.code))
    return [TermDefinition.model_validate(term) for term in terms]
