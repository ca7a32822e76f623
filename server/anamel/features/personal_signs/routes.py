import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.personal_signs import operations
from anamel.features.personal_signs.models import PersonalSign, PersonalSignTake
from anamel.features.personal_signs.schemas import (
    PersonalSignDetailSchema,
    PersonalSignInputSchema,
    PersonalSignPageSchema,
    PersonalSignSchema,
    PersonalSignTakeInputSchema,
    PersonalSignTakeSchema,
    PersonalSignTextSchema,
)

blueprint = Blueprint("personal_signs", __name__)


@blueprint.post("/personal-sign-takes")
@require_user
@blueprint.arguments(PersonalSignTakeInputSchema)
@blueprint.response(201, PersonalSignTakeSchema)
def submit_take(body: dict[str, Any]) -> PersonalSignTake:
    """Submit one recording. It is `processing` until the worker has looked for a sign in it."""
    take = operations.submit_take(get_current_user(), **body)
    commit()
    return take


@blueprint.get("/personal-sign-takes/<uuid:take_id>")
@require_user
@blueprint.response(200, PersonalSignTakeSchema)
def get_take(take_id: uuid.UUID) -> PersonalSignTake:
    return operations.get_take(get_current_user(), take_id)


@blueprint.get("/personal-signs")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PersonalSignPageSchema)
def list_personal_signs(query: PageQuery) -> Page:
    return operations.list_personal_signs(get_current_user(), query)


@blueprint.post("/personal-signs")
@require_user
@blueprint.arguments(PersonalSignInputSchema)
@blueprint.response(201, PersonalSignSchema)
def create_personal_sign(body: dict[str, Any]) -> PersonalSign:
    sign = operations.create_personal_sign(get_current_user(), **body)
    commit()
    return sign


@blueprint.get("/personal-signs/<uuid:sign_id>")
@require_user
@blueprint.response(200, PersonalSignDetailSchema)
def get_personal_sign(sign_id: uuid.UUID) -> dict[str, object]:
    return operations.describe_personal_sign(get_current_user(), sign_id)


@blueprint.patch("/personal-signs/<uuid:sign_id>")
@require_user
@blueprint.arguments(PersonalSignTextSchema)
@blueprint.response(200, PersonalSignSchema)
def rename_personal_sign(body: dict[str, Any], sign_id: uuid.UUID) -> PersonalSign:
    sign = operations.rename_personal_sign(get_current_user(), sign_id, **body)
    commit()
    return sign


@blueprint.delete("/personal-signs/<uuid:sign_id>")
@require_user
@blueprint.response(204)
def delete_personal_sign(sign_id: uuid.UUID) -> None:
    operations.delete_personal_sign(get_current_user(), sign_id)
    commit()
