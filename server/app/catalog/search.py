import re
import unicodedata
from decimal import Decimal
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import array
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from app.catalog.enums import AdministrationRoute, RecordOrigin
from app.catalog.models import CatalogName, Product, Substance
from app.catalog.names import (
    is_one_typo_apart,
    list_names,
    match_name_prefix,
    select_similar_names,
)
from app.catalog.ordering import (
    HAS_UNASSESSED_SUBSTANCE,
    PRESENTATION_ORDER,
    STRENGTH_IN_MILLIGRAMS,
    TRADE_NAME_WITHOUT_STRENGTH,
)
from app.catalog.products import summarize_products
from app.catalog.schemas import ProductSearchResponse, SearchField
from app.catalog.trade_names import extract_brand_name, list_dose_forms
from app.core.database import match_any
from app.core.pagination import PageRange, fetch_page
from app.core.text import list_name_variants, normalize_text

MINIMUM_QUERY_LENGTH = 2
STRENGTH_PATTERN = re.compile(r"(\d+(?:\.\d+)?) ?(g|جم|جرام|غرام)?")


def search_products(
    session: Session, query: str, search_field: SearchField | None, page_range: PageRange
) -> ProductSearchResponse:
    """Match the name in `query`. A strength or dose form after it changes only the order."""
    name = extract_brand_name(query)
    if len(name) < MINIMUM_QUERY_LENGTH:
        name = normalize_text(query)
    if len(name) < MINIMUM_QUERY_LENGTH:
        return ProductSearchResponse(items=[], total_count=0)

    # The name as typed comes first: in الداكتون, the first two letters are not an article.
    prefixes = sorted(list_name_variants(name), key=len, reverse=True)
    for prefix in prefixes:
        statement = _select_products(prefix, query, search_field)
        products, total_count = fetch_page(session, statement, page_range)
        if total_count:
            items = summarize_products(session, products)
            return ProductSearchResponse(items=items, total_count=total_count)
    suggestion = _suggest_name(session, prefixes, search_field)
    return ProductSearchResponse(items=[], total_count=0, suggestion=suggestion)


def _select_products(
    prefix: str, query: str, search_field: SearchField | None
) -> SelectOfScalar[Product]:
    matches = _select_matches(match_name_prefix(prefix), search_field)
    match_rank = sa.case((~matches.c.is_full_name, 2), (matches.c.name != prefix, 1), else_=0)
    has_whole_query = matches.c.name.startswith(normalize_text(query), autoescape=True)
    best_matches = (
        sa.select(
            matches.c.product_id,
            func.min(match_rank).label("rank"),
            func.bool_or(matches.c.owner_id == matches.c.product_id).label("is_trade_name"),
            func.bool_or(has_whole_query).label("has_whole_query"),
        )
        .group_by(matches.c.product_id)
        .subquery()
    )
    # Hospital injections are often sold under the substance's name, and few users mean them.
    is_injection = col(Product.route) == AdministrationRoute.INJECTION
    return (
        select(Product)
        .join(best_matches, best_matches.c.product_id == Product.id)
        .where(col(Product.retired_at).is_(None))
        .order_by(
            *_list_description_keys(query, best_matches.c.has_whole_query),
            best_matches.c.rank,
            HAS_UNASSESSED_SUBSTANCE,
            col(Product.origin) == RecordOrigin.REGISTER,
            (best_matches.c.is_trade_name & ~is_injection).desc(),
            func.cardinality(Product.substance_ids),
            is_injection,
            TRADE_NAME_WITHOUT_STRENGTH,
            *PRESENTATION_ORDER,
        )
    )


def _select_matches(
    name_condition: sa.ColumnElement[bool], search_field: SearchField | None
) -> sa.Subquery:
    """Pair each name that meets `name_condition` with the products that it stands for."""
    owner_id, owner_table = col(CatalogName.owner_id), col(CatalogName.owner_table)
    names = sa.select(col(CatalogName.name), owner_id, col(CatalogName.is_full_name)).where(
        name_condition
    )
    trade_names = names.add_columns(owner_id.label("product_id")).where(
        owner_table == Product.__tablename__
    )
    substance_names = names.add_columns(col(Product.id).label("product_id")).where(
        owner_table == Substance.__tablename__,
        col(Product.substance_ids).bool_op("@>")(array([owner_id])),
    )
    matches_by_field = {SearchField.TRADE_NAME: trade_names, SearchField.SUBSTANCE: substance_names}
    search_fields = [search_field] if search_field else list(SearchField)
    return sa.union_all(*(matches_by_field[field] for field in search_fields)).subquery()


def _list_description_keys(
    query: str, has_whole_query: sa.ColumnElement[bool]
) -> list[sa.ColumnElement[Any]]:
    """Return sort keys that put the strength and the dose form in `query` first."""
    keys: list[sa.ColumnElement[Any]] = []
    if strength := STRENGTH_PATTERN.search(_normalize_numbers(query)):
        number, gram_unit = strength.groups()
        milligrams = Decimal(number) * (1000 if gram_unit else 1)
        is_equal = func.coalesce(milligrams == STRENGTH_IN_MILLIGRAMS, False)
        number_pattern = rf"(^|[^0-9.]){re.escape(number)}(?![0-9.])"
        has_number = col(Product.strength).regexp_match(number_pattern)
        keys.append((is_equal | has_number | has_whole_query).desc())
    if dose_forms := list_dose_forms(query):
        keys.append(col(Product.dose_form) != dose_forms[-1])
    return keys


def _normalize_numbers(query: str) -> str:
    """Unlike `normalize_text`, keep the decimal separator."""
    text = re.sub(r"\d", lambda digit: str(unicodedata.digit(digit[0])), query.casefold())
    return re.sub("[,٫]", ".", re.sub("[,٬](?=[0-9]{3})", "", text))


def _suggest_name(
    session: Session, typed_names: list[str], search_field: SearchField | None
) -> str | None:
    """Return a name one typo away, preferring the owner with the most products."""
    names = {
        name
        for name, _ in session.connection().execute(select_similar_names(typed_names))
        if any(is_one_typo_apart(name, typed_name) for typed_name in typed_names)
    }
    if not names:
        return None
    matches = _select_matches(match_any(CatalogName.name, names), search_field)
    candidates = (
        select(matches.c.name, matches.c.owner_id)
        .join(Product, col(Product.id) == matches.c.product_id)
        .where(col(Product.retired_at).is_(None), matches.c.is_full_name)
        .group_by(matches.c.name, matches.c.owner_id)
        .order_by(func.count().desc(), matches.c.name, matches.c.owner_id)
    )
    candidate = session.exec(candidates).first()
    if candidate is None:
        return None
    name, owner_id = candidate
    owner = session.get(Substance, owner_id) or session.get_one(Product, owner_id)
    spellings = (spelling for spelling in list_names(owner) if name in list_name_variants(spelling))
    return next(spellings, str(name).title())
