from typing import Any

from marshmallow import fields, validate

from anamel.core.schemas import ResponseSchema
from anamel.features.signs.vocabulary import CATEGORIES


class SignSchema(ResponseSchema):
    id = fields.String()
    text_ar = fields.String()
    text_en = fields.String()
    category = fields.String(validate=validate.OneOf(CATEGORIES))


def _create_points_field() -> fields.List[Any]:
    return fields.List(fields.List(fields.Float()))


class SignKeyframeSchema(ResponseSchema):
    """Points are [x, y] in shoulder widths from between the shoulders; pairs start at the left."""

    time_ms = fields.Integer(attribute="tMs", data_key="t_ms")
    face = fields.List(fields.Float())
    shoulders = _create_points_field()
    elbows = _create_points_field()
    hands = fields.List(_create_points_field())
