"""Resolves a profile entry to catalog concepts, by its code or by an exact match of its label."""

import re
from dataclasses import dataclass

from app.catalog.names import is_one_typo_apart
from app.core.text import list_name_variants
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind
from app.screening.catalog_index import CatalogIndex, Concept
from app.screening.condition_codes import list_code_lineage
from app.screening.inputs import Entry, Product, Substance, Term
from app.screening.schemas import Suggestion

NOT_A_MEDICINE_CODE = "not-a-medicine"
MAXIMUM_SUGGESTION_COUNT = 3
# Each of these describes the patient today, so a term means the same under any of them.
PRESENT_STATE_KINDS = frozenset(
    {ProfileKind.CONDITION, ProfileKind.RISK_FACTOR, ProfileKind.LIFESTYLE}
)
ALLERGY_PHRASE_PATTERN = re.compile(r"^(allerg(y|ic) to|(حساسيه|تحسس)( من| ضد)?) | allergy$")


@dataclass(frozen=True)
class ResolvedEntry:
    entry: Entry
    name_en: str
    name_ar: str
    codes: frozenset[str]
    implied_codes: frozenset[str]
    is_resolved: bool


def list_label_variants(entry: Entry) -> set[str]:
    variants = list_name_variants(entry.label)
    if entry.kind in ALLERGY_KINDS:
        variants |= {ALLERGY_PHRASE_PATTERN.sub("", variant) for variant in variants}
    return variants


def resolve_entry(entry: Entry, index: CatalogIndex) -> ResolvedEntry:
    coded_concepts = _find_by_code(entry, index)
    concepts = coded_concepts or _find_by_label(entry, index)
    terms = [concept for concept in concepts if isinstance(concept, Term)]
    substances = [concept for concept in concepts if isinstance(concept, Substance)]
    for concept in concepts:
        if isinstance(concept, Product):
            substances += [index.substances_by_id[key] for key in concept.substance_ids]

    if coded_concepts and entry.code:
        codes = {entry.code}
    else:
        codes = {term.code for term in terms} | {substance.code for substance in substances}
    # Without content or classes, the medicines that cross-react with a substance are unknown.
    is_screenable = bool(concepts) and all(
        substance.assessed_administration_routes or substance.class_codes
        for substance in substances
    )
    is_marked_non_medicine = entry.code == NOT_A_MEDICINE_CODE and entry.kind in ALLERGY_KINDS
    name_en, name_ar = _get_display_names(entry, concepts, codes)
    return ResolvedEntry(
        entry=entry,
        name_en=name_en,
        name_ar=name_ar,
        codes=frozenset(codes),
        implied_codes=frozenset(code for term in terms for code in term.implied_codes),
        is_resolved=is_screenable or (is_marked_non_medicine and not concepts),
    )


def suggest_concepts(entry: Entry, index: CatalogIndex) -> list[Suggestion]:
    """Return names one typo from the label. They affect no color until the patient confirms one."""
    variants = list_label_variants(entry)
    suggestions = {
        suggestion.name_en: suggestion
        for name, concepts in index.concepts_by_name.items()
        if any(is_one_typo_apart(name, variant) for variant in variants)
        for concept in concepts
        if _is_valid_for_kind(concept, entry.kind)
        for suggestion in [_create_suggestion(concept)]
    }
    ordered = sorted(suggestions.values(), key=lambda item: (item.code is None, item.name_en))
    return ordered[:MAXIMUM_SUGGESTION_COUNT]


def _get_display_names(entry: Entry, concepts: list[Concept], codes: set[str]) -> tuple[str, str]:
    """Return both names of the single concept that `entry` names, or else its label as typed."""
    for concept in concepts:
        if not isinstance(concept, Product) and codes == {concept.code}:
            return concept.name_en, concept.name_ar
    return entry.label, entry.label


def _find_by_code(entry: Entry, index: CatalogIndex) -> list[Concept]:
    if entry.code is None:
        return []
    candidates: list[Concept | None] = [index.substances_by_code.get(entry.code)]
    candidates += [index.terms_by_code.get(code) for code in list_code_lineage(entry.code)]
    return [
        concept for concept in candidates if concept and _is_valid_for_kind(concept, entry.kind)
    ]


def _find_by_label(entry: Entry, index: CatalogIndex) -> list[Concept]:
    return [
        concept
        for variant in list_label_variants(entry)
        for concept in index.concepts_by_name.get(variant, [])
        if _is_valid_for_kind(concept, entry.kind)
    ]


def _is_valid_for_kind(concept: Concept, kind: ProfileKind) -> bool:
    if not isinstance(concept, Term):
        return kind in ALLERGY_KINDS
    if kind in PRESENT_STATE_KINDS:
        return not PRESENT_STATE_KINDS.isdisjoint(concept.kinds)
    return kind in concept.kinds


def _create_suggestion(concept: Concept) -> Suggestion:
    if isinstance(concept, Product):
        return Suggestion(code=None, name_en=concept.trade_name, name_ar=concept.trade_name)
    return Suggestion(code=concept.code, name_en=concept.name_en, name_ar=concept.name_ar)
