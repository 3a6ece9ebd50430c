from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.catalog.schemas import ProductSummary
from app.core.schemas import ApiSchema, CalendarDate, Label, Timestamp, define_text
from app.medications.models import DoseStatus, Frequency
from app.records.schemas import VersionedSchema

DoseAmount = Annotated[float, Field(gt=0, le=10_000)]
DoseUnit = Annotated[str, define_text(20)]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]


class Schedule(ApiSchema):
    dose_amount: DoseAmount
    dose_unit: DoseUnit
    frequency: Frequency
    interval_hours: int | None = Field(default=None, ge=1, le=168)
    interval_anchor_at: Timestamp | None = Field(
        default=None, description="The instant from which everyXHours counts elapsed hours."
    )
    times: list[ClockTime] = Field(default=[], max_length=24)
    weekdays: list[Weekday] = Field(default=[], max_length=7)
    effective_from: Timestamp | None = Field(
        default=None, description="No dose of this schedule is due before this instant."
    )
    effective_from_offset_minutes: int | None = Field(
        default=None,
        ge=-1080,
        le=1080,
        description="The UTC offset at effectiveFrom, which fixes its local time after travel.",
    )

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        if len(set(self.times)) < len(self.times):
            raise ValueError("times must be unique")
        if len(set(self.weekdays)) < len(self.weekdays):
            raise ValueError("weekdays must be unique")
        if self.frequency != Frequency.AS_NEEDED and not self.times:
            raise ValueError(f"times must not be empty for frequency {self.frequency}")
        if self.frequency == Frequency.WEEKLY and not self.weekdays:
            raise ValueError("weekdays must not be empty for frequency weekly")
        if self.frequency == Frequency.EVERY_X_HOURS and self.interval_hours is None:
            raise ValueError("intervalHours is required for frequency everyXHours")
        return self


class MedicationRequest(Schedule, VersionedSchema):
    product_id: UUID | None = None
    free_name: Label | None = None
    previous_schedules: list[Schedule] = Field(default=[], max_length=1000)
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    active: bool = Field(default=True, description="False once the patient has stopped it.")

    @model_validator(mode="after")
    def validate_medication(self) -> Self:
        if self.product_id is None and self.free_name is None:
            raise ValueError("productId or freeName is required")
        if self.end_date is not None and self.end_date < self.start_date:
            raise ValueError("endDate must be on or after startDate")
        if not self.active and self.end_date is None:
            self.end_date = max(self.start_date, self.updated_at.date())
        return self


class MedicationResponse(MedicationRequest):
    id: UUID
    patient_id: UUID
    product: ProductSummary | None


class DoseLogRequest(VersionedSchema):
    medication_id: UUID
    scheduled_at: Timestamp
    status: DoseStatus
    acted_at: Timestamp | None = None
    snoozed_until: Timestamp | None = None
    dose_amount: DoseAmount | None = Field(
        default=None, description="Default: as logged, or else the medication's."
    )
    dose_unit: DoseUnit | None = Field(
        default=None, description="Default: as logged, or else the medication's."
    )


class DoseLogResponse(DoseLogRequest):
    id: UUID
    dose_amount: DoseAmount
    dose_unit: DoseUnit
