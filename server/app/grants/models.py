from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field, col, or_

from app.core.clock import get_current_time
from app.core.database import (
    TableModel,
    define_array_field,
    define_enum_field,
    define_timestamp_field,
)
from app.profiles.kinds import ProfileSection


class GrantStatus(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"
    EXPIRED = "expired"


class AccessGrant(TableModel, table=True):
    """The primary key includes the patient, so one user's ID never addresses another user's row."""

    __tablename__ = "access_grants"
    __table_args__ = (
        sa.Index(
            None,
            "patient_id",
            "professional_id",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )

    patient_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    professional_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    sections: list[str] = define_array_field()
    expires_at: date | None = None
    # The end of `expires_at` in the patient's time zone when the grant was saved. It is stored so
    # that a later change of time zone cannot reopen access.
    ends_at: datetime | None = define_timestamp_field(default=None)
    status: GrantStatus = define_enum_field(GrantStatus)
    created_at: datetime = define_timestamp_field(default_factory=get_current_time)

    @property
    def shared_sections(self) -> frozenset[ProfileSection]:
        return frozenset(map(ProfileSection, self.sections))


def match_active_grants() -> sa.ColumnElement[bool]:
    """Match the grants that give access now, whether or not `expire_grants` has run."""
    ends_at = col(AccessGrant.ends_at)
    is_unexpired = or_(ends_at.is_(None), ends_at > get_current_time())
    return (col(AccessGrant.status) == GrantStatus.ACTIVE) & is_unexpired
