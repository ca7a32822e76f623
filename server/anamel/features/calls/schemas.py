from marshmallow import fields

from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.calls.signals import PeerSignalSchema
from anamel.features.streaming.schemas import IceServerSchema

MAX_TEXT_LENGTH = 500


class CallReferenceSchema(RequestSchema):
    booking_id = fields.UUID(required=True)


class CallJoinInputSchema(CallReferenceSchema):
    consents_to_recording = fields.Boolean(required=True)


class CallConnectionInputSchema(CallReferenceSchema):
    is_connected = fields.Boolean(required=True)


class CallSignalSchema(CallReferenceSchema):
    signal = fields.Nested(PeerSignalSchema, required=True)


class CallTextInputSchema(CallReferenceSchema):
    # Chosen by the sender, so that a retry shows once.
    id = fields.UUID(required=True)
    text = TextField(max_length=MAX_TEXT_LENGTH, required=True)


class CallTextSchema(ResponseSchema):
    id = fields.UUID()
    booking_id = fields.UUID()
    sender_id = fields.UUID()
    text = fields.String()


class CallRecordingStateSchema(ResponseSchema):
    booking_id = fields.UUID()
    has_recording_consent = fields.Boolean()


class CallJoinSchema(ResponseSchema):
    ice_servers = fields.List(fields.Nested(IceServerSchema))
    has_recording_consent = fields.Boolean()
    texts = fields.List(fields.Nested(CallTextSchema))
