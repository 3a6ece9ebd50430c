import logging
from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.core.schemas import ApiSchema

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    BAD_REQUEST = "badRequest"
    INVALID_TOKEN = "invalidToken"
    ACCOUNT_DELETED = "accountDeleted"
    INVALID_CREDENTIALS = "invalidCredentials"
    INCORRECT_PASSWORD = "incorrectPassword"
    INVALID_RESET_CODE = "invalidResetCode"
    ACCOUNT_INACTIVE = "accountInactive"
    ROLE_FORBIDDEN = "roleForbidden"
    ACCESS_ENDED = "accessEnded"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    CONFLICT = "conflict"
    EMAIL_TAKEN = "emailTaken"
    LICENCE_TAKEN = "licenceTaken"
    PRESCRIPTION_FINAL = "prescriptionFinal"
    ACKNOWLEDGEMENT_REQUIRED = "acknowledgementRequired"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    VALIDATION_FAILED = "validationFailed"
    UNKNOWN_PRODUCT = "unknownProduct"
    UNKNOWN_MEDICATION = "unknownMedication"
    LIMIT_EXCEEDED = "limitExceeded"
    RATE_LIMITED = "rateLimited"
    UNAVAILABLE = "unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INCORRECT_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.INVALID_RESET_CODE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.ACCOUNT_INACTIVE: HTTPStatus.FORBIDDEN,
    ErrorCode.ROLE_FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCESS_ENDED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.LICENCE_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.PRESCRIPTION_FINAL: HTTPStatus.CONFLICT,
    ErrorCode.ACKNOWLEDGEMENT_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNKNOWN_PRODUCT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNKNOWN_MEDICATION: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.LIMIT_EXCEEDED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

ERROR_CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(ApiSchema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """An expected failure. The app translates `code`; `message` is for developers and editors."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


def create_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A message can quote input, and input can hold an unpaired surrogate.
    body = ErrorResponse(code=code, message=message.encode(errors="replace").decode())
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[code], headers)


def register_error_handlers(application: FastAPI) -> None:
    @application.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.code, str(error))

    @application.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc'][1:] or problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:10]
        ]
        return create_error_response(ErrorCode.VALIDATION_FAILED, "; ".join(problems))

    @application.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return create_error_response(code, error.detail, error.headers)

    @application.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed with %s", type(error.orig).__name__)
        return create_error_response(ErrorCode.UNAVAILABLE, "The database is unavailable")
