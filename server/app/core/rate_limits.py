import hashlib
import logging

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, Storage
from limits.strategies import FixedWindowRateLimiter

from app.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class RateLimiter:
    """Counts attempts in `storage`, and in this process while `storage` is unreachable."""

    def __init__(self, storage: Storage) -> None:
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())

    def record_attempt(self, limit: RateLimitItem, action: str, *identifiers: str) -> None:
        key = _create_key(action, identifiers)
        try:
            is_allowed = self._shared_limiter.hit(limit, key)
        except StorageError:
            logger.warning("Rate limit storage is unreachable; counting in this process")
            is_allowed = self._local_limiter.hit(limit, key)
        if not is_allowed:
            raise ApiError(ErrorCode.RATE_LIMITED, f"{action} is limited to {limit}")

    def clear_attempts(self, limit: RateLimitItem, action: str, *identifiers: str) -> None:
        key = _create_key(action, identifiers)
        try:
            self._shared_limiter.clear(limit, key)
        except StorageError:
            self._local_limiter.clear(limit, key)


def _create_key(action: str, identifiers: tuple[str, ...]) -> str:
    # Hashing keeps email addresses out of Redis.
    return f"{action}:{hashlib.sha256(repr(identifiers).encode()).hexdigest()}"
