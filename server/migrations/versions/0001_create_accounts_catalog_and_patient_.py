"""Create accounts, catalog and patient records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_names",
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("owner_table", sa.String(), nullable=False),
        sa.Column("is_full_name", sa.Boolean(), nullable=False),
        sa.Column("deletion_variants", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("name", "owner_id", name=op.f("pk_catalog_names")),
    )
    op.create_index(
        op.f("ix_catalog_names_deletion_variants"),
        "catalog_names",
        ["deletion_variants"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_catalog_names_owner_id"), "catalog_names", ["owner_id"], unique=False)
    op.create_table(
        "interaction_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "starter", "register", "editor", name="recordorigin", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code_a", sa.String(), nullable=False),
        sa.Column("code_b", sa.String(), nullable=False),
        sa.Column("routes_a", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("routes_b", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "minor",
                "moderate",
                "major",
                "contraindicated",
                name="severity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("consequence_en", sa.String(), nullable=False),
        sa.Column("consequence_ar", sa.String(), nullable=False),
        sa.Column("precaution_en", sa.String(), nullable=False),
        sa.Column("precaution_ar", sa.String(), nullable=False),
        sa.Column("monitoring_en", sa.String(), nullable=False),
        sa.Column("monitoring_ar", sa.String(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interaction_rules")),
    )
    op.create_index(
        op.f("ix_interaction_rules_code_a_code_b"),
        "interaction_rules",
        ["code_a", "code_b"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "starter", "register", "editor", name="recordorigin", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trade_name", sa.String(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=True),
        sa.Column("substance_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("strength", sa.String(), nullable=False),
        sa.Column(
            "dose_form",
            sa.Enum(
                "tablet",
                "capsule",
                "liquid",
                "powder",
                "injection",
                "inhaler",
                "cream",
                "gel",
                "ointment",
                "drops",
                "spray",
                "patch",
                "suppository",
                "other",
                name="doseform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "route",
            sa.Enum(
                "oral",
                "sublingual",
                "injection",
                "rectal",
                "transdermal",
                "topical",
                "inhaled",
                "nasal",
                "ophthalmic",
                "otic",
                "vaginal",
                "other",
                name="administrationroute",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("register_number", sa.String(), nullable=True),
        sa.Column("source_ref", sa.String(), nullable=False),
        sa.Column("source_version", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("register_number", name=op.f("uq_products_register_number")),
    )
    op.create_index(
        op.f("ix_products_substance_ids"),
        "products",
        ["substance_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "substances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "starter", "register", "editor", name="recordorigin", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("class_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("assessed_administration_routes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("washout_days", sa.Integer(), nullable=False),
        sa.Column("is_usually_weekly", sa.Boolean(), nullable=False),
        sa.Column("source_ref", sa.String(), nullable=True),
        sa.Column("source_version", sa.String(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_substances")),
        sa.UniqueConstraint("code", name=op.f("uq_substances_code")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "patient",
                "doctor",
                "pharmacist",
                "editor",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "pending",
                "rejected",
                "suspended",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("ar", "en", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("licence_no", sa.String(), nullable=True),
        sa.Column("normalized_licence_no", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_normalized_licence_no"),
        "users",
        ["normalized_licence_no"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "vocabulary_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "starter", "register", "editor", name="recordorigin", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "condition",
                "tag",
                "allergen",
                "substanceClass",
                name="termcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quick_pick_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("name_en", sa.String(), nullable=False),
        sa.Column("name_ar", sa.String(), nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("implied_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vocabulary_terms")),
        sa.UniqueConstraint("code", name=op.f("uq_vocabulary_terms_code")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "medications",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("free_name", sa.String(), nullable=True),
        sa.Column("dose_amount", sa.Float(), nullable=False),
        sa.Column("dose_unit", sa.String(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "daily",
                "everyXHours",
                "weekly",
                "asNeeded",
                name="frequency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("interval_hours", sa.Integer(), nullable=True),
        sa.Column("interval_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("times", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("effective_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_schedules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_medications_patient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_medications_product_id")
        ),
        sa.PrimaryKeyConstraint("patient_id", "id", name=op.f("pk_medications")),
    )
    op.create_index(op.f("ix_medications_product_id"), "medications", ["product_id"], unique=False)
    op.create_table(
        "profile_entries",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "allergy",
                "pastReaction",
                "condition",
                "riskFactor",
                "history",
                "familyHistory",
                "lifestyle",
                name="profilekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("code", sa.String(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["users.id"],
            name=op.f("fk_profile_entries_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("patient_id", "id", name=op.f("pk_profile_entries")),
    )
    op.create_table(
        "safety_sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "starter", "register", "editor", name="recordorigin", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("substance_id", sa.Uuid(), nullable=True),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "indication",
                "dosing",
                "contraindication",
                "warning",
                "precaution",
                "interaction",
                "adverseReaction",
                "labEffect",
                "storage",
                "food",
                "missedDose",
                "administration",
                name="sectiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text_en", sa.String(), nullable=False),
        sa.Column("text_ar", sa.String(), nullable=False),
        sa.Column("condition_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("risk_factor_tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allergen_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("includes_history", sa.Boolean(), nullable=False),
        sa.Column("routes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(substance_id, product_id) = 1", name=op.f("ck_safety_sections_one_owner")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_safety_sections_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["substance_id"], ["substances.id"], name=op.f("fk_safety_sections_substance_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_sections")),
    )
    op.create_index(
        op.f("ix_safety_sections_product_id"), "safety_sections", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_safety_sections_substance_id"), "safety_sections", ["substance_id"], unique=False
    )
    op.create_table(
        "dose_logs",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "taken",
                "skipped",
                "missed",
                name="dosestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dose_amount", sa.Float(), nullable=False),
        sa.Column("dose_unit", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id", "medication_id"],
            ["medications.patient_id", "medications.id"],
            name=op.f("fk_dose_logs_patient_id_medication_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_dose_logs_patient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("patient_id", "id", name=op.f("pk_dose_logs")),
    )
    op.create_index(
        op.f("ix_dose_logs_patient_id_medication_id_scheduled_at"),
        "dose_logs",
        ["patient_id", "medication_id", "scheduled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dose_logs_patient_id_scheduled_at"),
        "dose_logs",
        ["patient_id", "scheduled_at"],
        unique=False,
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.String(), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_sessions.id"],
            name=op.f("fk_refresh_tokens_login_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_login_session_id"),
        "refresh_tokens",
        ["login_session_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_refresh_tokens_login_session_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_dose_logs_patient_id_scheduled_at"), table_name="dose_logs")
    op.drop_index(
        op.f("ix_dose_logs_patient_id_medication_id_scheduled_at"), table_name="dose_logs"
    )
    op.drop_table("dose_logs")
    op.drop_index(op.f("ix_safety_sections_substance_id"), table_name="safety_sections")
    op.drop_index(op.f("ix_safety_sections_product_id"), table_name="safety_sections")
    op.drop_table("safety_sections")
    op.drop_table("profile_entries")
    op.drop_index(op.f("ix_medications_product_id"), table_name="medications")
    op.drop_table("medications")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_table("vocabulary_terms")
    op.drop_index(
        op.f("ix_users_normalized_licence_no"),
        table_name="users",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("users")
    op.drop_table("substances")
    op.drop_index(
        op.f("ix_products_substance_ids"),
        table_name="products",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("products")
    op.drop_index(op.f("ix_interaction_rules_code_a_code_b"), table_name="interaction_rules")
    op.drop_table("interaction_rules")
    op.drop_index(op.f("ix_catalog_names_owner_id"), table_name="catalog_names")
    op.drop_index(
        op.f("ix_catalog_names_deletion_variants"),
        table_name="catalog_names",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("catalog_names")
