"""The name index behind search and the resolution of typed profile labels.

Typo tolerance stores each name with one character deleted: two strings one edit apart always share
such a variant. Unlike pg_trgm, this works for Arabic in every database locale.
"""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from rapidfuzz.distance import OSA
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlmodel import Session, col, delete, func, insert

from app.catalog.models import CatalogName, Product, Substance, VocabularyTerm
from app.catalog.trade_names import list_brand_names
from app.core.database import match_any
from app.core.text import list_name_variants

NamedRecord = VocabularyTerm | Substance | Product

TYPO_TOLERANT_LENGTHS = range(4, 31)
LAST_CODE_POINT = "\U0010ffff"


def match_name_prefix(prefix: str) -> sa.ColumnElement[bool]:
    """Build a range condition, in which % and _ have no special meaning."""
    name = col(CatalogName.name)
    return (name >= prefix) & (name < prefix + LAST_CODE_POINT)


def list_deletion_variants(name: str) -> list[str]:
    if len(name) not in TYPO_TOLERANT_LENGTHS:
        return []
    return sorted({name, *(name[:index] + name[index + 1 :] for index in range(len(name)))})


def is_one_typo_apart(first_name: str, second_name: str) -> bool:
    return OSA.distance(first_name, second_name, score_cutoff=1) == 1


def select_similar_names(names: Iterable[str]) -> sa.Select[str, UUID]:
    """Select the full names, with their owner IDs, that may be one typo from any of `names`."""
    keys = {key for name in names for key in list_deletion_variants(name)}
    # One index probe per key: for `&& :keys`, the planner scans the table once the list is long.
    key = func.unnest(sa.literal(list(keys), ARRAY(sa.Text))).column_valued()
    has_key = col(CatalogName.deletion_variants).bool_op("@>")(array([key]))
    return sa.select(col(CatalogName.name), col(CatalogName.owner_id)).where(
        has_key, col(CatalogName.is_full_name)
    )


def index_names(session: Session, records: Sequence[NamedRecord]) -> None:
    """Replace the indexed names of `records`."""
    owner_ids = [record.id for record in records]
    session.exec(delete(CatalogName).where(match_any(CatalogName.owner_id, owner_ids)))
    if rows := [row for record in records for row in _create_name_rows(record)]:
        session.connection().execute(insert(CatalogName), rows)


def normalize_names(names: Iterable[str]) -> set[str]:
    return {variant for name in names for variant in list_name_variants(name)}


def list_names(record: NamedRecord) -> list[str]:
    if isinstance(record, Product):
        return [record.trade_name, record.name_ar or ""]
    if isinstance(record, Substance):
        return [record.name_en, record.name_ar, *record.aliases]
    return [record.name_en, record.name_ar, *record.synonyms] if record.kinds else []


def _list_short_names(record: NamedRecord) -> list[str]:
    """Return the names without salts, strengths and dose forms, which many records share."""
    if isinstance(record, Product):
        return [brand for name in list_names(record) for brand in list_brand_names(name) or [name]]
    return [record.name_en, record.name_ar] if isinstance(record, Substance) else []


def _create_name_rows(record: NamedRecord) -> list[dict[str, Any]]:
    short_names = normalize_names(_list_short_names(record))
    full_names = short_names | normalize_names(list_names(record))
    # Indexing from each later word lets "extra" find "Panadol Extra".
    later_words = {
        name[index + 1 :]
        for name in short_names
        for index, character in enumerate(name)
        if character == " " and name[index + 1].isalpha()
    }
    # Deletion variants of full register descriptions would dominate the index size.
    typo_tolerant_names = short_names if isinstance(record, Product) else full_names
    return [
        {
            "name": name,
            "owner_id": record.id,
            "owner_table": record.__tablename__,
            "is_full_name": name in full_names,
            "deletion_variants": list_deletion_variants(name)
            if name in typo_tolerant_names
            else [],
        }
        for name in full_names | later_words
    ]
