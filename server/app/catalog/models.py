from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from app.catalog.enums import (
    AdministrationRoute,
    DoseForm,
    RecordOrigin,
    SectionType,
    Severity,
    TermCategory,
)
from app.core.database import (
    TableModel,
    define_array_field,
    define_enum_field,
    define_timestamp_field,
)


class CatalogRecord(TableModel):
    id: UUID = Field(primary_key=True)
    origin: RecordOrigin = define_enum_field(RecordOrigin)
    retired_at: datetime | None = define_timestamp_field(default=None)


class VocabularyTerm(CatalogRecord, table=True):
    """A condition, tag, non-drug allergen or substance class."""

    __tablename__ = "vocabulary_terms"

    code: str = Field(unique=True)
    category: TermCategory = define_enum_field(TermCategory)
    kinds: list[str] = define_array_field()
    quick_pick_kinds: list[str] = define_array_field()
    name_en: str
    name_ar: str
    synonyms: list[str] = define_array_field()
    implied_codes: list[str] = define_array_field()


class Substance(CatalogRecord, table=True):
    __tablename__ = "substances"

    code: str = Field(unique=True)
    name_en: str
    name_ar: str
    aliases: list[str] = define_array_field()
    class_codes: list[str] = define_array_field()
    assessed_administration_routes: list[str] = define_array_field()
    washout_days: int = 0
    is_usually_weekly: bool = False
    source_ref: str | None = None
    source_version: str | None = None
    reviewed_at: datetime | None = define_timestamp_field(default=None)


class Product(CatalogRecord, table=True):
    __tablename__ = "products"
    __table_args__ = (
        sa.Index(
            None, "substance_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    trade_name: str
    name_ar: str | None = None
    substance_ids: list[UUID] = define_array_field(sa.Uuid)
    strength: str
    dose_form: DoseForm = define_enum_field(DoseForm)
    route: AdministrationRoute = define_enum_field(AdministrationRoute)
    register_number: str | None = Field(default=None, unique=True)
    source_ref: str
    source_version: str


class SafetySection(CatalogRecord, table=True):
    __tablename__ = "safety_sections"
    __table_args__ = (
        sa.CheckConstraint("num_nonnulls(substance_id, product_id) = 1", "one_owner"),
    )

    substance_id: UUID | None = Field(default=None, foreign_key="substances.id", index=True)
    product_id: UUID | None = Field(default=None, foreign_key="products.id", index=True)
    position: int = 0
    type: SectionType = define_enum_field(SectionType)
    text_en: str
    text_ar: str
    condition_codes: list[str] = define_array_field()
    risk_factor_tags: list[str] = define_array_field()
    allergen_codes: list[str] = define_array_field()
    includes_history: bool = False
    routes: list[str] = define_array_field()


class InteractionRule(CatalogRecord, table=True):
    """Each side is the code of a substance or of a class."""

    __tablename__ = "interaction_rules"
    __table_args__ = (sa.Index(None, "code_a", "code_b"),)

    code_a: str
    code_b: str
    routes_a: list[str] = define_array_field()
    routes_b: list[str] = define_array_field()
    severity: Severity = define_enum_field(Severity)
    consequence_en: str
    consequence_ar: str
    precaution_en: str
    precaution_ar: str
    monitoring_en: str
    monitoring_ar: str
    source: str
    reviewed_at: datetime | None = define_timestamp_field(default=None)


class CatalogName(TableModel, table=True):
    """The normalized names of one term, substance or product; see `app.catalog.names`."""

    __tablename__ = "catalog_names"
    __table_args__ = (
        sa.Index(
            None, "deletion_variants", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    # The C collation lets the primary key serve prefix searches in any database locale.
    name: str = Field(sa_column=sa.Column(sa.Text(collation="C"), primary_key=True))
    owner_id: UUID = Field(primary_key=True, index=True)
    owner_table: str
    is_full_name: bool
    deletion_variants: list[str] = define_array_field()
