"""The server's side of a WebRTC connection, which only receives."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from aiortc import (
    MediaStreamTrack,
    RTCConfiguration,
    RTCIceServer,
    RTCPeerConnection,
    RTCSessionDescription,
)
from aiortc.exceptions import InternalError, InvalidAccessError, InvalidStateError, OperationError
from aiortc.sdp import candidate_from_sdp

from anamel.core.errors import ApiError, ConflictError
from anamel.stream_server.context import StreamContext
from anamel.stream_server.sdp import add_bitrate_parameters, filter_candidates

_SIGNALLING_ERRORS = (
    ValueError,
    InternalError,
    InvalidAccessError,
    InvalidStateError,
    OperationError,
)


class ReceivingPeer:
    """Answers one offer. `on_track` must keep reading each track: aiortc's queue is unbounded."""

    def __init__(
        self,
        context: StreamContext,
        on_track: Callable[[MediaStreamTrack], None],
        media_kinds: tuple[str, ...],
    ) -> None:
        self._is_candidate_allowed = context.is_candidate_allowed
        self._media_kinds = media_kinds
        # The list is always given, because aiortc's default is a third party's STUN server.
        ice_servers = [RTCIceServer(url) for url in context.config.stun_urls]
        self._connection = RTCPeerConnection(RTCConfiguration(iceServers=ice_servers))
        self._connection.on("track", on_track)
        self._has_offer = False
        self._signalling_lock = asyncio.Lock()

    async def answer_offer(self, offer: dict[str, Any]) -> dict[str, Any]:
        """Handle the payload of `stream:offer`, and return its result."""
        if self._has_offer:
            raise ConflictError("invalid_offer", "The stream already received an offer")
        sdp = filter_candidates(offer["sdp"], self._is_candidate_allowed)
        self._check_media_sections(sdp)
        self._has_offer = True
        try:
            async with self._signalling_lock:
                await self._connection.setRemoteDescription(RTCSessionDescription(sdp, "offer"))
                await self._connection.setLocalDescription(await self._connection.createAnswer())
        except _SIGNALLING_ERRORS as error:
            raise ApiError("invalid_offer", f"sdp is not a usable offer: {error}") from error
        return {"sdp": add_bitrate_parameters(self._connection.localDescription.sdp)}

    async def add_candidate(self, payload: dict[str, Any]) -> None:
        """Handle the payload of `stream:candidate`, which must follow the offer.

        A candidate that the filter refuses or that is unusable is dropped: others can connect.
        """
        if not self._has_offer:
            raise ConflictError("invalid_offer", "A candidate arrived before the offer")
        text = payload["candidate"].removeprefix("candidate:")
        if not self._is_candidate_allowed(text):
            return
        with suppress(*_SIGNALLING_ERRORS):
            candidate = candidate_from_sdp(text)
            candidate.sdpMid = payload["sdp_mid"]
            candidate.sdpMLineIndex = payload["sdp_m_line_index"]
            async with self._signalling_lock:
                await self._connection.addIceCandidate(candidate)

    async def close(self) -> None:
        await self._connection.close()

    def _check_media_sections(self, sdp: str) -> None:
        """Bound the decoders and UDP ports that one offer can open."""
        kinds = [line[2:].partition(" ")[0] for line in sdp.splitlines() if line.startswith("m=")]
        if not kinds or len(set(kinds)) < len(kinds) or not set(kinds) <= set(self._media_kinds):
            message = f"sdp must offer at most one of each of {self._media_kinds}, not {kinds[:5]}"
            raise ApiError("invalid_offer", message)
