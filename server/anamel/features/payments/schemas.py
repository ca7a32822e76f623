from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.payments.models import (
    FailureReason,
    PaymentStatus,
    PurchaseKind,
    RefundReason,
)
from anamel.integrations.payment_gateway import PaymentMethod, RefundStatus


class PriceSchema(ResponseSchema):
    minutes = fields.Integer()
    price_full = fields.Integer()
    emergency_minutes = fields.Integer()
    emergency_credit = fields.Integer()
    discount = fields.Integer()
    waived = fields.Integer()
    total = fields.Integer()


class RefundSchema(ResponseSchema):
    id = fields.UUID()
    amount = fields.Integer()
    reason = fields.Enum(RefundReason, by_value=True)
    status = fields.Enum(RefundStatus, by_value=True)
    created_at = fields.AwareDateTime()


class PaymentSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(PurchaseKind, by_value=True)
    subject_id = fields.UUID()
    title = fields.String(allow_none=True)
    payee_name = fields.String(attribute="payee.name", allow_none=True, dump_default=None)
    status = fields.Enum(PaymentStatus, by_value=True)
    failure_reason = fields.Enum(FailureReason, by_value=True, allow_none=True)
    price = fields.Nested(PriceSchema)
    amount = fields.Integer()
    refunded_amount = fields.Integer()
    currency = fields.String()
    method = fields.Enum(PaymentMethod, by_value=True, allow_none=True)
    refunds = fields.List(fields.Nested(RefundSchema))
    created_at = fields.AwareDateTime()


class CheckoutInputSchema(RequestSchema):
    payment_id = fields.UUID(required=True)


class PaymentSheetSchema(ResponseSchema):
    client_secret = fields.String()
    publishable_key = fields.String()


class CheckoutSchema(ResponseSchema):
    payment = fields.Nested(PaymentSchema)
    sheet = fields.Nested(PaymentSheetSchema, allow_none=True)


class PaymentUpdateSchema(ResponseSchema):
    id = fields.UUID()


class EarningSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(PurchaseKind, by_value=True)
    title = fields.String(allow_none=True)
    minutes = fields.Integer()
    gross_amount = fields.Integer()
    commission = fields.Integer()
    amount = fields.Integer()
    payout_id = fields.UUID(allow_none=True)
    created_at = fields.AwareDateTime()


class EarningsSummarySchema(ResponseSchema):
    unpaid_amount = fields.Integer()
    paid_amount = fields.Integer()
    commission_percent = fields.Integer()


class PayoutSchema(ResponseSchema):
    id = fields.UUID()
    amount = fields.Integer()
    reference = fields.String()
    created_at = fields.AwareDateTime()


PaymentPageSchema = create_page_schema(PaymentSchema)
EarningPageSchema = create_page_schema(EarningSchema)
PayoutPageSchema = create_page_schema(PayoutSchema)
