from anamel.core.config import Config
from anamel.integrations.registry import Integrations, create_stripe_gateway
from dev.fakes.outbox import Outbox
from dev.fakes.payment_gateway import FakePaymentGateway
from dev.fakes.senders import FakePushSender, FakeSMSSender


def create_fake_integrations(config: Config) -> Integrations:
    outbox = Outbox(config.redis_url)
    return Integrations(
        sms_sender=FakeSMSSender(outbox),
        push_sender=FakePushSender(outbox),
        # A phone's PaymentSheet talks only to Stripe, so paying on a phone needs test-mode keys.
        payment_gateway=create_stripe_gateway(config) or FakePaymentGateway(config.redis_url),
    )
