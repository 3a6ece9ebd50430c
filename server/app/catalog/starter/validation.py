from collections.abc import Iterable, Iterator
from uuid import UUID

from app.catalog.definitions import ProductDefinition, TermDefinition
from app.catalog.names import normalize_names
from app.catalog.references import (
    collect_known_codes,
    find_rule_problems,
    find_section_problems,
    find_substance_problems,
    find_term_problems,
)
from app.catalog.starter.reader import StarterCatalog
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind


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
    name_owners: dict[tuple[str, str], str] = {}
    for term_id, term in catalog.terms.items():
        yield term_id, find_term_problems(term, known_codes)
        names = [term.name_en, term.name_ar, *term.synonyms] if term.kinds else []
        yield term_id, _find_name_conflicts(name_owners, _get_name_scope(term), term.code, names)
    for substance_id, substance in catalog.substances.items():
        yield substance_id, find_substance_problems(substance, known_codes)
        names = [substance.name_en, substance.name_ar, *substance.aliases]
        yield substance_id, _find_name_conflicts(name_owners, "allergy", substance.code, names)
    for product_id, product in catalog.products.items():
        yield product_id, _find_product_problems(product, catalog)
    for section_id, section in catalog.sections.items():
        yield section_id, find_section_problems(section, known_codes)
    for rule_id, rule in catalog.rules.items():
        yield rule_id, find_rule_problems(rule, known_codes)


def _get_name_scope(term: TermDefinition) -> str:
    if ALLERGY_KINDS.intersection(term.kinds):
        return "allergy"
    return "family" if ProfileKind.FAMILY_HISTORY in term.kinds else "patient"


def _find_name_conflicts(
    name_owners: dict[tuple[str, str], str], scope: str, code: str, names: list[str]
) -> Iterator[str]:
    for name in normalize_names(names):
        owner_code = name_owners.setdefault((scope, name), code)
        if owner_code != code:
            yield f"name '{name}' of {code} also belongs to {owner_code}"


def _find_product_problems(product: ProductDefinition, catalog: StarterCatalog) -> Iterator[str]:
    for index, substance_id in enumerate(product.substance_ids):
        substance = catalog.substances.get(substance_id)
        if substance is None:
            yield f"product {product.trade_name} has an unknown code at substances[{index}]"
        elif product.route not in substance.assessed_administration_routes:
            yield f"product {product.trade_name}: {substance.code} has no {product.route} content"
