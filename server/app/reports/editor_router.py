from typing import Annotated

from fastapi import APIRouter, Depends, Response
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.accounts.dependencies import Editor
from app.core.dependencies import DatabaseSession
from app.core.pagination import Pagination, fetch_page
from app.core.schemas import Page, Timestamp
from app.reports.export import export_reports
from app.reports.models import ReactionReport
from app.reports.schemas import EditorReactionReport

router = APIRouter(prefix="/admin/reaction-reports", tags=["admin"])

EXPORT_BATCH_SIZE = 1000


async def select_reports(
    since: Timestamp | None = None, before: Timestamp | None = None, serious: bool | None = None
) -> SelectOfScalar[ReactionReport]:
    statement = select(ReactionReport).order_by(col(ReactionReport.serial_number).desc())
    if since is not None:
        statement = statement.where(ReactionReport.created_at >= since)
    if before is not None:
        statement = statement.where(ReactionReport.created_at < before)
    if serious is not None:
        statement = statement.where(ReactionReport.serious == serious)
    return statement


FilteredReports = Annotated[SelectOfScalar[ReactionReport], Depends(select_reports)]


@router.get("")
def list_all_reaction_reports(
    _: Editor, session: DatabaseSession, statement: FilteredReports, page_range: Pagination
) -> Page[EditorReactionReport]:
    """Lists the reports received in [since, before), latest first."""
    reports, total_count = fetch_page(session, statement, page_range)
    items = [EditorReactionReport.model_validate(report) for report in reports]
    return Page(items=items, total_count=total_count)


@router.get(
    "/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {}}}},
)
def export_reaction_reports(
    _: Editor, session: DatabaseSession, statement: FilteredReports
) -> Response:
    """Exports the reports received in [since, before) as CSV, latest first."""
    reports = session.exec(statement.execution_options(yield_per=EXPORT_BATCH_SIZE))
    headers = {"Content-Disposition": 'attachment; filename="reaction-reports.csv"'}
    return Response(export_reports(reports), media_type="text/csv", headers=headers)
