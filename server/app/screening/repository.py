"""Loads the inputs of a screening, in a constant number of SQL statements."""

from collections.abc import Iterable
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, func, or_

from app.catalog import models
from app.catalog.enums import TermCategory
from app.catalog.names import select_similar_names
from app.core.database import TableModel, match_any
from app.profiles.kinds import ProfileSection
from app.profiles.models import ProfileEntry
from app.screening.condition_codes import list_code_lineage
from app.screening.inputs import (
    Catalog,
    Entry,
    IndexedName,
    Product,
    Rule,
    Section,
    Substance,
    Term,
)
from app.screening.resolution import list_label_variants

RowT = TypeVar("RowT", bound=NamedTuple)


def load_entries(
    session: Session, patient_id: UUID, sections: Iterable[ProfileSection]
) -> list[Entry]:
    return _load_rows(
        session,
        Entry,
        ProfileEntry,
        ProfileEntry.patient_id == patient_id,
        col(ProfileEntry.deleted_at).is_(None),
        sa.cast(col(ProfileEntry.kind), sa.Text).in_(list(sections)),
    )


def load_catalog(session: Session, product_ids: set[UUID], entries: list[Entry]) -> Catalog:
    """Load what `product_ids` and `entries` can refer to."""
    names = _load_names(session, entries)
    owner_ids = {name.owner_id for name in names}
    products = _load_rows(
        session, Product, models.Product, match_any(models.Product.id, product_ids | owner_ids)
    )
    ingredient_ids = {
        substance_id
        for product in products
        if product.id in product_ids
        for substance_id in product.substance_ids
    }
    entry_codes = {
        code for entry in entries if entry.code for code in list_code_lineage(entry.code)
    }
    terms = _load_terms(session, owner_ids, entry_codes) if entries else []
    sections = _load_sections(session, product_ids, ingredient_ids, terms) if entries else []
    substances = _load_substances(
        session,
        owner_ids.union(*(product.substance_ids for product in products)),
        entry_codes.union(*(section.allergen_codes for section in sections)),
    )
    rules = _load_rules(session, [item for item in substances if item.id in ingredient_ids])
    return Catalog(terms, substances, products, sections, rules, names)


def _load_names(session: Session, entries: list[Entry]) -> list[IndexedName]:
    if not entries:
        return []
    labels = {variant for entry in entries for variant in list_label_variants(entry)}
    uncoded_labels = {
        variant for entry in entries if not entry.is_coded for variant in list_label_variants(entry)
    }
    name = models.CatalogName
    exact_names = sa.select(col(name.name), col(name.owner_id)).where(
        col(name.is_full_name), match_any(name.name, labels)
    )
    statement = sa.union_all(exact_names, select_similar_names(uncoded_labels))
    return list({IndexedName._make(row) for row in session.connection().execute(statement).all()})


def _load_sections(
    session: Session, product_ids: set[UUID], substance_ids: set[UUID], terms: list[Term]
) -> list[Section]:
    """Load the sections that name an allergen, or a tag or ICD-10 category of `terms`."""
    section = models.SafetySection
    categories = {
        code.partition(".")[0] for term in terms for code in [term.code, *term.implied_codes]
    }
    trigger = func.unnest(
        func.array_cat(section.condition_codes, section.risk_factor_tags)
    ).column_valued()
    trigger_category = func.split_part(trigger, ".", 1, type_=sa.Text)
    return _load_rows(
        session,
        Section,
        section,
        or_(
            match_any(section.product_id, product_ids),
            match_any(section.substance_id, substance_ids),
        ),
        or_(
            func.cardinality(section.allergen_codes) > 0,
            sa.select(trigger).where(match_any(trigger_category, categories)).exists(),
        ),
        col(section.retired_at).is_(None),
    )


def _load_substances(session: Session, ids: set[UUID], codes: set[str]) -> list[Substance]:
    substance = models.Substance
    is_needed = or_(match_any(substance.id, ids), match_any(substance.code, codes))
    return _load_rows(session, Substance, substance, is_needed)


def _load_terms(session: Session, ids: set[UUID], codes: set[str]) -> list[Term]:
    """Load the selectable terms in `ids` or `codes`, those that imply one, and allergen classes."""
    term = models.VocabularyTerm
    is_named = or_(match_any(term.id, ids), match_any(term.code, codes))
    named_codes = func.array(
        sa.select(col(term.code)).where(is_named).correlate(None).scalar_subquery()
    )
    is_narrower = col(term.implied_codes).bool_op("&&")(sa.cast(named_codes, sa.ARRAY(sa.Text)))
    is_needed = or_(is_named, is_narrower, term.category == TermCategory.SUBSTANCE_CLASS)
    return _load_rows(session, Term, term, is_needed, func.cardinality(term.kinds) > 0)


def _load_rules(session: Session, substances: list[Substance]) -> list[Rule]:
    codes = {code for substance in substances for code in [substance.code, *substance.class_codes]}
    rule = models.InteractionRule
    return _load_rows(
        session,
        Rule,
        rule,
        match_any(rule.code_a, codes),
        match_any(rule.code_b, codes),
        col(rule.retired_at).is_(None),
    )


def _load_rows(
    session: Session, row_type: type[RowT], model: type[TableModel], *conditions: Any
) -> list[RowT]:
    """Select the columns of `model` that `row_type` names, without the cost of ORM instances."""
    statement = sa.select(*(model.__table__.c[name] for name in row_type._fields)).where(
        *conditions
    )
    return [row_type._make(row) for row in session.connection().execute(statement).all()]
