"""The events of the stream server's /translate namespace. The API only publishes them."""

from anamel.core.realtime import ServerEvent
from anamel.features.streaming.events import StreamClientEvent
from anamel.features.translation.schemas import (
    TranslationFrameSchema,
    TranslationFramingSchema,
    TranslationSegmentSchema,
    TranslationSignalSchema,
    TranslationStartSchema,
)

STREAM_PURPOSE = "translate"

START_EVENT = StreamClientEvent("translate:start", TranslationStartSchema)
FRAME_EVENT = StreamClientEvent("translate:frame", TranslationFrameSchema)
STOP_EVENT = StreamClientEvent("translate:stop", TranslationSignalSchema)
SEGMENT_EVENT = ServerEvent("translate:segment", TranslationSegmentSchema)
FRAMING_EVENT = ServerEvent("translate:framing", TranslationFramingSchema)
# Sent every second, so that the app notices a connection that died silently.
HEARTBEAT_EVENT = ServerEvent("translate:heartbeat", TranslationSignalSchema)
