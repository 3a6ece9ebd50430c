"""Keeps the records that editors wrote, which a load never replaces, consistent with the files."""

from collections.abc import Iterator, Sequence
from typing import TypeVar

from sqlmodel import Session, col, select

from app.catalog.definitions import RuleDefinition, SectionDefinition
from app.catalog.enums import RecordOrigin
from app.catalog.models import (
    CatalogRecord,
    InteractionRule,
    SafetySection,
    Substance,
    VocabularyTerm,
)
from app.catalog.references import find_rule_problems, find_section_problems
from app.catalog.starter.reader import StarterCatalog
from app.catalog.stored_references import (
    find_stored_conflicts,
    find_uncovered_routes,
    load_known_codes,
)

RecordT = TypeVar("RecordT", bound=CatalogRecord)


def add_new_classes(session: Session, catalog: StarterCatalog) -> None:
    """Add edited substances to the classes that are not stored yet. Call before storing terms.

    An editor cannot have removed a substance from such a class, so no edit is overwritten.
    """
    stored_codes = set(session.exec(select(VocabularyTerm.code)))
    for substance, class_codes in _find_missing_classes(session, catalog):
        substance.class_codes = [*substance.class_codes, *sorted(class_codes - stored_codes)]


def list_missing_classes(session: Session, catalog: StarterCatalog) -> list[str]:
    return [
        f"{substance.code} was edited and lacks the classes {', '.join(sorted(class_codes))}"
        for substance, class_codes in _find_missing_classes(session, catalog)
    ]


def find_editor_record_problems(session: Session) -> list[str]:
    """The files are valid alone, but can contradict an edited record or remove a code it uses."""
    known_codes = load_known_codes(session)
    problems = find_stored_conflicts(session)
    for substance in _load_editor_records(session, Substance):
        problems.update(find_uncovered_routes(session, substance))
    for rule in _load_editor_records(session, InteractionRule):
        for problem in find_rule_problems(RuleDefinition.model_validate(rule), known_codes):
            problems.add(f"rule {rule.id}: {problem}")
    for section in _load_editor_records(session, SafetySection):
        definition = SectionDefinition.model_validate(section)
        for problem in find_section_problems(definition, known_codes):
            problems.add(f"section {section.id}: {problem}")
    return sorted(problems)


def _find_missing_classes(
    session: Session, catalog: StarterCatalog
) -> Iterator[tuple[Substance, set[str]]]:
    for substance in _load_editor_records(session, Substance):
        definition = catalog.substances.get(substance.id)
        if definition and (class_codes := set(definition.class_codes) - set(substance.class_codes)):
            yield substance, class_codes


def _load_editor_records(session: Session, model: type[RecordT]) -> Sequence[RecordT]:
    statement = select(model).where(
        model.origin == RecordOrigin.EDITOR, col(model.retired_at).is_(None)
    )
    return session.exec(statement).all()
