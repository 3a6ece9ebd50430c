from datetime import datetime
from uuid import UUID

from app.catalog.definitions import (
    ProductDefinition,
    RuleDefinition,
    SectionDefinition,
    SubstanceDefinition,
    TermDefinition,
)
from app.catalog.enums import RecordOrigin
from app.core.schemas import ApiSchema


class RecordMetadata(ApiSchema):
    id: UUID
    origin: RecordOrigin
    retired_at: datetime | None


class SubstanceRecord(SubstanceDefinition, RecordMetadata):
    pass


class ProductRecord(ProductDefinition, RecordMetadata):
    pass


class SectionRecord(SectionDefinition, RecordMetadata):
    pass


class RuleRecord(RuleDefinition, RecordMetadata):
    pass


class TermRecord(TermDefinition, RecordMetadata):
    pass
