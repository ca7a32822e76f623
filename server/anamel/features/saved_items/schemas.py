from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.saved_items.models import SavedItemKind


class SavedItemInputSchema(RequestSchema):
    kind = fields.Enum(SavedItemKind, by_value=True, required=True)
    ref_id = TextField(max_length=100)
    text = TextField(max_length=5000, required=True)


class SavedItemSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(SavedItemKind, by_value=True)
    ref_id = fields.String(allow_none=True)
    text = fields.String()
    created_at = fields.AwareDateTime()


SavedItemPageSchema = create_page_schema(SavedItemSchema)
