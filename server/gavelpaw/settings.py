"""Configuration, read from environment variables. See docs/configuration.md."""

from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 5


class JudgingSettings(EnvironmentSettings):
    judge_timeout_seconds: PositiveFloat = 45
    judge_concurrency: PositiveInt = 48


class ModelSettings(JudgingSettings):
    judge_base_url: HttpUrl
    judge_model: str
    judge_api_key: str | None = Field(default=None, repr=False)


class Settings(DatabaseSettings, JudgingSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl

    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str | None = None

    signup_limit_per_hour: PositiveInt = 30
    login_limit_per_hour: PositiveInt = 300
    link_code_limit_per_hour: PositiveInt = 60

    socket_auth_timeout_seconds: PositiveFloat = 5
    shutdown_timeout_seconds: PositiveFloat = 20
    metrics_token: SecretStr | None = None

    ios_app_id: str | None = None
    android_package_name: str | None = None
    android_certificate_fingerprint: str | None = None
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None

    @property
    def base_url(self) -> str:
        """`public_url` without a trailing slash."""
        return str(self.public_url).rstrip("/")
