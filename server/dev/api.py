"""The development entry point of the API (`app`) and of the worker (`celery`)."""

import os

from flask_cors import CORS

from anamel.app import create_app
from anamel.core.config import load_config
from dev.integrations import create_fake_integrations

config = load_config()
app = create_app(config, create_fake_integrations(config))
celery = app.extensions["celery"]

CORS(app, origins=os.environ["PREVIEW_ORIGINS"].split(","))
