"""The base of the stream server's namespaces: tokens, validation, errors and rate limits."""

from collections.abc import Awaitable, Callable
from typing import Any, Generic, Protocol, TypeVar

from socketio import AsyncNamespace
from socketio.exceptions import ConnectionRefusedError

from anamel.core.errors import ApiError, convert_exception
from anamel.core.event_rate import EventRateLimiter
from anamel.core.realtime import ServerEvent
from anamel.features.streaming.events import END_EVENT, StreamClientEvent
from anamel.features.streaming.tokens import StreamGrant, verify_stream_token
from anamel.stream_server.context import StreamContext

MAX_EVENTS_PER_SECOND = 100


class ClosableStream(Protocol):
    async def close(self) -> None: ...


Stream = TypeVar("Stream", bound=ClosableStream)
EventHandler = Callable[[Stream, Any], Awaitable[object]]


class StreamNamespace(AsyncNamespace, Generic[Stream]):
    """Serves `/<purpose>`. Each socket has one stream, which closes when the socket does.

    An acknowledgement is `{"data": result}` or `{"error": Error}`, as on the API's socket.
    """

    def __init__(self, context: StreamContext, purpose: str) -> None:
        super().__init__(f"/{purpose}")
        self.context = context
        self.streams: dict[str, Stream] = {}
        self._purpose = purpose
        self._handlers: dict[str, tuple[StreamClientEvent, EventHandler[Stream]]] = {}
        self._rate_limiters: dict[str, EventRateLimiter] = {}

    async def open_stream(self, socket_id: str, grant: StreamGrant) -> Stream:
        """Return the stream of a socket with a valid token, or raise ApiError to refuse it."""
        raise NotImplementedError

    def add_handler(self, event: StreamClientEvent, handler: EventHandler[Stream]) -> None:
        self._handlers[event.name] = (event, handler)

    async def send_event(self, socket_id: str, event: ServerEvent, payload: object) -> None:
        await self.emit(event.name, event.schema.dump(payload), to=socket_id)

    async def end_stream(self, socket_id: str, reason: ApiError) -> None:
        """Tell the client why, then close its socket. The stream is unregistered at once."""
        if stream := self._unregister_stream(socket_id):
            await self.send_event(socket_id, END_EVENT, reason)
            await self.disconnect(socket_id)
            await stream.close()

    async def trigger_event(self, event: object, *arguments: Any) -> Any:
        socket_id, *payloads = arguments
        # A client can send events with these names too, so the socket's state decides as well.
        if event == "connect" and socket_id not in self.streams:
            return await self._accept_socket(socket_id, auth=payloads[-1])
        if event == "disconnect":
            stream = self._unregister_stream(socket_id)
            return await stream.close() if stream else None
        try:
            payload = payloads[0] if payloads else None
            return {"data": await self._handle_event(socket_id, str(event), payload)}
        except Exception as error:
            return {"error": convert_exception(error).to_dict()}

    def _unregister_stream(self, socket_id: str) -> Stream | None:
        self._rate_limiters.pop(socket_id, None)
        return self.streams.pop(socket_id, None)

    async def _accept_socket(self, socket_id: str, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            grant = await self.context.run_in_app(verify_stream_token, token, self._purpose)
            self.streams[socket_id] = await self.open_stream(socket_id, grant)
        except Exception as error:
            api_error = convert_exception(error)
            raise ConnectionRefusedError(api_error.message, api_error.to_dict()) from error
        self._rate_limiters[socket_id] = EventRateLimiter(MAX_EVENTS_PER_SECOND, window_seconds=1)

    async def _handle_event(self, socket_id: str, name: str, payload: object) -> object:
        if socket_id not in self.streams:
            raise ApiError("stream_closed", "The stream is closed")
        try:
            self._rate_limiters[socket_id].count_event()
        except ApiError as error:
            await self.end_stream(socket_id, error)
            raise
        if name not in self._handlers:
            raise ApiError("invalid_input", f"{self.namespace} has no event {name[:50]!r}")
        event, handler = self._handlers[name]
        result = await handler(self.streams[socket_id], event.load_payload(payload))
        return event.result_schema.dump(result) if event.result_schema else None
