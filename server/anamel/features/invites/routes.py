import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.extensions import limiter
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.invites import operations
from anamel.features.invites.models import InviteRender
from anamel.features.invites.schemas import InviteRenderRequestSchema, InviteRenderSchema

blueprint = Blueprint("invites", __name__)


@blueprint.post("/invite/render")
@require_user
@limiter.limit("30/hour")
@blueprint.arguments(InviteRenderRequestSchema)
@blueprint.response(202, InviteRenderSchema)
def start_render(body: dict[str, Any]) -> InviteRender:
    """Burn the Anamel frame into up to 60 s of an uploaded clip."""
    render = operations.start_render(get_current_user(), **body)
    commit()
    return render


@blueprint.get("/invite/render/<uuid:render_id>")
@require_user
@blueprint.response(200, InviteRenderSchema)
def get_render(render_id: uuid.UUID) -> InviteRender:
    return operations.get_render(get_current_user(), render_id)
