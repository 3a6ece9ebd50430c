from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.accounts.dependencies import ActiveUser
from app.catalog.products import load_product_detail
from app.catalog.schemas import ProductDetail, ProductSearchResponse, SearchField, VocabularyItem
from app.catalog.search import search_products
from app.catalog.vocabulary import load_vocabulary
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination
from app.core.schemas import Page, define_text

router = APIRouter(tags=["catalog"])


@router.get("/products")
def list_products(
    _: ActiveUser,
    session: DatabaseSession,
    page_range: Pagination,
    q: Annotated[str, define_text(120, min_length=2), Query()],
    by: SearchField | None = None,
) -> ProductSearchResponse:
    return search_products(session, q, by, page_range)


@router.get("/products/{id}")
def get_product(id: UUID, _: ActiveUser, session: DatabaseSession) -> ProductDetail:
    return load_product_detail(session, id)


@router.get("/vocabulary")
def list_vocabulary(
    _: ActiveUser, session: DatabaseSession, page_range: Pagination
) -> Page[VocabularyItem]:
    items = load_vocabulary(session)
    end_index = page_range.offset + page_range.limit
    return Page(items=items[page_range.offset : end_index], total_count=len(items))
