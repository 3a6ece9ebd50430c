import sqlalchemy as sa
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.storage import MemoryStorage
from pydantic import SecretStr

from app.application import create_application
from app.core.config import Settings
from app.core.database import create_session_factory
from app.core.rate_limits import RateLimiter
from app.core.services import Services

DEV_SIGNING_KEY = SecretStr("development-only-signing-key-0123456789")


def create_dev_settings(database_url: str) -> Settings:
    return Settings(database_url=database_url, signing_key=DEV_SIGNING_KEY)


def create_dev_application(settings: Settings, engine: sa.Engine) -> FastAPI:
    services = Services(
        settings=settings,
        create_session=create_session_factory(engine),
        rate_limiter=RateLimiter(MemoryStorage()),
    )
    application = create_application(services)
    # Only the browser preview is subject to CORS.
    application.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return application
