from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.catalog.enums import Severity
from app.core.schemas import ApiSchema
from app.profiles.kinds import ProfileSection

MAXIMUM_SCREENED_PRODUCTS = 100


class Color(StrEnum):
    """Members are in order of precedence, worst first."""

    RED = "red"
    ORANGE = "orange"
    GREY = "grey"
    GREEN = "green"


COLOR_RANKS = {color: rank for rank, color in enumerate(Color)}


class FindingKind(StrEnum):
    ALLERGY = "allergy"
    CONTRAINDICATION = "contraindication"
    INTERACTION = "interaction"
    WARNING = "warning"
    DRUG_DISEASE = "drugDisease"
    RISK_FACTOR = "riskFactor"
    LAB = "lab"


class GapReason(StrEnum):
    FREE_TEXT = "freeText"
    NO_CONTENT = "noContent"
    UNRESOLVED_ENTRY = "unresolvedEntry"
    SECTION_NOT_SHARED = "sectionNotShared"
    OTHER_MEDICINE_UNASSESSED = "otherMedicineUnassessed"


class ScreeningRequest(ApiSchema):
    patient_id: UUID | None = None
    product_ids: list[UUID] = Field(min_length=1, max_length=MAXIMUM_SCREENED_PRODUCTS)


class InvolvedMedicine(ApiSchema):
    subject_id: UUID
    name: str
    substance_name_en: str
    substance_name_ar: str


class InteractionDetails(ApiSchema):
    severity: Severity
    consequence_en: str
    consequence_ar: str
    precaution_en: str | None
    """Null for patients: the precaution is written for prescribers."""
    precaution_ar: str | None
    monitoring_en: str
    monitoring_ar: str


class Finding(ApiSchema):
    id: str
    """The same in every screening that has the same cause."""
    subject_id: UUID
    other_subject_id: UUID | None = None
    """The second medicine of a pair. The finding colors both."""
    color: Color
    kind: FindingKind
    reason_en: str
    reason_ar: str
    detail_en: str | None = None
    detail_ar: str | None = None
    medicines: list[InvolvedMedicine] = []
    interaction: InteractionDetails | None = None
    section: ProfileSection | None = None
    """The part of the patient's data that the finding reveals, if any."""
    rule_ref: str
    source: str | None = None
    is_reviewed: bool = False


class Suggestion(ApiSchema):
    code: str | None
    """Null for a trade name, which resolves as a label."""
    name_en: str
    name_ar: str


class UnassessedInput(ApiSchema):
    reason: GapReason
    prevents_green: bool
    """True makes a green grey; false leaves it green, shown as partly checked."""
    record_id: UUID | None = None
    """The profile entry or the other medicine."""
    section: ProfileSection | None = None
    name_en: str | None = None
    name_ar: str | None = None
    suggestions: list[Suggestion] = []


class Assessment(ApiSchema):
    subject_id: UUID
    color: Color
    unassessed_inputs: list[UnassessedInput]
    compared_medicine_count: int
    """The other medicines whose period overlaps, including those that could not be assessed."""
    is_current: bool
    """False once the end date and the washout have passed."""


class ScreenedMedicine(ApiSchema):
    subject_id: UUID
    name: str
    is_subject: bool
    is_assessed: bool


class CheckedSection(ApiSchema):
    section: ProfileSection
    record_count: int


class ScreeningResult(ApiSchema):
    color: Color
    findings: list[Finding]
    assessments: list[Assessment]
    medicines: list[ScreenedMedicine]
    has_patient: bool
    checked_sections: list[CheckedSection]
    profile_gaps: list[UnassessedInput]
    """The gaps that apply to every subject. Each assessment repeats them."""
    assessed_at: datetime


class PatientAssessments(ScreeningResult):
    input_versions: dict[UUID, datetime]
    """The `updatedAt` of each entry and medication used. A device with other versions is stale."""
