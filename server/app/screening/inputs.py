"""The inputs of `screen_medicines`: plain values, with no database behind them."""

from dataclasses import dataclass, field
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from app.catalog.enums import SectionType, Severity, TermCategory
from app.profiles.kinds import ProfileKind, ProfileSection

NOT_A_MEDICINE_CODE = "not-a-medicine"


class Term(NamedTuple):
    id: UUID
    code: str
    category: TermCategory
    kinds: list[str]
    name_en: str
    name_ar: str
    implied_codes: list[str]


class Substance(NamedTuple):
    id: UUID
    code: str
    name_en: str
    name_ar: str
    class_codes: list[str]
    assessed_administration_routes: list[str]
    washout_days: int
    source_ref: str | None
    reviewed_at: datetime | None
    retired_at: datetime | None


class Product(NamedTuple):
    id: UUID
    trade_name: str
    route: str
    substance_ids: list[UUID]
    source_ref: str


class Section(NamedTuple):
    id: UUID
    substance_id: UUID | None
    product_id: UUID | None
    type: SectionType
    text_en: str
    text_ar: str
    condition_codes: list[str]
    risk_factor_tags: list[str]
    allergen_codes: list[str]
    includes_history: bool
    routes: list[str]


class Rule(NamedTuple):
    id: UUID
    code_a: str
    code_b: str
    routes_a: list[str]
    routes_b: list[str]
    severity: Severity
    consequence_en: str
    consequence_ar: str
    precaution_en: str
    precaution_ar: str
    monitoring_en: str
    monitoring_ar: str
    source: str
    reviewed_at: datetime | None


class IndexedName(NamedTuple):
    name: str
    owner_id: UUID


@dataclass(frozen=True)
class Catalog:
    """The part of the catalog that one screening can refer to."""

    terms: list[Term]
    substances: list[Substance]
    products: list[Product]
    sections: list[Section]
    rules: list[Rule]
    names: list[IndexedName]


class Entry(NamedTuple):
    id: UUID
    kind: ProfileKind
    label: str
    code: str | None
    updated_at: datetime

    @property
    def is_coded(self) -> bool:
        return self.code not in (None, NOT_A_MEDICINE_CODE)


@dataclass(frozen=True)
class Medicine:
    """A medication of the patient, or a product under consideration, which has no dates."""

    id: UUID
    product_id: UUID | None
    free_name: str | None = None
    start_date: date = date.min
    end_date: date | None = None


@dataclass(frozen=True)
class Profile:
    shared_sections: frozenset[ProfileSection]
    entries: list[Entry] = field(default_factory=list)
    other_medications: list[Medicine] = field(default_factory=list)
    """Compared with the subjects, but not themselves assessed."""
