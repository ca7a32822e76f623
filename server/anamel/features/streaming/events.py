"""Declarations of the stream server's events, which the API publishes in its OpenAPI file."""

from marshmallow import Schema

from anamel.core.errors import ErrorSchema
from anamel.core.realtime import ServerEvent, declare_client_event
from anamel.features.streaming.schemas import StreamCandidateSchema, StreamDescriptionSchema


class StreamClientEvent:
    def __init__(
        self, name: str, payload_schema: type[Schema], result_schema: type[Schema] | None = None
    ) -> None:
        self.name = name
        self.load_payload = declare_client_event(name, payload_schema, result_schema)
        self.result_schema = result_schema() if result_schema else None


OFFER_EVENT = StreamClientEvent("stream:offer", StreamDescriptionSchema, StreamDescriptionSchema)
CANDIDATE_EVENT = StreamClientEvent("stream:candidate", StreamCandidateSchema)
# Gives the reason just before the server disconnects a socket.
END_EVENT = ServerEvent("stream:end", ErrorSchema)
