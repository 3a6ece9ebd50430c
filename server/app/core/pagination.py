from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends, Query
from sqlmodel import Session, func, select
from sqlmodel.sql.expression import SelectOfScalar

RowT = TypeVar("RowT")

MAXIMUM_PAGE_SIZE = 1000


@dataclass(frozen=True)
class PageRange:
    limit: int
    offset: int


async def get_page_range(
    limit: Annotated[int, Query(ge=1, le=MAXIMUM_PAGE_SIZE)] = 100,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> PageRange:
    return PageRange(limit, offset)


Pagination = Annotated[PageRange, Depends(get_page_range)]


def fetch_page(
    session: Session, statement: SelectOfScalar[RowT], page_range: PageRange
) -> tuple[list[RowT], int]:
    """Return the rows of the ordered `statement` within `page_range`, and the total row count."""
    rows = session.exec(statement.limit(page_range.limit).offset(page_range.offset)).all()
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    return list(rows), session.exec(count_statement).one()
