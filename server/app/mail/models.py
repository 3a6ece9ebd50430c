from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from app.core.database import TableModel, define_enum_field, define_timestamp_field


class MailType(StrEnum):
    PASSWORD_RESET = "passwordReset"
    APPROVAL = "approval"
    REJECTION = "rejection"


class OutboxMail(TableModel, table=True):
    """A mail that is not yet sent.

    It commits with the action that causes it, so an outage of Redis or SMTP only delays it.
    """

    __tablename__ = "outbox_mails"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    type: MailType = define_enum_field(MailType)
    reset_code: str | None = None
    rejection_reason: str | None = None
    expires_at: datetime = define_timestamp_field()
