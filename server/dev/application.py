from functools import partial
from pathlib import Path

import sqlalchemy as sa
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.storage import MemoryStorage
from pydantic import SecretStr

from app.application import create_application
from app.core.config import Settings
from app.core.database import SessionFactory, create_session_factory
from app.core.rate_limits import RateLimiter
from app.core.services import Services
from app.mail.messages import Mailer
from app.mail.outbox import deliver_mail
from dev.mail import LoggingMailer, create_sent_mail_router

DEV_SIGNING_KEY = SecretStr("development-only-signing-key-0123456789")
DEV_UPLOAD_DIRECTORY = Path(__file__).parents[1] / ".uploads"


def create_dev_settings(
    database_url: str, upload_directory: Path = DEV_UPLOAD_DIRECTORY
) -> Settings:
    return Settings(
        database_url=database_url, signing_key=DEV_SIGNING_KEY, upload_directory=upload_directory
    )


def create_dev_services(
    settings: Settings, create_session: SessionFactory, mailer: Mailer
) -> Services:
    """Create services that need no Redis: rate limits in memory, and mail delivered inline."""
    return Services(
        settings=settings,
        create_session=create_session,
        rate_limiter=RateLimiter(MemoryStorage()),
        start_mail_delivery=partial(deliver_mail, create_session, mailer),
    )


def create_dev_application(settings: Settings, engine: sa.Engine, *, e2e: bool = False) -> FastAPI:
    mailer = LoggingMailer()
    services = create_dev_services(settings, create_session_factory(engine), mailer)
    application = create_application(services)
    if e2e:
        application.include_router(create_sent_mail_router(mailer))
    # Only the browser preview is subject to CORS.
    application.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return application
