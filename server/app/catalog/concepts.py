"""Stored terms and substances as definitions, for the checks in `app.catalog.references`."""

from typing import Any

from sqlmodel import Session, col, select

from app.catalog.definitions import SubstanceDefinition, TermDefinition
from app.catalog.models import Substance, VocabularyTerm
from app.catalog.placeholders import IS_PLACEHOLDER
from app.catalog.references import Concept, KnownCodes, collect_known_codes, find_concept_conflicts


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


def _load_terms(session: Session, *conditions: Any) -> list[TermDefinition]:
    terms = session.exec(select(VocabularyTerm).where(*conditions).order_by(VocabularyTerm.code))
    return [TermDefinition.model_validate(term) for term in terms]
