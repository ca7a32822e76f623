from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema, ResponseSchema

MAX_SDP_LENGTH = 32_000


class IceServerSchema(ResponseSchema):
    urls = fields.List(fields.String())
    username = fields.String(allow_none=True)
    credential = fields.String(allow_none=True)


class StreamAccessSchema(ResponseSchema):
    urls = fields.List(
        fields.String(), metadata={"description": "Stream servers, in the order to try them."}
    )
    token = fields.String()
    ice_servers = fields.List(fields.Nested(IceServerSchema))


class StreamDescriptionSchema(RequestSchema):
    sdp = fields.String(required=True, validate=validate.Length(min=1, max=MAX_SDP_LENGTH))


class StreamCandidateSchema(RequestSchema):
    candidate = fields.String(required=True, validate=validate.Length(max=1000))
    sdp_mid = fields.String(required=True, allow_none=True, validate=validate.Length(max=32))
    sdp_m_line_index = fields.Integer(
        required=True, allow_none=True, validate=validate.Range(min=0, max=16)
    )
