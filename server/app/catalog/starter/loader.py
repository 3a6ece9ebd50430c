from collections.abc import Mapping
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select, update

from app.catalog.definitions import Definition
from app.catalog.enums import RecordOrigin
from app.catalog.locking import lock_catalog
from app.catalog.models import (
    CatalogRecord,
    InteractionRule,
    Product,
    SafetySection,
    Substance,
    VocabularyTerm,
)
from app.catalog.names import index_names
from app.catalog.placeholders import reconcile_placeholders
from app.catalog.starter.editor_records import (
    add_new_classes,
    find_editor_record_problems,
    list_missing_classes,
)
from app.catalog.starter.reader import CONTENT_DIRECTORY, read_starter_catalog
from app.catalog.starter.validation import find_catalog_problems
from app.core.clock import get_current_time
from app.core.database import match_any
from app.core.events import EventType, publish_event

RecordT = TypeVar("RecordT", bound=CatalogRecord)


class InvalidCatalogError(Exception):
    pass


def load_starter_catalog(session: Session, directory: Path = CONTENT_DIRECTORY) -> list[str]:
    """Make the starter rows equal the files in `directory`, except rows that an editor wrote.

    Return a warning for each edited substance that lacks a class which the files give it.
    """
    catalog = read_starter_catalog(directory)
    if problems := find_catalog_problems(catalog):
        raise InvalidCatalogError("\n".join(problems))

    lock_catalog(session)
    add_new_classes(session, catalog)
    index_names(session, _replace_starter_rows(session, VocabularyTerm, catalog.terms))
    index_names(session, _replace_starter_rows(session, Substance, catalog.substances))
    index_names(session, _replace_starter_rows(session, Product, catalog.products))
    _replace_starter_rows(session, InteractionRule, catalog.rules)
    reconcile_placeholders(session)

    # `reviewed_at` applies to the stored sections, so a reviewed substance keeps them.
    reviewed_ids = set(
        session.exec(select(Substance.id).where(col(Substance.reviewed_at).is_not(None)))
    )
    reviewed_section_ids = session.exec(
        select(SafetySection.id).where(match_any(SafetySection.substance_id, reviewed_ids))
    )
    unreviewed_sections = {
        section_id: section
        for section_id, section in catalog.sections.items()
        if section.substance_id not in reviewed_ids
    }
    _replace_starter_rows(session, SafetySection, unreviewed_sections, tuple(reviewed_section_ids))
    if problems := find_editor_record_problems(session):
        raise InvalidCatalogError("\n".join(problems))
    publish_event(session, EventType.CATALOG, None)
    return list_missing_classes(session, catalog)


def _replace_starter_rows(
    session: Session,
    model: type[RecordT],
    definitions: Mapping[UUID, Definition],
    preserved_ids: tuple[UUID, ...] = (),
) -> list[RecordT]:
    """Return the upserted rows. Other starter rows, except `preserved_ids`, are retired."""
    session.exec(
        update(model)
        .where(
            col(model.origin) == RecordOrigin.STARTER,
            col(model.retired_at).is_(None),
            ~match_any(model.id, [*definitions, *preserved_ids]),
        )
        .values(retired_at=get_current_time())
    )
    rows = [
        {"id": record_id, "origin": RecordOrigin.STARTER, "retired_at": None, **dict(definition)}
        for record_id, definition in definitions.items()
    ]
    if not rows:
        return []
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={name: statement.excluded[name] for name in rows[0]},
        where=col(model.origin) != RecordOrigin.EDITOR,
    )
    options = {"populate_existing": True, "render_nulls": True}
    return list(session.scalars(upsert.returning(model), rows, execution_options=options))
