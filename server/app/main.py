"""The production entry point: `uvicorn app.main:application`."""

import gc
from functools import partial

from limits.storage import RedisStorage

from app.application import create_application
from app.core.broker import REDIS_TIMEOUT_SECONDS, create_task_producer
from app.core.config import Settings
from app.core.database import create_database_engine, create_session_factory
from app.core.rate_limits import RateLimiter
from app.core.services import Services
from app.mail.tasks import enqueue_mail_task

settings = Settings()
rate_limit_storage = RedisStorage(
    settings.redis_url,
    wrap_exceptions=True,
    socket_timeout=REDIS_TIMEOUT_SECONDS,
    socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
)
application = create_application(
    Services(
        settings=settings,
        create_session=create_session_factory(create_database_engine(settings)),
        rate_limiter=RateLimiter(rate_limit_storage),
        start_mail_delivery=partial(enqueue_mail_task, create_task_producer(settings.redis_url)),
    )
)

# Without this, each full collection rescans the imported modules and stalls a request.
gc.freeze()
