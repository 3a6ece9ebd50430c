import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import array
from sqlmodel import Session, col, func, select

from app.catalog.models import CatalogName, Product, Substance
from app.catalog.products import summarize_products
from app.catalog.schemas import ProductSearchResponse, SearchField
from app.core.pagination import PageRange, fetch_page
from app.core.text import normalize_text


def search_products(
    session: Session, query: str, search_field: SearchField | None, page_range: PageRange
) -> ProductSearchResponse:
    prefix = normalize_text(query)
    if not prefix:
        return ProductSearchResponse(items=[], total_count=0)
    has_prefix = (col(CatalogName.name) >= prefix) & (col(CatalogName.name) < prefix + "\U0010ffff")
    rank = sa.case(
        (~col(CatalogName.is_full_name), 2), (col(CatalogName.name) != prefix, 1), else_=0
    )
    matches = (
        sa.select(col(Product.id), rank.label("rank")).select_from(CatalogName).where(has_prefix)
    )
    matches_by_field = {
        SearchField.TRADE_NAME: matches.join(Product, col(Product.id) == CatalogName.owner_id),
        SearchField.SUBSTANCE: matches.join(
            Product, col(Product.substance_ids).bool_op("@>")(array([col(CatalogName.owner_id)]))
        ).where(col(CatalogName.owner_table) == Substance.__tablename__),
    }
    search_fields = [search_field] if search_field else list(SearchField)
    all_matches = sa.union_all(*(matches_by_field[field] for field in search_fields)).subquery()
    statement = (
        select(Product)
        .join(all_matches, all_matches.c.id == Product.id)
        .where(col(Product.retired_at).is_(None))
        .group_by(col(Product.id))
        .order_by(
            func.min(all_matches.c.rank),
            func.cardinality(Product.substance_ids),
            col(Product.trade_name),
            col(Product.strength),
            col(Product.id),
        )
    )
    products, total_count = fetch_page(session, statement, page_range)
    return ProductSearchResponse(
        items=summarize_products(session, products), total_count=total_count
    )
