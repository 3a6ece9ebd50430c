from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from app.accounts.models import Role
from app.core.schemas import ApiSchema, CalendarDate
from app.grants.models import GrantStatus
from app.medications.schemas import MedicationResponse
from app.profiles.kinds import ProfileSection
from app.profiles.schemas import ProfileEntryResponse
from app.screening.schemas import ScreeningResult


class ProfessionalSummary(ApiSchema):
    id: UUID
    display_name: str
    role: Literal[Role.DOCTOR, Role.PHARMACIST]
    licence_no: str


class GrantRequest(ApiSchema):
    professional_id: UUID
    sections: list[ProfileSection] = Field(max_length=100)
    expires_at: CalendarDate | None = None
    """The last day of access, in the patient's time zone."""
    status: Literal[GrantStatus.ACTIVE, GrantStatus.REVOKED]

    @field_validator("sections")
    @classmethod
    def normalize_sections(cls, sections: list[ProfileSection]) -> list[ProfileSection]:
        return [section for section in ProfileSection if section in sections]

    @model_validator(mode="after")
    def require_sections(self) -> Self:
        if self.status == GrantStatus.ACTIVE and not self.sections:
            raise ValueError("sections must not be empty for status active")
        return self


class GrantResponse(ApiSchema):
    id: UUID
    patient_id: UUID
    professional_id: UUID
    professional: ProfessionalSummary
    sections: list[ProfileSection]
    expires_at: date | None
    status: GrantStatus
    created_at: datetime


class SharedPatientSummary(ApiSchema):
    id: UUID
    display_name: str
    sections: list[ProfileSection]
    expires_at: date | None
    ends_at: datetime | None
    """The instant at which access expires."""


class SharedPatient(SharedPatientSummary):
    entries: list[ProfileEntryResponse]
    medications: list[MedicationResponse]
    assessments: ScreeningResult
    """Computed from `sections` only. Each `subjectId` is a medication ID."""
