"""Placeholders: unassessed substances that a register import creates for unknown ingredients.

A placeholder has no content, and only products and communications refer to it. It is replaced as
soon as a curated substance has its name, so the order of imports, loads and edits does not matter.
"""

from typing import TypeVar
from uuid import UUID

from sqlmodel import Session, col, delete, select, union_all, update

from app.catalog.enums import RecordOrigin
from app.catalog.identifiers import derive_id
from app.catalog.models import CatalogName, Product, Substance, VocabularyTerm
from app.catalog.names import list_names, normalize_names
from app.communications.models import Communication
from app.core.database import match_any, match_overlap
from app.core.text import normalize_text
from app.profiles.kinds import ALLERGY_KINDS

ReferrerT = TypeVar("ReferrerT", Product, Communication)

IS_PLACEHOLDER = col(Substance.origin) == RecordOrigin.REGISTER


def create_placeholder(name_en: str, name_ar: str) -> Substance:
    placeholder_id = derive_id("placeholder", normalize_text(name_en))
    return Substance(
        id=placeholder_id,
        origin=RecordOrigin.REGISTER,
        code=f"register-{placeholder_id.hex}",
        name_en=name_en,
        name_ar=name_ar,
        # SQLModel inspects a default factory's signature on each call, which doubles import time.
        aliases=[],
        class_codes=[],
        assessed_administration_routes=[],
    )


def load_substance_ids_by_name(session: Session) -> dict[str, UUID]:
    """Map each normalized name and alias of a curated substance to its ID."""
    return {
        name: substance.id
        for substance in session.exec(select(Substance).where(~IS_PLACEHOLDER))
        for name in normalize_names(list_names(substance))
    }


def reconcile_placeholders(session: Session) -> None:
    """Call after any write of substances, products or terms."""
    ids_by_name = load_substance_ids_by_name(session)
    placeholders = session.exec(select(Substance.id, Substance.name_en).where(IS_PLACEHOLDER))
    replacement_ids = {
        placeholder_id: ids_by_name[normalize_text(name)]
        for placeholder_id, name in placeholders
        if normalize_text(name) in ids_by_name
    }
    _replace_substances(session, replacement_ids)
    _exclude_shadowing_names(session, set(ids_by_name))


def _replace_substances(session: Session, replacement_ids: dict[UUID, UUID]) -> None:
    _replace_substance_ids(session, Product, replacement_ids)
    _replace_substance_ids(session, Communication, replacement_ids)
    session.exec(delete(CatalogName).where(match_any(CatalogName.owner_id, replacement_ids)))
    session.exec(delete(Substance).where(match_any(Substance.id, replacement_ids)))


def _replace_substance_ids(
    session: Session, model: type[ReferrerT], replacement_ids: dict[UUID, UUID]
) -> None:
    records = select(model).where(match_overlap(model.substance_ids, replacement_ids))
    for record in session.exec(records).all():
        substance_ids = [replacement_ids.get(key, key) for key in record.substance_ids]
        record.substance_ids = list(dict.fromkeys(substance_ids))


def _exclude_shadowing_names(session: Session, substance_names: set[str]) -> None:
    """Exclude from allergy resolution each copy of a curated substance's or an allergen's name.

    An allergy to "aspirin" must not also resolve to "ASPIRIN EFFERVESCENT WITH VITAMIN C".
    """
    allergens = select(VocabularyTerm).where(match_overlap(VocabularyTerm.kinds, ALLERGY_KINDS))
    allergen_names = normalize_names(
        name for term in session.exec(allergens) for name in list_names(term)
    )
    owner_ids = union_all(
        select(Substance.id).where(IS_PLACEHOLDER),
        select(Product.id).where(Product.origin != RecordOrigin.STARTER),
    )
    session.exec(
        update(CatalogName)
        .where(
            match_any(CatalogName.name, substance_names | allergen_names),
            col(CatalogName.owner_id).in_(owner_ids),
            col(CatalogName.is_full_name),
        )
        .values(is_full_name=False)
    )
