"""Add the UTC offset at which a schedule took effect"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("medications", sa.Column("effective_from_offset_minutes", sa.Integer()))


def downgrade() -> None:
    op.drop_column("medications", "effective_from_offset_minutes")
