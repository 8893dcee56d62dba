"""Rate limits of the account routes. A whole co-operative may share one network address."""

from limits import RateLimitItemPerHour, RateLimitItemPerMinute

SIGN_INS_PER_ADDRESS = RateLimitItemPerMinute(600, namespace="sign-in")
REGISTRATIONS_PER_ADDRESS = RateLimitItemPerHour(600, namespace="register")
RESET_CALLS_PER_ADDRESS = RateLimitItemPerHour(300, namespace="reset-call")

# A correct password clears this count.
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimitItemPerMinute(30, 15, namespace="password-attempt")
# Each code allows five guesses, so this also bounds the guesses per account.
RESET_CODES_PER_EMAIL = RateLimitItemPerHour(10, 6, namespace="reset-code")
