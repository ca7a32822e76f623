"""Server settings. Each field is read from the environment variable of its upper-case name."""

import os
from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import cast

from flask import current_app
from limits import parse_many
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from webargs.fields import DelimitedList


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str = field(repr=False)
    redis_url: str = field(repr=False)
    # Signs tokens and URLs; rotating it signs every user out.
    secret_key: str = field(repr=False)
    # Encrypts and hashes stored data; it must stay the same for the database's lifetime.
    data_key: str = field(repr=False)
    media_directory: Path
    stream_server_urls: list[str]
    mail_server: str
    mail_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = field(default=None, repr=False)
    trusted_proxy_count: int = 0
    request_rate_limit: str = "600/minute"
    sign_in_rate_limit: str = "20/minute;200/hour"
    stream_capacity: int = 4
    stun_urls: list[str] = field(default_factory=list)
    turn_urls: list[str] = field(default_factory=list)
    turn_secret: str | None = field(default=None, repr=False)
    stripe_secret_key: str | None = field(default=None, repr=False)
    stripe_publishable_key: str | None = None
    stripe_webhook_secret: str | None = field(default=None, repr=False)
    commission_percent: int = 20
    max_rate_per_minute: int = 1000
    max_emergency_rate_per_minute: int = 300


class ConfigError(Exception):
    """The environment lacks a required variable or holds an invalid value."""


def _validate_rate_limit(text: str) -> None:
    """Flask-Limiter would only log an invalid limit, and then apply none."""
    try:
        parse_many(text)
    except ValueError as error:
        raise ValidationError('Not a rate limit such as "20/minute;200/hour".') from error


class _EnvironmentSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        field_obj.data_key = field_name.upper()

    database_url = fields.String(required=True)
    redis_url = fields.String(required=True)
    secret_key = fields.String(required=True, validate=validate.Length(min=32))
    data_key = fields.String(required=True, validate=validate.Length(min=32))
    media_directory = fields.Function(deserialize=lambda value: Path(value), required=True)
    stream_server_urls = DelimitedList(fields.Url(require_tld=False), required=True)
    mail_server = fields.String(required=True)
    mail_sender = fields.String(required=True)
    mail_port = fields.Integer()
    mail_use_tls = fields.Boolean()
    mail_username = fields.String()
    mail_password = fields.String()
    trusted_proxy_count = fields.Integer(validate=validate.Range(min=0))
    request_rate_limit = fields.String(validate=_validate_rate_limit)
    sign_in_rate_limit = fields.String(validate=_validate_rate_limit)
    stream_capacity = fields.Integer(validate=validate.Range(min=1))
    stun_urls = DelimitedList(fields.String())
    turn_urls = DelimitedList(fields.String())
    turn_secret = fields.String()
    stripe_secret_key = fields.String()
    stripe_publishable_key = fields.String()
    stripe_webhook_secret = fields.String()
    commission_percent = fields.Integer(validate=validate.Range(min=0, max=100))
    max_rate_per_minute = fields.Integer(validate=validate.Range(min=100))
    max_emergency_rate_per_minute = fields.Integer(validate=validate.Range(min=100))


def load_config(environment: Mapping[str, str] = os.environ) -> Config:
    """Build a Config from `environment`, where an empty value counts as unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        return Config(**_EnvironmentSchema().load(variables))
    except ValidationError as error:
        raise ConfigError(f"Invalid environment variables: {error.messages}") from None


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
