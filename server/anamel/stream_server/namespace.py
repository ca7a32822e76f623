"""The base of the stream server's namespaces: admission, validation, errors and rate limits."""

import uuid
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any, Generic, TypeVar

from socketio import AsyncNamespace
from socketio.exceptions import ConnectionRefusedError

from anamel.core.errors import ApiError, ConflictError, convert_exception
from anamel.core.rate_limits import RateLimiter
from anamel.core.realtime import ServerEvent
from anamel.features.streaming.events import (
    CANDIDATE_EVENT,
    END_EVENT,
    OFFER_EVENT,
    StreamClientEvent,
)
from anamel.features.streaming.tokens import StreamGrant, verify_stream_token
from anamel.stream_server.context import StreamContext
from anamel.stream_server.stream import Stream, StreamSocket

USER_CONNECTION_LIMIT = "60/minute"
SOCKET_EVENT_LIMIT = "100/second"

StreamType = TypeVar("StreamType", bound=Stream)
EventHandler = Callable[[StreamType, Any], Awaitable[object]]


class StreamNamespace(AsyncNamespace, Generic[StreamType]):
    """Serves `/<purpose>`. Each socket has one stream, which closes when the socket does.

    An acknowledgement is `{"data": result}` or `{"error": Error}`, as on the API's socket.
    """

    purpose: str
    stream_class: type[StreamType]

    def __init__(self, context: StreamContext) -> None:
        super().__init__(f"/{self.purpose}")
        self.context = context
        self.streams: dict[str, StreamType] = {}
        self._connection_limiter = RateLimiter(USER_CONNECTION_LIMIT)
        self._event_limiter = RateLimiter(SOCKET_EVENT_LIMIT)
        self._handlers: dict[str, tuple[StreamClientEvent, EventHandler[StreamType]]] = {}
        self.add_handler(OFFER_EVENT, lambda stream, offer: stream.peer.answer_offer(offer))
        self.add_handler(CANDIDATE_EVENT, lambda stream, body: stream.peer.add_candidate(body))

    def check_grant(self, grant: StreamGrant) -> None:
        """Raise ApiError if what a valid token allowed no longer holds. It may use the database."""
        raise NotImplementedError

    def add_handler(self, event: StreamClientEvent, handler: EventHandler[StreamType]) -> None:
        self._handlers[event.name] = (event, handler)

    async def trigger_event(self, event: object, *arguments: Any) -> Any:
        socket_id, *payloads = arguments
        # A client can send events with these names too, so the socket's state decides as well.
        if event == "connect" and socket_id not in self.streams:
            return await self._accept_socket(socket_id, auth=payloads[-1])
        if event == "disconnect":
            stream = self.streams.pop(socket_id, None)
            return await stream.close() if stream else None
        try:
            payload = payloads[0] if payloads else None
            return {"data": await self._handle_event(socket_id, str(event), payload)}
        except Exception as error:
            return {"error": convert_exception(error).to_dict()}

    async def _send_event(self, socket_id: str, event: ServerEvent, payload: object) -> None:
        await self.emit(event.name, event.schema.dump(payload), to=socket_id)

    async def _end_stream(self, socket_id: str, reason: ApiError) -> None:
        """Tell the client why, then close its socket. The stream is unregistered at once."""
        if stream := self.streams.pop(socket_id, None):
            await self._send_event(socket_id, END_EVENT, reason)
            await self.disconnect(socket_id)
            await stream.close()

    async def _accept_socket(self, socket_id: str, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            grant = await self.context.run_in_app(verify_stream_token, token, self.purpose)
            self._connection_limiter.count(grant.user_id)
            await self.context.run_in_app(self.check_grant, grant)
            await self._open_stream(socket_id, grant)
        except Exception as error:
            api_error = convert_exception(error)
            raise ConnectionRefusedError(api_error.message, api_error.to_dict()) from error

    async def _open_stream(self, socket_id: str, grant: StreamGrant) -> None:
        # A user has one stream. This also frees the one that a lost connection left behind.
        while previous_id := self._find_socket_id(grant.user_id):
            reason = ConflictError("stream_replaced", "The user opened another stream")
            await self._end_stream(previous_id, reason)
        capacity = self.context.config.stream_capacity
        if len(self.streams) >= capacity:
            raise ApiError("busy", f"All {capacity} streams of {self.namespace} are in use", 503)
        socket = StreamSocket(
            send_event=partial(self._send_event, socket_id),
            end_stream=partial(self._end_stream, socket_id),
        )
        self.streams[socket_id] = self.stream_class(self.context, socket, grant)

    def _find_socket_id(self, user_id: uuid.UUID) -> str | None:
        return next((key for key, item in self.streams.items() if item.user_id == user_id), None)

    async def _handle_event(self, socket_id: str, name: str, payload: object) -> object:
        if socket_id not in self.streams:
            raise ApiError("stream_closed", "The stream is closed")
        try:
            self._event_limiter.count(socket_id)
        except ApiError as error:
            await self._end_stream(socket_id, error)
            raise
        if name not in self._handlers:
            raise ApiError("invalid_input", f"{self.namespace} has no event {name[:50]!r}")
        event, handler = self._handlers[name]
        result = await handler(self.streams[socket_id], event.load_payload(payload))
        return event.result_schema.dump(result) if event.result_schema else None
