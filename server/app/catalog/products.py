from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel import Session, col, or_, select

from app.catalog.models import CatalogName, Product, SafetySection, Substance
from app.catalog.ordering import PRESENTATION_ORDER
from app.catalog.schemas import (
    ContentSource,
    ProductDetail,
    ProductSummary,
    SectionResponse,
    SubstanceSummary,
)
from app.catalog.trade_names import extract_brand_name
from app.core.database import match_any, match_overlap
from app.core.errors import ApiError, ErrorCode

MAXIMUM_VARIANT_COUNT = 30


def load_product_summaries(
    session: Session, product_ids: Iterable[UUID]
) -> dict[UUID, ProductSummary]:
    products = session.exec(select(Product).where(match_any(Product.id, product_ids))).all()
    return {summary.id: summary for summary in summarize_products(session, products)}


def require_product_summaries(
    session: Session, product_ids: Sequence[UUID]
) -> dict[UUID, ProductSummary]:
    summaries = load_product_summaries(session, product_ids)
    check_products_exist(product_ids, summaries)
    return summaries


def check_products_exist(product_ids: Iterable[UUID], existing_ids: Iterable[UUID]) -> None:
    if unknown_ids := set(product_ids).difference(existing_ids):
        raise ApiError(ErrorCode.UNKNOWN_PRODUCT, f"productId {min(unknown_ids)} does not exist")


def summarize_products(session: Session, products: Sequence[Product]) -> list[ProductSummary]:
    substances = _load_substances(session, products)
    return [_summarize_product(product, substances) for product in products]


def load_product_detail(session: Session, product_id: UUID) -> ProductDetail:
    product = session.get(Product, product_id)
    if product is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Product {product_id} does not exist")
    substances = _load_substances(session, [product])
    assessed_substances = [
        substances[substance_id]
        for substance_id in product.substance_ids
        if _is_assessed(substances[substance_id], product)
    ]
    sections = _load_sections(session, product, assessed_substances)
    return ProductDetail(
        **dict(_summarize_product(product, substances)),
        source_ref=product.source_ref,
        source_version=product.source_version,
        sections=[SectionResponse.model_validate(section) for section in sections],
        content_sources=[
            ContentSource.model_validate({**substance.model_dump(), "substance_id": substance.id})
            for substance in assessed_substances
        ],
        variants=summarize_products(session, _load_variants(session, product)),
    )


def _is_assessed(substance: Substance, product: Product) -> bool:
    return not substance.retired_at and product.route in substance.assessed_administration_routes


def _load_substances(session: Session, products: Sequence[Product]) -> dict[UUID, Substance]:
    substance_ids = {substance_id for product in products for substance_id in product.substance_ids}
    substances = session.exec(select(Substance).where(match_any(Substance.id, substance_ids)))
    return {substance.id: substance for substance in substances}


def _summarize_product(product: Product, substances_by_id: dict[UUID, Substance]) -> ProductSummary:
    substances = [substances_by_id[substance_id] for substance_id in product.substance_ids]
    return ProductSummary(
        id=product.id,
        trade_name=product.trade_name,
        strength=product.strength,
        dose_form=product.dose_form,
        route=product.route,
        substances=[SubstanceSummary.model_validate(substance) for substance in substances],
        is_assessed=all(_is_assessed(substance, product) for substance in substances),
        is_usually_weekly=any(substance.is_usually_weekly for substance in substances),
    )


def _load_sections(
    session: Session, product: Product, substances: list[Substance]
) -> list[SafetySection]:
    is_substance_section = match_any(
        SafetySection.substance_id, [substance.id for substance in substances]
    ) & match_overlap(SafetySection.routes, [product.route])
    statement = select(SafetySection).where(
        col(SafetySection.retired_at).is_(None),
        or_(SafetySection.product_id == product.id, is_substance_section),
    )
    owner_order = [None, *product.substance_ids]
    return sorted(
        session.exec(statement),
        key=lambda section: (owner_order.index(section.substance_id), section.position, section.id),
    )


def _load_variants(session: Session, product: Product) -> Sequence[Product]:
    statement = (
        select(Product)
        .join(CatalogName, col(CatalogName.owner_id) == Product.id)
        .where(
            CatalogName.name == extract_brand_name(product.trade_name),
            CatalogName.is_full_name,
            Product.id != product.id,
            col(Product.retired_at).is_(None),
        )
        .order_by(*PRESENTATION_ORDER)
        .limit(MAXIMUM_VARIANT_COUNT)
    )
    return session.exec(statement).all()
