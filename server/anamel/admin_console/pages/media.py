from flask import Blueprint, Response

from anamel.features.media.urls import send_media_file

blueprint = Blueprint("media", __name__)


@blueprint.get("/media/files/<token>")
def download_media(token: str) -> Response:
    """Serve a signed URL. Unlike the API, the console also serves documents and recordings."""
    return send_media_file(token, is_admin=True)
