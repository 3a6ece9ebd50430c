from typing import NamedTuple

from app.screening.catalog_index import CatalogIndex
from app.screening.inputs import Section, Substance
from app.screening.schemas import Color, FindingKind
from app.screening.wording import Text


class Match(NamedTuple):
    """One reason why a profile entry concerns a medicine."""

    color: Color
    kind: FindingKind
    detail: Text
    rule_ref: str
    substance: Substance | None


def create_section_match(
    color: Color, kind: FindingKind, section: Section, index: CatalogIndex
) -> Match:
    substance = index.substances_by_id[section.substance_id] if section.substance_id else None
    detail = Text(section.text_en, section.text_ar)
    return Match(color, kind, detail, f"section:{section.id}", substance)
