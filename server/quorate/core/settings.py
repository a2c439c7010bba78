"""Settings, read from QUORATE_* environment variables."""

from contextlib import suppress
from email.utils import parseaddr
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyUrl, RedisDsn, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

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
        # The errors of make_url can quote the password.
        with suppress(ArgumentError, ValueError):
            url = make_url(database_url)
            if url.drivername == "mysql+pymysql" and url.database:
                return database_url
        raise ValueError("expected mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE")


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr
    media_directory: Path
    smtp_url: SmtpUrl
    mail_from: str
    transcriber: Literal["whisper", "pocketsphinx"] = "whisper"
    whisper_model: str = "turbo"

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, redis_url: str) -> str:
        RedisDsn(redis_url)
        return redis_url

    @field_validator("media_directory", mode="before")
    @classmethod
    def check_media_directory(cls, media_directory: str) -> str:
        if not media_directory:
            raise ValueError("expected the path of a directory")
        return media_directory

    @field_validator("mail_from")
    @classmethod
    def check_mail_from(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("expected an address, such as Quorate <quorate@example.com>")
        return mail_from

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
