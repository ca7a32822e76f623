"""The signal that two phones exchange to set up WebRTC. The server only relays it."""

from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema
from anamel.features.streaming.schemas import MAX_SDP_LENGTH, StreamCandidateSchema

MAX_OFFER_INDEX = 1_000_000


class PeerSignalSchema(RequestSchema):
    type = fields.String(
        required=True, validate=validate.OneOf(["ready", "offer", "answer", "candidate"])
    )
    session_id = fields.UUID(required=True)
    target_session_id = fields.UUID()
    offer_index = fields.Integer(strict=True, validate=validate.Range(min=1, max=MAX_OFFER_INDEX))
    sdp = fields.String(validate=validate.Length(max=MAX_SDP_LENGTH))
    candidate = fields.Nested(StreamCandidateSchema)
