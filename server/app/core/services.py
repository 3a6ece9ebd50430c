from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from app.core.config import Settings
from app.core.database import SessionFactory
from app.core.rate_limits import RateLimiter


@dataclass(frozen=True)
class Services:
    """What an entry point hands to the application."""

    settings: Settings
    create_session: SessionFactory
    rate_limiter: RateLimiter
    start_mail_delivery: Callable[[UUID], None]
    """Takes the ID of a committed `OutboxMail`."""
