"""Configuration, read from environment variables."""

from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    redis_url: str | None = None


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    allowed_origins: list[str] = []
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    # Mobile carriers put many subscribers behind one IP address.
    failed_attempts_per_address: int = Field(default=100, ge=1)
    code_requests_per_address: int = Field(default=60, ge=1)


class GatewaySettings(EnvironmentSettings):
    sms_gateway_url: HttpUrl
    sms_gateway_token: SecretStr
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
