"""The API, worker and beat under test. As with Stripe, the gateway's state outlives our Redis."""

import os
import threading
import time

from celery import current_task
from redis import Redis
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from anamel.app import create_app
from anamel.core.config import load_config
from anamel.integrations.registry import Integrations
from dev.fakes.payment_gateway import FakePaymentGateway

# The test process sets the keys that make a task stop.
control = Redis.from_url(os.environ["GATEWAY_REDIS_URL"], decode_responses=True)


class DelayingGateway(FakePaymentGateway):
    """Withholds the response to a completed refund while the key `delay-refunds` exists."""

    def submit_refund(self, *arguments):
        refund = super().submit_refund(*arguments)
        while control.exists("delay-refunds"):
            time.sleep(0.05)
        return refund


@event.listens_for(Session, "before_commit")
def pause_before_commit(session):
    """Stop the task that the key `pause-task` names at its first commit of a write or a lock."""
    if current_task and control.get("pause-task") == current_task.name:
        session.flush()
        if session.scalar(text("SELECT pg_current_xact_id_if_assigned()")):
            control.set("task-paused", 1)
            threading.Event().wait()


gateway = DelayingGateway(os.environ["GATEWAY_REDIS_URL"])
app = create_app(load_config(), Integrations(payment_gateway=gateway))
celery = app.extensions["celery"]
