"""Resolves a profile entry to catalog concepts, by its code or by an exact match of its label."""

from dataclasses import dataclass
from typing import NamedTuple

from app.catalog.enums import TermCategory
from app.core.text import lowercase_initial
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind
from app.screening.catalog_index import CatalogIndex, Concept, is_valid_for_kind
from app.screening.condition_codes import list_code_lineage
from app.screening.inputs import NOT_A_MEDICINE_CODE, Entry, Product, Substance, Term
from app.screening.labels import (
    has_allergy_phrase,
    list_allergen_spellings,
    list_spellings,
    list_word_spellings,
    split_label,
)

# Patients list G6PD deficiency and asthma as allergies, and angioedema as a past reaction.
CONDITION_KIND_BY_ALLERGY_KIND = {
    ProfileKind.ALLERGY: ProfileKind.CONDITION,
    ProfileKind.PAST_REACTION: ProfileKind.HISTORY,
}


@dataclass(frozen=True)
class ResolvedEntry:
    entry: Entry
    kind: ProfileKind
    """Differs from `entry.kind` for an allergy recorded as a condition, and the reverse."""
    name_en: str
    name_ar: str
    codes: frozenset[str]
    implied_codes: frozenset[str]
    is_resolved: bool


class Lookup(NamedTuple):
    kind: ProfileKind
    concepts: list[Concept]
    is_complete: bool
    """False when the label, or one item in it, matches no concept."""


def list_label_variants(entry: Entry) -> set[str]:
    """Return every name that resolution or suggestions can look up for `entry`."""
    texts = {entry.label, *split_label(entry.label)}
    variants = {spelling for text in texts for spelling in list_allergen_spellings(text)}
    if entry.kind in ALLERGY_KINDS:
        variants.update(*list_word_spellings(entry.label))
    return variants - {""}


def resolve_entry(entry: Entry, index: CatalogIndex) -> ResolvedEntry:
    lookup = _look_up_entry(entry, index)
    terms = [concept for concept in lookup.concepts if isinstance(concept, Term)]
    substances = _list_substances(lookup.concepts, index)
    codes = {term.code for term in terms} | {substance.code for substance in substances}
    # Without content or classes, the medicines that cross-react with a substance are unknown.
    is_screenable = lookup.is_complete and all(
        substance.assessed_administration_routes or substance.class_codes
        for substance in substances
    )
    name_en, name_ar = _get_display_names(entry, lookup)
    return ResolvedEntry(
        entry=entry,
        kind=lookup.kind,
        name_en=name_en,
        name_ar=name_ar,
        codes=frozenset(codes),
        implied_codes=frozenset(code for term in terms for code in term.implied_codes),
        is_resolved=is_screenable or (not substances and _is_non_medicine(entry, index)),
    )


def _look_up_entry(entry: Entry, index: CatalogIndex) -> Lookup:
    coded_concept = _find_by_code(entry, index)
    if coded_concept and coded_concept.code == entry.code and entry.kind not in ALLERGY_KINDS:
        return Lookup(entry.kind, [coded_concept], is_complete=True)

    lookup = _look_up_label(entry.label, entry.kind, index)
    if coded_concept:
        # The label can name a second allergen, or be more specific than the code's ancestor.
        return Lookup(entry.kind, [coded_concept, *lookup.concepts], is_complete=True)
    if lookup.concepts or entry.kind == ProfileKind.FAMILY_HISTORY:
        return lookup
    if entry.kind in ALLERGY_KINDS:
        condition_kind = CONDITION_KIND_BY_ALLERGY_KIND[entry.kind]
        concepts = _look_up_label(entry.label, condition_kind, index).concepts
        conditions = [concept for concept in concepts if _is_condition(concept)]
        # Incomplete, since the medicine that caused the reaction is still unknown.
        return Lookup(condition_kind, conditions, is_complete=False)
    if has_allergy_phrase(entry.label):
        return _look_up_label(entry.label, ProfileKind.ALLERGY, index)
    return lookup


def _find_by_code(entry: Entry, index: CatalogIndex) -> Term | Substance | None:
    """Return the concept of the code, or of its nearest ancestor: N18 stands in for N18.9."""
    if entry.code is None:
        return None
    for code in sorted(list_code_lineage(entry.code), key=len, reverse=True):
        concept = index.substances_by_code.get(code) or index.terms_by_code.get(code)
        if concept and is_valid_for_kind(concept, entry.kind):
            return concept
    return None


def _look_up_label(label: str, kind: ProfileKind, index: CatalogIndex) -> Lookup:
    """Match the whole `label`, or else each item of it."""
    list_names = list_allergen_spellings if kind in ALLERGY_KINDS else list_spellings
    if concepts := index.find_concepts(list_names(label), kind):
        return Lookup(kind, concepts, is_complete=True)

    is_complete = True
    for names in map(list_names, split_label(label)):
        item_concepts = index.find_concepts(names, kind)
        concepts += item_concepts
        # An item that reduces to "", such as "500 mg", names nothing.
        if not item_concepts and names and "" not in names:
            is_complete = False
    return Lookup(kind, concepts, is_complete and bool(concepts))


def _is_non_medicine(entry: Entry, index: CatalogIndex) -> bool:
    """Accept the mark "not a medicine" unless the label names or misspells a medicine."""
    if entry.code != NOT_A_MEDICINE_CODE or entry.kind not in ALLERGY_KINDS:
        return False
    concepts = index.find_concepts(list_label_variants(entry), entry.kind)
    similar_concepts = index.find_similar_concepts(list_allergen_spellings(entry.label), entry.kind)
    # Many ordinary words are one typo from some trade name.
    concepts += [concept for concept in similar_concepts if not isinstance(concept, Product)]
    return all(
        isinstance(concept, Term) and concept.category == TermCategory.ALLERGEN
        for concept in concepts
    )


def _is_condition(concept: Concept) -> bool:
    return isinstance(concept, Term) and concept.category == TermCategory.CONDITION


def _list_substances(concepts: list[Concept], index: CatalogIndex) -> list[Substance]:
    substances = [concept for concept in concepts if isinstance(concept, Substance)]
    for concept in concepts:
        if isinstance(concept, Product):
            substances += [index.substances_by_id[key] for key in concept.substance_ids]
    return substances


def _get_display_names(entry: Entry, lookup: Lookup) -> tuple[str, str]:
    """Return the English and Arabic names of what `entry` records, to follow "an allergy to"."""
    concepts = [concept for concept in lookup.concepts if not isinstance(concept, Product)]
    if not concepts and not has_allergy_phrase(entry.label):
        return entry.label, entry.label

    format_name = lowercase_initial if lookup.kind in ALLERGY_KINDS else str
    names = {format_name(concept.name_en): concept.name_ar for concept in concepts}
    known_names = {name.casefold() for name in names}
    for concept in lookup.concepts:
        if isinstance(concept, Product) and concept.trade_name.casefold() not in known_names:
            names[concept.trade_name] = concept.trade_name
    return ", ".join(names), "، ".join(names.values())
