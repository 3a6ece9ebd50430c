import hashlib
import logging
import time
from collections.abc import Callable
from typing import TypeVar

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, Storage
from limits.strategies import FixedWindowRateLimiter

from app.core.errors import ApiError, ErrorCode

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)

STORAGE_RETRY_INTERVAL_SECONDS = 10


class RateLimiter:
    """Counts attempts in `storage`, and in this process while `storage` is unreachable."""

    def __init__(self, storage: Storage) -> None:
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._storage_retry_time = 0.0

    def record_attempt(self, limit: RateLimitItem, action: str, *identifiers: str) -> None:
        key = _create_key(action, identifiers)
        if not self._run_operation(lambda limiter: limiter.hit(limit, key)):
            raise ApiError(ErrorCode.RATE_LIMITED, f"{action} is limited to {limit}")

    def clear_attempts(self, limit: RateLimitItem, action: str, *identifiers: str) -> None:
        key = _create_key(action, identifiers)
        self._run_operation(lambda limiter: limiter.clear(limit, key))

    def _run_operation(self, operation: Callable[[FixedWindowRateLimiter], ResultT]) -> ResultT:
        # Without the interval, each request would hold a database connection through
        # several socket timeouts.
        if time.monotonic() >= self._storage_retry_time:
            try:
                return operation(self._shared_limiter)
            except StorageError:
                logger.warning("Rate limit storage is unreachable; counting in this process")
                self._storage_retry_time = time.monotonic() + STORAGE_RETRY_INTERVAL_SECONDS
        return operation(self._local_limiter)


def _create_key(action: str, identifiers: tuple[str, ...]) -> str:
    # Hashing keeps email addresses out of Redis.
    return f"{action}:{hashlib.sha256(repr(identifiers).encode()).hexdigest()}"
