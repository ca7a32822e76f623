import uuid

from sqlalchemy import update

from anamel.core.database import db
from anamel.features.moderation.models import Report


def delete_user_account(user_id: uuid.UUID) -> None:
    """Keep the reason of each report that the user made, without the user's own words."""
    db.session.execute(update(Report).where(Report.reporter_id == user_id).values(details=""))
