"""The external services that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from anamel.core.config import Config, ConfigError
from anamel.integrations.payment_gateway import PaymentGateway
from anamel.integrations.push import PushSender
from anamel.integrations.sms import SMSSender
from anamel.integrations.stripe_gateway import StripeGateway


@dataclass(frozen=True, kw_only=True)
class Integrations:
    sms_sender: SMSSender | None = None
    push_sender: PushSender | None = None
    payment_gateway: PaymentGateway | None = None


def create_stripe_gateway(config: Config) -> StripeGateway | None:
    """Return None if no Stripe key is set, in which case only free purchases work."""
    if config.stripe_secret_key and config.stripe_publishable_key and config.stripe_webhook_secret:
        return StripeGateway(
            config.stripe_secret_key, config.stripe_publishable_key, config.stripe_webhook_secret
        )
    if config.stripe_secret_key or config.stripe_publishable_key or config.stripe_webhook_secret:
        raise ConfigError(
            "STRIPE_SECRET_KEY, STRIPE_PUBLISHABLE_KEY and STRIPE_WEBHOOK_SECRET must all be set"
        )
    return None


def create_production_integrations(config: Config) -> Integrations:
    return Integrations(payment_gateway=create_stripe_gateway(config))


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])
