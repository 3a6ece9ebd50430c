from collections import defaultdict
from collections.abc import Iterable, Iterator
from uuid import UUID

from app.catalog.definitions import ProductDefinition, TermDefinition
from app.catalog.identifiers import derive_substance_id, derive_term_id
from app.catalog.references import (
    collect_known_codes,
    find_concept_conflicts,
    find_route_problems,
    find_rule_problems,
    find_section_problems,
    find_substance_problems,
    find_term_problems,
)
from app.catalog.starter.reader import StarterCatalog


def find_catalog_problems(catalog: StarterCatalog) -> list[str]:
    """Return one message, prefixed with its file name, for each defect in `catalog`."""
    problems = [
        f"{catalog.file_names[record_id]}: {problem}"
        for record_id, record_problems in _check_records(catalog)
        for problem in record_problems
    ]
    return sorted({*catalog.problems, *problems})


def _check_records(catalog: StarterCatalog) -> Iterator[tuple[UUID, Iterable[str]]]:
    substance_codes = {substance.code for substance in catalog.substances.values()}
    known_codes = collect_known_codes(catalog.terms.values(), substance_codes)
    sections_by_substance_id = defaultdict(list)
    for section in catalog.sections.values():
        sections_by_substance_id[section.substance_id].append(section)

    for concept, problem in find_concept_conflicts(
        [*catalog.terms.values(), *catalog.substances.values()]
    ):
        is_term = isinstance(concept, TermDefinition)
        yield (derive_term_id if is_term else derive_substance_id)(concept.code), [problem]
    for term_id, term in catalog.terms.items():
        yield term_id, find_term_problems(term, known_codes)
    for substance_id, substance in catalog.substances.items():
        yield substance_id, find_substance_problems(substance, known_codes)
        yield substance_id, find_route_problems(substance, sections_by_substance_id[substance_id])
    for product_id, product in catalog.products.items():
        yield product_id, _find_product_problems(product, catalog)
    for section_id, section in catalog.sections.items():
        yield section_id, find_section_problems(section, known_codes)
    for rule_id, rule in catalog.rules.items():
        yield rule_id, find_rule_problems(rule, known_codes)


def _find_product_problems(product: ProductDefinition, catalog: StarterCatalog) -> Iterator[str]:
    for index, substance_id in enumerate(product.substance_ids):
        substance = catalog.substances.get(substance_id)
        if substance is None:
            yield f"product {product.trade_name} has an unknown code at substances[{index}]"
        elif product.route not in substance.assessed_administration_routes:
            yield f"product {product.trade_name}: {substance.code} has no {product.route} content"
