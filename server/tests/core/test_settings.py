import pytest
from pydantic import ValidationError

from terrafolia.core.settings import Settings

ADDRESSES = {"database_url": "postgresql://localhost/terrafolia", "redis_url": "redis://localhost"}


def test_missing_secret_key_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**ADDRESSES)


@pytest.mark.parametrize(
    "secret_key", ["0123456789abcdef", "a" * 64, "change-this-value-before-you-deploy-1234"]
)
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be at least 32"):
        Settings(**ADDRESSES, secret_key=secret_key)
