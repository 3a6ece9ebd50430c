from collections.abc import Callable, Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, Session, SQLModel

from app.core.config import DatabaseSettings

# Every query is short, so compiling it or starting parallel workers costs more than it saves.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0"

SessionFactory = Callable[[], Session]

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class TableModel(SQLModel):
    __table__: ClassVar[sa.Table]


def create_database_engine(settings: DatabaseSettings) -> sa.Engine:
    return sa.create_engine(
        sa.make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold health data, and SQLAlchemy would log them with an error.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": CONNECTION_OPTIONS},
    )


def create_session_factory(engine: sa.Engine) -> SessionFactory:
    return lambda: Session(engine, expire_on_commit=False)


def define_enum_field(enum_type: type[StrEnum], **options: Any) -> Any:
    """Define a column that stores the enum's values as text."""
    column_type = sa.Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_type=column_type, **options)


def define_array_field(item_type: type[sa.types.TypeEngine[Any]] = sa.Text) -> Any:
    return Field(
        default_factory=list, sa_column=sa.Column(ARRAY(item_type, dimensions=1), nullable=False)
    )


def define_timestamp_field(**options: Any) -> datetime:
    timestamp_field: datetime = Field(sa_type=sa.DateTime(timezone=True), **options)
    return timestamp_field


def match_any(column: Any, values: Iterable[Any]) -> sa.ColumnElement[bool]:
    """Build `column = ANY(:values)`, whose SQL text, unlike IN, is independent of the count."""
    condition: sa.ColumnElement[bool] = column == sa.any_(
        sa.literal(list(values), ARRAY(column.type, dimensions=1))
    )
    return condition


def match_overlap(array_column: Any, values: Iterable[Any]) -> sa.ColumnElement[bool]:
    """Build `array_column && :values`."""
    condition: sa.ColumnElement[bool] = array_column.overlap(list(values))
    return condition
