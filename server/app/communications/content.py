from collections.abc import Iterable
from uuid import UUID

from fastapi import Request
from sqlmodel import Session, select

from app.catalog.models import Substance
from app.catalog.products import load_product_summaries
from app.catalog.schemas import SubstanceSummary
from app.communications.models import Communication
from app.communications.schemas import CommunicationContent
from app.core.database import match_any


def describe_communications(
    session: Session, request: Request, communications: list[Communication]
) -> list[CommunicationContent]:
    products = load_product_summaries(
        session, {product_id for item in communications for product_id in item.product_ids}
    )
    substances = load_substance_summaries(
        session, {substance_id for item in communications for substance_id in item.substance_ids}
    )
    return [
        CommunicationContent(
            **item.model_dump(),
            body_url=item.link_url or str(request.url_for("get_document", id=item.document_id)),
            products=[products[product_id] for product_id in item.product_ids],
            substances=[substances[substance_id] for substance_id in item.substance_ids],
        )
        for item in communications
    ]


def load_substance_summaries(
    session: Session, substance_ids: Iterable[UUID]
) -> dict[UUID, SubstanceSummary]:
    substances = session.exec(select(Substance).where(match_any(Substance.id, substance_ids)))
    return {substance.id: SubstanceSummary.model_validate(substance) for substance in substances}
