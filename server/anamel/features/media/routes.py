from http import HTTPStatus

from flask import Response, request
from flask_smorest import Blueprint
from werkzeug.exceptions import RequestEntityTooLarge

from anamel.core.access import allow_anonymous
from anamel.core.errors import ApiError, InvalidInputError
from anamel.core.extensions import limiter
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.media.limits import MEGABYTE, UPLOAD_LIMITS
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.operations import store_upload
from anamel.features.media.schemas import MediaSchema, UploadFileSchema, UploadQuerySchema
from anamel.features.media.urls import send_media_file

blueprint = Blueprint("media", __name__)

_UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UploadFileSchema}}}


@blueprint.post("/media")
@require_user
@limiter.limit("120/hour")
@blueprint.arguments(UploadQuerySchema, location="query")
@blueprint.response(201, MediaSchema)
@blueprint.doc(requestBody=_UPLOAD_BODY)
def upload_media(query: dict[str, str]) -> Media:
    """Upload a private file. `kind` is in the query, so that its limit precedes the body."""
    kind = MediaKind(query["kind"])
    max_megabytes = UPLOAD_LIMITS[kind].max_megabytes
    request.max_content_length = max_megabytes * MEGABYTE
    # Releases the database connection while a slow phone sends the body.
    commit()
    try:
        file = request.files.get("file")
    except RequestEntityTooLarge as error:
        raise ApiError(
            "media_too_large",
            f"The limit for kind {kind} is {max_megabytes} MB",
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            details={"maxMegabytes": max_megabytes},
        ) from error
    if file is None:
        raise InvalidInputError({"file": ["Missing file."]})

    media = store_upload(get_current_user(), kind, file)
    commit()
    return media


@blueprint.get("/media/files/<token>")
@allow_anonymous
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="*/*")
def download_media(token: str) -> Response:
    """Serve a signed URL. The token is the credential, since video players send no headers."""
    return send_media_file(token)
