"""Near matches for an unresolved entry. They affect no color until the patient confirms one."""

from app.profiles.kinds import ALLERGY_KINDS
from app.screening.catalog_index import CatalogIndex, Concept
from app.screening.inputs import Entry, Product
from app.screening.labels import (
    list_allergen_spellings,
    list_spellings,
    list_word_spellings,
    split_label,
)
from app.screening.schemas import Suggestion

MAXIMUM_SUGGESTION_COUNT = 3


def suggest_concepts(entry: Entry, index: CatalogIndex) -> list[Suggestion]:
    concepts = _find_by_typo(entry, index) or _find_by_word(entry, index)
    suggestions = sorted(
        map(_create_suggestion, concepts), key=lambda item: (item.code is None, item.name_en)
    )
    suggestions_by_name: dict[str, Suggestion] = {}
    for suggestion in suggestions:
        suggestions_by_name.setdefault(suggestion.name_en, suggestion)
    return list(suggestions_by_name.values())[:MAXIMUM_SUGGESTION_COUNT]


def _find_by_typo(entry: Entry, index: CatalogIndex) -> list[Concept]:
    if entry.is_coded:
        return []
    list_names = list_allergen_spellings if entry.kind in ALLERGY_KINDS else list_spellings
    return index.find_similar_concepts(list_names(entry.label), entry.kind)


def _find_by_word(entry: Entry, index: CatalogIndex) -> list[Concept]:
    """Find the allergen in a label such as "amoxicillin rash".

    A confirmed suggestion replaces the label, so a label that can hold a second allergen gets none.
    """
    if entry.kind not in ALLERGY_KINDS or len(split_label(entry.label)) > 1:
        return []
    matches = [index.find_concepts(names, entry.kind) for names in list_word_spellings(entry.label)]
    matches = [concepts for concepts in matches if concepts]
    return matches[0] if len(matches) == 1 else []


def _create_suggestion(concept: Concept) -> Suggestion:
    if isinstance(concept, Product):
        return Suggestion(code=None, name_en=concept.trade_name, name_ar=concept.trade_name)
    return Suggestion(code=concept.code, name_en=concept.name_en, name_ar=concept.name_ar)
