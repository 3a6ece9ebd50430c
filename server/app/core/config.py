from pathlib import Path
from typing import Literal

from pydantic import EmailStr, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MINIMUM_SIGNING_KEY_BYTES = 32


class DatabaseSettings(BaseSettings):
    """The settings that migrations and commands need."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10


class BrokerSettings(DatabaseSettings):
    redis_url: str = "redis://localhost:6379/0"


class WorkerSettings(BrokerSettings):
    """The settings of the Celery worker and beat."""

    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")


class Settings(BrokerSettings):
    """The settings of the API."""

    signing_key: SecretStr
    upload_directory: Path

    @field_validator("signing_key")
    @classmethod
    def validate_signing_key(cls, signing_key: SecretStr) -> SecretStr:
        if len(signing_key.get_secret_value().encode()) < MINIMUM_SIGNING_KEY_BYTES:
            raise ValueError(f"SIGNING_KEY must have at least {MINIMUM_SIGNING_KEY_BYTES} bytes")
        return signing_key
