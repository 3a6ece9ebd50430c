from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, model_validator

from app.accounts.models import AccountStatus, Locale, Role
from app.core.schemas import ApiSchema, Label, define_text
from app.core.text import normalize_text

TIME_ZONES = available_timezones()
# Arabic keyboards and pasted text add these invisible characters around Latin text.
DIRECTION_MARKS = dict.fromkeys(
    [0x061C, 0x200E, 0x200F, *range(0x202A, 0x202F), *range(0x2066, 0x206A)]
)


def normalize_email(email: object) -> object:
    return email.translate(DIRECTION_MARKS).strip().lower() if isinstance(email, str) else email


def normalize_licence_no(licence_no: str) -> str:
    return normalize_text(licence_no).replace(" ", "")


def validate_licence_no(licence_no: str) -> str:
    if not normalize_licence_no(licence_no):
        raise ValueError("must contain a letter or a digit")
    return licence_no


def normalize_reset_code(code: object) -> object:
    return normalize_text(code).replace(" ", "") if isinstance(code, str) else code


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Password = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
LicenceNo = Annotated[str, define_text(40), AfterValidator(validate_licence_no)]
ResetCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_reset_code)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]


class SignupRequest(ApiSchema):
    email: Email
    password: NewPassword
    display_name: Label
    role: Literal[Role.PATIENT, Role.DOCTOR, Role.PHARMACIST]
    locale: Locale
    time_zone: TimeZone = "UTC"
    licence_no: LicenceNo | None = None

    @model_validator(mode="after")
    def require_professional_licence(self) -> Self:
        if self.role != Role.PATIENT and self.licence_no is None:
            raise ValueError(f"licenceNo is required for role {self.role}")
        return self


class LoginRequest(ApiSchema):
    email: Email
    password: Password


class RefreshRequest(ApiSchema):
    refresh_token: Annotated[str, Field(max_length=1000)]


class AccountUpdateRequest(ApiSchema):
    display_name: Label | None = None
    locale: Locale | None = None
    time_zone: TimeZone | None = None


class PasswordResetCodeRequest(ApiSchema):
    email: Email


class PasswordResetRequest(ApiSchema):
    email: Email
    code: ResetCode
    new_password: NewPassword


class PasswordChangeRequest(ApiSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(ApiSchema):
    password: Password


class RejectionRequest(ApiSchema):
    reason: Annotated[str, define_text(1000)] | None = None
    """Quoted in the mail to the professional."""


class UserResponse(ApiSchema):
    id: UUID
    email: str
    display_name: str
    role: Role
    status: AccountStatus
    locale: Locale
    time_zone: str
    licence_no: str | None
    created_at: datetime


class ProfessionalAccount(UserResponse):
    is_licence_taken: bool
    """Whether another active account has this licence number, which prevents approval."""


class TokenPair(ApiSchema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    user: UserResponse
