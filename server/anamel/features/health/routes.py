from flask_smorest import Blueprint

from anamel.core.access import allow_anonymous
from anamel.features.health.operations import ping_services

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Answer 204 when PostgreSQL and Redis are reachable, otherwise 503."""
    ping_services()
