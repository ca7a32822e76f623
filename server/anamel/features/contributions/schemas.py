from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.contributions.models import ContributionStatus, RejectionReason
from anamel.features.signs.models import ClipRefusal
from anamel.features.signs.schemas import SignSchema


class CampaignSchema(ResponseSchema):
    id = fields.UUID()
    title_ar = fields.String()
    title_en = fields.String()
    start_at = fields.AwareDateTime()
    end_at = fields.AwareDateTime()
    target_count = fields.Integer()
    current_count = fields.Integer()


class CurrentCampaignSchema(ResponseSchema):
    campaign = fields.Nested(CampaignSchema, allow_none=True)
    server_time = fields.AwareDateTime()


class CampaignUpdateSchema(ResponseSchema):
    id = fields.UUID()


class ContributionInputSchema(RequestSchema):
    sign_id = TextField(max_length=100, required=True)
    media_id = fields.UUID(required=True)
    consent = fields.Boolean(load_default=False)
    dictionary_consent = fields.Boolean(load_default=False)


class ContributionConsentSchema(RequestSchema):
    dictionary_consent = fields.Boolean(required=True)


class ContributionSchema(ResponseSchema):
    id = fields.UUID()
    sign = fields.Nested(SignSchema)
    campaign_id = fields.UUID(allow_none=True)
    dictionary_consent = fields.Boolean()
    status = fields.Enum(ContributionStatus, by_value=True)
    refusal = fields.Enum(ClipRefusal, by_value=True, allow_none=True)
    rejection_reason = fields.Enum(RejectionReason, by_value=True, allow_none=True)
    created_at = fields.AwareDateTime()


ContributionPageSchema = create_page_schema(ContributionSchema)


class ContributionUpdateSchema(ResponseSchema):
    id = fields.UUID()
