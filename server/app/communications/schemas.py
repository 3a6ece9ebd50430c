from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AnyUrl, ConfigDict, Field, UrlConstraints, model_validator

from app.catalog.schemas import ProductSummary, SubstanceSummary
from app.communications.models import CommunicationType
from app.core.schemas import ApiSchema, Page, define_text

Title = Annotated[str, define_text(200)]
Summary = Annotated[str, define_text(1000)]
TargetIds = Annotated[list[UUID], Field(max_length=200)]
HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]


class CommunicationForm(ApiSchema):
    # A misspelled optional field would silently narrow the audience.
    model_config = ConfigDict(extra="forbid")

    type: CommunicationType
    title_en: Title
    title_ar: Title
    summary_en: Summary
    summary_ar: Summary
    product_ids: TargetIds = []
    substance_ids: TargetIds = []
    """Covers every product that contains one of the substances."""
    link_url: HttpsUrl | None = None
    document: UploadFile | None = None
    """A PDF, as the alternative to `linkUrl`."""

    @model_validator(mode="after")
    def require_target(self) -> Self:
        if not self.product_ids and not self.substance_ids:
            raise ValueError("productIds or substanceIds is required")
        return self

    @model_validator(mode="after")
    def reject_two_bodies(self) -> Self:
        if self.link_url and self.document:
            raise ValueError("linkUrl and document are mutually exclusive")
        return self


class PublicationForm(CommunicationForm):
    @model_validator(mode="after")
    def require_body(self) -> Self:
        if not self.link_url and not self.document:
            raise ValueError("linkUrl or document is required")
        return self


class RevisionForm(CommunicationForm):
    """Without `linkUrl` and `document`, the communication keeps its body."""

    mark_unread: bool = False
    """Shows the communication as unread again to the users who have read it."""


class CommunicationContent(ApiSchema):
    id: UUID
    type: CommunicationType
    title_en: str
    title_ar: str
    summary_en: str
    summary_ar: str
    body_url: str
    """An absolute URL that needs no token."""
    products: list[ProductSummary]
    substances: list[SubstanceSummary]
    published_at: datetime
    updated_at: datetime | None


class EditorCommunication(CommunicationContent):
    withdrawn_at: datetime | None


class CommunicationResponse(CommunicationContent):
    read_at: datetime | None
    medication_ids: list[UUID]
    """The caller's medications to which it applies; empty for a professional."""


class CommunicationPage(Page[CommunicationResponse]):
    unread_count: int
    """Counts all of the caller's communications, whatever `limit` and `offset` are."""
