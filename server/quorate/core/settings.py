"""Settings, read from QUORATE_* environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyUrl, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The part that migrations need."""

    model_config = SettingsConfigDict(env_prefix="QUORATE_", hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        if not database_url.startswith("mysql+pymysql://") or not make_url(database_url).database:
            raise ValueError("expected mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE")
        return database_url


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr
    media_directory: Path
    smtp_url: SmtpUrl
    mail_from: str
    transcriber: Literal["whisper", "pocketsphinx"] = "whisper"
    whisper_model: str = "turbo"

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"expected at least {MIN_SECRET_KEY_LENGTH} random characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis keys and channels, so that deployments can share one Redis server."""
        return f"{make_url(self.database_url).database}:"


@cache
def get_settings() -> Settings:
    return Settings()
