from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field

from app.core.clock import get_current_time
from app.core.database import (
    TableModel,
    define_array_field,
    define_enum_field,
    define_timestamp_field,
)


class CommunicationType(StrEnum):
    SAFETY_COMMUNICATION = "safetyCommunication"
    RISK_MINIMIZATION_MATERIAL = "riskMinimizationMaterial"


class Communication(TableModel, table=True):
    __tablename__ = "communications"
    __table_args__ = (sa.CheckConstraint("num_nonnulls(link_url, document_id) = 1", "one_body"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    type: CommunicationType = define_enum_field(CommunicationType)
    title_en: str
    title_ar: str
    summary_en: str
    summary_ar: str
    product_ids: list[UUID] = define_array_field(sa.Uuid)
    substance_ids: list[UUID] = define_array_field(sa.Uuid)
    link_url: str | None = None
    document_id: UUID | None = Field(default=None, unique=True)
    published_at: datetime = define_timestamp_field(default_factory=get_current_time)
    updated_at: datetime | None = define_timestamp_field(default=None)
    withdrawn_at: datetime | None = define_timestamp_field(default=None)


class ReadReceipt(TableModel, table=True):
    __tablename__ = "read_receipts"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    communication_id: UUID = Field(
        primary_key=True, foreign_key="communications.id", ondelete="CASCADE", index=True
    )
    read_at: datetime = define_timestamp_field()
