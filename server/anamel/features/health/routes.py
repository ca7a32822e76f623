from flask_smorest import Blueprint
from sqlalchemy import select

from anamel.core.access import allow_anonymous
from anamel.core.database import db
from anamel.core.extensions import get_redis

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Answer 204 when PostgreSQL and Redis are reachable, otherwise 503."""
    db.session.execute(select(1))
    get_redis().ping()
