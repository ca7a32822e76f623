"""The production entry point: `python -m anamel.stream_server --host HOST --port PORT`."""

from anamel.core.config import load_config
from anamel.core.logs import configure_json_logging
from anamel.integrations.registry import create_production_integrations
from anamel.stream_server.app import run_stream_server

configure_json_logging()
config = load_config()
run_stream_server(config, create_production_integrations(config))
