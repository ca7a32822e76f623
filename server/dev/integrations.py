from anamel.core.config import Config
from anamel.integrations.registry import Integrations
from dev.fakes.outbox import Outbox
from dev.fakes.senders import FakePushSender, FakeSMSSender


def create_fake_integrations(config: Config) -> Integrations:
    outbox = Outbox(config.redis_url)
    return Integrations(sms_sender=FakeSMSSender(outbox), push_sender=FakePushSender(outbox))
