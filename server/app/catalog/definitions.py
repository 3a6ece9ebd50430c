"""Validated catalog input, shared by the starter files and the editor endpoints."""

import re
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from app.catalog.enums import (
    SYSTEMIC_ROUTES,
    AdministrationRoute,
    DoseForm,
    SectionType,
    Severity,
    TermCategory,
)
from app.core.schemas import ApiSchema, Timestamp, define_text
from app.profiles.kinds import ALLERGY_KINDS, ProfileKind

ICD_10_PATTERN = r"[A-Z][0-9]{2}(\.[0-9]{1,2})?"
SLUG_PATTERN = r"[a-z0-9]+(-[a-z0-9]+)*"

Slug = Annotated[str, Field(pattern=f"^{SLUG_PATTERN}$", max_length=120)]
ConditionCode = Annotated[str, Field(pattern=f"^{ICD_10_PATTERN}$")]
TermCode = Annotated[str, Field(pattern=f"^({SLUG_PATTERN}|{ICD_10_PATTERN})$", max_length=120)]
Name = Annotated[str, define_text(200)]
Names = Annotated[list[Name], Field(max_length=200)]
Paragraph = Annotated[str, define_text(2000)]
Routes = Annotated[list[AdministrationRoute], Field(min_length=1, max_length=20)]

FINDING_SECTION_TYPES = {
    SectionType.CONTRAINDICATION,
    SectionType.WARNING,
    SectionType.PRECAUTION,
    SectionType.LAB_EFFECT,
}
KINDS_BY_CATEGORY = {
    TermCategory.CONDITION: {ProfileKind.CONDITION, ProfileKind.HISTORY, ProfileKind.RISK_FACTOR},
    TermCategory.TAG: {ProfileKind.RISK_FACTOR, ProfileKind.LIFESTYLE, ProfileKind.FAMILY_HISTORY},
    TermCategory.ALLERGEN: set(ALLERGY_KINDS),
    TermCategory.SUBSTANCE_CLASS: set(ALLERGY_KINDS),
}


class Definition(ApiSchema):
    # A misspelled trigger field would otherwise drop an alert without notice.
    model_config = ConfigDict(extra="forbid")


class TermDefinition(Definition):
    code: TermCode
    category: TermCategory
    kinds: list[ProfileKind] = Field(description="The profile kinds that offer this term.")
    quick_pick_kinds: list[ProfileKind] = []
    name_en: Name
    name_ar: Name
    synonyms: Names = []
    implied_codes: list[TermCode] = Field(default=[], max_length=50)

    @model_validator(mode="after")
    def validate_category(self) -> Self:
        is_icd_10 = re.fullmatch(ICD_10_PATTERN, self.code) is not None
        if is_icd_10 != (self.category == TermCategory.CONDITION):
            raise ValueError(f"code {self.code}: conditions, and only they, have ICD-10 codes")
        if invalid_kinds := set(self.kinds) - KINDS_BY_CATEGORY[self.category]:
            raise ValueError(
                f"category {self.category} cannot have kinds {', '.join(invalid_kinds)}"
            )
        if not set(self.quick_pick_kinds) <= set(self.kinds):
            raise ValueError("quickPickKinds must be a subset of kinds")
        return self


class SubstanceDefinition(Definition):
    code: Slug
    name_en: Name
    name_ar: Name
    aliases: Names = []
    class_codes: list[Slug] = Field(default=[], max_length=100)
    assessed_administration_routes: list[AdministrationRoute] = Field(default=[], max_length=20)
    washout_days: int = Field(default=0, ge=0, le=1095)
    is_usually_weekly: bool = False
    source_ref: Paragraph | None = None
    source_version: Name | None = None
    reviewed_at: Timestamp | None = None

    @model_validator(mode="after")
    def require_source(self) -> Self:
        if self.assessed_administration_routes and not (self.source_ref and self.source_version):
            raise ValueError("an assessed substance requires sourceRef and sourceVersion")
        return self

    @model_validator(mode="after")
    def reject_unknown_route(self) -> Self:
        if AdministrationRoute.OTHER in self.assessed_administration_routes:
            raise ValueError("route other stands for unknown routes, so it cannot be assessed")
        return self


class ProductDefinition(Definition):
    trade_name: Name
    name_ar: Name | None = None
    substance_ids: list[UUID] = Field(min_length=1, max_length=50)
    strength: Annotated[str, define_text(200, min_length=0)]
    dose_form: DoseForm
    route: AdministrationRoute
    register_number: Name | None = None
    source_ref: Paragraph
    source_version: Name

    @model_validator(mode="after")
    def reject_repeated_substances(self) -> Self:
        if len(set(self.substance_ids)) < len(self.substance_ids):
            raise ValueError("substanceIds has a repeated ID")
        return self


class SectionDefinition(Definition):
    substance_id: UUID | None = None
    product_id: UUID | None = None
    position: int = Field(default=0, ge=0, le=10_000)
    type: SectionType
    text_en: Paragraph
    text_ar: Paragraph
    condition_codes: list[ConditionCode] = Field(default=[], max_length=100)
    risk_factor_tags: list[Slug] = Field(default=[], max_length=100)
    allergen_codes: list[Slug] = Field(default=[], max_length=100)
    includes_history: bool = False
    routes: Routes = SYSTEMIC_ROUTES

    @model_validator(mode="after")
    def validate_triggers(self) -> Self:
        if (self.substance_id is None) == (self.product_id is None):
            raise ValueError("exactly one of substanceId and productId is required")
        triggers = [*self.condition_codes, *self.risk_factor_tags, *self.allergen_codes]
        if triggers and self.type not in FINDING_SECTION_TYPES:
            raise ValueError(f"{', '.join(triggers)} can never match on a {self.type} section")
        if self.includes_history and self.type != SectionType.CONTRAINDICATION:
            raise ValueError("includesHistory applies only to a contraindication section")
        return self


class RuleDefinition(Definition):
    code_a: Slug
    code_b: Slug
    routes_a: Routes = SYSTEMIC_ROUTES
    routes_b: Routes = SYSTEMIC_ROUTES
    severity: Severity
    consequence_en: Paragraph
    consequence_ar: Paragraph
    precaution_en: Paragraph
    precaution_ar: Paragraph
    monitoring_en: Paragraph
    monitoring_ar: Paragraph
    source: Paragraph
    reviewed_at: Timestamp | None = None
