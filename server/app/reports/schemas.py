from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator

from app.core.clock import get_current_date
from app.core.schemas import ApiSchema, CalendarDate, define_text
from app.reports.models import ReactionOutcome

# UTC+14. A travelling patient's date can be ahead of the one in their stored time zone.
EASTERNMOST_TIME_ZONE = "Pacific/Kiritimati"


def validate_onset(onset: date) -> date:
    if onset > get_current_date(EASTERNMOST_TIME_ZONE):
        raise ValueError("must not be in the future")
    return onset


class ReactionReportRequest(ApiSchema):
    medication_id: UUID
    description: Annotated[str, define_text(2000, min_length=10)]
    onset: Annotated[CalendarDate, AfterValidator(validate_onset)]
    serious: bool
    outcome: ReactionOutcome


class ReactionReportResponse(ApiSchema):
    id: UUID
    medication_id: UUID
    description: str
    onset: date
    serious: bool
    outcome: ReactionOutcome
    status: Literal["submitted"] = "submitted"
    reference: str
    medicine_name: str
    product_id: UUID | None
    created_at: datetime


class EditorReactionReport(ApiSchema):
    """A report without the patient's identity."""

    reference: str
    created_at: datetime
    medicine_name: str
    strength: str | None
    substance_names: list[str]
    product_id: UUID | None
    serious: bool
    outcome: ReactionOutcome
    onset_month: str
    onset: date | None
    """Null once the patient has deleted their account."""
    description: str | None
    """Null once the patient has deleted their account."""
