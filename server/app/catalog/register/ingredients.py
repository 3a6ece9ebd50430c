"""Resolves a register's ingredient list through exact names and aliases only."""

import re
from dataclasses import dataclass
from uuid import UUID

from app.catalog.models import Substance
from app.catalog.placeholders import create_placeholder
from app.catalog.register.rows import InvalidRowError, RegisterRow
from app.core.text import normalize_text

MAXIMUM_NAME_LENGTH = 200
# Not inside parentheses, and not inside a list of numbers such as "type 1,2,3".
LIST_SEPARATOR_PATTERN = re.compile(r"(?:[;+،]|(?<!\d),|,(?!\d))(?![^()]*\))")
NAME_SEPARATOR_PATTERN = re.compile(r"[,;+/&]|\b(?:and|with)\b", re.IGNORECASE)
PARENTHESES_PATTERN = re.compile(r"\(([^()]*)\)")
SALT_NOTE_PATTERN = re.compile(r"\(\s*as [\w ]*\)", re.IGNORECASE)


@dataclass(frozen=True)
class Ingredients:
    substance_ids: list[UUID]
    placeholders: list[Substance]


def resolve_ingredients(row: RegisterRow, ids_by_name: dict[str, UUID]) -> Ingredients:
    """Every ingredient becomes a curated substance or a placeholder, so that none is dropped."""
    names = [
        name.strip()
        for name in LIST_SEPARATOR_PATTERN.split(row.scientific_name)
        if any(map(str.isalnum, name))
    ]
    substance_ids, placeholders = [], []
    for name in names:
        part_ids = _resolve_name(name, ids_by_name)
        substance_ids += [part_id for part_id in part_ids if part_id]
        if None in part_ids:
            name_ar = row.scientific_name_ar if len(names) == 1 else ""
            placeholders.append(_create_placeholder(name, name_ar))
            substance_ids.append(placeholders[-1].id)

    if len(row.list_strength_values()) > len(substance_ids):
        raise InvalidRowError(
            f"Strength '{row.strength}' has more values than Scientific Name has substances: "
            "list every substance, and write numbers without commas"
        )
    if not placeholders:
        _check_trade_name(row.trade_name, substance_ids, ids_by_name)
    return Ingredients(list(dict.fromkeys(substance_ids)), placeholders)


def _resolve_name(name: str, ids_by_name: dict[str, UUID]) -> list[UUID | None]:
    """Return the ID of `name`, or else one result for each name within it, None where unknown.

    Parentheses hold either a synonym or more ingredients, so their text must resolve as well.
    """
    name_without_salt = SALT_NOTE_PATTERN.sub(" ", name)
    for spelling in [name, name_without_salt]:
        if substance_id := ids_by_name.get(normalize_text(spelling)):
            return [substance_id]
    texts = [
        PARENTHESES_PATTERN.sub(" ", name_without_salt),
        *PARENTHESES_PATTERN.findall(name_without_salt),
    ]
    parts = [normalize_text(part) for text in texts for part in NAME_SEPARATOR_PATTERN.split(text)]
    return [ids_by_name.get(part) for part in parts if part] or [None]


def _create_placeholder(name_en: str, name_ar: str) -> Substance:
    if max(len(name_en), len(name_ar)) > MAXIMUM_NAME_LENGTH:
        raise InvalidRowError(f"The name of a substance exceeds {MAXIMUM_NAME_LENGTH} characters")
    display_name = name_en.capitalize() if name_en.isupper() else name_en
    return create_placeholder(display_name, name_ar or display_name)


def _check_trade_name(
    trade_name: str, substance_ids: list[UUID], ids_by_name: dict[str, UUID]
) -> None:
    """Catch an omitted ingredient, such as the lidocaine solvent of an antibiotic injection."""
    for word in normalize_text(trade_name).split():
        if word in ids_by_name and ids_by_name[word] not in substance_ids:
            raise InvalidRowError(f"Trade Name mentions {word}, which Scientific Name omits")
