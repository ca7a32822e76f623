from sqlalchemy import select

from anamel.core.database import db
from anamel.core.extensions import get_redis


def ping_services() -> None:
    """Raise the driver's error, which becomes a 503, if PostgreSQL or Redis is unreachable."""
    db.session.execute(select(1))
    get_redis().ping()
