from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.core.database import define_array_field, define_enum_field, define_timestamp_field
from app.records.models import PatientRecord


class Frequency(StrEnum):
    DAILY = "daily"
    EVERY_X_HOURS = "everyXHours"
    WEEKLY = "weekly"
    AS_NEEDED = "asNeeded"


class DoseStatus(StrEnum):
    PENDING = "pending"
    TAKEN = "taken"
    SKIPPED = "skipped"
    MISSED = "missed"


class Medication(PatientRecord, table=True):
    __tablename__ = "medications"

    product_id: UUID | None = Field(default=None, foreign_key="products.id", index=True)
    free_name: str | None = None
    dose_amount: float
    dose_unit: str
    frequency: Frequency = define_enum_field(Frequency)
    interval_hours: int | None = None
    interval_anchor_at: datetime | None = define_timestamp_field(default=None)
    times: list[str] = define_array_field()
    weekdays: list[int] = define_array_field(sa.SmallInteger)
    effective_from: datetime | None = define_timestamp_field(default=None)
    effective_from_offset_minutes: int | None = None
    previous_schedules: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    start_date: date
    end_date: date | None = None
    active: bool = True


class DoseLog(PatientRecord, table=True):
    __tablename__ = "dose_logs"
    __table_args__ = (
        sa.ForeignKeyConstraint(
            ["patient_id", "medication_id"],
            ["medications.patient_id", "medications.id"],
            ondelete="CASCADE",
        ),
        sa.Index(None, "patient_id", "scheduled_at"),
        sa.Index(None, "patient_id", "medication_id", "scheduled_at"),
    )

    medication_id: UUID
    scheduled_at: datetime = define_timestamp_field()
    status: DoseStatus = define_enum_field(DoseStatus)
    acted_at: datetime | None = define_timestamp_field(default=None)
    snoozed_until: datetime | None = define_timestamp_field(default=None)
    dose_amount: float
    dose_unit: str
