from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from app.catalog.enums import TermCategory
from app.catalog.names import TYPO_TOLERANT_LENGTHS, is_one_typo_apart
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind
from app.screening.condition_codes import is_disease_code, list_code_lineage
from app.screening.inputs import Catalog, Product, Section, Substance, Term

Concept = Term | Substance | Product

# Each of these describes the patient today, so a term means the same under any of them.
PRESENT_STATE_KINDS = frozenset(
    {ProfileKind.CONDITION, ProfileKind.RISK_FACTOR, ProfileKind.LIFESTYLE}
)


class CatalogIndex:
    """Lookup tables over a `Catalog`. Lists are sorted, so input order cannot affect a result."""

    def __init__(self, catalog: Catalog) -> None:
        self.products_by_id = {product.id: product for product in catalog.products}
        self.substances_by_id = {substance.id: substance for substance in catalog.substances}
        self.substances_by_code = {substance.code: substance for substance in catalog.substances}
        self.terms_by_code = {term.code: term for term in catalog.terms}
        self.allergen_class_codes = {
            term.code
            for term in catalog.terms
            if term.category == TermCategory.SUBSTANCE_CLASS and term.kinds
        }

        self.sections_by_owner: dict[UUID | None, list[Section]] = defaultdict(list)
        for section in sorted(catalog.sections, key=lambda section: section.id):
            self.sections_by_owner[section.substance_id or section.product_id].append(section)

        self.trigger_codes_by_ancestor: dict[str, set[str]] = {}
        for code in {code for section in catalog.sections for code in section.condition_codes}:
            for ancestor_code in list_code_lineage(code):
                self.trigger_codes_by_ancestor.setdefault(ancestor_code, set()).add(code)

        # Cirrhosis implies liver disease and is a type of it. Bypass surgery implies coronary
        # disease, but is not a type of it.
        self.type_codes_by_code: dict[str, set[str]] = {}
        for term in catalog.terms:
            for implied_code in term.implied_codes:
                if is_disease_code(term.code) and is_disease_code(implied_code):
                    self.type_codes_by_code.setdefault(implied_code, set()).add(term.code)

        concepts: list[Concept] = [*catalog.terms, *catalog.substances, *catalog.products]
        concepts_by_id = {concept.id: concept for concept in concepts}
        self.concepts_by_name: dict[str, list[Concept]] = {}
        for name, owner_id in sorted(catalog.names):
            if owner_id in concepts_by_id:
                self.concepts_by_name.setdefault(name, []).append(concepts_by_id[owner_id])

    def find_concepts(self, names: Iterable[str], kind: ProfileKind) -> list[Concept]:
        """Return the concepts that have one of the normalized `names` and are valid for `kind`."""
        return [
            concept
            for name in sorted(names)
            for concept in self.concepts_by_name.get(name, [])
            if is_valid_for_kind(concept, kind)
        ]

    def find_similar_concepts(self, spellings: Iterable[str], kind: ProfileKind) -> list[Concept]:
        """Return the concepts valid for `kind` that have a name one typo from a spelling."""
        names = {
            name
            for spelling in spellings
            if len(spelling) in TYPO_TOLERANT_LENGTHS
            for name in self.concepts_by_name
            if len(name) in TYPO_TOLERANT_LENGTHS and is_one_typo_apart(name, spelling)
        }
        return self.find_concepts(names, kind)


def is_valid_for_kind(concept: Concept, kind: ProfileKind) -> bool:
    if not isinstance(concept, Term):
        return kind in ALLERGY_KINDS
    if kind in PRESENT_STATE_KINDS:
        return not PRESENT_STATE_KINDS.isdisjoint(concept.kinds)
    return kind in concept.kinds
