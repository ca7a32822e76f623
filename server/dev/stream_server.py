"""The development entry point of the stream server, whose peers have private addresses."""

from anamel.core.config import load_config
from anamel.stream_server.app import run_stream_server
from dev.integrations import create_fake_integrations

config = load_config()
run_stream_server(config, create_fake_integrations(config), is_candidate_allowed=lambda _: True)
