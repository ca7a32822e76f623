"""The development entry point of the API (`app`) and of the worker (`celery`)."""

import os

from flask_cors import CORS

from anamel.app import create_app
from anamel.core.config import load_config
from dev.fakes.payment_routes import blueprint as payment_sheet_blueprint
from dev.integrations import create_fake_integrations

config = load_config()
app = create_app(config, create_fake_integrations(config))
celery = app.extensions["celery"]

app.register_blueprint(payment_sheet_blueprint)
CORS(app, origins=os.environ["PREVIEW_ORIGINS"].split(","))
