"""The external services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from anamel.core.config import Config
from anamel.integrations.push import PushSender
from anamel.integrations.sms import SMSSender


@dataclass(frozen=True, kw_only=True)
class Integrations:
    sms_sender: SMSSender | None = None
    push_sender: PushSender | None = None


def create_production_integrations(config: Config) -> Integrations:
    return Integrations()


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])
