from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.core.clock import get_current_time
from app.core.database import TableModel, define_enum_field, define_timestamp_field


class PrescriptionStatus(StrEnum):
    DRAFT = "draft"
    FINAL = "final"


class Prescription(TableModel, table=True):
    """The primary key includes the author, so one user's ID never addresses another user's row."""

    __tablename__ = "prescriptions"

    professional_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    # SET NULL would leave the patient's findings in `result` with no grant to filter them by.
    patient_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    status: PrescriptionStatus = define_enum_field(
        PrescriptionStatus, default=PrescriptionStatus.DRAFT
    )
    # Each item has a copy of its product, so a catalog edit cannot alter a final prescription.
    items: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    # A draft has none: a stored green would outlive the profile that it was computed from.
    result: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    created_at: datetime = define_timestamp_field(default_factory=get_current_time)
    updated_at: datetime = define_timestamp_field(default_factory=get_current_time)
    finalised_at: datetime | None = define_timestamp_field(default=None)
