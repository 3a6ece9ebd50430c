from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from app.catalog.schemas import ProductSummary
from app.core.schemas import ApiSchema, Timestamp, define_text
from app.prescriptions.models import PrescriptionStatus
from app.screening.schemas import MAXIMUM_SCREENED_PRODUCTS, Color, ScreeningResult

Instruction = Annotated[str, define_text(120, min_length=0)]


class PrescriptionItemRequest(ApiSchema):
    product_id: UUID
    dose: Instruction
    """Free text, such as "500 mg". It may be empty in a draft only."""
    frequency: Instruction
    """Free text, such as "Twice daily". It may be empty in a draft only."""


class PrescriptionItem(PrescriptionItemRequest):
    product: ProductSummary


class PrescriptionRequest(ApiSchema):
    patient_id: UUID | None = None
    items: list[PrescriptionItemRequest] = Field(max_length=MAXIMUM_SCREENED_PRODUCTS)

    @field_validator("items")
    @classmethod
    def require_unique_products(
        cls, items: list[PrescriptionItemRequest]
    ) -> list[PrescriptionItemRequest]:
        # Screening identifies an item by its product, so it would not flag the duplicate.
        if len({item.product_id for item in items}) < len(items):
            raise ValueError("each productId must be unique")
        return items


class FinalisationRequest(ApiSchema):
    acknowledged_finding_ids: list[str] = []
    """Must contain the ID of every red finding."""
    updated_at: Timestamp | None = None
    """The version of the draft that the doctor saw. Any other version is a conflict."""


class PrescriptionSummary(ApiSchema):
    id: UUID
    status: PrescriptionStatus
    patient_id: UUID | None
    patient_name: str | None
    """Null without a patient, and once access has ended."""
    has_access_ended: bool
    items: list[PrescriptionItem]
    color: Color | None
    """The color of the saved result. Null for a draft, and once access has ended."""
    is_partly_checked: bool
    """True when the saved result has a gap, so that a green must not be shown as solid."""
    created_at: datetime
    updated_at: datetime
    finalised_at: datetime | None


class PrescriptionResponse(PrescriptionSummary):
    result: ScreeningResult | None
    """Saved at finalisation, and limited to the current grant. Null whenever `color` is."""
