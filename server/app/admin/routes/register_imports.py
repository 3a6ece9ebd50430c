from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from app.catalog.csv_files import InvalidCsvError
from app.catalog.register.importer import import_register
from app.catalog.register.schemas import ImportOptions, ImportReport
from app.core.dependencies import DatabaseSession
from app.core.errors import ApiError, ErrorCode

router = APIRouter(prefix="/register-imports")


@router.post("")
def import_register_file(
    file: UploadFile, options: Annotated[ImportOptions, Query()], session: DatabaseSession
) -> ImportReport:
    """Import the valid rows of a product CSV in one transaction, and report the others."""
    try:
        return import_register(session, file.file.read(), options)
    except InvalidCsvError as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, str(error)) from error
