from flask_smorest import Blueprint

from anamel.features.accounts.access import get_current_session_id, get_current_user, require_user
from anamel.features.streaming.schemas import StreamAccessSchema
from anamel.features.streaming.tokens import StreamAccess, create_stream_access
from anamel.features.translation.events import STREAM_PURPOSE

blueprint = Blueprint("translation", __name__)


@blueprint.post("/translation/streams")
@require_user
@blueprint.response(201, StreamAccessSchema)
def create_translation_stream() -> StreamAccess:
    """Return the stream servers' addresses and a token that is valid for one minute."""
    return create_stream_access(
        get_current_user().id, STREAM_PURPOSE, session_id=get_current_session_id()
    )
