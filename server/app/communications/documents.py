from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from app.core.errors import ApiError, ErrorCode

MAXIMUM_DOCUMENT_BYTES = 10 * 1024 * 1024
PDF_HEADER = b"%PDF-"
PDF_END_MARKER = b"%%EOF"
PDF_END_MARKER_RANGE_BYTES = 1024


def get_document_path(upload_directory: Path, document_id: UUID) -> Path:
    return upload_directory / f"{document_id}.pdf"


@asynccontextmanager
async def store_document(
    upload_directory: Path, upload: UploadFile | None
) -> AsyncIterator[UUID | None]:
    """Write `upload` under a generated name and yield its ID. An error removes the file."""
    if upload is None:
        yield None
        return

    content = await upload.read(MAXIMUM_DOCUMENT_BYTES + 1)
    _validate_document(content)
    document_id = uuid4()
    path = get_document_path(upload_directory, document_id)
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    try:
        async with aiofiles.open(path, "xb") as file:
            await file.write(content)
        yield document_id
    except BaseException:
        path.unlink(missing_ok=True)
        raise


def _validate_document(content: bytes) -> None:
    # The file name and the declared media type are whatever the client chose.
    if len(content) > MAXIMUM_DOCUMENT_BYTES:
        message = f"document: exceeds {MAXIMUM_DOCUMENT_BYTES} bytes"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    if not content.startswith(PDF_HEADER):
        raise ApiError(ErrorCode.VALIDATION_FAILED, "document: is not a PDF")
    if PDF_END_MARKER not in content[-PDF_END_MARKER_RANGE_BYTES:]:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "document: the PDF is truncated")
