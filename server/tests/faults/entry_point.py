"""The API, worker and beat under test. As with Stripe, the gateway's state outlives our Redis."""

import os
import time

from anamel.app import create_app
from anamel.core.config import load_config
from anamel.integrations.registry import Integrations
from dev.fakes.payment_gateway import FakePaymentGateway


class DelayingGateway(FakePaymentGateway):
    """Withholds the response to a completed refund while the key `delay-refunds` exists."""

    def submit_refund(self, *arguments):
        refund = super().submit_refund(*arguments)
        while self._redis.exists("delay-refunds"):
            time.sleep(0.05)
        return refund


gateway = DelayingGateway(os.environ["GATEWAY_REDIS_URL"])
app = create_app(load_config(), Integrations(payment_gateway=gateway))
celery = app.extensions["celery"]
