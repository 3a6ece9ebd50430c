from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.core.database import TableModel, define_timestamp_field


class PatientRecord(TableModel):
    """A record that a patient's devices edit offline.

    The primary key includes the patient, so one user's ID never addresses another user's row.
    """

    patient_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    updated_at: datetime = define_timestamp_field()
    deleted_at: datetime | None = define_timestamp_field(default=None)
