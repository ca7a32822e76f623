"""The production entry point of the admin console."""

from anamel.admin_console.app import create_console_app
from anamel.core.config import load_config
from anamel.core.logs import configure_json_logging
from anamel.integrations.registry import create_production_integrations

configure_json_logging()
config = load_config()
app = create_console_app(config, create_production_integrations(config))
