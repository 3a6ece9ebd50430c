from limits import parse

from app.core.rate_limits import RateLimiter

# Mobile carriers put many users behind one address, so the limits per address are high.
SIGNUP_ADDRESS_LIMIT = parse("300/hour")
LOGIN_ADDRESS_LIMIT = parse("600/15 minutes")
RESET_ADDRESS_LIMIT = parse("100/hour")

LOGIN_ACCOUNT_LIMIT = parse("100/hour")
LOGIN_ACCOUNT_ADDRESS_LIMIT = parse("10/15 minutes")
PASSWORD_CHECK_LIMIT = parse("10/15 minutes")
# With five attempts per code, an account's codes can be guessed at most 50 times a day.
RESET_CODE_ACCOUNT_LIMITS = (parse("3/15 minutes"), parse("10/day"))


def record_login_attempt(rate_limiter: RateLimiter, email: str, address: str) -> None:
    rate_limiter.record_attempt(LOGIN_ADDRESS_LIMIT, "login", address)
    rate_limiter.record_attempt(LOGIN_ACCOUNT_ADDRESS_LIMIT, "login", email, address)
    rate_limiter.record_attempt(LOGIN_ACCOUNT_LIMIT, "login", email)


def clear_login_attempts(rate_limiter: RateLimiter, email: str, address: str) -> None:
    rate_limiter.clear_attempts(LOGIN_ACCOUNT_ADDRESS_LIMIT, "login", email, address)
    rate_limiter.clear_attempts(LOGIN_ACCOUNT_LIMIT, "login", email)
