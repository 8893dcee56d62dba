"""Configuration, read from environment variables."""

import sys
from pathlib import Path
from typing import Annotated, Literal, NoReturn, TypeVar

from pydantic import (
    AfterValidator,
    EmailStr,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_FRAGMENTS = ("change", "secret", "password", "example", "insecure")
# uvicorn stops, instead of restarting the worker, when a worker exits with this status.
STARTUP_FAILURE_STATUS = 3

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(fragment in value.lower() for fragment in PLACEHOLDER_FRAGMENTS)
    ):
        raise ValueError(
            f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret_key


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn


class StorageSettings(BaseSettings):
    """The subset that storing a file needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    media_directory: Path = Path("media")


class Settings(DatabaseSettings, StorageSettings):
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]

    redis_url: RedisDsn
    redis_key_prefix: str = "terrafolia"

    cors_origins: list[str] = []

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr | None = None

    expo_access_token: SecretStr | None = None

    weather_source_url: HttpUrl | None = None
    weather_source_api_key: SecretStr | None = None


def exit_with_settings_error(reason: str) -> NoReturn:
    print(f"Invalid settings: {reason}", file=sys.stderr)
    sys.exit(STARTUP_FAILURE_STATUS)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except SettingsError as error:
        exit_with_settings_error(f"{error}; a list must be a JSON array")
    except ValidationError as error:
        problems = []
        for issue in error.errors():
            name = str(issue["loc"][0]).upper()
            reason = issue["msg"].removeprefix("Value error, ").removeprefix(f"{name} ")
            problems.append(f"{name}: {'not set' if issue['type'] == 'missing' else reason}")
        exit_with_settings_error("; ".join(problems))
