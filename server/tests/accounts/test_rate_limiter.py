from unittest.mock import Mock

import pytest
from limits import parse
from limits.errors import StorageError
from limits.storage import MemoryStorage

from app.core import rate_limits
from app.core.errors import ApiError
from app.core.rate_limits import RateLimiter

LIMIT = parse("2/hour")


@pytest.fixture
def failing_storage():
    return Mock(spec=MemoryStorage, incr=Mock(side_effect=StorageError(ConnectionError())))


def test_processes_share_the_count():
    storage = MemoryStorage()
    for _ in range(LIMIT.amount):
        RateLimiter(storage).record_attempt(LIMIT, "login", "layla")

    with pytest.raises(ApiError):
        RateLimiter(storage).record_attempt(LIMIT, "login", "layla")


def test_storage_holds_no_identifier():
    storage = MemoryStorage()

    RateLimiter(storage).record_attempt(LIMIT, "login", "layla@example.com")

    assert ["layla" in key for key in storage.storage] == [False]


@pytest.mark.parametrize(("interval_seconds", "expected_call_count"), [(3600, 1), (0, 2)])
def test_failed_storage_is_retried_only_after_the_interval(
    failing_storage, monkeypatch, interval_seconds, expected_call_count
):
    monkeypatch.setattr(rate_limits, "STORAGE_RETRY_INTERVAL_SECONDS", interval_seconds)
    rate_limiter = RateLimiter(failing_storage)
    rate_limiter.record_attempt(LIMIT, "login", "layla")

    rate_limiter.record_attempt(LIMIT, "login", "layla")

    assert failing_storage.incr.call_count == expected_call_count
