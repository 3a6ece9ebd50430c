from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiSchema, Generic[ItemT]):
    # Pydantic cannot find the source of a parametrized class.
    model_config = ConfigDict(use_attribute_docstrings=False)

    items: list[ItemT]
    total_count: int


def define_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constrain user text: trimmed, bounded, and without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not 1900 <= timestamp.year <= 2200:
        raise ValueError("the year must be between 1900 and 2200")
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


Label = Annotated[str, define_text(120)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 12, 31))]
