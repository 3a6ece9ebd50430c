from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query

from app.catalog.enums import RecordOrigin
from app.core.pagination import PageRange, Pagination
from app.core.schemas import define_text


@dataclass(frozen=True)
class RecordFilter:
    page_range: PageRange
    origin: RecordOrigin | None
    is_retired: bool


async def get_record_filter(
    page_range: Pagination,
    origin: RecordOrigin | None = None,
    is_retired: Annotated[bool, Query(alias="isRetired")] = False,
) -> RecordFilter:
    return RecordFilter(page_range, origin, is_retired)


ListFilter = Annotated[RecordFilter, Depends(get_record_filter)]
NamePrefix = Annotated[str | None, define_text(120), Query(description="The start of any name.")]
RemoveAlerts = Annotated[
    bool,
    Query(alias="removeAlerts", description="Confirms a change that removes or lowers alerts."),
]
