from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from app.core.clock import get_current_time
from app.core.database import (
    TableModel,
    define_array_field,
    define_enum_field,
    define_timestamp_field,
)


class ReactionOutcome(StrEnum):
    RECOVERED = "recovered"
    RECOVERING = "recovering"
    NOT_RECOVERED = "notRecovered"
    UNKNOWN = "unknown"


class ReactionReport(TableModel, table=True):
    """A submitted report. It is immutable, and holds the medicine as it was at submission."""

    __tablename__ = "reaction_reports"
    __table_args__ = (sa.UniqueConstraint("patient_id", "id"),)

    serial_number: int | None = Field(default=None, primary_key=True)
    created_at: datetime = define_timestamp_field(default_factory=get_current_time)
    product_id: UUID | None = Field(default=None, foreign_key="products.id")
    medicine_name: str
    strength: str | None = None
    substance_names: list[str] = define_array_field()
    onset_month: str
    serious: bool
    outcome: ReactionOutcome = define_enum_field(ReactionOutcome)

    # Deleting the account clears the fields below. The patient's device generates `id`.
    patient_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    id: UUID | None
    medication_id: UUID | None
    description: str | None
    onset: date | None

    @property
    def reference(self) -> str:
        return f"TQ-{self.created_at.year}-{self.serial_number:06d}"
