from marshmallow import fields, validate

from anamel.core.pagination import PageQuerySchema, create_page_schema
from anamel.core.schemas import ResponseSchema, TextField
from anamel.features.dictionary.operations import AnimationSource, SignScope
from anamel.features.signs.schemas import SignKeyframeSchema, SignSchema
from anamel.features.signs.vocabulary import CATEGORIES


class SignQuerySchema(PageQuerySchema):
    search = TextField(min_length=0, max_length=100)
    category = fields.String(validate=validate.OneOf(CATEGORIES))
    scope = fields.Enum(SignScope, by_value=True)


class SignSummarySchema(SignSchema):
    example_count = fields.Integer()
    is_known = fields.Boolean()
    accepts_contributions = fields.Boolean()


class SignListItemSchema(SignSummarySchema):
    # One pose for a thumbnail. Only the `known` scope has it, and only for a base animation.
    poster = fields.Nested(SignKeyframeSchema, allow_none=True)


SignListItemPageSchema = create_page_schema(SignListItemSchema)


class SignAnimationSchema(ResponseSchema):
    source = fields.Enum(AnimationSource, by_value=True)
    keyframes = fields.List(fields.Nested(SignKeyframeSchema))


class SignDetailSchema(SignSummarySchema):
    animations = fields.List(fields.Nested(SignAnimationSchema))


class SignCategorySchema(ResponseSchema):
    category = fields.String(validate=validate.OneOf(CATEGORIES))
    sign_count = fields.Integer()


class SignCategoryListSchema(ResponseSchema):
    items = fields.List(fields.Nested(SignCategorySchema))
