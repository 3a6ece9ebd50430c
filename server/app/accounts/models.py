from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field

from app.core.clock import get_current_time
from app.core.database import TableModel, define_enum_field, define_timestamp_field


class Role(StrEnum):
    PATIENT = "patient"
    DOCTOR = "doctor"
    PHARMACIST = "pharmacist"
    EDITOR = "editor"


PROFESSIONAL_ROLES = (Role.DOCTOR, Role.PHARMACIST)


class AccountStatus(StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Locale(StrEnum):
    AR = "ar"
    EN = "en"


class User(TableModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        # Only active accounts are unique, so a pending sign-up cannot reserve a licence number.
        sa.Index(
            None,
            "normalized_licence_no",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    display_name: str
    role: Role = define_enum_field(Role)
    status: AccountStatus = define_enum_field(AccountStatus)
    locale: Locale = define_enum_field(Locale)
    time_zone: str = "UTC"
    licence_no: str | None = None
    normalized_licence_no: str | None = None
    created_at: datetime = define_timestamp_field(default_factory=get_current_time)


class LoginSession(TableModel, table=True):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "login_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = define_timestamp_field(default_factory=get_current_time)


class RefreshToken(TableModel, table=True):
    __tablename__ = "refresh_tokens"

    token_hash: str = Field(primary_key=True)
    login_session_id: UUID = Field(foreign_key="login_sessions.id", ondelete="CASCADE", index=True)
    generation: int


class PasswordResetCode(TableModel, table=True):
    """A user has at most one code; requesting another replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    code_hash: str
    expires_at: datetime = define_timestamp_field()
    failed_attempt_count: int = 0
