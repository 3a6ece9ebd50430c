"""The structure of the YAML files in `content/`."""

from pydantic import Field

from app.catalog.definitions import Definition, Routes, SubstanceDefinition
from app.catalog.enums import SYSTEMIC_ROUTES, AdministrationRoute, DoseForm, SectionType, Severity


class LocalizedText(Definition):
    en: str
    ar: str


class SectionEntry(LocalizedText):
    type: SectionType
    condition_codes: list[str] = []
    risk_factor_tags: list[str] = []
    allergen_codes: list[str] = []
    includes_history: bool = False
    routes: Routes = SYSTEMIC_ROUTES


class ProductEntry(Definition):
    trade_name: str
    name_ar: str | None = None
    strength: str
    dose_form: DoseForm
    route: AdministrationRoute
    substances: list[str] = []
    register_number: str | None = None
    source_ref: str | None = None


class SubstanceFile(SubstanceDefinition):
    sections: list[SectionEntry] = Field(min_length=1)
    products: list[ProductEntry] = []


class ClassEntry(Definition):
    code: str
    name_en: str
    name_ar: str
    synonyms: list[str] = []
    is_allergen: bool = False
    is_quick_pick: bool = False
    members: list[str]


class RuleEntry(Definition):
    code: str
    side_a: list[str] = Field(min_length=1)
    side_b: list[str] = Field(min_length=1)
    routes_a: Routes = SYSTEMIC_ROUTES
    routes_b: Routes = SYSTEMIC_ROUTES
    severity: Severity
    consequence: LocalizedText
    precaution: LocalizedText
    monitoring: LocalizedText
    source: str
