from collections import defaultdict
from uuid import UUID

from app.catalog.enums import TermCategory
from app.screening.inputs import Catalog, Product, Section, Substance, Term

Concept = Term | Substance | Product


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

        concepts: list[Concept] = [*catalog.terms, *catalog.substances, *catalog.products]
        concepts_by_id = {concept.id: concept for concept in concepts}
        self.concepts_by_name: dict[str, list[Concept]] = {}
        for name, owner_id in sorted(catalog.names):
            if owner_id in concepts_by_id:
                self.concepts_by_name.setdefault(name, []).append(concepts_by_id[owner_id])
