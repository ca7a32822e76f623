from http import HTTPStatus

from flask import Blueprint, Response

from anamel.core.access import allow_anonymous
from anamel.features.health.operations import ping_services

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
def check_health() -> Response:
    ping_services()
    return Response(status=HTTPStatus.NO_CONTENT)
