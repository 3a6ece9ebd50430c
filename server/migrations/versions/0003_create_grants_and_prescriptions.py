"""Create grants and prescriptions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

# A trigger covers every way in which a login session ends, cascading deletes included. The payload
# is an `Event` of app/core/events.py, on which the user's sockets check their login session.
CREATE_NOTIFY_FUNCTION = """
CREATE FUNCTION notify_login_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'tiryaq_events', json_build_object('type', 'account', 'userIds', ARRAY[OLD.user_id])::text
    );
    RETURN NULL;
END $$
"""
CREATE_NOTIFY_TRIGGER = """
CREATE TRIGGER notify_login_session_ended AFTER DELETE ON login_sessions
FOR EACH ROW EXECUTE FUNCTION notify_login_session_ended()
"""


def upgrade() -> None:
    op.execute(CREATE_NOTIFY_FUNCTION)
    op.execute(CREATE_NOTIFY_TRIGGER)
    op.create_table(
        "access_grants",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("sections", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "revoked", "expired", name="grantstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["users.id"],
            name=op.f("fk_access_grants_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["users.id"],
            name=op.f("fk_access_grants_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("patient_id", "id", name=op.f("pk_access_grants")),
    )
    op.create_index(
        op.f("ix_access_grants_patient_id_professional_id"),
        "access_grants",
        ["patient_id", "professional_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_access_grants_professional_id"), "access_grants", ["professional_id"], unique=False
    )
    op.create_table(
        "prescriptions",
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("draft", "final", name="prescriptionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finalised_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["users.id"],
            name=op.f("fk_prescriptions_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["users.id"],
            name=op.f("fk_prescriptions_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("professional_id", "id", name=op.f("pk_prescriptions")),
    )
    op.create_index(
        op.f("ix_prescriptions_patient_id"), "prescriptions", ["patient_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_prescriptions_patient_id"), table_name="prescriptions")
    op.drop_table("prescriptions")
    op.drop_index(op.f("ix_access_grants_professional_id"), table_name="access_grants")
    op.drop_index(
        op.f("ix_access_grants_patient_id_professional_id"),
        table_name="access_grants",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("access_grants")
    op.execute("DROP FUNCTION notify_login_session_ended CASCADE")
