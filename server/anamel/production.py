"""The production entry point of the API (`app`) and of the worker (`celery`)."""

from celery.signals import setup_logging

from anamel.app import create_app
from anamel.core.config import load_config
from anamel.core.logs import configure_json_logging
from anamel.integrations.registry import create_production_integrations

configure_json_logging()
config = load_config()
app = create_app(config, create_production_integrations(config))
celery = app.extensions["celery"]
# Celery installs its own log handlers unless this signal has a receiver.
setup_logging.connect(lambda **_options: None, weak=False)
