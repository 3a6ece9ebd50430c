from datetime import datetime
from enum import StrEnum
from uuid import UUID

from app.catalog.enums import AdministrationRoute, DoseForm, SectionType
from app.core.schemas import ApiSchema, Page
from app.profiles.kinds import ProfileKind


class SearchField(StrEnum):
    SUBSTANCE = "substance"
    TRADE_NAME = "tradeName"


class SubstanceSummary(ApiSchema):
    id: UUID
    name_en: str
    name_ar: str


class ProductSummary(ApiSchema):
    id: UUID
    trade_name: str
    strength: str
    dose_form: DoseForm
    route: AdministrationRoute
    substances: list[SubstanceSummary]
    is_assessed: bool
    is_usually_weekly: bool


class ProductSearchResponse(Page[ProductSummary]):
    suggestion: str | None = None
    """When nothing matches: a name one typo away, to search for instead."""


class SectionResponse(ApiSchema):
    id: UUID
    substance_id: UUID | None
    type: SectionType
    text_en: str
    text_ar: str


class ContentSource(ApiSchema):
    substance_id: UUID
    source_ref: str
    source_version: str
    reviewed_at: datetime | None


class ProductDetail(ProductSummary):
    source_ref: str
    source_version: str
    sections: list[SectionResponse]
    content_sources: list[ContentSource]
    variants: list[ProductSummary]
    """The other strengths, forms and routes sold under the same trade name."""


class VocabularyItem(ApiSchema):
    code: str
    kinds: list[ProfileKind]
    quick_pick_kinds: list[ProfileKind]
    name_en: str
    name_ar: str
    synonyms: list[str]
